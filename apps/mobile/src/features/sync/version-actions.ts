import {
  copyFindings,
  createEditedRecord,
  getEditId,
  isDraftUnchanged,
  type CaseRecord,
  type OverwrittenVersion,
  type SavedCase,
} from '@cytally/domain';
import type { CaseEntry } from '@/stores/case-store';
import type { Stores } from '@/stores/load-stores';
import { keepVersion } from './engine/keep-version';

/** Saving such a working copy later would silently undo any of the actions in this file. */
export function hasUnsavedChanges({ drafts }: Stores, caseId: string): boolean {
  const draft = drafts.getDraft(caseId);
  return draft !== undefined && !isDraftUnchanged(draft);
}

async function saveEdit(stores: Stores, record: CaseRecord, savedCase: SavedCase): Promise<void> {
  await Promise.all([
    stores.drafts.removeDraft(savedCase.id),
    stores.cases.putRecords([createEditedRecord(record, savedCase, stores.environment.createId())]),
  ]);
}

/** Gives a case the findings of `source`. The version that it had stays restorable. */
async function replaceFindings(stores: Stores, record: CaseRecord, source: SavedCase) {
  const { ownerId, content } = record;
  await Promise.all([
    !content.deleted &&
      keepVersion(stores, {
        ownerId,
        editId: getEditId(record),
        savedCase: content,
        isReviewed: true,
      }),
    saveEdit(stores, record, copyFindings(source, content, stores.environment.getNow())),
  ]);
}

export function discardVersion({ overwrittenVersions }: Stores, version: OverwrittenVersion) {
  return overwrittenVersions.removeVersions(({ editId }) => editId === version.editId);
}

/** Makes `version` the current one, also when its case has been deleted. */
export async function restoreVersion(stores: Stores, version: OverwrittenVersion): Promise<void> {
  const { ownerId, savedCase } = version;
  const record = stores.cases.getState().records.get(savedCase.id);
  if (record?.ownerId === ownerId) {
    await replaceFindings(stores, record, savedCase);
  } else {
    // The case was removed with its account or has another owner now, so this becomes a new case.
    const { createId, getNow } = stores.environment;
    const content = { ...savedCase, id: createId(), updatedAt: getNow() };
    await stores.cases.putRecords([
      createEditedRecord({ ownerId, baseRevision: 0, editIds: [] }, content, createId()),
    ]);
  }
  await discardVersion(stores, version);
}

/** Turns a conflict copy into a case of its own. */
export function keepConflictCopy(stores: Stores, { record, savedCase }: CaseEntry): Promise<void> {
  const updatedAt = stores.environment.getNow();
  return saveEdit(stores, record, { ...savedCase, conflictOf: null, updatedAt });
}

/** Moves the findings of a conflict copy into its original, and deletes the copy. */
export async function applyConflictCopy(stores: Stores, copy: CaseEntry, original: CaseEntry) {
  await replaceFindings(stores, original.record, copy.savedCase);
  await stores.caseActions.deleteCase(copy.record);
}
