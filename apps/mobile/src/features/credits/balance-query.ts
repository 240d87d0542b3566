import { balanceSchema, type Balance } from '@cytally/domain';
import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import { useServices } from '@/services/services';
import { useUser } from '@/stores/store-hooks';

function getBalanceKey(userId: string | undefined) {
  return [userId, 'balance'] as const;
}

/** The persisted cache may have been written by another version of the app. */
function parseBalance(data: unknown): Balance {
  return balanceSchema.parse(data);
}

/** The signed-in user's balance, from the persisted cache until the server answers. */
export function useBalanceQuery() {
  const { backend } = useServices();
  const userId = useUser()?.id;
  return useQuery({
    queryKey: getBalanceKey(userId),
    queryFn: backend && userId ? () => backend.credits.getBalance(userId) : skipToken,
    select: parseBalance,
    retry: 1,
  });
}

export type BalanceCache = ReturnType<typeof createBalanceCache>;

/** How work outside React keeps the cached balance current. */
export function createBalanceCache(queryClient: QueryClient) {
  /** Caches the balance that came with another response, unless a newer one is cached. */
  function setBalance(userId: string, balance: Balance): void {
    const queryKey = getBalanceKey(userId);
    // A fetch in flight may have read the balance before this change.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Balance>(queryKey, (cached) =>
      cached && cached.ledgerSequence > balance.ledgerSequence ? cached : balance,
    );
  }

  function invalidateBalance(userId: string): void {
    void queryClient.invalidateQueries({ queryKey: getBalanceKey(userId) });
  }

  return { setBalance, invalidateBalance };
}
