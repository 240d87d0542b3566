import { PACK_SIZES, PRODUCT_IDS, type ProductId } from '@cytally/domain';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import type { Billing, StorePurchase } from '@/services/billing';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { createFakeReceipt } from '../fake-tokens';
import { FakePurchaseSheet, type PaymentMethod } from './FakePurchaseSheet';
import { showSystemSheet } from './system-sheet';

const ORDERS_KEY = 'fake-store-orders';
const SLOW_PAYMENT_MS = 60_000;

const PRICES: Record<ProductId, string> = {
  credits_10: '$2.99',
  credits_30: '$6.99',
  credits_100: '$17.99',
};

const orderSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  accountToken: z.string(),
  transactionId: z.string(),
  paidAt: z.number(),
});
type Order = z.infer<typeof orderSchema>;

function toStorePurchase({ paidAt, ...order }: Order): StorePurchase {
  const isPending = paidAt > Date.now();
  const receipt = createFakeReceipt({ ...order, state: isPending ? 'pending' : 'purchased' });
  return { productId: order.productId, receipt, isPending };
}

/** Like a real store, it keeps each order across restarts until the app finishes it. */
export function createFakeBilling(storage: KeyValueStorage): Billing {
  const listeners = new Set<() => void>();
  let paymentTimer: ReturnType<typeof setTimeout> | undefined;

  async function readOrders(): Promise<Order[]> {
    return orderSchema.array().parse(JSON.parse((await storage.getItem(ORDERS_KEY)) ?? '[]'));
  }

  function writeOrders(orders: Order[]): Promise<void> {
    return storage.setItem(ORDERS_KEY, JSON.stringify(orders));
  }

  function scheduleNextPayment(orders: Order[]): void {
    clearTimeout(paymentTimer);
    const pendingOrder = orders.find((order) => order.paidAt > Date.now());
    if (!pendingOrder) return;
    const notifyListeners = () => listeners.forEach((listener) => listener());
    paymentTimer = setTimeout(notifyListeners, pendingOrder.paidAt - Date.now());
  }

  return {
    isAvailable: true,
    store: 'app-store',
    listProducts: async (productIds) =>
      productIds.map((productId) => ({ productId, localizedPrice: PRICES[productId] })),
    async orderProduct(productId, accountToken) {
      const method = await showSystemSheet<PaymentMethod | null>((closeSheet) => (
        <FakePurchaseSheet
          productName={`${PACK_SIZES[productId]} insight credits`}
          price={PRICES[productId]}
          onClose={closeSheet}
        />
      ));
      if (method === null) return 'canceled';
      if (method === 'declining') throw new Error('The fake store declined the test card');
      const paidAt = Date.now() + (method === 'slow' ? SLOW_PAYMENT_MS : 0);
      const order = { productId, accountToken, transactionId: randomUUID(), paidAt };
      await writeOrders([...(await readOrders()), order]);
      return 'ordered';
    },
    async listUnfinishedPurchases() {
      const orders = await readOrders();
      scheduleNextPayment(orders);
      return orders.map(toStorePurchase);
    },
    async finishPurchase({ receipt }) {
      const orders = await readOrders();
      await writeOrders(orders.filter((order) => toStorePurchase(order).receipt !== receipt));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
