import { useEffect, useState } from 'react';

import { recordOwnership } from '@/actions/purchases';
import { useApp, type App } from '@/context/app';
import { syncNow } from '@/context/sync';
import { living } from '@/lib/catalog';
import type { ProductId } from '@/lib/records/purchases';
import type { Billing, Products, PurchaseResult } from '@/platform/billing/types';

export type Outcome =
  PurchaseResult['outcome'] | 'failed' | 'restored' | 'nothingToRestore' | 'restoreFailed' | 'folderFailed';

export type Task = ProductId | 'restore';

export interface Shop {
  prices: Products['prices'] | 'loading' | 'unreachable';
  busy: Task | null;
  ended: { task: Task; outcome: Outcome } | null;
  retry(): void;
  buy(productId: ProductId): void;
  restore(): void;
}

const cache = (app: App, billing: Billing, owned: ProductId[]): Promise<unknown> =>
  app.store.write((tx) => recordOwnership(tx, billing.store, owned));

export async function fetchProducts(app: App, billing: Billing): Promise<Products['prices']> {
  const { prices, owned } = await billing.getProducts();
  await cache(app, billing, owned);
  return prices;
}

async function purchase(app: App, billing: Billing, productId: ProductId): Promise<Outcome> {
  const { outcome, owned } = await billing.purchase(productId);
  await cache(app, billing, owned);
  return outcome;
}

async function restore(app: App, billing: Billing): Promise<Outcome> {
  const owned = await billing.restore();
  await cache(app, billing, owned);
  return owned.length > 0 ? 'restored' : 'nothingToRestore';
}

/** With no store, purchases come from the phone through the sync folder. */
async function restoreFromFolder(app: App): Promise<Outcome> {
  if ((await syncNow()).failure) return 'folderFailed';
  return living(app.store.catalog.records, 'ownership').length > 0 ? 'restored' : 'nothingToRestore';
}

export function useShop(): Shop {
  const app = useApp();
  const { billing } = app.services;
  const [prices, setPrices] = useState<Shop['prices']>(billing ? 'loading' : {});
  const [busy, setBusy] = useState<Shop['busy']>(null);
  const [ended, setEnded] = useState<Shop['ended']>(null);

  useEffect(() => {
    if (billing && prices === 'loading') fetchProducts(app, billing).then(setPrices, () => setPrices('unreachable'));
  }, [app, billing, prices]);

  const run = async (task: Task, work: Promise<Outcome>, failure: Outcome): Promise<void> => {
    setBusy(task);
    setEnded(null);
    setEnded({ task, outcome: await work.catch(() => failure) });
    setBusy(null);
  };

  return {
    prices,
    busy,
    ended,
    retry: () => setPrices('loading'),
    buy: (productId) => billing && void run(productId, purchase(app, billing, productId), 'failed'),
    restore: () => void run('restore', billing ? restore(app, billing) : restoreFromFolder(app), 'restoreFailed'),
  };
}
