import { END_OF_UTTERANCE } from '@cytally/domain';
import type { Recognizer, SpeechListener } from '@/services/speech-service';

/** A recognizer that hears scripted words. Set `device` before voice is turned on. */
export function createFakeSpeech() {
  let listener: SpeechListener | null = null;
  const device = {
    support: 'on_device',
    permission: 'granted',
    grantsRequest: true,
    /** iOS's second permission, which only network recognition needs. */
    isRecognitionDenied: false,
  };
  return {
    device,
    getSupport: async (locale: string) => ({ type: device.support, locale }),
    getPermission: async ({ isOnDevice }: Recognizer) =>
      device.isRecognitionDenied && !isOnDevice ? 'denied' : device.permission,
    requestPermission: jest.fn(async () => {
      device.permission = device.grantsRequest ? 'granted' : 'denied';
      return device.grantsRequest;
    }),
    openPermissionSettings: jest.fn(async () => {}),
    installLanguage: jest.fn(async () => {}),
    startListening: jest.fn((_recognizer: Recognizer, nextListener: SpeechListener) => {
      listener = nextListener;
      listener.onStart();
      return () => void (listener = null);
    }),
    isListening: () => listener !== null,
    /** One complete utterance, followed by a pause. */
    sayWords(transcript: string) {
      listener?.onResult({ transcript, isFinal: true });
      listener?.onResult(END_OF_UTTERANCE);
    },
    /** An interim result, which stays pending until it has been stable. */
    startSayingWords(transcript: string) {
      listener?.onResult({ transcript, isFinal: false });
    },
  };
}
