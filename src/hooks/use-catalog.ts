import { createContext, use, useSyncExternalStore } from 'react';

import { useApp } from '@/context/app';
import { EMPTY_CATALOG, type Catalog } from '@/lib/catalog';

export const CatalogContext = createContext(EMPTY_CATALOG);

/** Its `firing` records lag behind: those are read with `useLastFired`. */
export const useCatalog = (): Catalog => use(CatalogContext);

export function useLastFired(ruleId: string): number | null | undefined {
  const { store } = useApp();
  return useSyncExternalStore(store.subscribe, () => store.catalog.records.firing.get(ruleId)?.at);
}
