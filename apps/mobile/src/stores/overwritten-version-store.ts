import { overwrittenVersionSchema, type OverwrittenVersion } from '@cytally/domain';
import { createStore } from 'zustand';
import type { RecordStorage } from './record-storage';

const VERSION_KEY_PREFIX = 'overwritten:';

interface OverwrittenVersionState {
  /** The versions of every owner. */
  versions: readonly OverwrittenVersion[];
}

export type OverwrittenVersionStore = Awaited<ReturnType<typeof loadOverwrittenVersionStore>>;

export function getVersionKey({ editId }: OverwrittenVersion): string {
  return VERSION_KEY_PREFIX + editId;
}

export async function loadOverwrittenVersionStore(
  storage: RecordStorage,
  storageKeys: readonly string[],
) {
  const versionKeys = storageKeys.filter((key) => key.startsWith(VERSION_KEY_PREFIX));
  const storedVersions = await storage.readRecords(versionKeys, overwrittenVersionSchema);
  const store = createStore<OverwrittenVersionState>(() => ({ versions: storedVersions }));

  /** Updates memory at once, and resolves when the version is stored. */
  function putVersion(version: OverwrittenVersion): Promise<void> {
    const otherVersions = store
      .getState()
      .versions.filter(({ editId }) => editId !== version.editId);
    store.setState({ versions: [...otherVersions, version] });
    return storage.writeRecord(getVersionKey(version), version);
  }

  async function removeVersions(
    isRemoved: (version: OverwrittenVersion) => boolean,
  ): Promise<void> {
    const { versions } = store.getState();
    const removedKeys = versions.filter(isRemoved).map(getVersionKey);
    if (removedKeys.length === 0) return;
    store.setState({ versions: versions.filter((version) => !isRemoved(version)) });
    await Promise.all(removedKeys.map(storage.removeRecord));
  }

  return { ...store, putVersion, removeVersions };
}
