import {
  createSyncedRecord,
  getEditId,
  parseCaseDocument,
  type CaseDocument,
  type CaseRecord,
} from '@cytally/domain';
import type { RemoteCase } from '@/services/case-remote';
import { keepVersion } from './keep-version';
import type { SyncSession } from './sync-session';

/**
 * A case of a deleted account can be uploaded to a new account on one device, while another device
 * still has it under its former owner. An edit that only this device has stays restorable.
 */
async function keepUnownedEdit(
  { stores }: SyncSession,
  record: CaseRecord,
  document: CaseDocument,
) {
  const editId = getEditId(record);
  if (record.content.deleted || document.editIds.includes(editId)) return;
  await keepVersion(stores, {
    ownerId: record.ownerId,
    editId,
    savedCase: record.content,
    isReviewed: false,
  });
}

/** Resolves when the cases are stored, with `unreadableCaseIds` updated for them. */
export async function storePulledCases(
  session: SyncSession,
  remoteCases: readonly RemoteCase[],
  unreadableCaseIds: readonly string[],
): Promise<string[]> {
  const { userId, stores } = session;
  const { records } = stores.cases.getState();
  const unreadableIds = new Set(unreadableCaseIds);
  const changedRecords: CaseRecord[] = [];
  const writes: Promise<void>[] = [];

  for (const { caseId, fields } of remoteCases) {
    const document = parseCaseDocument(caseId, fields);
    if (!document) {
      unreadableIds.add(caseId);
      continue;
    }
    unreadableIds.delete(caseId);
    const record = records.get(caseId);
    if (record?.ownerId !== userId) {
      if (record) writes.push(keepUnownedEdit(session, record, document));
      changedRecords.push(createSyncedRecord(document, userId));
    } else if (record.syncState === 'pending') {
      // The upload resolves this case. Its edit must be stored before the cursor moves past it.
      changedRecords.push(record);
    } else if (document.revision > record.baseRevision) {
      changedRecords.push(createSyncedRecord(document, userId));
    }
  }
  if (changedRecords.length > 0) writes.push(stores.cases.putRecords(changedRecords));
  await Promise.all(writes);
  return [...unreadableIds];
}
