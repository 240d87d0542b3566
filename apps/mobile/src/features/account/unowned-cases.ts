import { useMemo } from 'react';
import type { CaseEntry } from '@/stores/case-store';
import { useCases } from '@/stores/store-hooks';

export function listUnownedEntries(entries: readonly CaseEntry[]): CaseEntry[] {
  return entries.filter((entry) => entry.record.ownerId === null);
}

/** The cases on this device that belong to no account, latest first. */
export function useUnownedEntries(): CaseEntry[] {
  const entries = useCases((state) => state.entries);
  return useMemo(() => listUnownedEntries(entries), [entries]);
}
