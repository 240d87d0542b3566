import { PACK_SIZES, PRODUCT_IDS, type Balance, type ProductId } from '@cytally/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button, Notice, Section, Text } from '@/components';
import type { AvailableBilling } from '@/services/billing';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/use-is-online';
import { useCreditQueues } from '../CreditProvider';
import type { PurchaseQueue } from '../purchase-queue';
import { useOfferMutation } from '../use-offer-mutation';
import { PackPicker } from './PackPicker';
import { PurchaseNotice } from './PurchaseNotice';
import { RetryNotice } from './RetryNotice';

interface CreditPacksProps {
  userId: string;
  balance: Balance;
}

interface PackOfferProps extends CreditPacksProps {
  billing: AvailableBilling;
  purchaseQueue: PurchaseQueue;
}

const DEFAULT_PRODUCT_ID: ProductId = 'credits_30';

function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="neutral" isCentered>
      {children}
    </Text>
  );
}

function DisabledPacks({ reason }: { reason: string }) {
  return (
    <>
      <PackPicker products={[]} />
      <Button label="Buy credits" disabled />
      <Footnote>{reason}</Footnote>
    </>
  );
}

function PackOffer({ userId, balance, billing, purchaseQueue }: PackOfferProps) {
  const isOnline = useIsOnline();
  const [chosenId, setChosenId] = useState(DEFAULT_PRODUCT_ID);
  const purchaseState = useStore(purchaseQueue.store);
  // The key lacks the user ID, so prices are never persisted: they are the store's current ones.
  const productQuery = useQuery({
    queryKey: ['store-products'],
    queryFn: () => billing.listProducts(PRODUCT_IDS),
    gcTime: 0,
    retry: 1,
  });

  const products = productQuery.data ?? [];
  const selectedId = (products.find(({ productId }) => productId === chosenId) ?? products[0])
    ?.productId;
  const purchaseMutation = useOfferMutation('pack', async () => {
    if (selectedId) await purchaseQueue.buyPack(userId, balance.accountToken, selectedId);
  });
  const hasNoPrices = productQuery.isError || productQuery.data?.length === 0;
  const showsPurchases = purchaseState.userId === userId && !purchaseMutation.isPending;
  const purchases = showsPurchases ? purchaseState.purchases : [];

  let disabledReason: string | null = null;
  if (!isOnline) disabledReason = 'Buying needs a connection.';
  else if (purchases.some(({ status }) => status === 'unconfirmed'))
    disabledReason = 'You can buy again once your last purchase is confirmed.';

  return (
    <>
      {purchases.map((purchase, index) => (
        <PurchaseNotice key={index} {...purchase} />
      ))}
      <PackPicker
        products={products}
        isLoading={productQuery.isLoading}
        selectedId={selectedId}
        onSelect={setChosenId}
      />
      {hasNoPrices && isOnline && (
        <RetryNotice message="The store sent no prices." query={productQuery} />
      )}
      {purchaseMutation.isError && (
        <Notice
          tone="error"
          message="The store could not complete the purchase. Check your payment method and try again."
        />
      )}
      <Button
        label={selectedId ? `Buy ${PACK_SIZES[selectedId]} credits` : 'Buy credits'}
        disabled={!selectedId || disabledReason !== null}
        isBusy={purchaseMutation.isPending}
        onPress={purchaseMutation.startOffer}
      />
      <Footnote>{disabledReason ?? 'One-time purchase. No subscription.'}</Footnote>
    </>
  );
}

function CreditPacksContent(props: CreditPacksProps) {
  const { billing } = useServices();
  const { purchaseQueue } = useCreditQueues();
  if (!billing.isAvailable || !purchaseQueue)
    return <DisabledPacks reason="Purchases are not available in this version." />;
  if (!props.balance.availability.stores.includes(billing.store))
    return <DisabledPacks reason="Purchases are not available at the moment." />;
  return <PackOffer {...props} billing={billing} purchaseQueue={purchaseQueue} />;
}

export function CreditPacks(props: CreditPacksProps) {
  return (
    <Section title="Credit packs">
      <CreditPacksContent {...props} />
    </Section>
  );
}
