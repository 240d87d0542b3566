import {
  addPurchasedCredits,
  PACK_SIZES,
  PRODUCT_IDS,
  verifyPurchaseRequestSchema,
  type PurchaseRefusalReason,
  type RedemptionResponse,
} from '@cytally/domain';
import * as logger from 'firebase-functions/logger';
import { requireActiveUser, type Caller } from '../active-user';
import { parseRequest } from '../callable';
import { getAccountToken, type CreditDependencies } from './balance';
import { redeemOnce } from './redemption';
import { createCreditRefusal } from './refusals';
import type { StorePurchase } from './verifiers';

function getRefusalReason(
  purchase: StorePurchase,
  userId: string,
  sandboxUserIds: readonly string[],
): PurchaseRefusalReason | null {
  if (purchase.state === 'refunded') return 'purchase_refunded';
  if (purchase.state === 'pending') return 'purchase_pending';
  // A UUID is case-insensitive, and Swift prints it in upper case.
  const accountToken = purchase.accountToken?.toLowerCase();
  if (accountToken !== getAccountToken(userId)) return 'purchase_other_account';
  if (purchase.isSandbox && !sandboxUserIds.includes(userId)) return 'purchase_sandbox';
  return null;
}

export async function verifyPurchase(
  dependencies: CreditDependencies,
  request: Caller & { data: unknown },
): Promise<RedemptionResponse> {
  const userId = await requireActiveUser(dependencies.firestore, request);
  const { store, ...claim } = parseRequest(verifyPurchaseRequestSchema, request.data);
  const verifier = dependencies.getReceiptVerifier(store);
  if (!verifier) throw createCreditRefusal('store_not_configured');

  const purchase = await verifier.getPurchase(claim).catch((error: Error) => {
    logger.error('Purchase lookup failed', { store, cause: error.message });
    throw createCreditRefusal('store_unavailable');
  });
  const productId = PRODUCT_IDS.find((id) => id === purchase?.productId);
  if (!purchase || !productId) throw createCreditRefusal('purchase_invalid');

  return redeemOnce(dependencies, {
    userId,
    kind: 'purchase',
    externalId: `${store}:${purchase.transactionId}`,
    getCreditChange({ credits, now }, purchaseHash) {
      const refusalReason = getRefusalReason(purchase, userId, verifier.sandboxUserIds);
      if (refusalReason) throw createCreditRefusal(refusalReason);
      const creditCount = PACK_SIZES[productId] * purchase.quantity;
      return addPurchasedCredits(credits, { purchaseHash, creditCount }, now);
    },
  });
}
