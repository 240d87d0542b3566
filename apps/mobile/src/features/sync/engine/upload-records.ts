import { planUpload, type CaseRecord } from '@cytally/domain';
import { limitRequestTime } from './request-timeout';
import type { SyncSession } from './sync-session';
import { getFailureReason, getUploadFailure } from './sync-status';
import { runUploadTransaction, type UploadResult } from './upload-transaction';

function runTransactions(session: SyncSession, records: readonly CaseRecord[]) {
  return Promise.all(records.map((record) => runUploadTransaction(session, record)));
}

/** One request without reads. If the server refuses it, a transaction decides each case alone. */
async function createCases(
  session: SyncSession,
  records: readonly CaseRecord[],
): Promise<UploadResult[]> {
  const uploads = records.map((record) => ({
    record,
    document: planUpload(record, null).document,
  }));
  try {
    const documents = uploads.map(({ document }) => document);
    await limitRequestTime(session.remote.createCases(session.userId, documents));
    return uploads.map((upload) => ({ ...upload, failureReason: null, conflictCopy: null }));
  } catch (error) {
    const failureReason = getFailureReason(error);
    if (failureReason !== 'unreachable') return runTransactions(session, records);
    return records.map((record) => ({ record, failureReason }));
  }
}

/** Creates a batch of new cases at once, which is what a first sign-in uploads. Never rejects. */
export function uploadRecords(
  session: SyncSession,
  records: readonly CaseRecord[],
): Promise<UploadResult[]> {
  const status = session.status.getState();
  const areAllNew = records.every(
    (record) => record.baseRevision === 0 && !getUploadFailure(status, record),
  );
  return records.length > 1 && areAllNew
    ? createCases(session, records)
    : runTransactions(session, records);
}
