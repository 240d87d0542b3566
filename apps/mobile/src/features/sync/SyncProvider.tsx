import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/store-hooks';
import { createSyncEngine } from './engine/sync-engine';
import { startSyncTriggers } from './engine/sync-triggers';
import { SyncContext } from './sync-context';

interface SyncProviderProps {
  children: ReactNode;
}

/** Sync starts after the first render, and sends nothing until every stored case is loaded. */
export function SyncProvider({ children }: SyncProviderProps) {
  const stores = useStores();
  const remote = useServices().backend?.cases ?? null;
  const [engine] = useState(() =>
    createSyncEngine({ stores, remote, isOnline: () => onlineManager.isOnline() }),
  );
  useEffect(() => startSyncTriggers(engine, stores), [engine, stores]);
  return <SyncContext value={engine}>{children}</SyncContext>;
}
