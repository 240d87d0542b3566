import { getLowerBinomialLimit } from './binomial-limit';
import { NO_VALUE } from './rounding';

/** Unrounded limits in percent. */
export interface Interval {
  readonly lower: number;
  readonly upper: number;
}

/** Counts and totals repeat from case to case, and a CSV can hold over 100,000 intervals. */
const intervalCache = new Map<number, Interval>();
const MAX_CACHE_SIZE = 30_000;

function computeInterval(count: number, total: number): Interval {
  const lower = getLowerBinomialLimit(count, total);
  // The upper limit of a cell type mirrors the lower limit of all the other cells.
  const upper = 1 - getLowerBinomialLimit(total - count, total);
  return { lower: lower * 100, upper: upper * 100 };
}

/** The exact binomial (Clopper-Pearson) 95% interval. Null when `total` is 0. */
export function getInterval(count: number, total: number): Interval | null {
  if (total === 0) return null;
  // Unique, because `count` is at most `total`.
  const cacheKey = total * total + count;
  const interval = intervalCache.get(cacheKey) ?? computeInterval(count, total);
  if (intervalCache.size < MAX_CACHE_SIZE) intervalCache.set(cacheKey, interval);
  return interval;
}

export function formatIntervalLimit(limit: number): string {
  return limit.toFixed(1);
}

/** Such as "2.9–6.8". */
export function formatInterval(interval: Interval | null): string {
  if (interval === null) return NO_VALUE;
  return `${formatIntervalLimit(interval.lower)}–${formatIntervalLimit(interval.upper)}`;
}
