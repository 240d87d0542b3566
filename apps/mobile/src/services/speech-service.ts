import type { RecognitionResult, VoiceLocale } from '@cytally/domain';

export interface SpeechSupport {
  /** `network_only` includes every device that cannot guarantee that audio stays on it. */
  type: 'on_device' | 'network_only' | 'language_missing' | 'unavailable';
  /** The regional variant of the language that this device recognizes best. */
  locale: string;
}

export interface Recognizer {
  locale: string;
  isOnDevice: boolean;
}

export type SpeechPermission = 'granted' | 'undetermined' | 'denied';

export type SpeechFailure =
  'denied' | 'language_missing' | 'unavailable' | 'offline' | 'interrupted';

export interface SpeechListener {
  /** Called once, when the microphone is first open. */
  onStart(): void;
  onResult(result: RecognitionResult): void;
  /** Recognition has stopped for good; no other call follows. */
  onFailure(failure: SpeechFailure): void;
}

export interface SpeechService {
  getSupport(locale: VoiceLocale): Promise<SpeechSupport>;
  getPermission(recognizer: Recognizer): Promise<SpeechPermission>;
  /** Shows the system's dialog, and resolves to whether the user allowed it. */
  requestPermission(recognizer: Recognizer): Promise<boolean>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openPermissionSettings(): Promise<void>;
  /** Opens the system's way to add `locale` to the on-device recognizer. */
  installLanguage(locale: VoiceLocale): Promise<void>;
  /** Listens through any length of silence, until the returned function is called. */
  startListening(recognizer: Recognizer, listener: SpeechListener): () => void;
}
