import type { Stores } from '@/stores/load-stores';
import { createInsightPull } from './insight-pull';
import { createInsightQueue, type InsightQueueDependencies } from './insight-queue';
import type { InsightStore } from './insight-store';

interface InsightEngineDependencies extends Pick<
  InsightQueueDependencies,
  'service' | 'balanceCache' | 'uploadCase'
> {
  stores: Stores;
  store: InsightStore;
}

export type InsightEngine = ReturnType<typeof createInsightEngine>;

/** The two directions of insight traffic: the queue sends requests, and the pull reads results. */
export function createInsightEngine({ stores, ...dependencies }: InsightEngineDependencies) {
  const { environment, account, storage } = stores;
  const { store, service } = dependencies;
  const queue = createInsightQueue({ environment, account, ...dependencies });
  // A pulled insight may still be running, and the queue follows it to its end.
  const pull = createInsightPull({ account, storage, store, service, onPull: queue.requestRun });

  /** Stored insights show offline too, when neither task runs. A failed load is left to them. */
  function loadStoredInsights(): void {
    if (account.getUserId() !== null) store.loadRecords().catch(queue.requestRun);
  }

  /** Returns the function that stops the engine. */
  function startEngine(): () => void {
    loadStoredInsights();
    const stopFunctions = [
      account.subscribe(loadStoredInsights),
      queue.startTask(),
      pull.startTask(),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  /** Removes the user's requests and insights from this device only. */
  async function clearUserData(userId: string): Promise<void> {
    await store.loadRecords();
    await Promise.all([
      pull.resetCursor(userId),
      store.removeRequests((request) => request.ownerId === userId),
      store.removeInsights((record) => record.ownerId === userId),
    ]);
  }

  return { queue, pull, startEngine, clearUserData };
}
