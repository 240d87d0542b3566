import type { ProductId } from '@cytally/domain';

/** The formats that the app's fake ad and billing services share with the server's fake verifiers. */

export const FAKE_REWARD_PREFIX = 'fake-reward';
export const FAKE_RECEIPT_PREFIX = 'fake-receipt';

export const FAKE_PURCHASE_STATES = [
  'purchased',
  'pending',
  'refunded',
  'sandbox',
  'unavailable',
] as const;

export interface FakePurchase {
  /** What the fake store answers. `unavailable` simulates an outage. */
  state: (typeof FAKE_PURCHASE_STATES)[number];
  productId: ProductId;
  accountToken: string;
  /** Unique to the purchase, and unchanged when its `state` changes. Must not contain a colon. */
  transactionId: string;
}

/** `rewardId` is unique to one viewing of an ad. */
export function createFakeRewardToken(rewardId: string): string {
  return `${FAKE_REWARD_PREFIX}:${rewardId}`;
}

export function createFakeReceipt(purchase: FakePurchase): string {
  const { state, productId, accountToken, transactionId } = purchase;
  return [FAKE_RECEIPT_PREFIX, state, productId, accountToken, transactionId].join(':');
}
