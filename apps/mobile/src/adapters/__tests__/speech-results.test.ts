import { emitEnd, emitFinal, emitInterim, startNativeVoice } from '@test/app/native-voice';
import { emitSpeechEvent } from '@test/fakes/fake-speech-module';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('@test/fakes/fake-speech-module')
    .fakeSpeechModule,
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.useFakeTimers();

const SEG = 'segmented_neutrophil';

describe('commit timing', () => {
  test('an interim word counts once it has been stable for 400 ms', async () => {
    const { inputs } = await startNativeVoice();

    emitInterim('seg', 399);
    expect(inputs).toEqual([]);
    jest.advanceTimersByTime(1);
    expect(inputs).toEqual([SEG]);
  });

  test('a final result counts at once', async () => {
    const { inputs } = await startNativeVoice();

    emitFinal('seg lymph');

    expect(inputs).toEqual([SEG, 'lymphocyte']);
  });

  test('a long run counts while it is still being said', async () => {
    const { inputs } = await startNativeVoice();

    ['seg', 'seg eo', 'seg eo lymph', 'seg eo lymph seg'].forEach((text) => emitInterim(text, 300));

    expect(inputs).toEqual([SEG, 'eosinophil']);
  });

  test.each([
    ['band', 'band neutrophil', 'band'],
    ['myelo', 'myelo blast', 'blast'],
    ['meta my', 'meta myelocyte', 'metamyelocyte'],
    ['normal', 'normal blast', 'nrbc'],
  ])('"%s" waits longer, and becomes "%s"', async (start, compoundName, cellCode) => {
    const { inputs } = await startNativeVoice();

    emitInterim(start, 800);
    emitInterim(compoundName, 900);

    expect(inputs).toEqual([cellCode]);
  });

  test('a pause separates two names that would make a compound', async () => {
    const { inputs } = await startNativeVoice();

    emitInterim('mono', 1000);
    emitInterim('mono blast', 1000);
    emitFinal('mono blast', 1000);

    expect(inputs).toEqual(['monocyte', 'blast']);
  });

  test.each([
    [800, [], ['rejected']],
    [1000, ['basophilic_normoblast', 'myelocyte'], []],
  ])('"myelocyte" %d ms after "basophilic" counts %j', async (pauseMs, cellCodes, intents) => {
    const { inputs, feedbackIntents } = await startNativeVoice('marrow');

    emitInterim('basophilic', pauseMs);
    emitInterim('basophilic myelocyte', 1000);

    expect(inputs).toEqual(cellCodes);
    expect(feedbackIntents).toEqual(intents);
  });

  test.each([
    [800, []],
    [1000, [SEG]],
  ])('a cell name %d ms after an unmatched word counts %j', async (pauseMs, expectedInputs) => {
    const { inputs, feedbackIntents } = await startNativeVoice();

    emitInterim('two', pauseMs);
    emitInterim('two segs', 1000);

    expect(inputs).toEqual(expectedInputs);
    expect(feedbackIntents).toEqual(['rejected']);
  });

  test.each([
    ['normal', 'normal blast'],
    ['the normal', 'the normal blast'],
    ['pro', 'pro erythroblast'],
    ['pro', 'pro myelocyte'],
  ])('after "%s" was rejected, the rest of "%s" is rejected too', async (start, name) => {
    const { inputs, feedbackIntents } = await startNativeVoice();

    emitInterim(start, 1000);
    emitInterim(name, 1000);
    emitFinal(`${name} seg`);

    expect(inputs).toEqual([SEG]);
    expect(feedbackIntents).toEqual(['rejected', 'rejected']);
  });

  test('the stage counts when it is said after an ambiguous "érythroblaste"', async () => {
    const settings = { voiceLocale: 'fr-FR', allowsNetworkSpeech: true } as const;
    const { inputs } = await startNativeVoice('marrow', settings);

    emitInterim('érythroblaste', 2000);
    emitInterim('érythroblaste acidophile', 1000);

    expect(inputs).toEqual(['orthochromatic_normoblast']);
  });

  test('a tap between "normal" and "blast" counts no blast', async () => {
    const { session, inputs } = await startNativeVoice();

    emitInterim('normal', 100);
    session.flushPendingWords();
    emitInterim('normal blast', 1000);

    expect(inputs).toEqual(['nrbc']);
  });

  test('words after "stop" count nothing', async () => {
    const { inputs } = await startNativeVoice();

    emitFinal('seg stop lymph band', 1000);

    expect(inputs).toEqual([SEG]);
  });
});

describe('repeated and revised results', () => {
  test('repeated interim results and their final result count once', async () => {
    const { inputs } = await startNativeVoice();

    ['seg', 'seg', 'Seg.'].forEach((text) => emitInterim(text, 3000));
    emitFinal('Seg');

    expect(inputs).toEqual([SEG]);
  });

  test('a word that is revised before it is stable counts as its revision', async () => {
    const { inputs, feedbackIntents } = await startNativeVoice();

    emitInterim('mono', 200);
    emitInterim('myelocyte', 1000);

    expect(inputs).toEqual(['myelocyte']);
    expect(feedbackIntents).toEqual([]);
  });

  test.each([
    ['eo', 'eosinophil seg', 'eosinophil'],
    ['metamyelocyte', 'meta myelocyte seg', 'metamyelocyte'],
    ['pro myelo site', 'promyelocyte seg', 'promyelocyte'],
  ])('respelling the committed "%s" in "%s" changes nothing', async (text, revised, cellCode) => {
    const { inputs, feedbackIntents } = await startNativeVoice();

    emitInterim(text, 1000);
    emitInterim(revised, 1000);

    expect(inputs).toEqual([cellCode, SEG]);
    expect(feedbackIntents).toEqual([]);
  });

  test('a committed word that is revised to another cell is reported, not recounted', async () => {
    const { session, inputs, feedbackIntents } = await startNativeVoice();

    emitInterim('mono', 1000);
    emitInterim('myelo seg', 1000);
    emitFinal('myelo seg');

    expect(inputs).toEqual(['monocyte', SEG]);
    expect(feedbackIntents).toEqual(['rejected']);
    expect(session.getState().heard).toEqual({
      type: 'revised',
      committedText: 'mono',
      revisedText: 'myelo',
    });
  });

  test('a word inserted among committed words is reported, and none counts twice', async () => {
    const { inputs, feedbackIntents } = await startNativeVoice();

    emitInterim('seg lymph', 1000);
    emitFinal('seg eo lymph');

    expect(inputs).toEqual([SEG, 'lymphocyte']);
    expect(feedbackIntents).toEqual(['rejected']);
  });

  test('a committed word that the final result lacks is reported', async () => {
    const { session } = await startNativeVoice();

    emitInterim('seg lymph', 1000);
    emitFinal('seg');

    expect(session.getState().heard).toMatchObject({ committedText: 'lymph', revisedText: '' });
  });

  test('a rejected word that is revised to a cell stays uncounted', async () => {
    const { inputs } = await startNativeVoice();

    emitInterim('sag', 1000);
    emitFinal('seg lymph');

    expect(inputs).toEqual(['lymphocyte']);
  });

  test('an interim result that briefly loses committed words counts none again', async () => {
    const { inputs, feedbackIntents } = await startNativeVoice();

    emitInterim('seg seg seg', 500);
    emitInterim('seg', 100);
    emitInterim('seg seg seg lymph', 500);

    expect(inputs).toEqual([SEG, SEG, SEG, 'lymphocyte']);
    expect(feedbackIntents).toEqual([]);
  });
});

describe('platform event sequences', () => {
  test('iOS 17: one transcript grows without a final result', async () => {
    const { inputs } = await startNativeVoice();

    ['seg', 'seg seg', 'seg seg lymph'].forEach((text) => emitInterim(text, 20_000));

    expect(inputs).toEqual([SEG, SEG, 'lymphocyte']);
  });

  test('iOS 17: the transcript restarts without a final result', async () => {
    const { inputs, feedbackIntents } = await startNativeVoice();

    emitInterim('seg seg lymph', 1500);
    emitInterim('seg', 3000);
    emitInterim('eo', 1000);

    expect(inputs).toEqual([SEG, SEG, 'lymphocyte', SEG, 'eosinophil']);
    expect(feedbackIntents).toEqual([]);
  });

  test('iOS 17: the transcript restarts with the same word after a scored result', async () => {
    const { inputs } = await startNativeVoice();

    emitInterim('seg', 1000);
    emitInterim('seg', 500, 0.8);
    emitInterim('seg', 1000);

    expect(inputs).toEqual([SEG, SEG]);
  });

  test('iOS 17: the transcript continues after a scored result', async () => {
    const { inputs } = await startNativeVoice();

    emitInterim('seg', 1000, 0.8);
    emitInterim('seg lymph', 1000);

    expect(inputs).toEqual([SEG, 'lymphocyte']);
  });

  test.each([
    ['an empty final result', () => emitFinal('')],
    [
      'a final result with no alternatives',
      () => emitSpeechEvent('result', { isFinal: true, results: [] }),
    ],
    ['nomatch', () => emitSpeechEvent('nomatch')],
    ['the end of the run', () => emitEnd('no-speech')],
  ])('Android: %s commits the last interim text', async (_description, emitEvent) => {
    const { inputs } = await startNativeVoice();

    emitInterim('band');
    emitEvent();

    expect(inputs).toEqual(['band']);
  });

  test('Android 12: each phrase ends its run', async () => {
    const { inputs } = await startNativeVoice();

    for (const transcript of ['seg', 'seg', 'band']) {
      emitInterim(transcript, 300);
      emitFinal(transcript);
      emitEnd();
      jest.advanceTimersByTime(100);
    }

    expect(inputs).toEqual([SEG, SEG, 'band']);
  });
});
