import * as z from 'zod';
import { timestampSchema } from '../stored-record';
import { STORES } from './packs';

export const MONTHLY_FREE_CREDITS = 5;
export const DAILY_REWARDED_AD_LIMIT = 5;
export const REWARDED_AD_CREDITS = 1;
export const INSIGHT_COST = 1;

/** The response of `getBalance`, and a part of every other credit response. */
export const balanceSchema = z.object({
  free: z.int().nonnegative(),
  paid: z.int().nonnegative(),
  /** The start of the next UTC month, when the free credits expire and the next grant is due. */
  nextRefillAt: timestampSchema,
  rewardedAdsLeft: z.int().min(0).max(DAILY_REWARDED_AD_LIMIT),
  /** The start of the next UTC day. */
  rewardedAdsResetAt: timestampSchema,
  /** The `sequence` of the newest ledger row. Of two balances, the higher one is newer. */
  ledgerSequence: z.int().nonnegative(),
  /** Passed to the store with a purchase: Apple's `appAccountToken`, Google's `obfuscatedAccountId`. */
  accountToken: z.uuid(),
  /** What the server is configured for. The app must not sell a pack that cannot be verified. */
  availability: z.object({
    insights: z.boolean(),
    rewardedAds: z.boolean(),
    stores: z.array(z.enum(STORES)),
  }),
});
export type Balance = z.infer<typeof balanceSchema>;

export function getTotalCredits({ free, paid }: Pick<Balance, 'free' | 'paid'>): number {
  return free + paid;
}
