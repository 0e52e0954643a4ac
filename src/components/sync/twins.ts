import { router } from 'expo-router';

import type { Catalog, Tracker } from '@/lib/catalog';
import { twinOf } from '@/lib/trackers/merging';

type Twins = [first: Tracker, second: Tracker];

export function twinsIn(catalog: Catalog): Twins[] {
  return catalog.trackers.flatMap((second): Twins[] => {
    const first = second.twinOfId === null ? undefined : twinOf(catalog, second);
    return first ? [[first, second]] : [];
  });
}

export function openMerge([first, second]: Twins): void {
  router.push({ pathname: '/merge', params: { a: first.id, b: second.id } });
}
