import { saveSourceState, visitConnectedEntries } from '@/db/repos/sources';
import type { Transaction } from '@/db/transaction';

/** Removes those of these trackers that are connected, whole. No other device has them, so none needs a tombstone. */
export async function eraseConnected(tx: Transaction, trackerIds: readonly string[]): Promise<void> {
  for (const id of trackerIds.filter((one) => tx.catalog.records.connectedTracker.has(one))) {
    await visitConnectedEntries(tx.sql, id, (entryIds) => tx.discard('connectedEntry', entryIds));
    await tx.discard('connectedTracker', [id]);
    await saveSourceState(tx, id, undefined);
  }
}
