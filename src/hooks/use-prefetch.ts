import { useEffect, useEffectEvent } from 'react';

import { useApp } from '@/context/app';
import { queryCache } from '@/queries/cache';
import type { Query } from '@/queries/define';

/** Long enough for the screen's own answers to be painted first. */
const DELAY_MS = 250;

/** Fetches what the screen is likely to show next, such as the day before. */
export function usePrefetch(queries: readonly Query[]): void {
  const cache = queryCache(useApp());
  const prefetch = useEffectEvent(() => void cache.prefetch(queries));
  const keys = JSON.stringify(queries.map(({ key }) => key));
  useEffect(() => {
    const timer = setTimeout(() => prefetch(), DELAY_MS);
    return () => clearTimeout(timer);
  }, [keys]);
}
