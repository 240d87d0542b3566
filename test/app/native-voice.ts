import { DEFAULT_SETTINGS, type Panel, type Settings } from '@cytally/domain';
import { createNativeSpeech } from '@/adapters/native-speech';
import { createVoiceSession } from '@/features/voice/voice-session';
import { emitSpeechEvent, resetSpeechModule } from '../fakes/fake-speech-module';

/** Turns voice on over the production adapter. The test mocks the native modules and the timers. */
export async function startNativeVoice(panel: Panel = 'ext12', settings: Partial<Settings> = {}) {
  jest.clearAllTimers();
  resetSpeechModule();
  /** Cell codes and 'undo', in the order in which the count received them. */
  const inputs: string[] = [];
  const feedbackIntents: string[] = [];
  const session = createVoiceSession(
    {
      getState: () => ({ panel }),
      recordCell: (cellCode) => inputs.push(cellCode) > 0,
      undoStep: () => void inputs.push('undo'),
      setPendingInputFlusher() {},
    },
    {
      speech: createNativeSpeech(),
      settings: { getState: () => ({ ...DEFAULT_SETTINGS, ...settings }), updateSettings() {} },
      giveFeedback: ({ intent }) => feedbackIntents.push(intent),
      getNow: () => Date.now(),
    },
  );
  session.toggleVoice();
  await jest.advanceTimersByTimeAsync(10);
  feedbackIntents.length = 0;
  return { session, inputs, feedbackIntents };
}

/** Emits an interim result, then lets `durationMs` pass. */
export function emitInterim(transcript: string, durationMs = 0, confidence = 0) {
  emitSpeechEvent('result', { isFinal: false, results: [{ transcript, confidence }] });
  jest.advanceTimersByTime(durationMs);
}

/** Emits a final result, then lets `durationMs` pass. */
export function emitFinal(transcript: string, durationMs = 0) {
  emitSpeechEvent('result', { isFinal: true, results: [{ transcript, confidence: 0.9 }] });
  jest.advanceTimersByTime(durationMs);
}

/** Ends the native run, after an error if `errorCode` is given. */
export function emitEnd(errorCode?: string) {
  if (errorCode) emitSpeechEvent('error', { error: errorCode });
  emitSpeechEvent('end');
}
