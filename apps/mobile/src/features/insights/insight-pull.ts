import { SCHEMA_VERSION, storedRecordSchema } from '@cytally/domain';
import * as z from 'zod';
import type { InsightService } from '@/services/insight-service';
import type { AccountStore } from '@/stores/account-store';
import { createAccountTask, type TaskOutcome } from '@/stores/account-task';
import type { RecordStorage } from '@/stores/record-storage';
import type { InsightStore } from './insight-store';

const PAGE_SIZE = 50;

const cursorRecordSchema = storedRecordSchema.extend({ revision: z.int().nonnegative() });

interface InsightPullDependencies {
  account: AccountStore;
  storage: RecordStorage;
  store: InsightStore;
  service: InsightService;
  /** Called after insights have been stored. */
  onPull(): void;
}

function getCursorKey(userId: string): string {
  return `insight-cursor:${userId}`;
}

/** Copies the insights of the user's other devices, so that they can be read offline. */
export function createInsightPull({
  account,
  storage,
  store,
  service,
  onPull,
}: InsightPullDependencies) {
  let resetCount = 0;

  /** Returns a test of whether a response is still expected: same user, and no reset since. */
  function captureSession(userId: string): () => boolean {
    const initialResetCount = resetCount;
    return () => account.getUserId() === userId && resetCount === initialResetCount;
  }

  async function pullChangedInsights(userId: string): Promise<TaskOutcome> {
    const isSameSession = captureSession(userId);
    await store.loadRecords();
    const cursorKey = getCursorKey(userId);
    let revision = (await storage.readRecord(cursorKey, cursorRecordSchema))?.revision ?? 0;
    let hasNextPage = true;
    while (hasNextPage) {
      const insights = await service.listChangedInsights(userId, revision, PAGE_SIZE);
      const lastInsight = insights.at(-1);
      if (!lastInsight || !isSameSession()) break;
      await store.putInsights(userId, insights);
      if (!isSameSession()) break;
      revision = lastInsight.revision;
      const cursor = { schemaVersion: SCHEMA_VERSION, ownerId: userId, revision };
      await storage.writeRecord(cursorKey, cursor);
      onPull();
      hasNextPage = insights.length === PAGE_SIZE;
    }
    return 'done';
  }

  /** Ignores the cursor, so it also restores the insights of a case whose deletion was overruled. */
  async function pullCaseInsights(userId: string, caseId: string): Promise<void> {
    const isSameSession = captureSession(userId);
    await store.loadRecords();
    const insights = await service.listCaseInsights(userId, caseId);
    if (!isSameSession()) return;
    await store.putInsights(userId, insights);
    onPull();
  }

  /** Also drops the responses that are in flight. */
  function resetCursor(userId: string): Promise<void> {
    resetCount++;
    return storage.removeRecord(getCursorKey(userId));
  }

  return { ...createAccountTask(account, pullChangedInsights), pullCaseInsights, resetCursor };
}
