import {
  getCountsHash,
  SCHEMA_VERSION,
  type GenerateInsightRequest,
  type SavedCase,
} from '@cytally/domain';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { BalanceCache } from '@/features/credits/balance-query';
import { getRequestRefusal } from '@/features/credits/request-refusal';
import type { UploadOutcome } from '@/features/sync/engine/sync-engine';
import type { InsightService } from '@/services/insight-service';
import type { AccountStore } from '@/stores/account-store';
import { createAccountTask, type TaskOutcome } from '@/stores/account-task';
import type { Environment } from '@/stores/case-actions';
import type { InsightRequest, InsightStore } from './insight-store';

export const CASE_NOT_UPLOADED = 'case_not_uploaded';

export interface InsightQueueDependencies {
  environment: Environment;
  account: AccountStore;
  store: InsightStore;
  service: InsightService;
  balanceCache: BalanceCache;
  uploadCase(caseId: string): Promise<UploadOutcome>;
}

/** Sends each stored request until the server has answered it, one at a time and in order. */
export function createInsightQueue({
  environment,
  account,
  store,
  service,
  balanceCache,
  uploadCase,
}: InsightQueueDependencies) {
  const status = createStore(() => ({ isServerUnreachable: false }));

  function listOpenRequests(userId: string): InsightRequest[] {
    return store
      .getState()
      .requests.filter((request) => request.ownerId === userId && request.status !== 'refused');
  }

  /** These include the insights that another device started. */
  function listRunningInsights(userId: string): GenerateInsightRequest[] {
    return store
      .getState()
      .records.filter(({ ownerId, insight }) => ownerId === userId && insight.status === 'running')
      .map(({ insight: { id, caseId, countsHash } }) => ({ requestId: id, caseId, countsHash }));
  }

  function listUnfinishedWork(userId: string): GenerateInsightRequest[] {
    return [...listRunningInsights(userId), ...listOpenRequests(userId)];
  }

  /** False after a cancellation, a deletion of the case, or a change of user. */
  function isStillExpected(userId: string, requestId: string): boolean {
    return (
      account.getUserId() === userId &&
      listUnfinishedWork(userId).some((request) => request.requestId === requestId)
    );
  }

  async function recordRefusal(userId: string, requestId: string, reason: string): Promise<void> {
    const request = listOpenRequests(userId).find((other) => other.requestId === requestId);
    if (request) await store.putRequest({ ...request, status: 'refused', refusalReason: reason });
    await store.removeInsights(({ insight }) => insight.id === requestId);
  }

  /** A repeated `requestId` spends nothing, and returns the state that the server has stored. */
  async function callServer(
    userId: string,
    { requestId, caseId, countsHash }: GenerateInsightRequest,
  ): Promise<TaskOutcome> {
    try {
      const response = await service.generateInsight(userId, { requestId, caseId, countsHash });
      if (account.getUserId() !== userId) return 'done';
      balanceCache.setBalance(userId, response.balance);
      if (!isStillExpected(userId, requestId)) return 'done';
      // The request outlives the write of its insight, so that a crash between them loses nothing.
      await store.putInsights(userId, [response.insight]);
      await store.removeRequests((request) => request.requestId === requestId);
      return response.insight.status === 'running' ? 'retry' : 'done';
    } catch (error) {
      const refusal = getRequestRefusal(error);
      if (refusal === null) throw error;
      if (!isStillExpected(userId, requestId)) return 'done';
      balanceCache.invalidateBalance(userId);
      await recordRefusal(userId, requestId, refusal);
      return 'done';
    }
  }

  async function uploadRequestCase(request: InsightRequest): Promise<void> {
    const { ownerId, requestId, caseId } = request;
    const result = await uploadCase(caseId);
    if (!isStillExpected(ownerId, requestId) || !onlineManager.isOnline()) return;
    if (result === 'unreachable') throw new Error(`The upload of case "${caseId}" got no answer`);
    if (result === 'refused') await recordRefusal(ownerId, requestId, CASE_NOT_UPLOADED);
    else await store.putRequest({ ...request, status: 'sent' });
  }

  async function drainQueue(userId: string): Promise<TaskOutcome> {
    await store.loadRecords();
    while (account.getUserId() === userId && onlineManager.isOnline()) {
      const [runningInsight] = listRunningInsights(userId);
      const [request] = listOpenRequests(userId);
      const nextWork = runningInsight ?? request;
      if (!nextWork) break;
      if (!runningInsight && request?.status === 'queued') {
        await uploadRequestCase(request);
        continue;
      }
      const outcome = await callServer(userId, nextWork);
      status.setState({ isServerUnreachable: false });
      if (outcome === 'retry') return 'retry';
    }
    return 'done';
  }

  const task = createAccountTask(account, async (userId) => {
    try {
      const outcome = await drainQueue(userId);
      status.setState({ isServerUnreachable: false });
      return outcome;
    } catch {
      status.setState({ isServerUnreachable: true });
      return 'retry';
    }
  });

  /** Does nothing while the case has an unfinished request, so that a double tap requests once. */
  async function requestInsight(userId: string, savedCase: SavedCase): Promise<void> {
    await store.loadRecords();
    if (listUnfinishedWork(userId).some((request) => request.caseId === savedCase.id)) return;
    await store.putRequest({
      schemaVersion: SCHEMA_VERSION,
      ownerId: userId,
      requestId: environment.createId(),
      caseId: savedCase.id,
      countsHash: getCountsHash(savedCase),
      sequence: (store.getState().requests.at(-1)?.sequence ?? 0) + 1,
      createdAt: environment.getNow(),
      status: 'queued',
      refusalReason: null,
    });
    void task.requestRun();
  }

  /** Cancels a queued request, or dismisses a refused one. Does nothing once it has been sent. */
  function discardRequest(requestId: string): Promise<void> {
    return store.removeRequests(
      (request) => request.requestId === requestId && request.status !== 'sent',
    );
  }

  return { ...task, status, requestInsight, discardRequest };
}
