import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@cytally/domain';
import { createStore } from 'zustand';
import type { RecordStorage } from './record-storage';

const SETTINGS_KEY = 'settings';

export type SettingsStore = Awaited<ReturnType<typeof loadSettingsStore>>;

export async function loadSettingsStore(storage: RecordStorage) {
  const storedSettings = await storage.readRecord(SETTINGS_KEY, settingsSchema);
  const store = createStore<Settings>(() => storedSettings ?? DEFAULT_SETTINGS);

  function updateSettings(changes: Partial<Settings>): void {
    store.setState(changes);
    void storage.writeRecord(SETTINGS_KEY, store.getState());
  }

  return { ...store, updateSettings };
}
