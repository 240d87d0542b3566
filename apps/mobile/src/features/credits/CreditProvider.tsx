import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useToast } from '@/components';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/store-hooks';
import { createBalanceCache } from './balance-query';
import { createPurchaseQueue, type PurchaseQueue } from './purchase-queue';
import { createRewardQueue, type RewardQueue } from './reward-queue';

/** A queue is null in a build without a server, or without ads or billing. */
interface CreditQueues {
  rewardQueue: RewardQueue | null;
  purchaseQueue: PurchaseQueue | null;
}

const CreditContext = createContext<CreditQueues | null>(null);

export function useCreditQueues(): CreditQueues {
  const queues = useContext(CreditContext);
  if (!queues) throw new Error('useCreditQueues requires a CreditProvider ancestor');
  return queues;
}

/** Redeems the rewards and purchases that an earlier launch left open, and those that follow. */
export function CreditProvider({ children }: { children: ReactNode }) {
  const { backend, ads, billing } = useServices();
  const { account, storage } = useStores();
  const queryClient = useQueryClient();
  const showMessage = useToast();
  const [queues] = useState((): CreditQueues => {
    if (!backend) return { rewardQueue: null, purchaseQueue: null };
    const balanceCache = createBalanceCache(queryClient);
    const dependencies = { account, service: backend.credits, balanceCache, showMessage };
    return {
      rewardQueue: ads.isAvailable ? createRewardQueue({ ...dependencies, storage }) : null,
      purchaseQueue: billing.isAvailable ? createPurchaseQueue({ ...dependencies, billing }) : null,
    };
  });

  useEffect(() => queues.rewardQueue?.startTask(), [queues]);
  useEffect(() => queues.purchaseQueue?.startTask(), [queues]);

  return <CreditContext value={queues}>{children}</CreditContext>;
}
