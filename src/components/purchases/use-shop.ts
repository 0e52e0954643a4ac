import { useEffect, useState } from 'react';

import { useApp } from '@/context/app';
import type { ProductId } from '@/lib/records/purchases';
import { fetchProducts, purchase, restore, restoreFromFolder, type Outcome } from '@/operations/purchases';
import type { Products } from '@/platform/billing/types';

export type Task = ProductId | 'restore';

export interface Shop {
  prices: Products['prices'] | 'loading' | 'unreachable';
  busy: Task | null;
  ended: { task: Task; outcome: Outcome } | null;
  retry(): void;
  buy(productId: ProductId): void;
  restore(): void;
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
    const outcome = await work.catch(() => failure);
    // The store has just answered, so it may have prices now.
    if (outcome !== failure) setPrices((known) => (known === 'unreachable' ? 'loading' : known));
    setEnded({ task, outcome });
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
