/** yyyy-mm. Like `getUtcDay`, it sorts in time order as a string. */
export function getUtcMonth(time: number): string {
  return new Date(time).toISOString().slice(0, 7);
}

/** yyyy-mm-dd. */
export function getUtcDay(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

export function getNextUtcMonthStart(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1);
}

export function getNextUtcDayStart(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate() + 1);
}
