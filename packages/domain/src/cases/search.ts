import dayjs from 'dayjs';
import type { Mode } from '../catalog/panels';
import { normalizeText } from '../normalize-text';
import type { SavedCase } from './case';
import { getCaseLabel } from './case-label';

/** Normalized once per case, so that a keystroke only compares strings. */
interface SearchIndex {
  text: string;
  /** The case label without separators. */
  compactLabel: string;
}

export interface SearchableCase {
  savedCase: SavedCase;
  searchIndex: SearchIndex;
}

export interface CaseFilter {
  query: string;
  mode: Mode | null;
  /** Any time on the first and on the last local day to include. Null leaves that end open. */
  fromDay: number | null;
  toDay: number | null;
}

export const EMPTY_CASE_FILTER: CaseFilter = { query: '', mode: null, fromDay: null, toDay: null };

const SEPARATOR_PATTERN = /[\s\-‐–—_./#:]/g;
const DATE_PATTERN = /\d{4}-\d{2}-\d{2}/;

export function createSearchIndex(savedCase: SavedCase): SearchIndex {
  const label = normalizeText(getCaseLabel(savedCase));
  const details = normalizeText(`${savedCase.specimenSource}\n${savedCase.notes}`);
  return { text: `${label}\n${details}`, compactLabel: label.replace(SEPARATOR_PATTERN, '') };
}

function createQueryMatcher(rawQuery: string): (entry: SearchableCase) => boolean {
  const query = normalizeText(rawQuery).trim();
  const terms = query.split(/\s+/);
  const compactQuery = query.replace(SEPARATOR_PATTERN, '');
  // An identifier hides the auto label. Digits of an accession number would match its date by
  // accident, so a hidden auto label matches only a query that holds a whole date.
  const hasDate = DATE_PATTERN.test(query);
  return ({ savedCase, searchIndex }) =>
    terms.every((term) => searchIndex.text.includes(term)) ||
    (compactQuery !== '' && searchIndex.compactLabel.includes(compactQuery)) ||
    (hasDate && savedCase.autoLabel.toLowerCase().includes(query));
}

export function filterCases<Entry extends SearchableCase>(
  entries: readonly Entry[],
  { query, mode, fromDay, toDay }: CaseFilter,
): Entry[] {
  const matchesQuery = createQueryMatcher(query);
  const earliest = fromDay === null ? null : dayjs(fromDay).startOf('day').valueOf();
  const latest = toDay === null ? null : dayjs(toDay).endOf('day').valueOf();
  return entries.filter((entry) => {
    const { savedCase } = entry;
    return (
      (mode === null || savedCase.mode === mode) &&
      (earliest === null || savedCase.completedAt >= earliest) &&
      (latest === null || savedCase.completedAt <= latest) &&
      matchesQuery(entry)
    );
  });
}
