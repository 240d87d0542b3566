const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export interface RateLimit {
  maxRequestCount: number;
  windowMs: number;
}

export const RESEND_INTERVAL_MS = MINUTE_MS;

export const ADDRESS_RATE_LIMITS: readonly RateLimit[] = [
  { maxRequestCount: 1, windowMs: RESEND_INTERVAL_MS },
  { maxRequestCount: 5, windowMs: HOUR_MS },
  { maxRequestCount: 10, windowMs: 24 * HOUR_MS },
];

/** Generous, because a whole hospital can share one IP address. */
export const IP_RATE_LIMITS: readonly RateLimit[] = [{ maxRequestCount: 100, windowMs: HOUR_MS }];

/** The time until every sliding window admits a request; 0 if they do now. Oldest time first. */
export function getRetryDelayMs(
  requestTimes: readonly number[],
  limits: readonly RateLimit[],
  now: number,
): number {
  const delays = limits.map(({ maxRequestCount, windowMs }) => {
    const blockingTime = requestTimes.at(-maxRequestCount);
    return blockingTime === undefined ? 0 : blockingTime + windowMs - now;
  });
  return Math.max(0, ...delays);
}

/** Appends a request at `now`, and drops the times that no window covers. */
export function recordRequest(
  requestTimes: readonly number[],
  limits: readonly RateLimit[],
  now: number,
): { requestTimes: number[]; expiresAt: number } {
  const longestWindowMs = Math.max(...limits.map((limit) => limit.windowMs));
  return {
    requestTimes: [...requestTimes.filter((time) => time > now - longestWindowMs), now],
    expiresAt: now + longestWindowMs,
  };
}
