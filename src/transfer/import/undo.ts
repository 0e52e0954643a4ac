import { range } from 'd3-array';

import { removeUntouched, removeUnused, setSessionsUndone, setUndone } from '@/actions/imports';
import { revert } from '@/actions/undo';
import { inSteps } from '@/db/batches';
import { readJournal, removeJournal, writeJournal, type IdRange, type ImportReceipt } from '@/db/repos/jobs';
import type { Batch, Store } from '@/db/store';
import type { Change, Transaction } from '@/db/transaction';
import { batchSizer, type SizedBatch } from '@/lib/async/batch-sizer';
import { RECORDS_PER_BATCH } from '@/sync/limits';
import { unwatched, type Progress } from '@/transfer/progress';

/** An imported record's id is a stem, followed by its index in this many hex digits. */
export const INDEX_DIGITS = 6;

export const idAt = ({ idStem }: IdRange, index: number): string =>
  idStem + index.toString(16).padStart(INDEX_DIGITS, '0');

/** Splits an import's records into batches. `work` gets the ids of each batch and the index of its first record. */
export function batchesOf(
  sized: SizedBatch,
  ids: IdRange | undefined,
  progress: Progress,
  work: (tx: Transaction, some: string[], start: number) => Promise<void>,
): Batch[] {
  if (!ids) return [];
  return range(0, ids.count, RECORDS_PER_BATCH).map((first) =>
    inSteps(sized, Math.min(RECORDS_PER_BATCH, ids.count - first), async (tx, start, end) => {
      const some = range(first + start, first + end).map((index) => idAt(ids, index));
      await work(tx, some, first + start);
      progress((first + end) / ids.count);
    }),
  );
}

/** Deletes an import's entries and check-in runs at one time, so that each run is listed as one. Null brings them back. */
function setAllUndone(store: Store, receipt: ImportReceipt, at: number | null, progress: Progress): Promise<void> {
  const sized = batchSizer(store.clock);
  return store.writeBatches([
    ...batchesOf(sized, receipt, progress, (tx, ids) => setUndone(tx, ids, at, receipt.made)),
    ...batchesOf(sized, receipt.sessions, unwatched, (tx, ids) => setSessionsUndone(tx, ids, at)),
  ]);
}

/**
 * Takes an import back, and returns what `redoImport` needs. A tracker that has only the import's entries is deleted as
 * a whole, so that it waits in Recently Deleted with all of them.
 */
export async function undoImport(
  store: Store,
  receipt: ImportReceipt,
  progress = unwatched,
): Promise<readonly Change[]> {
  const first = await store.write(async (tx) => {
    // An undo that was cut short has already taken this step.
    if ((await readJournal(tx.sql, 'import'))?.stage === 'undoing') return;
    await writeJournal(tx.sql, 'import', { ...receipt, stage: 'undoing' });
    await removeUntouched(tx, receipt);
  });
  await setAllUndone(store, receipt, store.clock.now(), progress);
  const last = await store.write(async (tx) => {
    await revert(tx, receipt.corrected);
    await removeUnused(tx, receipt.made);
    await removeJournal(tx.sql, 'import');
  });
  return [...first.changes, ...last.changes];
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
  await setAllUndone(store, receipt, null, progress);
  await store.write(({ sql }) => removeJournal(sql, 'import'));
}
