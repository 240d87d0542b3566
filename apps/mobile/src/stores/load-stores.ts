import type { KeyValueStorage } from '@/services/key-value-storage';
import { loadAccountStore } from './account-store';
import { loadAutoLabelStore } from './auto-label-store';
import { createCaseActions, type Environment } from './case-actions';
import { createCaseStore, getCaseKey } from './case-store';
import { loadDraftStore } from './draft-store';
import { loadOverwrittenVersionStore } from './overwritten-version-store';
import { createRecordStorage } from './record-storage';
import { loadSettingsStore } from './settings-store';

export type Stores = Awaited<ReturnType<typeof loadStores>>;

/** Loads what Home needs. `cases.loadAllCases` loads the other cases. */
export async function loadStores(keyValueStorage: KeyValueStorage, environment: Environment) {
  const storage = createRecordStorage(keyValueStorage);
  const [storageKeys, settings, account, autoLabels] = await Promise.all([
    storage.listKeys(),
    loadSettingsStore(storage),
    loadAccountStore(storage),
    loadAutoLabelStore(storage),
  ]);
  const [drafts, overwrittenVersions] = await Promise.all([
    loadDraftStore(storage, storageKeys),
    loadOverwrittenVersionStore(storage, storageKeys),
  ]);
  const cases = createCaseStore(storage, account);
  await cases.loadRecentCases(storageKeys, drafts.getState().drafts.map(getCaseKey));

  const caseActions = createCaseActions({
    environment,
    account,
    cases,
    drafts,
    autoLabels,
    overwrittenVersions,
  });
  caseActions.removeSavedDrafts();
  return {
    environment,
    storage,
    settings,
    account,
    drafts,
    cases,
    overwrittenVersions,
    caseActions,
  };
}
