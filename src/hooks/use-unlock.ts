import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useApp } from '@/context/app';
import { accessTo } from '@/lib/purchases';
import type { Feature } from '@/lib/records/purchases';
import { openPurchases } from '@/operations/refusals';

/** Gives a function that does something with a feature: at once, or on coming back from buying it. */
export function useUnlock(): (feature: Feature, then: () => void) => void {
  const { store } = useApp();
  const waiting = useRef<{ feature: Feature; then(): void }>(undefined);

  useFocusEffect(
    useCallback(() => {
      const wish = waiting.current;
      waiting.current = undefined;
      if (wish && accessTo(store.catalog, wish.feature) !== 'locked') wish.then();
    }, [store]),
  );

  return (feature, then) => {
    if (accessTo(store.catalog, feature) !== 'locked') return then();
    waiting.current = { feature, then };
    openPurchases(feature);
  };
}
