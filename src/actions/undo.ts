import { dequal } from 'dequal';

import type { Change, Transaction } from '@/db/transaction';
import { groupBy } from '@/lib/collections';

/**
 * Undoes a write with a new one, so that it syncs. Only fields that still hold the values it wrote are reset.
 * Reverting the changes of a revert is a redo.
 */
export async function revert(tx: Transaction, changes: readonly Change[]): Promise<void> {
  for (const [type, ofType] of groupBy([...changes].reverse(), (change) => change.type)) {
    const latestFirst = groupBy(ofType, (change) => change.id);
    await tx.updateMany(type, [...latestFirst.keys()], (record) => {
      const patch: Record<string, unknown> = {};
      for (const { before, after } of latestFirst.get(record.id) ?? []) {
        const current: Record<string, unknown> = { ...record, ...patch };
        for (const name of Object.keys(after)) if (dequal(current[name], after[name])) patch[name] = before[name];
      }
      return patch;
    });
  }
}
