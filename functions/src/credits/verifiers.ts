import type { VerifyPurchaseRequest } from '@cytally/domain';

export interface RewardVerifier {
  /**
   * Returns the ad network's unique ID of the viewing that `rewardToken` stands for, or null
   * unless `userId` watched it to the end. The ledger makes each ID single-use. Null is a final
   * refusal; while the outcome is still unknown, reject, and the app repeats the claim.
   */
  verifyReward(claim: { rewardToken: string; userId: string }): Promise<string | null>;
}

/** A purchase of this app, as the store reports it. */
export interface StorePurchase {
  /** Unique within the store. */
  transactionId: string;
  productId: string;
  quantity: number;
  /** Null when the purchase was made without one. */
  accountToken: string | null;
  state: 'purchased' | 'pending' | 'refunded';
  isSandbox: boolean;
}

export interface ReceiptVerifier {
  /** The accounts whose sandbox purchases are credited, such as those of app reviewers. */
  sandboxUserIds: readonly string[];
  /**
   * Returns null if the store knows no such purchase of this app, and rejects if it gave no
   * answer. The error's message is logged, so it must not contain the receipt.
   */
  getPurchase(request: Omit<VerifyPurchaseRequest, 'store'>): Promise<StorePurchase | null>;
}
