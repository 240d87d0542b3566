import { createContext, useContext } from 'react';
import type { SyncEngine } from './engine/sync-engine';

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider ancestor');
  return engine;
}
