import { saveSourceState, visitConnectedEntries } from '@/db/repos/sources';
import type { Transaction } from '@/db/transaction';

/** Hard-deletes the connected trackers among these. They never sync, so they need no tombstones. */
export async function eraseConnected(tx: Transaction, trackerIds: readonly string[]): Promise<void> {
  for (const id of trackerIds.filter((one) => tx.catalog.records.connectedTracker.has(one))) {
    await visitConnectedEntries(tx.sql, id, (entryIds) => tx.discard('connectedEntry', entryIds));
    await tx.discard('connectedTracker', [id]);
    await saveSourceState(tx, id, undefined);
  }
}
