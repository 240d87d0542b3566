const listeners = new Map<string, Set<(event: object | null) => void>>();

export function emitSpeechEvent(eventName: string, event: object | null = null) {
  [...(listeners.get(eventName) ?? [])].forEach((listener) => listener(event));
}

/** The native half of expo-speech-recognition. Like it, `start` and `abort` answer later. */
export const fakeSpeechModule = {
  addListener(eventName: string, listener: (event: object | null) => void) {
    const eventListeners = listeners.get(eventName) ?? new Set();
    listeners.set(eventName, eventListeners.add(listener));
    return { remove: () => eventListeners.delete(listener) };
  },
  start: jest.fn(),
  abort: jest.fn(),
  isRecognitionAvailable: jest.fn(),
  supportsOnDeviceRecognition: jest.fn(),
  getSupportedLocales: jest.fn(),
  getMicrophonePermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
};

/** Restores a device that recognizes US English by itself and has granted the microphone. */
export function resetSpeechModule() {
  listeners.clear();
  jest.resetAllMocks();
  fakeSpeechModule.start.mockImplementation(() => setTimeout(() => emitSpeechEvent('start'), 10));
  fakeSpeechModule.abort.mockImplementation(() =>
    setTimeout(() => {
      emitSpeechEvent('error', { error: 'aborted' });
      emitSpeechEvent('end');
    }, 10),
  );
  fakeSpeechModule.isRecognitionAvailable.mockReturnValue(true);
  fakeSpeechModule.supportsOnDeviceRecognition.mockReturnValue(true);
  fakeSpeechModule.getSupportedLocales.mockResolvedValue({
    locales: ['en-US', 'en-GB', 'de-DE'],
    installedLocales: ['en-US'],
  });
  fakeSpeechModule.getMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
  fakeSpeechModule.getPermissionsAsync.mockResolvedValue({ granted: true });
}
