import { range } from 'd3-array';

import { removeUnused, setUndone } from '@/actions/imports';
import { revert } from '@/actions/undo';
import { removeJournal, writeJournal, type ImportReceipt } from '@/db/repos/jobs';
import type { Batch, Store } from '@/db/store';
import type { Change, Transaction } from '@/db/transaction';
import { RECORDS_PER_BATCH } from '@/sync/limits';
import { unwatched, type Progress } from '@/transfer/progress';

/** An imported entry's id is its import's stem, followed by its index in this many hex digits. */
export const INDEX_DIGITS = 6;

/** Splits an import's entries into batches. `work` gets the ids of each batch and the index of its first entry. */
export function entryBatches(
  { idStem, count }: Pick<ImportReceipt, 'idStem' | 'count'>,
  progress: Progress,
  work: (tx: Transaction, ids: string[], start: number) => Promise<void>,
): Batch[] {
  return range(0, count, RECORDS_PER_BATCH).map((start) => async (tx) => {
    const end = Math.min(count, start + RECORDS_PER_BATCH);
    const ids = range(start, end).map((index) => idStem + index.toString(16).padStart(INDEX_DIGITS, '0'));
    await work(tx, ids, start);
    progress(end / count);
  });
}

/** Deletes an import's entries, and whatever it made that nothing else uses. Returns what `redoImport` needs. */
export async function undoImport(
  store: Store,
  receipt: ImportReceipt,
  progress = unwatched,
): Promise<readonly Change[]> {
  await store.write(({ sql }) => writeJournal(sql, 'import', { ...receipt, stage: 'undoing' }));
  await store.writeBatches(entryBatches(receipt, progress, (tx, ids) => setUndone(tx, ids, true)));
  const { changes } = await store.write(async (tx) => {
    await revert(tx, receipt.corrected);
    await removeUnused(tx, receipt.made);
    await removeJournal(tx.sql, 'import');
  });
  return changes;
}

export async function redoImport(
  store: Store,
  receipt: ImportReceipt,
  undone: readonly Change[],
  progress = unwatched,
): Promise<void> {
  await store.write(async (tx) => {
    await revert(tx, undone);
    // If the redo is cut short, the next start undoes it again.
    await writeJournal(tx.sql, 'import', { ...receipt, stage: 'undoing' });
  });
  await store.writeBatches(entryBatches(receipt, progress, (tx, ids) => setUndone(tx, ids, false)));
  await store.write(({ sql }) => removeJournal(sql, 'import'));
}
