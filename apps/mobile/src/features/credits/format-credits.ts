import { MONTHLY_FREE_CREDITS, type Balance, type LedgerRow } from '@cytally/domain';
import { formatDay } from '@/components/format-date';

export function formatCreditCount(count: number): string {
  return count === 1 ? '1 credit' : `${count} credits`;
}

export function formatBuckets({ free, paid }: Balance): string {
  return `${free} free · ${paid} purchased`;
}

/** A cached balance can be older than its refill date. */
export function formatRefill({ nextRefillAt }: Balance, now: number): string {
  const time = nextRefillAt > now ? `on ${formatDay(nextRefillAt)}` : 'once you are online';
  return `Resets to ${MONTHLY_FREE_CREDITS} ${time}`;
}

export function getLedgerRowTitle({ kind, delta }: LedgerRow): string {
  switch (kind) {
    case 'monthly':
      return delta < 0 ? 'Unused free credits expired' : 'Monthly free credits';
    case 'rewarded':
      return 'Watched an ad';
    case 'purchase':
      return 'Credit pack';
    case 'spend':
      return 'AI insight';
    case 'refund':
      return 'Refund, insight failed';
  }
}
