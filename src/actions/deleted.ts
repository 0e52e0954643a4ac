import { loadDeletedPage } from '@/db/repos/deleted';
import { readRecords } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { resolvePairs } from '@/lib/catalog/pairs';
import { withPartner } from '@/lib/checkins/pairs';
import { idsOf } from '@/lib/collections';
import { trackerTypeOf } from '@/lib/sources/connected';
import { freeNameAmong } from '@/lib/text/names';
import { Problem } from '@/lib/text/problem';

import { eraseDeletedCheckins } from './checkins';
import { livingTracker } from './entries';
import { eraseConnected } from './erase-connected';
import { restoreExtras } from './extras';
import { keepGroupPosition } from './organize-trackers';
import { withRescue } from './rescue';

const ERASED_AT_ONCE = 5000;

/** Only the tracker gets a tombstone, with those merged into it. Its entries are untouched, so they return if it is restored. */
export async function deleteTracker(tx: Transaction, id: string): Promise<void> {
  const tracker = livingTracker(tx, id);
  await keepGroupPosition(tx, tracker);
  await tx.remove(trackerTypeOf(tracker), tracker.memberIds);
}

/** Restores the options and unit that were deleted when the tracker's creation was undone. */
async function restoreParts(tx: Transaction, { id, unitId, deletedAt }: Tracker): Promise<void> {
  const { option, unit } = tx.catalog.records;
  const options = [...option.values()].filter((one) => one.trackerId === id && one.deletedAt === deletedAt);
  await tx.restore('option', idsOf(options));
  if (unitId && unit.has(unitId)) await tx.restore('unit', [unitId]);
}

/** If another tracker has taken the name, the restored one gets a numeric suffix. */
export async function restoreTracker(tx: Transaction, id: string): Promise<Tracker> {
  const tracker = tx.catalog.trackerById.get(id);
  if (!tracker) throw new Problem('storage.recordGone');
  if (tracker.deletedAt !== null) {
    await tx.update(trackerTypeOf(tracker), tracker.id, {
      deletedAt: null,
      name: freeNameAmong(tracker.name, tx.catalog.trackers),
    });
    await restoreParts(tx, tracker);
    await withRescue(tx, () => tx.restore('tracker', tracker.memberIds));
  }
  return livingTracker(tx, id);
}

export async function restoreEntry(tx: Transaction, id: string): Promise<void> {
  for (const entry of await readRecords(tx.sql, 'entry', [id])) await restoreExtras(tx, entry);
  await withRescue(tx, () => tx.restore('entry', [id]));
}

// Sync can restore a record while the user is confirming, so these functions erase only what is still deleted.

export async function eraseTrackers(tx: Transaction, ids: readonly string[]): Promise<void> {
  const trackers = tx.catalog.deletedTrackers.filter(({ id }) => ids.includes(id));
  await eraseConnected(
    tx,
    trackers.map(({ id }) => id),
  );
  await tx.erase(
    'tracker',
    trackers.flatMap((tracker) => tracker.memberIds),
  );
}

export async function eraseEntry(tx: Transaction, id: string): Promise<void> {
  const [entry] = await readRecords(tx.sql, 'entry', [id]);
  if (entry && entry.deletedAt !== null) await tx.erase('entry', [id]);
}

export async function eraseAllDeleted(tx: Transaction): Promise<void> {
  await eraseTrackers(tx, idsOf(tx.catalog.deletedTrackers));
  await eraseDeletedCheckins(tx);
  for (let more = true; more;) {
    const { entries, next } = await loadDeletedPage(tx, ERASED_AT_ONCE);
    await tx.erase('entry', idsOf(entries));
    more = next !== null;
  }
}

/** A pair is deleted as one row, so both of its trackers come back together. */
export async function restoreWithPartner(tx: Transaction, id: string): Promise<Tracker> {
  const deletedAt = tx.catalog.trackerById.get(id)?.deletedAt;
  const tracker = await restoreTracker(tx, id);
  const trackerById = new Map(tx.catalog.trackerById);
  for (const other of tx.catalog.deletedTrackers)
    if (other.deletedAt === deletedAt) trackerById.set(other.id, { ...other, deletedAt: null });
  const pairs = resolvePairs({ ...tx.catalog, trackerById });
  for (const half of withPartner({ ...tx.catalog, pairs }, tracker)) await restoreTracker(tx, half.id);
  return tracker;
}
