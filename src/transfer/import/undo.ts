import { range } from 'd3-array';

import { removeUntouched, removeUnused, setSessionsUndone, setUndone } from '@/actions/imports';
import { revert } from '@/actions/undo';
import { inSteps, writeInSteps } from '@/db/batches';
import { readJournal, removeJournal, writeJournal, type IdSequence, type ImportReceipt } from '@/db/repos/jobs';
import type { Batch, Store } from '@/db/store';
import type { Change, Transaction } from '@/db/transaction';
import { batchSizer } from '@/lib/async/batch-sizer';
import { isResident } from '@/lib/records';
import { unwatched, type Progress } from '@/transfer/progress';

import { idAt } from './ids';

/** A batch that goes through some of an import's records. `work` gets the ids of each step. */
function visiting(
  { clock }: Store,
  ids: IdSequence,
  progress: Progress,
  work: (tx: Transaction, some: string[]) => Promise<void>,
): Batch {
  return inSteps(batchSizer(clock), ids.count, async (tx, start, end) => {
    const some = range(start, end).map((index) => idAt(ids, index));
    await work(tx, some);
    progress(end / ids.count);
  });
}

const isHistory = ({ type }: Change): boolean => !isResident(type);
const inCatalog = ({ type }: Change): boolean => isResident(type);

/** Reverts the changes to entries and check-in runs, and returns what would revert that. */
async function revertHistory(store: Store, changes: readonly Change[]): Promise<Change[]> {
  const reverted: Change[][] = [];
  // The last change to a record has to be reverted first.
  await writeInSteps(store, changes.filter(isHistory).reverse(), async (tx, some) => {
    await revert(tx, some.reverse());
    reverted.push(tx.changes.splice(0));
  });
  return reverted.flat();
}

/**
 * Deletes an import's entries and check-in runs at one time, so that each run is listed as one. Null brings them back.
 */
function setAllUndone(store: Store, receipt: ImportReceipt, at: number | null, progress: Progress): Promise<void> {
  const { count, sessions, made } = receipt;
  const batches: Batch[] = [];
  if (count > 0) batches.push(visiting(store, receipt, progress, (tx, ids) => setUndone(tx, ids, at, made)));
  if (sessions?.count) batches.push(visiting(store, sessions, unwatched, (tx, ids) => setSessionsUndone(tx, ids, at)));
  return store.writeBatches(batches, { records: count });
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
  const uncorrected = await revertHistory(store, receipt.corrected);
  const last = await store.write(async (tx) => {
    await revert(tx, receipt.corrected.filter(inCatalog));
    await removeUnused(tx, receipt.made);
    await removeJournal(tx.sql, 'import');
  });
  return [...first.changes, ...uncorrected, ...last.changes];
}

export async function redoImport(
  store: Store,
  receipt: ImportReceipt,
  undone: readonly Change[],
  progress = unwatched,
): Promise<void> {
  await store.write(async (tx) => {
    await revert(tx, undone.filter(inCatalog));
    // If the redo is cut short, the next start undoes it again.
    await writeJournal(tx.sql, 'import', { ...receipt, stage: 'undoing' });
  });
  await revertHistory(store, undone);
  await setAllUndone(store, receipt, null, progress);
  await store.write(({ sql }) => removeJournal(sql, 'import'));
}
