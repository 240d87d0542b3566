import { getLowerBinomialLimit } from './binomial-limit';
import { NO_VALUE } from './rounding';

/** Unrounded limits in percent. */
export interface Interval {
  lower: number;
  upper: number;
}

/** The exact binomial (Clopper-Pearson) 95% interval. Null when `total` is 0. */
export function getInterval(count: number, total: number): Interval | null {
  if (total === 0) return null;
  const lower = getLowerBinomialLimit(count, total);
  // The upper limit of a cell type mirrors the lower limit of all the other cells.
  const upper = 1 - getLowerBinomialLimit(total - count, total);
  return { lower: lower * 100, upper: upper * 100 };
}

export function formatIntervalLimit(limit: number): string {
  return limit.toFixed(1);
}

/** Such as "2.9–6.8". */
export function formatInterval(interval: Interval | null): string {
  if (interval === null) return NO_VALUE;
  return `${formatIntervalLimit(interval.lower)}–${formatIntervalLimit(interval.upper)}`;
}
