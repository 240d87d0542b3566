import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useClearInsights } from '@/features/insights/insight-hooks';
import { useSyncEngine } from '@/features/sync/sync-context';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/store-hooks';
import { AccountSessionContext } from './account-context';
import { createAccountSession } from './account-session';

interface AccountProviderProps {
  children: ReactNode;
}

export function AccountProvider({ children }: AccountProviderProps) {
  const { backend, files } = useServices();
  const { account, storage } = useStores();
  const syncEngine = useSyncEngine();
  const clearInsights = useClearInsights();
  const [session] = useState(
    () =>
      backend &&
      createAccountSession({
        auth: backend.auth,
        account,
        storage,
        adoptCases: syncEngine.adoptCases,
        releaseCases: syncEngine.releaseCases,
        clearInsights,
        removeExportedFiles: () => files.removeExportedFiles(),
      }),
  );

  useEffect(() => {
    if (!session) return;
    const reconcileIfActive = (isActive: boolean) => isActive && session.reconcileSession();
    const unsubscribers = [
      session.watchSession(),
      syncEngine.onAccountRefused(session.verifyAccount),
      onlineManager.subscribe(reconcileIfActive),
      focusManager.subscribe(reconcileIfActive),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [session, syncEngine]);

  return <AccountSessionContext value={session}>{children}</AccountSessionContext>;
}
