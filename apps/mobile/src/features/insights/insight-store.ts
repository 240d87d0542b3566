import {
  generateInsightRequestSchema,
  insightSchema,
  SCHEMA_VERSION,
  storedRecordSchema,
  timestampSchema,
  type Insight,
} from '@cytally/domain';
import * as z from 'zod';
import { createStore } from 'zustand';
import type { CaseStore } from '@/stores/case-store';
import type { RecordStorage } from '@/stores/record-storage';

const REQUEST_KEY_PREFIX = 'insight-request:';
const INSIGHT_KEY_PREFIX = 'insight:';

const ownedRecordSchema = storedRecordSchema.extend({ ownerId: z.string() });

const insightRequestSchema = ownedRecordSchema.extend({
  ...generateInsightRequestSchema.shape,
  /** The position in the queue, which does not depend on the device's clock. */
  sequence: z.int().positive(),
  createdAt: timestampSchema,
  /** A `sent` request may have spent its credit, so only a `queued` one can be canceled. */
  status: z.enum(['queued', 'sent', 'refused']),
  refusalReason: z.string().nullable(),
});
export type InsightRequest = z.infer<typeof insightRequestSchema>;

const insightRecordSchema = ownedRecordSchema.extend({ insight: insightSchema });
export type InsightRecord = z.infer<typeof insightRecordSchema>;

export interface InsightState {
  /** Of every owner, in queue order. An owner has at most one request for a case. */
  requests: readonly InsightRequest[];
  /** Of every owner. */
  records: readonly InsightRecord[];
  isLoaded: boolean;
}

export type InsightStore = ReturnType<typeof createInsightStore>;

function getRequestKey({ ownerId, caseId }: InsightRequest): string {
  return `${REQUEST_KEY_PREFIX}${ownerId}:${caseId}`;
}

export function getInsightKey({ ownerId, insight }: InsightRecord): string {
  return `${INSIGHT_KEY_PREFIX}${ownerId}:${insight.id}`;
}

/** The queued requests and the copies of the server's insights. Write only after `loadRecords`. */
export function createInsightStore(storage: RecordStorage, cases: CaseStore) {
  const store = createStore<InsightState>(() => ({ requests: [], records: [], isLoaded: false }));
  let activeLoad: Promise<void> | undefined;

  function isCaseDeleted(caseId: string): boolean {
    return cases.getState().records.get(caseId)?.content.deleted === true;
  }

  function setRequests(requests: InsightRequest[]): void {
    store.setState({
      requests: requests.sort((first, second) => first.sequence - second.sequence),
    });
  }

  async function readStoredRecords(): Promise<void> {
    const keys = await storage.listKeys();
    const filterKeys = (prefix: string) => keys.filter((key) => key.startsWith(prefix));
    const [requests, records] = await Promise.all([
      storage.readRecords(filterKeys(REQUEST_KEY_PREFIX), insightRequestSchema),
      storage.readRecords(filterKeys(INSIGHT_KEY_PREFIX), insightRecordSchema),
    ]);
    setRequests(requests);
    store.setState({ records, isLoaded: true });
    await removeDeletedCaseData();
  }

  /** Reads the storage once, or again after a failure. */
  function loadRecords(): Promise<void> {
    activeLoad ??= readStoredRecords().catch((error: unknown) => {
      activeLoad = undefined;
      throw error;
    });
    return activeLoad;
  }

  /** Updates memory at once, and resolves when the request is stored. */
  function putRequest(request: InsightRequest): Promise<void> {
    const key = getRequestKey(request);
    const write = storage.writeRecord(key, request);
    setRequests([
      ...store.getState().requests.filter((other) => getRequestKey(other) !== key),
      request,
    ]);
    return write;
  }

  async function removeRequests(isRemoved: (request: InsightRequest) => boolean): Promise<void> {
    const { requests } = store.getState();
    const keys = requests.filter(isRemoved).map(getRequestKey);
    if (keys.length === 0) return;
    setRequests(requests.filter((request) => !isRemoved(request)));
    await Promise.all(keys.map(storage.removeRecord));
  }

  /** Ignores an insight of a deleted case, and one that is not newer than the stored version. */
  async function putInsights(ownerId: string, insights: readonly Insight[]): Promise<void> {
    const records = new Map(
      store.getState().records.map((record) => [getInsightKey(record), record]),
    );
    const writes: Promise<void>[] = [];
    for (const insight of insights) {
      const record: InsightRecord = { schemaVersion: SCHEMA_VERSION, ownerId, insight };
      const key = getInsightKey(record);
      const storedRevision = records.get(key)?.insight.revision ?? 0;
      if (insight.revision <= storedRevision || isCaseDeleted(insight.caseId)) continue;
      records.set(key, record);
      writes.push(storage.writeRecord(key, record));
    }
    if (writes.length > 0) store.setState({ records: [...records.values()] });
    await Promise.all(writes);
  }

  async function removeInsights(isRemoved: (record: InsightRecord) => boolean): Promise<void> {
    const { records } = store.getState();
    const keys = records.filter(isRemoved).map(getInsightKey);
    if (keys.length === 0) return;
    store.setState({ records: records.filter((record) => !isRemoved(record)) });
    await Promise.all(keys.map(storage.removeRecord));
  }

  async function removeDeletedCaseData(): Promise<void> {
    await Promise.all([
      removeRequests((request) => isCaseDeleted(request.caseId)),
      removeInsights((record) => isCaseDeleted(record.insight.caseId)),
    ]);
  }

  cases.subscribe(removeDeletedCaseData);

  return { ...store, loadRecords, putRequest, removeRequests, putInsights, removeInsights };
}
