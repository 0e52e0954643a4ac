import { use, useSyncExternalStore } from 'react';

import { CatalogContext, useApp } from '@/context/app';
import type { Catalog } from '@/lib/catalog';

/** The catalog's `firing` records may be stale, so read those with `useLastFired`. */
export const useCatalog = (): Catalog => use(CatalogContext);

export function useLastFired(ruleId: string): number | null | undefined {
  const { store } = useApp();
  return useSyncExternalStore(store.subscribe, () => store.catalog.records.firing.get(ruleId)?.at);
}
