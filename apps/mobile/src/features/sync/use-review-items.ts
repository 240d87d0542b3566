import { isVisibleTo, type OverwrittenVersion } from '@cytally/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { CaseEntry } from '@/stores/case-store';
import { useCases, useStores, useUser } from '@/stores/store-hooks';

const copiesByEntries = new WeakMap<readonly CaseEntry[], CaseEntry[]>();

/** Cached, since every visible row asks after each change of the case store. */
function listConflictCopies(entries: readonly CaseEntry[]): CaseEntry[] {
  const copies =
    copiesByEntries.get(entries) ??
    entries.filter(({ savedCase }) => savedCase.conflictOf !== null);
  copiesByEntries.set(entries, copies);
  return copies;
}

/** The conflict copies of one case, or all of them. */
export function useConflictCopies(caseId?: string): CaseEntry[] {
  return useCases(
    useShallow(({ entries }) =>
      listConflictCopies(entries).filter(
        ({ savedCase }) => !caseId || savedCase.conflictOf === caseId,
      ),
    ),
  );
}

/** The current user's restorable versions of one case, or of all cases. Latest first. */
export function useOverwrittenVersions(caseId?: string): OverwrittenVersion[] {
  const userId = useUser()?.id ?? null;
  return useStore(
    useStores().overwrittenVersions,
    useShallow(({ versions }) =>
      versions
        .filter((version) => isVisibleTo(version, userId))
        .filter(({ savedCase }) => !caseId || savedCase.id === caseId)
        .sort((first, second) => second.overwrittenAt - first.overwrittenAt),
    ),
  );
}
