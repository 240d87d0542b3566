import type {
  InsightRefusalReason,
  PurchaseRefusalReason,
  RewardRefusalReason,
} from '@cytally/domain';
import type { HttpsError } from 'firebase-functions/https';
import { createRefusal } from '../callable';

export type CreditRefusalReason =
  InsightRefusalReason | PurchaseRefusalReason | RewardRefusalReason;

const REFUSAL_MESSAGES: Record<CreditRefusalReason, string> = {
  rewards_not_configured: 'The server has no RewardVerifier',
  reward_invalid: 'The RewardVerifier rejected rewardToken',
  reward_already_used: 'Another account has redeemed rewardToken',
  daily_ad_limit: 'rewardedAdsLeft is 0 for the current UTC day',
  store_not_configured: 'The server has no ReceiptVerifier for store',
  store_unavailable: 'The store API returned no usable response',
  purchase_invalid: 'receipt is not a purchase of a credit pack of this app',
  purchase_pending: 'The payment for receipt is pending',
  purchase_refunded: 'The purchase of receipt was refunded or canceled',
  purchase_sandbox: 'receipt is a sandbox purchase, and the caller is not in sandboxUserIds',
  purchase_other_account: "The account token of receipt is not the caller's",
  purchase_already_used: 'Another account has redeemed receipt',
  model_not_configured: 'The server has no InsightModel',
  case_not_found: 'caseId is not a completed case on the server',
  counts_changed: 'countsHash does not match the counts on the server',
  too_few_cells: 'The total of the case is below MIN_INSIGHT_TOTAL',
  no_credits: 'The free and paid buckets are both empty',
  request_id_used: 'requestId has paid for an insight of another case',
};

export function createCreditRefusal(reason: CreditRefusalReason): HttpsError {
  return createRefusal('failed-precondition', reason, REFUSAL_MESSAGES[reason]);
}
