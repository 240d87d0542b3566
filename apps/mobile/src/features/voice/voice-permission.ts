import type { Recognizer, SpeechService } from '@/services/speech-service';
import type { DeniedStatus } from './voice-state';

/** An on-device recognizer needs only the microphone, so its permission is the microphone's. */
function getMicrophonePermission(speech: SpeechService, locale: string) {
  return speech.getPermission({ locale, isOnDevice: true });
}

/** Returns which permission keeps `recognizer` from starting. */
export async function getDeniedStatus(
  speech: SpeechService,
  recognizer: Recognizer,
): Promise<DeniedStatus> {
  const isMicrophoneCause =
    (await speech.getPermission(recognizer)) !== 'denied' ||
    (await getMicrophonePermission(speech, recognizer.locale)) === 'denied';
  return isMicrophoneCause ? 'denied' : 'recognition_denied';
}

/** Resolves to true once the permission that `status` names has been granted. */
export async function isDenialResolved(
  speech: SpeechService,
  status: DeniedStatus,
  locale: string,
): Promise<boolean> {
  if (status === 'denied') return (await getMicrophonePermission(speech, locale)) === 'granted';
  // iOS asks for the microphone second, so the combined permission can be undetermined again.
  return (await speech.getPermission({ locale, isOnDevice: false })) !== 'denied';
}
