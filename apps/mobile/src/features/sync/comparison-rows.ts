import {
  CELL_TYPES,
  formatPercent,
  formatProgress,
  formatWbc,
  getPercent,
  getTotal,
  isCellOnPanel,
  PANEL_CELLS,
  PANEL_LABELS,
  type CellCode,
  type SavedCase,
} from '@cytally/domain';

export interface ComparisonRow {
  label: string;
  /** One for each version. Null where the version has no value. */
  values: (string | null)[];
}

function formatWbcEntry({ wbc }: SavedCase): string | null {
  if (!wbc) return null;
  const value = `${formatWbc(wbc.perMicroliter)} ×10⁹/L`;
  if (wbc.excludesNrbc === null) return value;
  return `${value}, NRBC ${wbc.excludesNrbc ? 'excluded' : 'included'}`;
}

function formatCount({ panel, counts }: SavedCase, cellCode: CellCode): string {
  if (!isCellOnPanel(cellCode, panel)) return 'Not assessed';
  const count = counts[cellCode] ?? 0;
  if (!CELL_TYPES[cellCode].countsInTotal) return String(count);
  return `${count} (${formatPercent(getPercent(count, getTotal(counts)))})`;
}

const FIELD_FORMATTERS: Record<string, (savedCase: SavedCase) => string | null> = {
  Identifier: ({ identifier }) => identifier || null,
  'Specimen source': ({ specimenSource }) => specimenSource || null,
  'Morphology notes': ({ notes }) => notes || null,
  WBC: formatWbcEntry,
  Panel: ({ panel }) => PANEL_LABELS[panel],
  Total: ({ counts, target }) => formatProgress(getTotal(counts), target),
};

/** The rows in which the versions differ. A single version gives each row that has a value. */
export function listComparisonRows(versions: readonly SavedCase[]): ComparisonRow[] {
  const cellCodes = new Set(versions.flatMap(({ panel }) => PANEL_CELLS[panel]));
  const rows = [
    ...Object.entries(FIELD_FORMATTERS).map(([label, formatField]) => ({
      label,
      values: versions.map(formatField),
    })),
    ...[...cellCodes].map((cellCode) => ({
      label: CELL_TYPES[cellCode].label,
      values: versions.map((version) => formatCount(version, cellCode)),
    })),
  ];
  return rows.filter(({ values }) =>
    versions.length === 1 ? values[0] !== null : new Set(values).size > 1,
  );
}
