import { recordOwnership, recordRefunds } from '@/actions/purchases';
import type { App } from '@/context/app';
import { living } from '@/lib/catalog';
import type { ProductId } from '@/lib/records/purchases';
import type { Billing, Products, PurchaseResult } from '@/platform/billing/types';

import { syncNow } from './sync';

export type Outcome =
  PurchaseResult['outcome'] | 'failed' | 'restored' | 'nothingToRestore' | 'restoreFailed' | 'folderFailed';

const cache = (app: App, billing: Billing, owned: ProductId[], refunded: ProductId[] = []): Promise<unknown> =>
  app.store.write(async (tx) => {
    await recordOwnership(tx, billing.store, owned);
    await recordRefunds(tx, billing.store, refunded);
  });

export async function fetchProducts(app: App, billing: Billing): Promise<Products['prices']> {
  const { prices, owned, refunded } = await billing.getProducts();
  await cache(app, billing, owned, refunded);
  return prices;
}

export async function purchase(app: App, billing: Billing, productId: ProductId): Promise<Outcome> {
  const { outcome, owned } = await billing.purchase(productId);
  await cache(app, billing, owned);
  return outcome;
}

export async function restore(app: App, billing: Billing): Promise<Outcome> {
  const owned = await billing.restore();
  await cache(app, billing, owned);
  return owned.length > 0 ? 'restored' : 'nothingToRestore';
}

/** With no store, purchases come from the phone through the sync folder. */
export async function restoreFromFolder(app: App): Promise<Outcome> {
  if ((await syncNow(app)).failure) return 'folderFailed';
  return living(app.store.catalog.records, 'ownership').length > 0 ? 'restored' : 'nothingToRestore';
}
