import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { createBalanceCache } from '@/features/credits/balance-query';
import { useSyncEngine } from '@/features/sync/sync-context';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/store-hooks';
import { createInsightEngine, type InsightEngine } from './insight-engine';
import { createInsightStore, type InsightStore } from './insight-store';

interface InsightContextValue {
  store: InsightStore;
  /** Null when no Firebase project is configured. */
  engine: InsightEngine | null;
}

const InsightContext = createContext<InsightContextValue | null>(null);

export function useInsightContext(): InsightContextValue {
  const value = useContext(InsightContext);
  if (!value) throw new Error('useInsightContext requires an InsightProvider ancestor');
  return value;
}

export function InsightProvider({ children }: { children: ReactNode }) {
  const { backend } = useServices();
  const stores = useStores();
  const queryClient = useQueryClient();
  const { uploadCase } = useSyncEngine();
  const [value] = useState(() => {
    const store = createInsightStore(stores.storage, stores.cases);
    const balanceCache = createBalanceCache(queryClient);
    const engine =
      backend &&
      createInsightEngine({ stores, store, service: backend.insights, balanceCache, uploadCase });
    return { store, engine };
  });

  useEffect(() => value.engine?.startEngine(), [value]);

  return <InsightContext value={value}>{children}</InsightContext>;
}
