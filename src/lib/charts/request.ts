import type { Catalog } from '@/lib/catalog';
import { moneySplitBy, splitsOf } from '@/lib/checkins/splits';

import type { ChartRequest } from './model';
import { viewsFor } from './types';

/** Fills in the default view and drops extra trackers. Returns null if there are too few trackers. */
export function completeRequest(catalog: Catalog, request: ChartRequest): ChartRequest | null {
  const { type, trackers } = request;
  const needed = type === 'comparison' ? 2 : 1;
  if (type !== 'streak' && trackers.length < needed) return null;
  const view = request.view ?? viewsFor(catalog, type, trackers[0]).at(0);
  const own =
    view === 'split' ? (moneySplitBy(catalog, trackers[0]) ?? splitsOf(catalog, trackers[0]).at(0)) : undefined;
  const split = request.split ?? own;
  return { ...request, view, split, trackers: split ? [split.amount, split.by] : trackers.slice(0, needed) };
}
