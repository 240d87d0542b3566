import * as z from 'zod';
import { balanceSchema } from './balance';
import { PRODUCT_IDS, STORES } from './packs';

const MAX_TOKEN_LENGTH = 4096;

export const claimRewardedAdRequestSchema = z.object({
  rewardToken: z.string().min(1).max(MAX_TOKEN_LENGTH),
});
export type ClaimRewardedAdRequest = z.infer<typeof claimRewardedAdRequestSchema>;

export const verifyPurchaseRequestSchema = z.object({
  store: z.enum(STORES),
  productId: z.enum(PRODUCT_IDS),
  /** The App Store transaction ID, or the Google Play purchase token. */
  receipt: z.string().min(1).max(MAX_TOKEN_LENGTH),
});
export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseRequestSchema>;

/** The response of `claimRewardedAd` and `verifyPurchase`. */
export const redemptionResponseSchema = z.object({
  /** `already-credited` answers a repeat by the same account, and adds nothing. */
  outcome: z.enum(['credited', 'already-credited']),
  /** The credits that the reward or purchase earned when it was first redeemed. */
  creditCount: z.int().positive(),
  balance: balanceSchema,
});
export type RedemptionResponse = z.infer<typeof redemptionResponseSchema>;

export type RewardRefusalReason =
  | 'rewards_not_configured'
  | 'reward_invalid'
  /** Another account redeemed the token. */
  | 'reward_already_used'
  | 'daily_ad_limit';

/** The app finishes the store's transaction after a success or one of these refusals. */
export const FINAL_PURCHASE_REFUSAL_REASONS = [
  /** Another account, possibly a deleted one, was credited. */
  'purchase_already_used',
  /** Refunded, revoked or canceled. */
  'purchase_refunded',
  /** A test purchase by an account that is not listed as a tester. */
  'purchase_sandbox',
] as const;

/** After any other refusal the transaction stays unfinished, and the app sends it again later. */
export type PurchaseRefusalReason =
  | (typeof FINAL_PURCHASE_REFUSAL_REASONS)[number]
  | 'purchase_pending'
  /** Not yet credited, and bought with another account's token. */
  | 'purchase_other_account'
  /** Unknown to the store, or not a credit pack of this app. */
  | 'purchase_invalid'
  | 'store_not_configured'
  | 'store_unavailable';
