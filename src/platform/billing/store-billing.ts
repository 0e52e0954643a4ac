import { PRODUCTS, type ProductId } from '@/lib/records/purchases';

import type { Billing, PurchaseResult } from './types';

/** modules/store-billing, over StoreKit and Play Billing. */
export interface StoreClient {
  prices(skus: string[]): Promise<Record<string, string | null>>;
  owned(signInAgain: boolean): Promise<string[]>;
  purchase(sku: string): Promise<PurchaseResult['outcome']>;
}

/** A product's id in both stores. */
const skuOf = (productId: ProductId): string => `app.notchbook.${productId}`;

export function storeBilling(store: string, client: StoreClient): Billing {
  const owned = async (signInAgain = false): Promise<ProductId[]> => {
    const skus = await client.owned(signInAgain);
    return PRODUCTS.filter((productId) => skus.includes(skuOf(productId)));
  };
  return {
    store,
    async getProducts() {
      const bySku = await client.prices(PRODUCTS.map(skuOf));
      const prices = Object.fromEntries(PRODUCTS.map((productId) => [productId, bySku[skuOf(productId)] ?? undefined]));
      return { prices, owned: await owned() };
    },
    async purchase(productId) {
      // What was just paid for is owned, even if the store can't be asked again.
      const outcome = await client.purchase(skuOf(productId));
      return { outcome, owned: outcome === 'purchased' ? [productId] : [] };
    },
    restore: () => owned(true),
  };
}
