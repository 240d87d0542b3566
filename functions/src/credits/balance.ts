import { createHash } from 'node:crypto';
import {
  applyMonthlyGrant,
  getNextUtcDayStart,
  getNextUtcMonthStart,
  getRewardedAdsLeft,
  STORES,
  type Balance,
} from '@cytally/domain';
import { requireUserId, type Caller } from '../active-user';
import type { Dependencies } from '../dependencies';
import {
  runAccountTransaction,
  type LedgerDependencies,
  type AccountTransaction,
} from './account-transaction';

export type CreditDependencies = LedgerDependencies &
  Pick<Dependencies, 'getInsightModel' | 'getRewardVerifier' | 'getReceiptVerifier'>;

/** Apple accepts only a UUID, so this is a digest of the user ID in the layout of version 4. */
export function getAccountToken(userId: string): string {
  const digest = createHash('sha256').update(`account-token:${userId}`).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
}

/** The balance that `transaction` will commit, which includes any grant that is due. */
export function getCurrentBalance(
  dependencies: CreditDependencies,
  transaction: AccountTransaction,
): Balance {
  transaction.applyCreditChange(applyMonthlyGrant(transaction.credits, transaction.now));
  const { credits, now, userReference } = transaction;
  return {
    free: credits.free,
    paid: credits.paid,
    nextRefillAt: getNextUtcMonthStart(now),
    rewardedAdsLeft: getRewardedAdsLeft(credits, now),
    rewardedAdsResetAt: getNextUtcDayStart(now),
    ledgerSequence: credits.ledgerSequence,
    accountToken: getAccountToken(userReference.id),
    availability: {
      insights: dependencies.getInsightModel() !== null,
      rewardedAds: dependencies.getRewardVerifier() !== null,
      stores: STORES.filter((store) => dependencies.getReceiptVerifier(store) !== null),
    },
  };
}

export async function getBalance(
  dependencies: CreditDependencies,
  caller: Caller,
): Promise<Balance> {
  return runAccountTransaction(dependencies, requireUserId(caller), (transaction) =>
    getCurrentBalance(dependencies, transaction),
  );
}
