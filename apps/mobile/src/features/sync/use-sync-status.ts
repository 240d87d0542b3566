import { useStore } from 'zustand';
import { isPendingFor } from './engine/push-cases';
import type { SyncStatus } from './engine/sync-status';
import { useSyncEngine } from './sync-context';
import { useCases, useUser } from '@/stores/store-hooks';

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
