import type { CellCode, Panel, VoicePhrase, VoiceRevision } from '@cytally/domain';
import { createStore } from 'zustand';
import type { Recognizer, SpeechService } from '@/services/speech-service';
import type { GiveFeedback } from '@/stores/feedback';
import type { SettingsStore } from '@/stores/settings-store';
import { createTranscriptCommitter } from './transcript-committer';
import { getDeniedStatus, isDenialResolved } from './voice-permission';
import {
  isDenied,
  isVoiceOn,
  type HeardPhrase,
  type VoiceFailure,
  type VoicePrompt,
  type VoiceState,
  type VoiceStatus,
} from './voice-state';

/** The count that voice enters cells into. It gives the feedback for cells and undo. */
export interface VoiceTarget {
  getState(): { panel: Panel };
  recordCell(cellCode: CellCode, source: 'voice'): boolean;
  undoStep(source: 'voice'): void;
  setPendingInputFlusher(flush: (() => void) | null): void;
}

interface VoiceSessionDependencies {
  speech: SpeechService;
  settings: Pick<SettingsStore, 'getState' | 'updateSettings'>;
  giveFeedback: GiveFeedback;
  getNow(): number;
}

interface StartOptions {
  /** The user has read why the microphone is needed, so the system's dialog may open. */
  canRequestPermission?: boolean;
  skipsOnDevice?: boolean;
}

/** Long enough to look up from the eyepiece, while later cells keep counting. */
const REVISION_DISPLAY_MS = 6000;

export type VoiceSession = ReturnType<typeof createVoiceSession>;

function getFailurePrompt(status: VoiceStatus): VoicePrompt | null {
  const hasPrompt =
    status === 'language_missing' || status === 'unavailable' || status === 'offline';
  return hasPrompt ? status : null;
}

/** The state and the actions of voice input on one open Counter. */
export function createVoiceSession(
  target: VoiceTarget,
  { speech, settings, giveFeedback, getNow }: VoiceSessionDependencies,
) {
  const store = createStore<VoiceState>(() => ({ status: 'off', prompt: null, heard: null }));
  let stopListening: (() => void) | null = null;
  /** Increases with every start and stop, so that a superseded start does not continue. */
  let attemptNumber = 0;
  let startOptions: StartOptions = {};
  let revisedAt = -Infinity;

  const committer = createTranscriptCommitter({
    getContext: () => ({ panel: target.getState().panel, locale: settings.getState().voiceLocale }),
    getNow,
    onPhrase: applyPhrase,
    onRevision: reportRevision,
  });

  function showHeard(heard: HeardPhrase): void {
    const isRevisionShown = getNow() - revisedAt < REVISION_DISPLAY_MS;
    if (heard.type !== 'accepted' || !isRevisionShown) store.setState({ heard });
  }

  function applyPhrase({ command, words, candidates }: VoicePhrase): void {
    const text = words.join(' ');
    switch (command.type) {
      case 'cell': {
        const isCounted = target.recordCell(command.cellCode, 'voice');
        return showHeard({ type: isCounted ? 'accepted' : 'not_counted', text });
      }
      case 'undo':
        target.undoStep('voice');
        revisedAt = -Infinity;
        return showHeard({ type: 'accepted', text });
      case 'stop':
        return stopVoice();
      case 'rejected':
        giveFeedback({ intent: 'rejected', source: 'voice' });
        revisedAt = -Infinity;
        return showHeard({ type: command.reason, text, candidates });
    }
  }

  function reportRevision(revision: VoiceRevision): void {
    giveFeedback({ intent: 'rejected', source: 'voice' });
    revisedAt = getNow();
    showHeard({ type: 'revised', ...revision });
  }

  /** Counts the words that are still pending, then closes the microphone. */
  function stopVoice(status: 'off' | VoiceFailure = 'off', prompt: VoicePrompt | null = null) {
    attemptNumber++;
    stopListening?.();
    stopListening = null;
    committer.finishTranscript();
    if (store.getState().status === 'listening') {
      giveFeedback({ intent: 'voice_stopped', source: 'voice' });
    }
    revisedAt = -Infinity;
    store.setState({ status, prompt, heard: null });
  }

  function handleFailure(failure: VoiceFailure): void {
    // A sheet must not open under the fingers of someone who is counting without looking.
    const wasStarting = store.getState().status === 'starting';
    if (wasStarting) giveFeedback({ intent: 'rejected', source: 'voice' });
    stopVoice(failure, wasStarting ? getFailurePrompt(failure) : null);
  }

  function openMicrophone(recognizer: Recognizer): void {
    stopListening = speech.startListening(recognizer, {
      onStart() {
        giveFeedback({ intent: 'voice_started', source: 'voice' });
        store.setState({ status: 'listening' });
      },
      onResult: committer.receiveResult,
      onFailure(failure) {
        const canUseNetwork = recognizer.isOnDevice && settings.getState().allowsNetworkSpeech;
        if (failure === 'language_missing' && canUseNetwork) startVoice({ skipsOnDevice: true });
        else handleFailure(failure);
      },
    });
  }

  async function reportDenial(recognizer: Recognizer, isCurrentAttempt: () => boolean) {
    const status = await getDeniedStatus(speech, recognizer);
    if (isCurrentAttempt()) handleFailure(status);
  }

  async function prepareAndListen(isCurrentAttempt: () => boolean): Promise<void> {
    const { voiceLocale, allowsNetworkSpeech } = settings.getState();
    const support = await speech.getSupport(voiceLocale);
    const isOnDevice = support.type === 'on_device' && !startOptions.skipsOnDevice;
    const recognizer = { locale: support.locale, isOnDevice };
    const permission = await speech.getPermission(recognizer);
    if (!isCurrentAttempt()) return;

    if (support.type === 'unavailable') return handleFailure('unavailable');
    if (permission === 'denied') return reportDenial(recognizer, isCurrentAttempt);
    if (!isOnDevice && !allowsNetworkSpeech) {
      if (support.type === 'language_missing') return handleFailure('language_missing');
      return stopVoice('off', 'network_consent');
    }
    if (permission === 'undetermined' && !startOptions.canRequestPermission) {
      return stopVoice('off', 'permission');
    }

    store.setState({ prompt: null });
    const isGranted = permission === 'granted' || (await speech.requestPermission(recognizer));
    if (!isCurrentAttempt()) return;
    if (isGranted) openMicrophone(recognizer);
    else await reportDenial(recognizer, isCurrentAttempt);
  }

  function startVoice(options: StartOptions = {}): void {
    const ownAttemptNumber = ++attemptNumber;
    const isCurrentAttempt = () => attemptNumber === ownAttemptNumber;
    stopListening?.();
    stopListening = null;
    startOptions = options;
    store.setState({ status: 'starting', heard: null });
    prepareAndListen(isCurrentAttempt).catch((error: unknown) => {
      console.warn('Speech recognition could not start.', error);
      if (isCurrentAttempt()) handleFailure('unavailable');
    });
  }

  function toggleVoice(): void {
    const { status } = store.getState();
    const prompt = getFailurePrompt(status);
    if (isVoiceOn(status)) stopVoice();
    else if (prompt) store.setState({ prompt });
    else startVoice();
  }

  return {
    ...store,
    toggleVoice,
    flushPendingWords: committer.flushPendingWords,
    turnOff: () => stopVoice(),
    retry: () => startVoice(),
    requestPermission: () => startVoice({ ...startOptions, canRequestPermission: true }),
    askNetworkConsent: () => store.setState({ prompt: 'network_consent' }),
    allowNetworkSpeech(): void {
      settings.updateSettings({ allowsNetworkSpeech: true });
      startVoice();
    },
    /** Android also reports the background while its permission dialog is open. */
    handleBackground(): void {
      if (stopListening) stopVoice('interrupted');
    },
    /** The user may have granted the permission in the system settings. */
    async handleForeground(): Promise<void> {
      const { status } = store.getState();
      if (!isDenied(status)) return;
      const isResolved = await isDenialResolved(speech, status, settings.getState().voiceLocale);
      if (isResolved && store.getState().status === status) stopVoice();
    },
  };
}
