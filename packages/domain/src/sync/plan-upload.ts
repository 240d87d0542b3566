import type { CaseRecord, SavedCase } from '../cases/case';
import type { CaseDocument } from './case-document';
import { getEditId, mergeEditIds } from './case-edit';
import { haveSameFindings } from './compare-cases';

/** A losing edit becomes a conflict copy when it is less than this much older than the winner. */
const CONFLICT_WINDOW_MS = 60_000;

type Version = Pick<CaseRecord, 'content' | 'editIds'>;

export interface UploadPlan {
  /** The case's document after the upload. */
  document: CaseDocument;
  /** False when the server's document stays as it is. */
  isWriteNeeded: boolean;
  /** To create in the same transaction. Its case ID is the edit ID of the loser. */
  conflictCopy: CaseDocument | null;
  /** A loser outside the conflict window, which the device keeps. */
  overwritten: { editId: string; savedCase: SavedCase } | null;
}

const NO_LOSER = { conflictCopy: null, overwritten: null };

function planLoser(winner: Version, loser: Version): Pick<UploadPlan, keyof typeof NO_LOSER> {
  const savedCase = loser.content;
  if (savedCase.deleted) return NO_LOSER;
  if (!winner.content.deleted && haveSameFindings(winner.content, savedCase)) return NO_LOSER;

  const editId = getEditId(loser);
  if (winner.content.updatedAt - savedCase.updatedAt >= CONFLICT_WINDOW_MS) {
    return { conflictCopy: null, overwritten: { editId, savedCase } };
  }
  const content = { ...savedCase, id: editId, conflictOf: savedCase.id };
  return { conflictCopy: { content, revision: 1, editIds: [editId] }, overwritten: null };
}

/** The plan when the server's `document` already accounts for the local edit. */
export function planNoWrite(document: CaseDocument): UploadPlan {
  return { document, isWriteNeeded: false, ...NO_LOSER };
}

/** True when another edit has reached the server since the version that `record` is based on. */
export function isConcurrentEdit(record: CaseRecord, document: CaseDocument): boolean {
  return (
    document.revision !== record.baseRevision &&
    // After a lost response, the server holds an earlier edit of this device, or this very edit.
    !record.editIds.includes(getEditId(document)) &&
    !document.editIds.includes(getEditId(record))
  );
}

/** Decides what uploading the pending `record` writes, given the server's current `document`. */
export function planUpload(record: CaseRecord, document: CaseDocument | null): UploadPlan {
  if (document?.editIds.includes(getEditId(record))) return planNoWrite(document);

  const nextDocument = {
    content: record.content,
    revision: (document?.revision ?? 0) + 1,
    editIds: mergeEditIds(document?.editIds ?? [], record.editIds),
  };
  if (!document || !isConcurrentEdit(record, document)) {
    return { document: nextDocument, isWriteNeeded: true, ...NO_LOSER };
  }
  // In a tie, the edit that reached the server first wins.
  return record.content.updatedAt > document.content.updatedAt
    ? { document: nextDocument, isWriteNeeded: true, ...planLoser(record, document) }
    : { document, isWriteNeeded: false, ...planLoser(document, record) };
}
