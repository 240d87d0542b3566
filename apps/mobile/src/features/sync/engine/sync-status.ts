import { getEditId, type CaseRecord } from '@cytally/domain';
import type { StoreApi } from 'zustand';
import { CaseRemoteError, type CaseRemoteFailure } from '@/services/case-remote';

/** `unreadable`: the case's document on the server fails validation, and is left as it is. */
export type UploadFailureReason = CaseRemoteFailure | 'unreadable';

export interface UploadFailure {
  /** The edit that failed. A later edit of the case starts without a backoff. */
  editId: string;
  reason: UploadFailureReason;
  failureCount: number;
  failedAt: number;
}

/** The state of sync for the current user. It is not stored. */
export interface SyncStatus {
  /** The end of the latest complete pull; null before the first one. */
  pulledAt: number | null;
  pullFailure: CaseRemoteFailure | null;
  /** The number of documents on the server that fail validation. */
  unreadableCount: number;
  /** By case ID. */
  uploadFailures: ReadonlyMap<string, UploadFailure>;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export const INITIAL_SYNC_STATUS: SyncStatus = {
  pulledAt: null,
  pullFailure: null,
  unreadableCount: 0,
  uploadFailures: new Map(),
};

export function getUploadFailure(status: SyncStatus, record: CaseRecord): UploadFailure | null {
  const failure = status.uploadFailures.get(record.content.id);
  return record.syncState === 'pending' && failure?.editId === getEditId(record) ? failure : null;
}

/** True when the failure concerns one case, and not the connection or the account. */
export function isCaseRefusal(reason: UploadFailureReason): reason is 'rejected' | 'unreadable' {
  return reason === 'rejected' || reason === 'unreadable';
}

export function getFailureReason(error: unknown): CaseRemoteFailure {
  return error instanceof CaseRemoteError ? error.reason : 'rejected';
}
