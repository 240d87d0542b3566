import {
  FINAL_PURCHASE_REFUSAL_REASONS,
  type ProductId,
  type PurchaseRefusalReason,
} from '@cytally/domain';
import { createStore } from 'zustand';
import type { AvailableBilling, StorePurchase } from '@/services/billing';
import { createAccountTask, type TaskOutcome } from '@/stores/account-task';
import { formatCreditCount } from './format-credits';
import type { RedemptionDependencies } from './redemption';
import { getRequestRefusal } from './request-refusal';

/** Why a purchase is still unfinished. Only `unconfirmed` is retried on a timer. */
export type PurchaseStatus = 'pending' | 'unconfirmed' | 'other_account' | 'invalid';

export interface UnfinishedPurchase {
  productId: ProductId;
  status: PurchaseStatus;
}

interface PurchaseState {
  /** The user for whom the statuses hold. */
  userId: string | null;
  purchases: readonly UnfinishedPurchase[];
}

interface PurchaseQueueDependencies extends RedemptionDependencies {
  billing: AvailableBilling;
}

type FinalRefusalReason = (typeof FINAL_PURCHASE_REFUSAL_REASONS)[number];

const FINAL_REFUSAL_MESSAGES: Record<FinalRefusalReason, string> = {
  purchase_already_used: 'That purchase was already added to another account',
  purchase_refunded: 'That purchase was refunded, so no credits were added',
  purchase_sandbox: 'A test purchase adds no credits',
};

const STATUSES_BY_REFUSAL: Partial<Record<string, PurchaseStatus>> = {
  purchase_pending: 'pending',
  purchase_other_account: 'other_account',
  purchase_invalid: 'invalid',
} satisfies Partial<Record<PurchaseRefusalReason, PurchaseStatus>>;

export type PurchaseQueue = ReturnType<typeof createPurchaseQueue>;

/**
 * Verifies, credits and only then finishes each purchase. The store's own list of unfinished
 * purchases is the queue, so a crash at any step leaves the purchase to be sent again.
 */
export function createPurchaseQueue({
  account,
  billing,
  service,
  balanceCache,
  showMessage,
}: PurchaseQueueDependencies) {
  const store = createStore<PurchaseState>(() => ({ userId: null, purchases: [] }));

  /** Returns null when the server's answer is final. */
  async function verifyPurchase(
    userId: string,
    { productId, receipt }: StorePurchase,
  ): Promise<PurchaseStatus | null> {
    try {
      const request = { store: billing.store, productId, receipt };
      const { balance, creditCount, outcome } = await service.verifyPurchase(userId, request);
      if (account.getUserId() !== userId) return null;
      balanceCache.setBalance(userId, balance);
      const result = outcome === 'credited' ? 'added' : 'confirmed';
      showMessage(`${formatCreditCount(creditCount)} ${result}`, 'success');
      return null;
    } catch (error) {
      const refusal = getRequestRefusal(error) ?? '';
      const finalRefusal = FINAL_PURCHASE_REFUSAL_REASONS.find((reason) => reason === refusal);
      if (!finalRefusal) return STATUSES_BY_REFUSAL[refusal] ?? 'unconfirmed';
      if (account.getUserId() === userId)
        showMessage(FINAL_REFUSAL_MESSAGES[finalRefusal], 'warning');
      return null;
    }
  }

  async function redeemPurchases(userId: string): Promise<TaskOutcome> {
    const purchases: UnfinishedPurchase[] = [];
    const answeredPurchases: StorePurchase[] = [];
    for (const purchase of await billing.listUnfinishedPurchases()) {
      const status = purchase.isPending ? 'pending' : await verifyPurchase(userId, purchase);
      if (status) purchases.push({ productId: purchase.productId, status });
      else answeredPurchases.push(purchase);
    }
    store.setState({ userId, purchases });
    for (const purchase of answeredPurchases) await billing.finishPurchase(purchase);
    return purchases.some(({ status }) => status === 'unconfirmed') ? 'retry' : 'done';
  }

  const task = createAccountTask(account, redeemPurchases);

  /** Resolves after the first attempt to credit the order. Rejects when the store fails. */
  async function buyPack(userId: string, accountToken: string, productId: ProductId) {
    if ((await billing.orderProduct(productId, accountToken)) === 'canceled') return;
    // The connection may have dropped since the payment, and then the task does not run.
    store.setState({ userId, purchases: [{ productId, status: 'unconfirmed' }] });
    await task.requestRun();
  }

  /** Returns the function that stops the queue. */
  function startTask(): () => void {
    const stopTask = task.startTask();
    const unsubscribe = billing.subscribe(task.requestRun);
    return () => {
      stopTask();
      unsubscribe();
    };
  }

  return { store, startTask, buyPack };
}
