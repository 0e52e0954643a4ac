import { loadEntriesNaming, loadErasedTrackers, type ErasedTracker } from '@/db/repos/stranded';
import { addAlerts } from '@/db/repos/sync-alerts';
import { hasEntries } from '@/db/repos/unit-history';
import { readVersions } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import { idsOf } from '@/lib/collections';
import type { Stored } from '@/lib/records';
import { hasHistory } from '@/lib/records/history-format';
import { nextStamp } from '@/lib/records/version';
import { RECOVERED_NAME, recoveredId, trackerToShow } from '@/lib/trackers/stand-ins';

import { writeCopy, writeStandIn } from './copy';

/**
 * Makes a deleted stand-in and merges the erased id into it. No entry is rewritten, so one whose own tombstone is only
 * late is still erased.
 */
async function addStandIn(
  tx: Transaction,
  erased: ErasedTracker,
  id: string,
  former?: Stored<'tracker'>,
): Promise<void> {
  const name = RECOVERED_NAME[tx.locale.language];
  const tracker = former ?? trackerToShow(await loadEntriesNaming(tx, erased.id), { name }, erased.erasedAt);
  await writeStandIn(tx, { ...tracker, id, deletedAt: erased.erasedAt });
  // A stand-in may have been erased in its turn. Each is joined to the one before, so every device writes the same.
  for (let intoId = erased.id; intoId !== id; intoId = recoveredId(intoId))
    await tx.put('merge', recoveredId(intoId), { fromId: recoveredId(intoId), intoId, joint: true });
  await addAlerts(tx.sql, [{ reason: 'erased', type: 'tracker', id: erased.id, deletedAt: erased.erasedAt }]);
}

/** Erases a stand-in that this device made and nobody has touched, if the tombstones of all its entries came after all. */
async function eraseIfNeedless(tx: Transaction, id: string): Promise<void> {
  const tracker = tx.catalog.trackerById.get(id);
  if (!tracker || (await hasEntries(tx, tracker.memberIds))) return;
  const [version] = await readVersions(tx.sql, 'tracker', [id]);
  if (version?.deviceId === tx.deviceId && !hasHistory(version)) await tx.erase('tracker', [id]);
}

/** Keeps the entries that outlived their tracker in Recently Deleted, with what this device still knew of that tracker. */
export async function rescueFromErasure(
  tx: Transaction,
  trackers: ReadonlyMap<string, Stored<'tracker'>>,
  options: ReadonlyMap<string, Stored<'option'>>,
): Promise<void> {
  const erased = await loadErasedTrackers(tx);
  const standInFor = (id: string): string => (idsOf(erased).includes(id) ? standInFor(recoveredId(id)) : id);
  const outlived = erased.filter((tracker) => tracker.hasEntries);
  const isNeeded = (id: string): boolean =>
    outlived.some((one) => tx.catalog.trackerById.get(id)?.memberIds.includes(one.id));

  for (const one of outlived)
    if (!tx.catalog.trackerById.has(one.id)) await addStandIn(tx, one, standInFor(one.id), trackers.get(one.id));
  // This improves on another device's guess, and brings back the rest of a merged tracker.
  for (const one of erased) {
    if (trackers.has(one.id) && isNeeded(one.id)) await addStandIn(tx, one, standInFor(one.id), trackers.get(one.id));
    else if (!one.hasEntries) await eraseIfNeedless(tx, standInFor(one.id));
  }

  const neededIds = idsOf([...options.values()].filter(({ trackerId }) => isNeeded(trackerId)));
  for (const tombstone of await readVersions(tx.sql, 'option', neededIds)) {
    const option = options.get(tombstone.id)!;
    const trackerId = tx.catalog.trackerById.get(option.trackerId)!.id;
    if (tombstone.erasure) await writeCopy(tx, 'option', { ...option, trackerId, updatedAt: nextStamp(0, tombstone) });
  }
  await tx.stripChildrenOf(idsOf(erased).filter((id) => !tx.catalog.trackerById.has(id)));
}
