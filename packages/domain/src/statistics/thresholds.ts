import type { CellCounts } from '../catalog/cell-types';
import type { Mode } from '../catalog/panels';
import { formatInterval, getInterval, type Interval } from './interval';
import { formatPercent, getPercent } from './rounding';
import { getTotal } from './totals';

const THRESHOLD_CELLS = ['blast', 'plasma_cell'] as const;
type ThresholdCell = (typeof THRESHOLD_CELLS)[number];

/** Percentages at which classifications change. docs/calculations.md lists the sources. */
export const THRESHOLDS: Record<Mode, Record<ThresholdCell, readonly number[]>> = {
  blood: { blast: [2, 5, 10, 20], plasma_cell: [5] },
  marrow: { blast: [5, 10, 20], plasma_cell: [10, 60] },
};

const PLURAL_LABELS: Record<ThresholdCell, string> = {
  blast: 'Blasts',
  plasma_cell: 'Plasma cells',
};

export interface ThresholdNotice {
  cellCode: ThresholdCell;
  percent: number | null;
  interval: Interval;
  /** The thresholds inside the unrounded interval, ascending. */
  thresholds: number[];
}

export function getThresholdNotices(mode: Mode, counts: CellCounts): ThresholdNotice[] {
  const total = getTotal(counts);
  return THRESHOLD_CELLS.flatMap((cellCode) => {
    const count = counts[cellCode] ?? 0;
    const interval = count > 0 ? getInterval(count, total) : null;
    if (!interval) return [];
    const thresholds = THRESHOLDS[mode][cellCode].filter(
      (threshold) => interval.lower <= threshold && threshold <= interval.upper,
    );
    if (thresholds.length === 0) return [];
    return [{ cellCode, percent: getPercent(count, total), interval, thresholds }];
  });
}

/** Such as "5%, 10% and 20%". */
function formatThresholdList(thresholds: readonly number[]): string {
  return thresholds
    .map((threshold) => `${threshold}%`)
    .join(', ')
    .replace(/, (?=[^,]*$)/, ' and ');
}

/** One sentence a cell type, such as "Plasma cells: 10% and 60%." */
export function formatThresholds(mode: Mode): string {
  return THRESHOLD_CELLS.map(
    (cellCode) => `${PLURAL_LABELS[cellCode]}: ${formatThresholdList(THRESHOLDS[mode][cellCode])}.`,
  ).join(' ');
}

export function formatThresholdNotice(notice: ThresholdNotice): string {
  const noun = notice.thresholds.length === 1 ? 'threshold' : 'thresholds';
  return (
    `${PLURAL_LABELS[notice.cellCode]} ${formatPercent(notice.percent)} ` +
    `(95% CI ${formatInterval(notice.interval)}). ` +
    `The interval includes the ${formatThresholdList(notice.thresholds)} ${noun}.`
  );
}
