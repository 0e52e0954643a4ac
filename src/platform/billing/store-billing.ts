import { PRODUCTS, type ProductId } from '@/lib/records/purchases';

import type { Billing, PurchaseResult } from './types';

/** modules/store-billing, over StoreKit and Play Billing. */
export interface StoreClient {
  prices(skus: string[]): Promise<Record<string, string | null>>;
  owned(signInAgain: boolean): Promise<string[]>;
  /** Play tells only a developer's server of a refund. */
  refunded?(): Promise<string[]>;
  purchase(sku: string): Promise<PurchaseResult['outcome']>;
}

/** A product's id in both stores. */
const skuOf = (productId: ProductId): string => `app.notchbook.${productId}`;

const productsIn = (skus: string[]): ProductId[] => PRODUCTS.filter((productId) => skus.includes(skuOf(productId)));

export function storeBilling(store: string, client: StoreClient): Billing {
  return {
    store,
    async getProducts() {
      const bySku = await client.prices(PRODUCTS.map(skuOf));
      const prices = Object.fromEntries(PRODUCTS.map((productId) => [productId, bySku[skuOf(productId)] ?? undefined]));
      const owned = productsIn(await client.owned(false));
      // A product that was bought again keeps its old refund in the store's history.
      const refunded = productsIn((await client.refunded?.()) ?? []).filter((productId) => !owned.includes(productId));
      return { prices, owned, refunded };
    },
    async purchase(productId) {
      // What was just paid for is owned, even if the store can't be asked again.
      const outcome = await client.purchase(skuOf(productId));
      return { outcome, owned: outcome === 'purchased' ? [productId] : [] };
    },
    restore: async () => productsIn(await client.owned(true)),
  };
}
