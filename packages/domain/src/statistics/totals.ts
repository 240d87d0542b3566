import { CELL_CODES, CELL_TYPES, type CellCode, type CellCounts } from '../catalog/cell-types';
import { MARROW_GROUP_CELLS, type MarrowGroup } from '../catalog/panels';
import { divideHalfUp } from './rounding';

const CELLS_IN_TOTAL = CELL_CODES.filter((cellCode) => CELL_TYPES[cellCode].countsInTotal);

/** The cells of the ANC. */
export const NEUTROPHIL_CELLS: readonly CellCode[] = ['segmented_neutrophil', 'band'];

const ICSH_MYELOID_CELLS: readonly CellCode[] = [
  ...MARROW_GROUP_CELLS.myeloid,
  'eosinophil',
  'basophil',
  'monocyte',
];

export function sumCounts(counts: CellCounts, cellCodes: readonly CellCode[]): number {
  return cellCodes.reduce((sum, cellCode) => sum + (counts[cellCode] ?? 0), 0);
}

export function getTotal(counts: CellCounts): number {
  return sumCounts(counts, CELLS_IN_TOTAL);
}

export function getGroupCount(counts: CellCounts, group: MarrowGroup): number {
  return sumCounts(counts, MARROW_GROUP_CELLS[group]);
}

/** Blast through segmented neutrophil, over the erythroid series. Null without erythroid cells. */
export function getMeRatio(counts: CellCounts): number | null {
  return divideHalfUp(getGroupCount(counts, 'myeloid'), getGroupCount(counts, 'erythroid'), 2);
}

/** The ICSH 2008 ratio, which adds eosinophils, basophils and monocytes to the numerator. */
export function getIcshMeRatio(counts: CellCounts): number | null {
  return divideHalfUp(sumCounts(counts, ICSH_MYELOID_CELLS), getGroupCount(counts, 'erythroid'), 2);
}

export function areCountsEqual(first: CellCounts, second: CellCounts): boolean {
  return CELL_CODES.every((cellCode) => (first[cellCode] ?? 0) === (second[cellCode] ?? 0));
}

/** Such as "87 of 100", or "87 cells" in a free count. */
export function formatProgress(total: number, target: number | null): string {
  return target === null ? formatCellCount(total) : `${total} of ${target}`;
}

export function formatCellCount(total: number): string {
  return total === 1 ? '1 cell' : `${total} cells`;
}
