import { PACK_SIZES } from '@cytally/domain';
import Clock from 'lucide-react-native/icons/clock';
import { Notice } from '@/components';
import type { PurchaseStatus, UnfinishedPurchase } from '../purchase-queue';

const NOTICE_TEXTS: Record<PurchaseStatus, { state: string; message: string }> = {
  pending: {
    state: 'waiting for payment',
    message: 'They are added once the store confirms the payment.',
  },
  unconfirmed: {
    state: 'on the way',
    message: 'They are added as soon as the server can confirm your purchase.',
  },
  other_account: {
    state: 'bought with another account',
    message:
      'Sign in to that account on this device to receive them. If it was deleted, ask the store for a refund.',
  },
  invalid: {
    state: 'not confirmed',
    message:
      'The store did not recognize this purchase. Cytally checks again at its next start. If you were charged, ask the store for a refund.',
  },
};

export function PurchaseNotice({ productId, status }: UnfinishedPurchase) {
  const { state, message } = NOTICE_TEXTS[status];
  const isWaiting = status === 'pending' || status === 'unconfirmed';
  return (
    <Notice
      tone="warning"
      icon={isWaiting ? Clock : undefined}
      title={`${PACK_SIZES[productId]} credits ${state}`}
      message={message}
    />
  );
}
