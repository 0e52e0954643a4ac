import { useSyncExternalStore } from 'react';

import { useApp } from '@/context/app';
import type { Catalog } from '@/lib/catalog';

export function useCatalog(): Catalog {
  const { store } = useApp();
  return useSyncExternalStore(store.subscribe, () => store.catalog);
}
