import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/services';
import type { AccountStore } from '@/stores/account-store';
import { useStores } from '@/stores/store-hooks';

interface AccountQueryProviderProps {
  children: ReactNode;
}

function isCurrentUserQuery(query: Query, account: AccountStore): boolean {
  return query.queryKey[0] === account.getUserId();
}

/**
 * Each query key starts with the ID of the user whose data it holds. Only the current user's
 * queries are persisted, and the others are removed when the user changes. The client itself is
 * never replaced, since that would remount the navigator.
 */
export function AccountQueryProvider({ children }: AccountQueryProviderProps) {
  const { storage } = useServices();
  const { account } = useStores();
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: 0 } },
      }),
  );
  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({ storage, key: 'query-cache' }),
    maxAge: Infinity,
    dehydrateOptions: {
      // A failed refetch keeps its data, which the default filter would drop.
      shouldDehydrateQuery: (query: Query) =>
        query.state.data !== undefined && isCurrentUserQuery(query, account),
      shouldDehydrateMutation: () => false,
    },
  }));

  useEffect(
    () =>
      account.subscribe(() =>
        queryClient.removeQueries({ predicate: (query) => !isCurrentUserQuery(query, account) }),
      ),
    [account, queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
