import {
  commitPendingPhrases,
  commitStablePhrases,
  EMPTY_TRACKER,
  endUtterance,
  getNextCommitTime,
  trackResult,
  type RecognitionResult,
  type TrackerUpdate,
  type VoiceContext,
  type VoicePhrase,
  type VoiceRevision,
} from '@cytally/domain';

interface CommitterDependencies {
  getContext(): VoiceContext;
  getNow(): number;
  onPhrase(phrase: VoicePhrase): void;
  onRevision(revision: VoiceRevision): void;
}

/** Runs the transcript tracker on a timer, and reports what it commits. */
export function createTranscriptCommitter({
  getContext,
  getNow,
  onPhrase,
  onRevision,
}: CommitterDependencies) {
  let tracker = EMPTY_TRACKER;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function applyUpdate(update: TrackerUpdate): void {
    // Whatever follows "stop" is not meant for the counter.
    const stopIndex = update.phrases.findIndex((phrase) => phrase.command.type === 'stop');
    tracker = stopIndex < 0 ? update.tracker : EMPTY_TRACKER;

    clearTimeout(timer);
    const commitTime = getNextCommitTime(tracker, getContext());
    if (commitTime !== null) {
      timer = setTimeout(
        () => applyUpdate(commitStablePhrases(tracker, getContext(), commitTime)),
        commitTime - getNow(),
      );
    }

    if (update.revision) onRevision(update.revision);
    update.phrases.slice(0, stopIndex < 0 ? undefined : stopIndex + 1).forEach(onPhrase);
  }

  return {
    receiveResult(result: RecognitionResult): void {
      applyUpdate(trackResult(tracker, result, getContext(), getNow()));
    },
    /** Runs before every tap and key, so it does nothing unless a word is pending. */
    flushPendingWords(): void {
      if (tracker.pendingWords.length > 0) applyUpdate(commitPendingPhrases(tracker, getContext()));
    },
    finishTranscript(): void {
      if (tracker !== EMPTY_TRACKER) applyUpdate(endUtterance(tracker, getContext()));
    },
  };
}
