import type { Catalog } from '@/lib/catalog';
import { hasOwnRow } from '@/lib/checkins/pairs';
import { deviceOf } from '@/lib/records/signers';

import { listOrder } from './groups';

export interface CatalogChange {
  before: Catalog;
  after: Catalog;
  /** This device's id. */
  deviceId: string;
}

const isLiving = (catalog: Catalog, id: string): boolean => catalog.trackerById.get(id)?.deletedAt === null;

const wasWrittenHere = (id: string, { after, deviceId }: CatalogChange): boolean =>
  deviceOf(after.trackerById.get(id)?.deviceId ?? '') === deviceId;

export const wasDeletedHere = (id: string, change: CatalogChange): boolean =>
  isLiving(change.before, id) && !isLiving(change.after, id) && wasWrittenHere(id, change);

/** Selects a tracker that the user has just added, or the neighbour of one just deleted. Synced changes are ignored. */
export function selectionAfter(id: string | undefined, change: CatalogChange, showHidden: boolean): string | undefined {
  const added = change.after.trackers.filter(
    (tracker) => !isLiving(change.before, tracker.id) && hasOwnRow(change.after, tracker),
  );
  if (added.length === 1 && wasWrittenHere(added[0].id, change)) return added[0].id;
  if (!id || !wasDeletedHere(id, change)) return id;
  const rows = listOrder(change.before, showHidden);
  const index = rows.findIndex((row) => row.id === id);
  return (rows[index + 1] ?? rows[index - 1])?.id;
}
