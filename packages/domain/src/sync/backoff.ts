const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** The delay doubles with each failure. A clock that was set back makes the retry due. */
export function isRetryDue(
  { failureCount, failedAt }: { failureCount: number; failedAt: number },
  now: number,
): boolean {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return now < failedAt || now >= failedAt + delayMs;
}
