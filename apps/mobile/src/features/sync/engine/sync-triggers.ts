import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Stores } from '@/stores/load-stores';
import type { SyncEngine } from './sync-engine';

const POLL_INTERVAL_MS = 30_000;

/** Syncs now, and then whenever something may have changed. Returns the function that stops it. */
export function startSyncTriggers(engine: SyncEngine, { account, cases }: Stores): () => void {
  const pollTimer = setInterval(() => {
    if (focusManager.isFocused()) void engine.requestSync();
  }, POLL_INTERVAL_MS);
  const unsubscribers = [
    account.subscribe(() => void engine.syncNow()),
    cases.subscribe(() => {
      if (engine.hasDueUploads()) void engine.requestSync();
    }),
    focusManager.subscribe((isFocused) => {
      if (isFocused) void engine.requestSync();
    }),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) void engine.syncNow();
    }),
  ];
  void engine.requestSync();

  return () => {
    clearInterval(pollTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    engine.closeSession();
  };
}
