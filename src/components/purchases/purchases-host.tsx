import { useEffect, type ReactNode } from 'react';

import { useApp } from '@/context/app';

import { fetchProducts } from './use-shop';

/** Picks up a purchase that was approved, or made on another phone, while the app was away. */
export function PurchasesHost(): ReactNode {
  const app = useApp();
  useEffect(() => {
    const { billing, lifecycle } = app.services;
    if (!billing) return;
    // An unreachable store leaves ownership as it was cached.
    const refresh = (): void => void fetchProducts(app, billing).catch(() => undefined);
    refresh();
    return lifecycle.onResume(refresh);
  }, [app]);
  return null;
}
