import * as z from 'zod';
import type { ReceiptVerifier, RewardVerifier } from '../../functions/src/credits/verifiers';
import {
  FAKE_PURCHASE_STATES,
  FAKE_RECEIPT_PREFIX,
  FAKE_REWARD_PREFIX,
} from '../credits/fake-tokens';

const receiptFieldsSchema = z.tuple([
  z.literal(FAKE_RECEIPT_PREFIX),
  z.enum(FAKE_PURCHASE_STATES),
  z.string(),
  z.string(),
  z.string(),
]);

export const fakeRewardVerifier: RewardVerifier = {
  async verifyReward({ rewardToken }) {
    return rewardToken.startsWith(`${FAKE_REWARD_PREFIX}:`) ? rewardToken : null;
  },
};

/** Answers with whatever the receipt says about itself. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  sandboxUserIds: [],
  async getPurchase({ receipt }) {
    const fields = receiptFieldsSchema.safeParse(receipt.split(':'));
    if (!fields.success) return null;
    const [, state, productId, accountToken, transactionId] = fields.data;
    if (state === 'unavailable') throw new Error('The fake receipt has the state "unavailable"');
    return {
      transactionId,
      productId,
      quantity: 1,
      accountToken,
      state: state === 'sandbox' ? 'purchased' : state,
      isSandbox: state === 'sandbox',
    };
  },
};
