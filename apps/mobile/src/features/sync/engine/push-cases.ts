import { createSyncedRecord, getEditId, isRetryDue, type CaseRecord } from '@cytally/domain';
import type { SyncSession } from './sync-session';
import { getUploadFailure, isCaseRefusal } from './sync-status';
import { uploadRecords } from './upload-records';
import type { UploadResult } from './upload-transaction';

/** The cases of a batch upload concurrently, and their results cause one store update. */
const UPLOAD_BATCH_SIZE = 10;

export function isPendingFor(record: CaseRecord, userId: string | null): boolean {
  return record.syncState === 'pending' && record.ownerId === userId;
}

/** The pending cases that are not backing off, those with the fewest failures first. */
export function listDueCaseIds({ userId, stores, status }: SyncSession): string[] {
  const now = stores.environment.getNow();
  return [...stores.cases.getState().records.values()]
    .filter((record) => isPendingFor(record, userId))
    .map((record) => ({ record, failure: getUploadFailure(status.getState(), record) }))
    .filter(({ failure }) => !failure || isRetryDue(failure, now))
    .sort(
      (first, second) => (first.failure?.failureCount ?? 0) - (second.failure?.failureCount ?? 0),
    )
    .map(({ record }) => record.content.id);
}

function updateFailures({ stores, status }: SyncSession, results: readonly UploadResult[]): void {
  const uploadFailures = new Map(status.getState().uploadFailures);
  for (const { record, failureReason } of results) {
    if (failureReason === null) {
      uploadFailures.delete(record.content.id);
      continue;
    }
    uploadFailures.set(record.content.id, {
      editId: getEditId(record),
      reason: failureReason,
      failureCount: (getUploadFailure(status.getState(), record)?.failureCount ?? 0) + 1,
      failedAt: stores.environment.getNow(),
    });
  }
  status.setState({ uploadFailures });
}

async function storeResults({ userId, stores }: SyncSession, results: readonly UploadResult[]) {
  const { records } = stores.cases.getState();
  const documents = results.flatMap((result) => {
    if (result.failureReason !== null) return [];
    const { record, document, conflictCopy } = result;
    // A case that was edited during its upload stays pending.
    const isUnchanged = records.get(record.content.id) === record;
    return [...(isUnchanged ? [document] : []), ...(conflictCopy ? [conflictCopy] : [])];
  });
  if (documents.length === 0) return;
  const storedEditIds = documents.map(getEditId);
  await Promise.all([
    stores.cases.putRecords(documents.map((document) => createSyncedRecord(document, userId))),
    // An attempt that failed to commit may have kept a version that was not overwritten after all.
    stores.overwrittenVersions.removeVersions(({ editId }) => storedEditIds.includes(editId)),
  ]);
}

/** Uploads those of `caseIds` that are still pending, whatever their backoff. */
export function pushBatch(
  session: SyncSession,
  caseIds: readonly string[],
): Promise<UploadResult[]> {
  return session.runExclusively(async () => {
    if (!session.isOpen()) return [];
    const { records } = session.stores.cases.getState();
    const results = await uploadRecords(
      session,
      caseIds
        .flatMap((caseId) => records.get(caseId) ?? [])
        .filter((record) => isPendingFor(record, session.userId)),
    );
    if (!session.isOpen()) return [];
    updateFailures(session, results);
    await storeResults(session, results);
    return results;
  });
}

/** Stops after a batch in which the connection or the account failed every upload. */
export async function pushCases(session: SyncSession): Promise<void> {
  const caseIds = listDueCaseIds(session);
  while (caseIds.length > 0) {
    const results = await pushBatch(session, caseIds.splice(0, UPLOAD_BATCH_SIZE));
    const isBlocked = results.every(
      ({ failureReason }) => failureReason !== null && !isCaseRefusal(failureReason),
    );
    if (results.length > 0 && isBlocked) return;
  }
}
