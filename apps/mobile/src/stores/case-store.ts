import {
  caseRecordSchema,
  createSearchIndex,
  isVisibleTo,
  type CaseContent,
  type CaseRecord,
  type SearchableCase,
} from '@cytally/domain';
import { createStore } from 'zustand';
import type { AccountStore } from './account-store';
import type { RecordStorage } from './record-storage';

export const RECENT_CASE_COUNT = 5;
const BATCH_SIZE = 100;
/** Each publication costs time for every loaded case, so it covers several batches. */
const PUBLICATION_SIZE = 1000;
const CASE_KEY_PREFIX = 'case:';

export interface CaseEntry extends SearchableCase {
  record: CaseRecord;
}

export interface CaseState {
  /** Every loaded record by case ID, including tombstones and the cases of other owners. */
  records: ReadonlyMap<string, CaseRecord>;
  /** The undeleted cases that the current user may see, latest first. */
  entries: readonly CaseEntry[];
  isFullyLoaded: boolean;
}

export type CaseStore = ReturnType<typeof createCaseStore>;

/** The zero-padded creation time makes the keys sort chronologically. */
export function getCaseKey({ id, createdAt }: Pick<CaseContent, 'id' | 'createdAt'>): string {
  return `${CASE_KEY_PREFIX}${String(createdAt).padStart(14, '0')}:${id}`;
}

export function createCaseStore(storage: RecordStorage, account: AccountStore) {
  const store = createStore<CaseState>(() => ({
    records: new Map(),
    entries: [],
    isFullyLoaded: false,
  }));
  const entryCache = new WeakMap<CaseRecord, CaseEntry>();
  /** Newest last. */
  let unloadedKeys: string[] = [];
  /** Read from storage, and not in the state yet. By case ID. */
  const unpublishedRecords = new Map<string, CaseRecord>();
  let remainingLoad: Promise<void> | undefined;

  /** Null for a tombstone. */
  function getEntry(record: CaseRecord): CaseEntry | null {
    const { content } = record;
    if (content.deleted) return null;
    let entry = entryCache.get(record);
    if (!entry) {
      entry = { record, savedCase: content, searchIndex: createSearchIndex(content) };
      entryCache.set(record, entry);
    }
    return entry;
  }

  function listVisibleEntries(records: CaseState['records']): CaseEntry[] {
    const userId = account.getUserId();
    const entries: CaseEntry[] = [];
    for (const record of records.values()) {
      const entry = isVisibleTo(record, userId) ? getEntry(record) : null;
      if (entry) entries.push(entry);
    }
    return entries.sort(
      (first, second) => second.savedCase.completedAt - first.savedCase.completedAt,
    );
  }

  function publishRecords(records: CaseState['records']): void {
    store.setState({ records, entries: listVisibleEntries(records) });
  }

  async function readKeys(keys: readonly string[]): Promise<void> {
    for (const record of await storage.readRecords(keys, caseRecordSchema)) {
      // Caches the search index now, which keeps the publication short.
      getEntry(record);
      unpublishedRecords.set(record.content.id, record);
    }
  }

  function publishReadRecords(): void {
    const records = new Map(store.getState().records);
    for (const [caseId, record] of unpublishedRecords) {
      // A record that is already in the state is at least as new as the stored one.
      if (!records.has(caseId)) records.set(caseId, record);
    }
    unpublishedRecords.clear();
    publishRecords(records);
  }

  /** Loads the cases that Home shows, and those of `requiredKeys` that exist. */
  async function loadRecentCases(
    storageKeys: readonly string[],
    requiredKeys: readonly string[],
  ): Promise<void> {
    unloadedKeys = storageKeys.filter((key) => key.startsWith(CASE_KEY_PREFIX)).sort();
    await readKeys([...requiredKeys, ...unloadedKeys.splice(-2 * RECENT_CASE_COUNT)]);
    publishReadRecords();
    while (unloadedKeys.length > 0 && store.getState().entries.length < RECENT_CASE_COUNT) {
      await readKeys(unloadedKeys.splice(-BATCH_SIZE));
      publishReadRecords();
    }
    store.setState({ isFullyLoaded: unloadedKeys.length === 0 });
  }

  async function loadRemainingBatches(): Promise<void> {
    while (unloadedKeys.length > 0) {
      await readKeys(unloadedKeys.splice(-BATCH_SIZE));
      if (unpublishedRecords.size >= PUBLICATION_SIZE) publishReadRecords();
    }
    if (unpublishedRecords.size > 0) publishReadRecords();
    store.setState({ isFullyLoaded: true });
  }

  /** Starts the background load once, and resolves when every case is in memory. */
  function loadAllCases(): Promise<void> {
    remainingLoad ??= loadRemainingBatches();
    return remainingLoad;
  }

  /** Updates memory at once, and resolves when the records are stored. */
  async function putRecords(changedRecords: readonly CaseRecord[]): Promise<void> {
    const records = new Map(store.getState().records);
    for (const record of changedRecords) records.set(record.content.id, record);
    const writes = changedRecords.map((record) =>
      storage.writeRecord(getCaseKey(record.content), record),
    );
    publishRecords(records);
    await Promise.all(writes);
  }

  /** Removes records from this device only, without tombstones. */
  async function removeRecords(removedRecords: readonly CaseRecord[]): Promise<void> {
    const records = new Map(store.getState().records);
    for (const { content } of removedRecords) {
      records.delete(content.id);
      unpublishedRecords.delete(content.id);
    }
    const removedKeys = new Set(removedRecords.map((record) => getCaseKey(record.content)));
    unloadedKeys = unloadedKeys.filter((key) => !removedKeys.has(key));
    const removals = [...removedKeys].map(storage.removeRecord);
    publishRecords(records);
    await Promise.all(removals);
  }

  account.subscribe(() => publishRecords(store.getState().records));

  return { ...store, loadRecentCases, loadAllCases, putRecords, removeRecords };
}
