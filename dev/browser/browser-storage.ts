import { createStore, del, get, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '@/services/key-value-storage';

// IndexedDB, because localStorage holds only about 5 MB.
const store = createStore('cytally', 'records');

export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
};
