import { ledgerRowSchema, type LedgerRow } from '@cytally/domain';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { CreditService } from '@/services/credit-service';

const HISTORY_PAGE_SIZE = 10;

function parseRows({ pages }: InfiniteData<unknown[]>): LedgerRow[] {
  return ledgerRowSchema.array().parse(pages.flat());
}

/** The ledger, newest first. It refetches when `ledgerSequence` shows that it has a new row. */
export function useHistoryQuery(service: CreditService, userId: string, ledgerSequence: number) {
  const query = useInfiniteQuery({
    queryKey: [userId, 'ledger'],
    queryFn: ({ pageParam }) => service.listLedgerRows(userId, pageParam, HISTORY_PAGE_SIZE),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    // Sequences start at 1 and have no gaps.
    getNextPageParam: (rows) => {
      const oldestSequence = rows.at(-1)?.sequence ?? 1;
      return oldestSequence > 1 ? oldestSequence - 1 : null;
    },
    select: parseRows,
    staleTime: Infinity,
    retry: 1,
  });

  const { refetch } = query;
  const isOutdated = query.data !== undefined && (query.data[0]?.sequence ?? 0) !== ledgerSequence;
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, ledgerSequence, refetch]);

  return query;
}
