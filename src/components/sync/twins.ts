import { router } from 'expo-router';

import type { Catalog, Tracker } from '@/lib/catalog';

export type Twins = [first: Tracker, second: Tracker];

/** A connected tracker can share a name too, but cannot be merged. */
export function twinsIn({ trackers, trackerById }: Catalog): Twins[] {
  return trackers
    .flatMap((second): Twins[] => (second.twinOfId ? [[trackerById.get(second.twinOfId)!, second]] : []))
    .filter((pair) => pair.every(({ kind }) => kind !== 'connected'));
}

export function openMerge([first, second]: Twins): void {
  router.push({ pathname: '/merge', params: { a: first.id, b: second.id } });
}
