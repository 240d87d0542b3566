import { END_OF_UTTERANCE, EXTENDED_TIMEOUT_MS } from '@cytally/domain';
import type {
  SpeechListener,
  SpeechPermission,
  SpeechService,
  SpeechSupport,
} from '@/services/speech-service';

/** In localStorage, this key makes the preview imitate a device on which voice cannot just start. */
export const SPEECH_STATE_KEY = 'cytally-dev-speech';
export type DevSpeechState = SpeechPermission | SpeechSupport['type'] | 'recognition_denied';

const FIELD_HEIGHT = 14;

function readState(): string | null {
  return localStorage.getItem(SPEECH_STATE_KEY);
}

/**
 * "!call" is an interruption, "!offline" a lost connection, and "mono>myelo" a word that is revised
 * after it has counted.
 */
function emitTypedText(text: string, listener: SpeechListener) {
  if (text === '!call') return listener.onFailure('interrupted');
  if (text === '!offline') return listener.onFailure('offline');
  const [transcript = '', revisedTranscript] = text.split('>');
  listener.onResult({ transcript, isFinal: false });
  if (revisedTranscript === undefined) return listener.onResult(END_OF_UTTERANCE);
  setTimeout(() => {
    listener.onResult({ transcript: revisedTranscript, isFinal: false });
    listener.onResult(END_OF_UTTERANCE);
  }, EXTENDED_TIMEOUT_MS + 100);
}

/** Adds a text field to the dead space beside the voice toggle, where it covers nothing. */
function showSpeechField(listener: SpeechListener): HTMLElement {
  const toggle = document.querySelector('[data-testid="voice-toggle"]');
  const isToggleInHeader = (toggle?.getBoundingClientRect().top ?? 0) < window.innerHeight / 2;
  const field = document.createElement('input');
  field.ariaLabel = 'Heard speech';
  field.placeholder = 'Dev: type a word, Enter';
  field.style.cssText = `
    position: absolute; ${isToggleInHeader ? 'top' : 'bottom'}: 100%; left: 0; width: 100%;
    height: ${FIELD_HEIGHT}px; box-sizing: border-box; padding: 0 6px; border: 0; border-radius: 4px;
    font: 11px monospace; background: #fde68a; color: #000;`;
  field.addEventListener('keydown', (event) => {
    // On a phone, keys typed in a field never reach the Counter.
    event.stopPropagation();
    if (event.key !== 'Enter') return;
    emitTypedText(field.value, listener);
    field.value = '';
  });
  toggle?.parentElement?.append(field);
  return field;
}

/** The preview has no recognizer: what is typed in the dev field counts as heard. */
export const browserSpeech: SpeechService = {
  async getSupport(locale) {
    const state = readState();
    if (state === 'recognition_denied') return { type: 'network_only', locale };
    const isLimited =
      state === 'network_only' || state === 'language_missing' || state === 'unavailable';
    return { type: isLimited ? state : 'on_device', locale };
  },
  async getPermission({ isOnDevice }) {
    const state = readState();
    if (state === 'recognition_denied' && !isOnDevice) return 'denied';
    return state === 'undetermined' || state === 'denied' ? state : 'granted';
  },
  async requestPermission() {
    localStorage.removeItem(SPEECH_STATE_KEY);
    return true;
  },
  /** Imitates a user who grants the permission and returns to the app. */
  async openPermissionSettings() {
    localStorage.removeItem(SPEECH_STATE_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },
  async installLanguage() {
    localStorage.removeItem(SPEECH_STATE_KEY);
  },
  startListening(_recognizer, listener) {
    const field = showSpeechField(listener);
    listener.onStart();
    return () => field.remove();
  },
};
