import type { CaseRecord } from '@cytally/domain';
import { useStore } from 'zustand';
import { useCases, useUser } from '@/stores/store-hooks';
import { useIsOnline } from '@/stores/use-is-online';
import { isPendingFor } from './engine/push-cases';
import { getUploadFailure, isCaseRefusal, type SyncStatus } from './engine/sync-status';
import { useSyncEngine } from './sync-context';
import { getSyncSummary, type SyncSummary } from './sync-summary';

const REFUSAL_MESSAGES = {
  rejected: 'The server did not accept this version of the case.',
  unreadable: 'Your account has this case in a format that this app cannot read. Update Cytally.',
};

export function useSyncStatus<Slice>(selectSlice: (status: SyncStatus) => Slice): Slice {
  return useStore(useSyncEngine().status, selectSlice);
}

/** The current user's saves and deletions that are not on the server yet. */
export function usePendingCount(): number {
  const userId = useUser()?.id ?? null;
  return useCases(
    ({ records }) => [...records.values()].filter((record) => isPendingFor(record, userId)).length,
  );
}

/** A poll that finds no change causes no render. */
export function useSyncSummary(): SyncSummary {
  return getSyncSummary({
    isSignedIn: useUser() !== null,
    isOnline: useIsOnline(),
    isFullyLoaded: useCases((state) => state.isFullyLoaded),
    hasPulled: useSyncStatus((status) => status.pulledAt !== null),
    pullFailure: useSyncStatus((status) => status.pullFailure),
    pendingCount: usePendingCount(),
  });
}

/** Why the server refused the record's upload, or null if it did not. */
export function useRefusalMessage(record: CaseRecord): string | null {
  const reason = useSyncStatus((status) => getUploadFailure(status, record)?.reason);
  return reason && isCaseRefusal(reason) ? REFUSAL_MESSAGES[reason] : null;
}
