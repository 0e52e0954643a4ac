import { generateKeyBetween } from 'fractional-indexing';

import type { Transaction } from '@/db/transaction';
import { positionKey } from '@/lib/catalog/order';

/** The most of these ids that can stay where they are, because their keys already rise. */
function longestRisingRun(ids: readonly string[], keyOf: (id: string) => string): string[] {
  // Each run is the one of its length that ends on the lowest key.
  const runs: string[][] = [[]];
  for (const id of ids) {
    const extended = runs.findLast((run) => run.length === 0 || keyOf(run[run.length - 1]) < keyOf(id))!;
    runs[extended.length + 1] = [...extended, id];
  }
  return runs[runs.length - 1];
}

/** Saves the order in `ids`. It writes as few positions as it can, so that it undoes no move made on another device. */
export async function reorder(tx: Transaction, ids: readonly string[], movedId?: string): Promise<void> {
  const keyOf = (id: string): string => positionKey(tx.catalog.records, id);
  const staying = longestRisingRun(
    ids.filter((id) => id !== movedId),
    keyOf,
  );
  for (const [index, id] of ids.entries()) {
    if (id === staying[0]) staying.shift();
    else {
      const [previous, next] = [ids[index - 1], staying[0]].map((neighbour) => neighbour && keyOf(neighbour));
      await tx.put('position', id, { key: generateKeyBetween(previous, next) });
    }
  }
}
