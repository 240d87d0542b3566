import {
  getEditId,
  isConcurrentEdit,
  parseCaseDocument,
  planNoWrite,
  planUpload,
  type CaseDocument,
  type CaseRecord,
  type UploadPlan,
} from '@cytally/domain';
import { CaseRemoteError, type CaseTransaction } from '@/services/case-remote';
import { keepVersion } from './keep-version';
import { limitRequestTime } from './request-timeout';
import type { SyncSession } from './sync-session';
import { getFailureReason, type UploadFailureReason } from './sync-status';

export type UploadResult =
  | {
      record: CaseRecord;
      failureReason: null;
      document: CaseDocument;
      conflictCopy: CaseDocument | null;
    }
  | { record: CaseRecord; failureReason: UploadFailureReason };

/** Returns null when the case's document fails validation. */
async function readUploadPlan(
  transaction: CaseTransaction,
  record: CaseRecord,
): Promise<UploadPlan | null> {
  const remoteCase = await transaction.getCase(record.content.id);
  if (!remoteCase) return planUpload(record, null);
  const document = parseCaseDocument(remoteCase.caseId, remoteCase.fields);
  if (!document) return null;

  // An attempt whose response was lost may already have turned this edit into a conflict copy.
  const hasConflictCopy =
    isConcurrentEdit(record, document) && (await transaction.getCase(getEditId(record))) !== null;
  return hasConflictCopy ? planNoWrite(document) : planUpload(record, document);
}

/** Uploads one pending record in a transaction that is safe to repeat. Never rejects. */
export async function runUploadTransaction(
  { userId, stores, remote, isOpen }: SyncSession,
  record: CaseRecord,
): Promise<UploadResult> {
  let isAbandoned = false;

  async function applyPlan(transaction: CaseTransaction): Promise<UploadPlan | null> {
    const plan = await readUploadPlan(transaction, record);
    if (isAbandoned || !isOpen()) throw new CaseRemoteError('unreachable');
    if (plan?.overwritten) {
      // Stored before the commit: after a lost response, the server no longer has this version.
      await keepVersion(stores, { ...plan.overwritten, ownerId: userId, isReviewed: false });
    }
    if (plan?.isWriteNeeded) transaction.setCase(plan.document);
    if (plan?.conflictCopy) transaction.setCase(plan.conflictCopy);
    return plan;
  }

  try {
    const plan = await limitRequestTime(remote.runTransaction(userId, applyPlan));
    if (!plan) return { record, failureReason: 'unreadable' };
    return {
      record,
      failureReason: null,
      document: plan.document,
      conflictCopy: plan.conflictCopy,
    };
  } catch (error) {
    isAbandoned = true;
    return { record, failureReason: getFailureReason(error) };
  }
}
