import type { CaseRemote } from '@/services/case-remote';
import type { Stores } from '@/stores/load-stores';
import type { SyncStatusStore } from './sync-status';

interface SessionDependencies {
  userId: string;
  stores: Stores;
  remote: CaseRemote;
  status: SyncStatusStore;
}

export type SyncSession = ReturnType<typeof createSyncSession>;

/** One user's sync, from sign-in or launch on. A response after `markClosed` is dropped. */
export function createSyncSession(dependencies: SessionDependencies) {
  let isOpen = true;
  let latestTask: Promise<unknown> = Promise.resolve();

  /**
   * Upload batches and pull pages never overlap. A pull skips a pending case, which is safe only
   * because the upload of that case reads the server afterwards.
   */
  function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = latestTask.then(task, task);
    latestTask = result;
    return result;
  }

  function markClosed(): void {
    isOpen = false;
  }

  return { ...dependencies, runExclusively, markClosed, isOpen: () => isOpen };
}
