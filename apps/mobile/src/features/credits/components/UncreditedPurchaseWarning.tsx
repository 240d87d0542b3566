import { PACK_SIZES } from '@cytally/domain';
import { useStore } from 'zustand';
import { Notice } from '@/components';
import { useCreditQueues } from '../CreditProvider';
import type { PurchaseQueue } from '../purchase-queue';

interface UncreditedPurchaseWarningProps {
  userId: string;
}

function PurchaseQueueWarning({
  userId,
  purchaseQueue,
}: UncreditedPurchaseWarningProps & { purchaseQueue: PurchaseQueue }) {
  const purchaseState = useStore(purchaseQueue.store);
  const creditCount = purchaseState.purchases
    .filter(({ status }) => status !== 'other_account')
    .reduce((sum, { productId }) => sum + PACK_SIZES[productId], 0);

  if (purchaseState.userId !== userId || creditCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${creditCount} credits not added yet`}
      message="No other account can receive this order. If you’re charged, ask the store for a refund."
    />
  );
}

/** For account deletion: the server credits a purchase only to the account that ordered it. */
export function UncreditedPurchaseWarning({ userId }: UncreditedPurchaseWarningProps) {
  const { purchaseQueue } = useCreditQueues();
  return purchaseQueue && <PurchaseQueueWarning userId={userId} purchaseQueue={purchaseQueue} />;
}
