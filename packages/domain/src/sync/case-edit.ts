import { MAX_EDIT_ID_COUNT, type CaseContent, type CaseRecord } from '../cases/case';
import { SCHEMA_VERSION } from '../stored-record';

type EditBase = Pick<CaseRecord, 'ownerId' | 'baseRevision' | 'editIds' | 'isReleased'>;

/** The ID of the edit that produced this version. */
export function getEditId({ editIds }: Pick<CaseRecord, 'editIds'>): string {
  const editId = editIds.at(-1);
  if (editId === undefined) throw new Error('editIds is empty; a version needs at least 1');
  return editId;
}

/** Appends `newerIds` without duplicates, and drops the oldest IDs above the limit. */
export function mergeEditIds(olderIds: readonly string[], newerIds: readonly string[]): string[] {
  const remainingIds = olderIds.filter((editId) => !newerIds.includes(editId));
  return [...remainingIds, ...newerIds].slice(-MAX_EDIT_ID_COUNT);
}

/** The record after a local edit of the version `base`. It is pending if an account owns it. */
export function createEditedRecord(
  { ownerId, baseRevision, editIds, isReleased }: EditBase,
  content: CaseContent,
  editId: string,
): CaseRecord {
  return {
    schemaVersion: SCHEMA_VERSION,
    ownerId,
    content,
    syncState: ownerId === null ? 'local' : 'pending',
    baseRevision,
    editIds: mergeEditIds(editIds, [editId]),
    isReleased,
  };
}
