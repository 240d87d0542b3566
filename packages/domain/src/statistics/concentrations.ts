import type { CellCode, CellCounts } from '../catalog/cell-types';
import { divideHalfUp } from './rounding';
import { getTotal, sumCounts } from './totals';

export interface WbcMeasurement {
  perMicroliter: number;
  /** Whether the analyzer left NRBC out of the WBC. Null until the user has answered. */
  excludesNrbc: boolean | null;
}

export function needsNrbcAnswer(counts: CellCounts, wbc: WbcMeasurement): boolean {
  return (counts.nrbc ?? 0) > 0 && wbc.excludesNrbc === null;
}

export function needsNrbcCorrection(counts: CellCounts, wbc: WbcMeasurement): boolean {
  return (counts.nrbc ?? 0) > 0 && wbc.excludesNrbc === false;
}

/**
 * The concentration of `cellCodes` in ×10⁹/L, to two decimals. The corrected WBC is
 * WBC × total ÷ (total + NRBC), so one division gives the result from unrounded values.
 */
export function getConcentration(
  counts: CellCounts,
  cellCodes: readonly CellCode[],
  wbc: WbcMeasurement,
): number | null {
  const includedNrbcCount = needsNrbcCorrection(counts, wbc) ? (counts.nrbc ?? 0) : 0;
  const nucleatedCount = getTotal(counts) + includedNrbcCount;
  return divideHalfUp(wbc.perMicroliter * sumCounts(counts, cellCodes), nucleatedCount * 1000, 2);
}
