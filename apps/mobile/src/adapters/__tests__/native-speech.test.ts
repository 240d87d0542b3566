import { Platform } from 'react-native';
import { emitEnd, emitFinal, emitInterim, startNativeVoice } from '@test/app/native-voice';
import { fakeSpeechModule, resetSpeechModule } from '@test/fakes/fake-speech-module';
import { createNativeSpeech } from '../native-speech';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('@test/fakes/fake-speech-module')
    .fakeSpeechModule,
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: mockDeviceLocale }] }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.useFakeTimers();

let mockDeviceLocale: string;

beforeEach(() => {
  mockDeviceLocale = 'en-US';
  Object.assign(Platform, { OS: 'ios', Version: '18.0' });
  resetSpeechModule();
});

describe('support', () => {
  test.each([
    ['ios', '18.0', 'en-US', 'en-US', { type: 'on_device', locale: 'en-US' }],
    ['ios', '18.0', 'en-GB', 'en-US', { type: 'on_device', locale: 'en-GB' }],
    ['ios', '18.0', 'en-US', 'de-DE', { type: 'network_only', locale: 'de-DE' }],
    ['android', 34, 'de-DE', 'en-US', { type: 'on_device', locale: 'en-US' }],
    ['android', 34, 'en-US', 'de-DE', { type: 'language_missing', locale: 'de-DE' }],
    ['android', 34, 'en-US', 'pt-BR', { type: 'network_only', locale: 'pt-BR' }],
    ['android', 32, 'en-US', 'en-US', { type: 'network_only', locale: 'en-US' }],
  ] as const)('%s %s in %s recognizes %s as %j', async (OS, Version, device, locale, support) => {
    Object.assign(Platform, { OS, Version });
    mockDeviceLocale = device;

    expect(await createNativeSpeech().getSupport(locale)).toEqual(support);
  });

  test('a device without any recognizer is unavailable', async () => {
    fakeSpeechModule.supportsOnDeviceRecognition.mockReturnValue(false);
    fakeSpeechModule.isRecognitionAvailable.mockReturnValue(false);

    expect(await createNativeSpeech().getSupport('en-US')).toMatchObject({ type: 'unavailable' });
  });

  test('only network recognition needs the second iOS permission', async () => {
    fakeSpeechModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    const { getPermission } = createNativeSpeech();

    expect(await getPermission({ locale: 'en-US', isOnDevice: true })).toBe('granted');
    expect(await getPermission({ locale: 'en-US', isOnDevice: false })).toBe('denied');
  });

  test('recognition is on-device and continuous, with hints, and mixes with other audio', async () => {
    await startNativeVoice();

    expect(fakeSpeechModule.start.mock.calls[0][0]).toMatchObject({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      contextualStrings: expect.arrayContaining(['seg', 'metamyelocyte', 'undo']),
      iosCategory: { categoryOptions: expect.arrayContaining(['mixWithOthers']) },
    });
  });

  test('the microphone stays closed where iOS could ignore the on-device requirement', async () => {
    const { session } = await startNativeVoice('std6', { voiceLocale: 'de-DE' });

    expect(fakeSpeechModule.start).not.toHaveBeenCalled();
    expect(session.getState().prompt).toBe('network_consent');
  });
});

describe('restarts', () => {
  test('recognition survives minutes of silence without a sound', async () => {
    const { inputs, feedbackIntents } = await startNativeVoice();

    for (let runIndex = 0; runIndex < 30; runIndex++) {
      emitEnd('no-speech');
      jest.advanceTimersByTime(5000);
    }
    emitFinal('lymph');

    expect(inputs).toEqual(['lymphocyte']);
    expect(feedbackIntents).toEqual([]);
  });

  test('a doubled end event restarts once', async () => {
    await startNativeVoice();

    emitEnd('client');
    emitEnd('client');
    jest.advanceTimersByTime(1000);

    expect(fakeSpeechModule.start).toHaveBeenCalledTimes(2);
  });

  test('turning voice off and on at once starts one new run', async () => {
    const { session } = await startNativeVoice();

    session.toggleVoice();
    session.toggleVoice();
    await jest.advanceTimersByTimeAsync(2000);

    expect(fakeSpeechModule.start).toHaveBeenCalledTimes(2);
    expect(session.getState().status).toBe('listening');
  });

  test('a result that arrives after voice was turned off counts nothing', async () => {
    const { session, inputs } = await startNativeVoice();

    session.toggleVoice();
    emitFinal('seg', 1000);

    expect(inputs).toEqual([]);
  });
});

describe('failures', () => {
  test.each([
    ['interrupted', 'interrupted'],
    ['not-allowed', 'denied'],
    ['service-not-allowed', 'language_missing'],
    ['language-not-supported', 'language_missing'],
  ])('the error %s audibly ends voice as %s', async (errorCode, status) => {
    const { session, feedbackIntents } = await startNativeVoice();

    emitEnd(errorCode);

    expect(session.getState()).toEqual({ status, prompt: null, heard: null });
    expect(feedbackIntents).toEqual(['voice_stopped']);
  });

  test.each([
    ['network', 'offline'],
    ['audio-capture', 'interrupted'],
    ['busy', 'unavailable'],
  ])('the fourth %s error in a row audibly ends voice as %s', async (errorCode, status) => {
    const settings = { voiceLocale: 'de-DE', allowsNetworkSpeech: true } as const;
    const { session, feedbackIntents } = await startNativeVoice('std6', settings);

    for (let runIndex = 0; runIndex < 4; runIndex++) {
      emitEnd(errorCode);
      jest.advanceTimersByTime(2000);
    }

    expect(session.getState().status).toBe(status);
    expect(feedbackIntents).toEqual(['voice_stopped']);
    expect(fakeSpeechModule.start).toHaveBeenCalledTimes(4);
  });

  test('a restart that never answers ends voice as unavailable', async () => {
    const { session } = await startNativeVoice();
    fakeSpeechModule.start.mockImplementation(() => {});

    emitEnd();
    jest.advanceTimersByTime(7000);

    expect(session.getState().status).toBe('unavailable');
  });

  test('a word that is pending when a call comes in still counts', async () => {
    const { inputs } = await startNativeVoice();

    emitInterim('band');
    emitEnd('interrupted');

    expect(inputs).toEqual(['band']);
  });

  test('missing language assets fall back to the network once the user has allowed it', async () => {
    await startNativeVoice('std6', { allowsNetworkSpeech: true });

    emitEnd('service-not-allowed');
    await jest.advanceTimersByTimeAsync(100);

    expect(fakeSpeechModule.start).toHaveBeenLastCalledWith(
      expect.objectContaining({ requiresOnDeviceRecognition: false }),
    );
  });
});
