export const STORES = ['app-store', 'google-play'] as const;
export type Store = (typeof STORES)[number];

/** The IDs of the consumable products, which are the same in both stores. */
export const PRODUCT_IDS = ['credits_10', 'credits_30', 'credits_100'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PACK_SIZES: Record<ProductId, number> = {
  credits_10: 10,
  credits_30: 30,
  credits_100: 100,
};
