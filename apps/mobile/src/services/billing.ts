import type { ProductId, Store } from '@cytally/domain';

export interface StoreProduct {
  productId: ProductId;
  /** Formatted by the store in the user's currency, such as "6,99 €". */
  localizedPrice: string;
}

export interface StorePurchase {
  productId: ProductId;
  /** The App Store transaction ID, or the Google Play purchase token. */
  receipt: string;
  /** True while the store awaits the payment or its approval. */
  isPending: boolean;
}

export interface AvailableBilling {
  isAvailable: true;
  store: Store;
  /** Omits the products that the store does not sell. */
  listProducts(productIds: readonly ProductId[]): Promise<StoreProduct[]>;
  /**
   * Shows the store's purchase sheet, and rejects when the store reports a failure. An order,
   * paid or pending, is in `listUnfinishedPurchases` from then on. The store must record
   * `accountToken` with it, since the server credits only the account that has this token.
   */
  orderProduct(productId: ProductId, accountToken: string): Promise<'ordered' | 'canceled'>;
  /** The store keeps this list across restarts. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Finishes the transaction (App Store) or consumes the purchase (Google Play). */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when a purchase changes outside `orderProduct`. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}

/** Unavailable in a build without store billing. */
export type Billing = AvailableBilling | { isAvailable: false };
