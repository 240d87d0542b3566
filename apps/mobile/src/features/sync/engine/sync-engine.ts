import { getVersionExpiry } from '@cytally/domain';
import { createStore } from 'zustand';
import type { CaseRemote } from '@/services/case-remote';
import type { Stores } from '@/stores/load-stores';
import { adoptCases, clearLocalData, releaseCases } from './case-ownership';
import { pullCases } from './pull-cases';
import { listDueCaseIds, pushBatch, pushCases } from './push-cases';
import { createSyncSession, type SyncSession } from './sync-session';
import { getFailureReason, INITIAL_SYNC_STATUS, isCaseRefusal } from './sync-status';

export type UploadOutcome = 'synced' | 'refused' | 'unreachable';

type UserListener = (userId: string) => void;

interface EngineDependencies {
  stores: Stores;
  /** Null when no server is configured. */
  remote: CaseRemote | null;
  isOnline(): boolean;
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;

function addListener(listeners: Set<UserListener>, listener: UserListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Syncs the current user's cases on request. `startSyncTriggers` decides when. */
export function createSyncEngine({ stores, remote, isOnline }: EngineDependencies) {
  const status = createStore(() => INITIAL_SYNC_STATUS);
  const pullListeners = new Set<UserListener>();
  const refusalListeners = new Set<UserListener>();
  let session: SyncSession | null = null;
  let suspensionCount = 0;
  let runningCycle: Promise<void> = Promise.resolve();
  let queuedCycle: Promise<void> | null = null;

  function closeSession(): void {
    session?.markClosed();
    session = null;
    runningCycle = Promise.resolve();
    queuedCycle = null;
    status.setState(INITIAL_SYNC_STATUS);
  }

  function openSession(): SyncSession | null {
    const userId = stores.account.getUserId();
    if (remote && userId !== null && suspensionCount === 0) {
      session ??= createSyncSession({ userId, stores, remote, status });
    }
    return session;
  }

  async function runCycle(cycleSession: SyncSession): Promise<void> {
    const { userId, isOpen } = cycleSession;
    await stores.cases.loadAllCases();
    if (!isOpen() || !isOnline()) return;
    try {
      await pushCases(cycleSession);
      await pullCases(cycleSession);
    } catch (error) {
      if (!isOpen()) return;
      const pullFailure = getFailureReason(error);
      status.setState({ pullFailure });
      if (pullFailure === 'accountRefused') refusalListeners.forEach((notify) => notify(userId));
      return;
    }
    if (isOpen()) pullListeners.forEach((notify) => notify(userId));
  }

  /** Pushes, then pulls. Requests made during a cycle share the next one. */
  function requestSync(): Promise<void> {
    const now = stores.environment.getNow();
    void stores.overwrittenVersions.removeVersions((version) => getVersionExpiry(version) <= now);
    const cycleSession = openSession();
    if (!cycleSession) return Promise.resolve();

    const startCycle = () => {
      if (!cycleSession.isOpen()) return;
      queuedCycle = null;
      runningCycle = runCycle(cycleSession);
      return runningCycle;
    };
    queuedCycle ??= runningCycle.then(startCycle, startCycle);
    return queuedCycle;
  }

  /** As `requestSync`, and also retries the cases that are backing off. */
  function syncNow(): Promise<void> {
    const failures = [...status.getState().uploadFailures];
    status.setState({
      uploadFailures: new Map(failures.map(([id, failure]) => [id, { ...failure, failedAt: 0 }])),
    });
    return requestSync();
  }

  function hasDueUploads(): boolean {
    const currentSession = openSession();
    return currentSession !== null && listDueCaseIds(currentSession).length > 0;
  }

  /** Uploads one case ahead of the queue. A case that the user does not own is `refused`. */
  async function uploadCase(caseId: string): Promise<UploadOutcome> {
    const uploadSession = openSession();
    await stores.cases.loadAllCases();
    if (!uploadSession || !isOnline()) return 'unreachable';
    const [result] = await pushBatch(uploadSession, [caseId]);
    if (!uploadSession.isOpen()) return 'unreachable';

    const record = stores.cases.getState().records.get(caseId);
    if (record?.ownerId !== uploadSession.userId) return 'refused';
    if (record.syncState === 'synced') return 'synced';
    if (!result?.failureReason) return uploadCase(caseId);
    return isCaseRefusal(result.failureReason) ? 'refused' : 'unreachable';
  }

  /** No request that is in flight can write to the device during or after `task`. */
  async function runSuspended(task: () => Promise<void>): Promise<void> {
    suspensionCount++;
    closeSession();
    try {
      await task();
    } finally {
      suspensionCount--;
    }
    void requestSync();
  }

  stores.account.subscribe((state, previousState) => {
    if (state.user?.id !== previousState.user?.id) closeSession();
  });

  return {
    status,
    requestSync,
    syncNow,
    hasDueUploads,
    uploadCase,
    closeSession,
    adoptCases: (userId: string, caseIds: readonly string[]) => adoptCases(stores, userId, caseIds),
    releaseCases: (userId: string) => runSuspended(() => releaseCases(stores, userId)),
    clearLocalData: () => runSuspended(() => clearLocalData(stores)),
    /** Calls `listener` after each complete pull. Returns the unsubscriber. */
    onPull: (listener: UserListener) => addListener(pullListeners, listener),
    /** Calls `listener` when the rules deny a pull, as after a deletion on another device. */
    onAccountRefused: (listener: UserListener) => addListener(refusalListeners, listener),
  };
}
