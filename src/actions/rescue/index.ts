import { keepFormer, takeFormer } from '@/db/repos/former-records';
import type { Transaction } from '@/db/transaction';
import type { Catalog } from '@/lib/catalog';

import { rescueFromErasure } from './from-erasure';
import { improveGuess, rescueFromKindChange } from './from-kind-change';

/** Keeps, for `rescueEntries`, the trackers and options that were erased or changed kind since `before`. */
export async function keepFormerRecords({ sql, catalog }: Transaction, before: Catalog): Promise<void> {
  const { tracker, option } = catalog.records;
  const changed = [...before.records.tracker.values()].filter(({ id, kind }) => tracker.get(id)?.kind !== kind);
  const gone = [...before.records.option.values()].filter(({ id }) => !option.has(id));
  await keepFormer(sql, 'tracker', changed);
  await keepFormer(sql, 'option', gone);
}

/** Finds a home for the entries whose tracker was erased, or changed its kind, on a device that had never seen them. */
export function rescueEntries(tx: Transaction): Promise<void> {
  return tx.beyondUndo(async () => {
    const before = tx.catalog;
    await tx.stripEscaped();
    await keepFormerRecords(tx, before);
    const [trackers, options] = [await takeFormer(tx.sql, 'tracker'), await takeFormer(tx.sql, 'option')];
    tx.hasErased ||= trackers.size + options.size > 0;
    await rescueFromErasure(tx, trackers, options);
    for (const former of trackers.values()) await improveGuess(tx, former);
    for (const tracker of tx.catalog.trackers) await rescueFromKindChange(tx, tracker, trackers.get(tracker.id));
  });
}

/** For a write of this device's own that can bring back an entry, a tracker or a tracker's earlier kind. */
export async function withRescue(tx: Transaction, write: () => Promise<unknown>): Promise<void> {
  const before = tx.catalog.records.tracker;
  await write();
  await tx.beyondUndo(async () => {
    for (const tracker of tx.catalog.trackers) await rescueFromKindChange(tx, tracker, before.get(tracker.id));
  });
}
