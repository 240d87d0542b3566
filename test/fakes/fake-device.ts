import { randomUUID } from 'node:crypto';
import { loadStores } from '@/stores/load-stores';
import { buildStorageEntries, type DeviceState } from '../fixtures/device-state';
import { createMemoryStorage } from './memory-storage';

export const ANA = { id: 'ana', email: 'ana@lab.example' };
export const BEN = { id: 'ben', email: 'ben@lab.example' };

/** The real stores on an in-memory storage. Pass `storage.values` of an earlier one to restart it. */
export async function loadFakeDevice(state: DeviceState | Map<string, string>) {
  const storage = createMemoryStorage(state instanceof Map ? state : buildStorageEntries(state));
  const stores = await loadStores(storage, { getNow: () => Date.now(), createId: randomUUID });
  return { storage, stores };
}

/** Runs the pending promises, and the fake timers that are due within `durationMs`. */
export async function advanceTimers(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export function createDeferred<Value>() {
  let resolve: (value: Value) => void = () => {};
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
