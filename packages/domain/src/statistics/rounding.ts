export const NO_VALUE = '—';

/**
 * Divides two non-negative integers and rounds half-up to `decimalCount` places. The rounding
 * is done on integers because floating point rounds ties such as 23 / 80 = 28.75% down.
 * Returns null when `denominator` is 0.
 */
export function divideHalfUp(
  numerator: number,
  denominator: number,
  decimalCount: number,
): number | null {
  if (denominator === 0) return null;
  const scale = 10 ** decimalCount;
  return Math.floor((2 * numerator * scale + denominator) / (2 * denominator)) / scale;
}

export function getPercent(count: number, total: number): number | null {
  return divideHalfUp(count * 100, total, 1);
}

/** One decimal and no percent sign, such as "4.0". */
export function formatPercentValue(percent: number | null): string {
  return percent === null ? NO_VALUE : percent.toFixed(1);
}

/** One decimal and a percent sign, such as "4.0%". */
export function formatPercent(percent: number | null): string {
  return percent === null ? NO_VALUE : `${formatPercentValue(percent)}%`;
}

/** A rate per 100 cells, without a trailing ".0". */
export function formatRate(rate: number | null): string {
  return rate === null ? NO_VALUE : String(rate);
}

/** For M:E ratios and concentrations. */
export function formatTwoDecimals(value: number | null): string {
  return value === null ? NO_VALUE : value.toFixed(2);
}
