import getBetaQuantile from '@stdlib/stats-base-dists-beta-quantile';
import { NO_VALUE } from './rounding';

/** Unrounded limits in percent. */
export interface Interval {
  lower: number;
  upper: number;
}

const TAIL_PROBABILITY = 0.025;

/** The exact binomial (Clopper-Pearson) 95% interval. Null when `total` is 0. */
export function getInterval(count: number, total: number): Interval | null {
  if (total === 0) return null;
  // The beta quantile is NaN when a shape parameter is 0, so both ends are explicit.
  const lower = count === 0 ? 0 : getBetaQuantile(TAIL_PROBABILITY, count, total - count + 1);
  const upper =
    count === total ? 1 : getBetaQuantile(1 - TAIL_PROBABILITY, count + 1, total - count);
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
