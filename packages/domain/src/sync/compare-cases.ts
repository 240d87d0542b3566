import type { CaseContent, SavedCase } from '../cases/case';
import { areCountsEqual } from '../statistics/totals';

const PLAIN_FIELDS = ['panel', 'target', 'identifier', 'specimenSource', 'notes'] as const;

/** True when two versions agree in everything that the user entered. Timestamps may differ. */
export function haveSameFindings(first: SavedCase, second: SavedCase): boolean {
  return (
    PLAIN_FIELDS.every((field) => first[field] === second[field]) &&
    first.wbc?.perMicroliter === second.wbc?.perMicroliter &&
    first.wbc?.excludesNrbc === second.wbc?.excludesNrbc &&
    areCountsEqual(first.counts, second.counts)
  );
}

/** `current` with the findings of `source`, as an edit made at `now`. */
export function copyFindings(source: SavedCase, current: CaseContent, now: number): SavedCase {
  const { id, createdAt } = current;
  if (current.deleted) return { ...source, id, createdAt, updatedAt: now };
  const amendedAt = areCountsEqual(source.counts, current.counts) ? current.amendedAt : now;
  return { ...source, id, createdAt, updatedAt: now, amendedAt, conflictOf: current.conflictOf };
}
