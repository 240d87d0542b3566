import type {
  Balance,
  ClaimRewardedAdRequest,
  LedgerRow,
  RedemptionResponse,
  VerifyPurchaseRequest,
} from '@cytally/domain';

/** Each call rejects without reaching the server unless `userId` is the signed-in user. */
export interface CreditService {
  getBalance(userId: string): Promise<Balance>;
  /** Up to `maxCount` rows with a sequence of at most `maxSequence`, newest first. */
  listLedgerRows(userId: string, maxSequence: number, maxCount: number): Promise<LedgerRow[]>;
  claimRewardedAd(userId: string, request: ClaimRewardedAdRequest): Promise<RedemptionResponse>;
  verifyPurchase(userId: string, request: VerifyPurchaseRequest): Promise<RedemptionResponse>;
}
