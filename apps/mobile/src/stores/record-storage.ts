import type * as z from 'zod';
import { createStore } from 'zustand';
import type { KeyValueStorage } from '@/services/key-value-storage';

const RETRY_DELAY_MS = 2000;
const BACKUP_KEY_PREFIX = 'unreadable:';

interface StorageStatus {
  /** Keys whose latest value is only in memory, because its write failed. */
  failedKeys: readonly string[];
  /** Keys whose stored value could not be read or failed validation. */
  unreadableKeys: readonly string[];
}

export type RecordStorage = ReturnType<typeof createRecordStorage>;

/** Validated reads and serialized, retried writes of JSON records. */
export function createRecordStorage(storage: KeyValueStorage) {
  const status = createStore<StorageStatus>(() => ({ failedKeys: [], unreadableKeys: [] }));
  /** The next value of each key that is being written; null removes the key. */
  const queuedValues = new Map<string, string | null>();
  const activeWrites = new Map<string, Promise<void>>();

  function setKeyStatus(listName: keyof StorageStatus, key: string, isListed: boolean): void {
    const keys = status.getState()[listName];
    if (keys.includes(key) === isListed) return;
    status.setState({
      [listName]: isListed ? [...keys, key] : keys.filter((other) => other !== key),
    });
  }

  async function readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    try {
      const json = await storage.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    } catch {
      setKeyStatus('unreadableKeys', key, true);
      return null;
    }
  }

  /** Returns the readable records in key order. */
  async function readRecords<Value>(
    keys: readonly string[],
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    try {
      const entries = await storage.multiGet(keys);
      return entries.flatMap(([, json]) => (json === null ? [] : [schema.parse(JSON.parse(json))]));
    } catch {
      // One bad record fails the batch, so each key is read alone to isolate it.
      const records = await Promise.all(keys.map((key) => readRecord(key, schema)));
      return records.filter((record) => record !== null);
    }
  }

  /** Keeps an unreadable value when its key has to be reused, as the settings key does. */
  async function backUpUnreadableValue(key: string): Promise<void> {
    const json = await storage.getItem(key);
    if (json !== null) await storage.setItem(`${BACKUP_KEY_PREFIX}${Date.now()}:${key}`, json);
    setKeyStatus('unreadableKeys', key, false);
  }

  async function flushKey(key: string): Promise<void> {
    for (let value = queuedValues.get(key); value !== undefined; value = queuedValues.get(key)) {
      queuedValues.delete(key);
      try {
        if (status.getState().unreadableKeys.includes(key)) await backUpUnreadableValue(key);
        await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
        setKeyStatus('failedKeys', key, false);
      } catch {
        if (!queuedValues.has(key)) queuedValues.set(key, value);
        setKeyStatus('failedKeys', key, true);
        await new Promise<void>((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
    activeWrites.delete(key);
  }

  /** Resolves when `value`, or a later value of the key, is stored. Never rejects. */
  function enqueueWrite(key: string, value: string | null): Promise<void> {
    queuedValues.set(key, value);
    const activeWrite = activeWrites.get(key) ?? flushKey(key);
    activeWrites.set(key, activeWrite);
    return activeWrite;
  }

  return {
    status,
    readRecord,
    readRecords,
    listKeys: () => storage.getAllKeys(),
    writeRecord: (key: string, record: object) => enqueueWrite(key, JSON.stringify(record)),
    removeRecord: (key: string) => enqueueWrite(key, null),
  };
}
