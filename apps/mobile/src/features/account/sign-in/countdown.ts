import { useCallback, useSyncExternalStore } from 'react';
import { useStores } from '@/stores/store-hooks';

const TICK_INTERVAL_MS = 250;
const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Reads the clock on each tick, so it stays right after the user has been in the mail app. */
export function useRemainingSeconds(deadline: number): number {
  const { environment } = useStores();
  const getRemainingSeconds = useCallback(
    () => Math.max(0, Math.ceil((deadline - environment.getNow()) / 1000)),
    [deadline, environment],
  );
  return useSyncExternalStore(subscribeToTicks, getRemainingSeconds);
}

/** Rounds up, so that the wait is never longer than it says. */
export function formatDelay(seconds: number): string {
  if (seconds <= SECONDS_PER_MINUTE) return `${seconds} s`;
  if (seconds <= SECONDS_PER_HOUR) return `${Math.ceil(seconds / SECONDS_PER_MINUTE)} min`;
  return `${Math.ceil(seconds / SECONDS_PER_HOUR)} h`;
}
