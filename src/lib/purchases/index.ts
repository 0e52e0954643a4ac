import { living, type Catalog } from '@/lib/catalog';
import { hasSource } from '@/lib/kinds';
import type { Feature, ProductId } from '@/lib/records/purchases';
import { Problem } from '@/lib/text/problem';

export const FREE_TRACKER_LIMIT = 10;

/** What was asked needs a purchase. Screens answer by opening Purchases. */
export class Locked extends Problem {
  constructor(readonly productId: Exclude<ProductId, 'pro'>) {
    super(`purchases.locked.${productId}`, { limit: FREE_TRACKER_LIMIT });
  }
}

export function owns(catalog: Catalog, productId: ProductId): boolean {
  return living(catalog.records, 'ownership').some((owned) => [productId, 'pro'].includes(owned.productId));
}

/** Hidden and calculated trackers count toward the limit; connected ones don't. */
export const countedTrackers = (catalog: Catalog): number =>
  catalog.trackers.filter((tracker) => !hasSource(tracker)).length;

export function freeTrackerSlots(catalog: Catalog): number {
  return owns(catalog, 'unlimited') ? Infinity : Math.max(0, FREE_TRACKER_LIMIT - countedTrackers(catalog));
}

/** The write path calls this before each commit, which guards every way to add a tracker at once. */
export function refusePastTrackerLimit(before: Catalog, after: Catalog): void {
  if (countedTrackers(after) - countedTrackers(before) <= 0 || owns(after, 'unlimited')) return;
  if (countedTrackers(after) > FREE_TRACKER_LIMIT) throw new Locked('unlimited');
}

export type Access = 'owned' | 'freeTry' | 'locked';

export function accessTo(catalog: Catalog, feature: Feature): Access {
  if (owns(catalog, feature)) return 'owned';
  return living(catalog.records, 'freeTry').some((spent) => spent.feature === feature) ? 'locked' : 'freeTry';
}
