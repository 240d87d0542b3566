import type { DoneInsight, SavedCase } from '@cytally/domain';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useCases, useUser } from '@/stores/store-hooks';
import { useIsOnline } from '@/stores/use-is-online';
import { isBasedOnEarlierCount, selectCaseInsights, type CaseInsights } from './case-insights';
import type { InsightEngine } from './insight-engine';
import { useInsightContext } from './InsightProvider';

/** The current user's stored insights for a case, refreshed from the server while online. */
export function useCaseInsights(caseId: string): CaseInsights {
  const { store, engine } = useInsightContext();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const ownerId = useCases((state) => state.records.get(caseId)?.ownerId);
  const state = useStore(store);

  useEffect(() => {
    if (!userId || ownerId !== userId || !isOnline) return;
    // After a failure the stored insights still show, and the background pull retries.
    engine?.pull.pullCaseInsights(userId, caseId).catch(engine.pull.requestRun);
  }, [engine, userId, ownerId, caseId, isOnline]);

  return useMemo(() => selectCaseInsights(state, userId, caseId), [state, userId, caseId]);
}

/** The newest finished insight of a case, or null when it has none. */
export function useLatestInsight(
  savedCase: SavedCase,
): { insight: DoneInsight; isBasedOnEarlierCount: boolean } | null {
  const [insight] = useCaseInsights(savedCase.id).doneInsights;
  return insight
    ? { insight, isBasedOnEarlierCount: isBasedOnEarlierCount(insight, savedCase) }
    : null;
}

/** False while the device is offline, and while the queue's requests get no response. */
export function useIsConnected(queue: InsightEngine['queue']): boolean {
  const isServerUnreachable = useStore(queue.status, (state) => state.isServerUnreachable);
  return useIsOnline() && !isServerUnreachable;
}

/** Returns a function that removes a user's queued requests and insights from this device. */
export function useClearInsights(): (userId: string) => Promise<void> {
  const { engine } = useInsightContext();
  return useCallback(async (userId) => engine?.clearUserData(userId), [engine]);
}
