import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AccountStore } from './account-store';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** A rejection counts as `retry`. */
export type TaskOutcome = 'done' | 'retry';

/**
 * Background work for the signed-in user. It runs only while online and never concurrently with
 * itself: at start, on sign-in, on reconnect, on foreground, on request, and after `retry` with
 * exponential backoff.
 */
export function createAccountTask(
  account: AccountStore,
  work: (userId: string) => Promise<TaskOutcome>,
) {
  let isStarted = false;
  let isRunRequested = false;
  let activeRun: Promise<void> | null = null;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runOnce(): Promise<void> {
    clearTimeout(retryTimer);
    const userId = account.getUserId();
    if (!isStarted || userId === null || !onlineManager.isOnline()) return;
    const outcome = await work(userId).catch((): TaskOutcome => 'retry');
    if (outcome === 'done') {
      retryCount = 0;
    } else if (isStarted) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount++, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(requestRun, delayMs);
    }
  }

  async function runWhileRequested(): Promise<void> {
    while (isRunRequested) {
      isRunRequested = false;
      await runOnce();
    }
    activeRun = null;
  }

  /** Resolves after a run that began after this call. Never rejects. */
  function requestRun(): Promise<void> {
    isRunRequested = true;
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  }

  /** Returns the function that stops the task. */
  function startTask(): () => void {
    isStarted = true;
    const unsubscribers = [
      account.subscribe(requestRun),
      onlineManager.subscribe(requestRun),
      focusManager.subscribe((isFocused) => isFocused && requestRun()),
    ];
    void requestRun();
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }

  return { requestRun, startTask };
}
