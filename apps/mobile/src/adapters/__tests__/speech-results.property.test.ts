import { getVocabulary, PANEL_CELLS, VOICE_LOCALES, type CellCode } from '@cytally/domain';
import fc from 'fast-check';
import { emitFinal, emitInterim, startNativeVoice } from '@test/app/native-voice';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('@test/fakes/fake-speech-module')
    .fakeSpeechModule,
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.useFakeTimers();

const GRANULE_NAME_CELLS = ['eosinophil', 'basophil', 'basophilic_normoblast'];
const STAGE_NAME_CELLS = ['promyelocyte', 'myelocyte', 'metamyelocyte', 'band'];

/** Two names that can read as one, such as "basophilic myelocyte", need a pause between them. */
function getMinPauseMs(cellCode: CellCode, nextCellCode?: CellCode): number {
  const isCompound = [GRANULE_NAME_CELLS, STAGE_NAME_CELLS].every((cellCodes) =>
    cellCodes.some((code) => code === cellCode || code === nextCellCode),
  );
  return isCompound ? 1000 : 0;
}

test.each(VOICE_LOCALES)('%s: 500 cells are exact, however they are cut into results', (locale) => {
  const { cells } = getVocabulary(locale);
  const deliveryArbitrary = fc.record({
    result: fc.constantFrom('none', 'interim', 'interim', 'repeated interim', 'final'),
    gapMs: fc.integer({ min: 0, max: 250 }),
  });
  const cellArbitrary = fc.record({
    cellCode: fc.constantFrom(...PANEL_CELLS.marrow),
    deliveries: fc.array(deliveryArbitrary, { minLength: 3, maxLength: 3 }),
    pauseMs: fc.constantFrom(0, 0, 0, 500, 1000, 3000, 20_000),
  });
  const runArbitrary = fc.array(cellArbitrary, { minLength: 500, maxLength: 500 });

  return fc.assert(
    fc.asyncProperty(runArbitrary, async (run) => {
      const { inputs, feedbackIntents } = await startNativeVoice('marrow', {
        voiceLocale: locale,
        allowsNetworkSpeech: true,
      });
      let words: string[] = [];
      for (const [cellIndex, { cellCode, deliveries, pauseMs }] of run.entries()) {
        cells[cellCode].names[0].split(' ').forEach((word, index) => {
          const { result, gapMs } = deliveries[index];
          words.push(word);
          if (result === 'repeated interim') emitInterim(words.join(' '), gapMs);
          if (result.endsWith('interim')) emitInterim(words.join(' '), gapMs);
          if (result === 'final') emitFinal(words.join(' '), gapMs);
          if (result === 'final') words = [];
        });
        const silenceMs = Math.max(pauseMs, getMinPauseMs(cellCode, run[cellIndex + 1]?.cellCode));
        if (silenceMs > 0) emitInterim(words.join(' '), silenceMs);
      }
      emitFinal(words.join(' '), 1000);

      expect(inputs).toEqual(run.map(({ cellCode }) => cellCode));
      expect(feedbackIntents).toEqual([]);
    }),
    { numRuns: 5, endOnFailure: true },
  );
});
