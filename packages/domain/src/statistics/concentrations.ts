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
 * The number of cells that the analyzer's WBC stands for; 0 when the total is 0. The corrected WBC
 * is WBC × total ÷ (total + NRBC), so one division by this gives a result from unrounded values.
 */
function getDenominator(counts: CellCounts, wbc: WbcMeasurement): number {
  const total = getTotal(counts);
  return total > 0 && needsNrbcCorrection(counts, wbc) ? total + (counts.nrbc ?? 0) : total;
}

/** The concentration of `cellCodes` in ×10⁹/L, to two decimals. Null when the total is 0. */
export function getConcentration(
  counts: CellCounts,
  cellCodes: readonly CellCode[],
  wbc: WbcMeasurement,
): number | null {
  const numerator = wbc.perMicroliter * sumCounts(counts, cellCodes);
  return divideHalfUp(numerator, getDenominator(counts, wbc) * 1000, 2);
}

/** As `getConcentration`, in whole cells per µL. */
export function getCellsPerMicroliter(
  counts: CellCounts,
  cellCodes: readonly CellCode[],
  wbc: WbcMeasurement,
): number | null {
  const numerator = wbc.perMicroliter * sumCounts(counts, cellCodes);
  return divideHalfUp(numerator, getDenominator(counts, wbc), 0);
}
