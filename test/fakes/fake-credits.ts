import { PACK_SIZES, type Balance, type Insight, type ProductId } from '@cytally/domain';
import type { StorePurchase } from '@/services/billing';
import { buildBalance } from '../fixtures/credits';

/** Answers as if every reward and purchase were valid. The server's own tests cover its rules. */
export function createFakeCredits(initialBalance: Balance = buildBalance()) {
  let balance = initialBalance;

  function addCredits(bucket: 'free' | 'paid', creditCount: number) {
    const ledgerSequence = balance.ledgerSequence + 1;
    balance = { ...balance, [bucket]: balance[bucket] + creditCount, ledgerSequence };
    return { outcome: 'credited' as 'credited' | 'already-credited', creditCount, balance };
  }

  return {
    getBalance: jest.fn(async (_userId: string) => balance),
    listLedgerRows: jest.fn(async (_userId: string, _maxSequence: number, _maxCount: number) => []),
    claimRewardedAd: jest.fn(async (_userId: string, _request: object) => addCredits('free', 1)),
    verifyPurchase: jest.fn(async (_userId: string, { productId }: { productId: ProductId }) =>
      addCredits('paid', PACK_SIZES[productId]),
    ),
  };
}

/** Serves `insights`. `generateInsight` stays unanswered until a test gives it an answer. */
export function createFakeInsights(insights: Insight[] = []) {
  return {
    generateInsight: jest.fn((_userId: string, _request: object) => new Promise<never>(() => {})),
    listCaseInsights: jest.fn(async (_userId: string, caseId: string) =>
      insights.filter((insight) => insight.caseId === caseId),
    ),
    listChangedInsights: jest.fn(async (_userId: string, afterRevision: number, maxCount: number) =>
      insights.filter((insight) => insight.revision > afterRevision).slice(0, maxCount),
    ),
  };
}

export function createFakeAds() {
  return {
    isAvailable: true as const,
    Banner: jest.fn(() => null),
    showRewardedAd: jest.fn(async () => ({ status: 'earned' as const, rewardToken: 'reward-1' })),
  };
}

export function createFakeBilling(initialPurchases: StorePurchase[] = []) {
  const listeners = new Set<() => void>();
  let purchases = initialPurchases;
  return {
    isAvailable: true as const,
    store: 'app-store' as const,
    listProducts: jest.fn(async (productIds: readonly ProductId[]) =>
      productIds.map((productId) => ({
        productId,
        localizedPrice: `${PACK_SIZES[productId] / 5},49 €`,
      })),
    ),
    orderProduct: jest.fn(async (productId: ProductId): Promise<'ordered' | 'canceled'> => {
      purchases = [...purchases, { productId, receipt: `receipt-${productId}`, isPending: false }];
      return 'ordered';
    }),
    listUnfinishedPurchases: jest.fn(async () => purchases),
    finishPurchase: jest.fn(async ({ receipt }: StorePurchase) => {
      purchases = purchases.filter((purchase) => purchase.receipt !== receipt);
    }),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    approvePendingPurchases() {
      purchases = purchases.map((purchase) => ({ ...purchase, isPending: false }));
      listeners.forEach((listener) => listener());
    },
  };
}
