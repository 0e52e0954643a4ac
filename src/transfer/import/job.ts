import { range } from 'd3-array';

import { discardUnused, removeUnused, setUndone, type Made } from '@/actions/imports';
import { revert } from '@/actions/undo';
import { readLocal, removeLocal, writeLocal } from '@/db/repos/local-state';
import type { Batch, Store } from '@/db/store';
import type { Change, Transaction } from '@/db/transaction';
import { packAdditions, type Packed } from '@/db/version-writer';
import { RECORDS_PER_BATCH } from '@/sync/limits';
import { releaseJob } from '@/transfer/held';
import { unwatched, type Progress } from '@/transfer/progress';

import { additionsOf, countAdded, type Plan } from './outcome';
import { entryVersions, makeHomes, writeCorrections, type Homes } from './records';

/** All that is needed to take an import back. Its entries' ids count up from one stem, so none is remembered. */
export interface Receipt {
  idStem: string;
  count: number;
  made: Made[];
  /** What it changed in entries that were here before. */
  corrected?: readonly Change[];
}

/** Saved while a job runs, so that the next start can end one that a crash cut short. */
interface Journal extends Receipt {
  stage: 'writing' | 'releasing' | 'undoing';
}

const JOB = 'import';
const JOURNAL = 'import.journal';
const COUNTER_DIGITS = 6;

const note = (tx: Transaction, receipt: Receipt, stage: Journal['stage']): Promise<void> =>
  writeLocal(tx.sql, JOURNAL, { ...receipt, stage });

/** The ids of the batch of an import's entries that starts at this place. */
const idsFrom = ({ idStem, count }: Receipt, start: number): string[] =>
  range(start, Math.min(count, start + RECORDS_PER_BATCH)).map(
    (place) => idStem + place.toString(16).padStart(COUNTER_DIGITS, '0'),
  );

/** The writes that do `work` for each batch, given the place where it starts. */
function batchesOf(
  { count }: Receipt,
  progress: Progress,
  work: (tx: Transaction, start: number) => Promise<void>,
): Batch[] {
  return range(0, count, RECORDS_PER_BATCH).map((start) => async (tx) => {
    await work(tx, start);
    progress(Math.min(1, (start + RECORDS_PER_BATCH) / count));
  });
}

const setAllUndone = (store: Store, receipt: Receipt, undone: boolean, progress: Progress): Promise<void> =>
  store.writeBatches(batchesOf(receipt, progress, (tx, start) => setUndone(tx, idsFrom(receipt, start), undone)));

function writeEntries(store: Store, plan: Plan, homes: Homes, receipt: Receipt, progress: Progress): Promise<void> {
  const additions = additionsOf(plan);
  const pack = async (tx: Transaction, start: number): Promise<Packed> => {
    const { value: rows } = await additions.next();
    return packAdditions('entry', entryVersions(tx, rows, homes, idsFrom(receipt, start)));
  };
  let next: Packed | undefined;
  const batches = batchesOf(receipt, progress, async (tx, start) => {
    const packed = next ?? (await pack(tx, start));
    const end = start + packed.replacements.length;
    [, next] = await Promise.all([tx.add(packed), pack(tx, end)]);
    await note(tx, { ...receipt, count: end }, 'writing');
  });
  return store.writeBatches(batches, { heldBy: JOB });
}

/** None of it has left the device, so it goes without a trace. */
async function discard(store: Store, receipt: Receipt, progress: Progress): Promise<void> {
  const batches = batchesOf(receipt, progress, (tx, start) => tx.discard('entry', idsFrom(receipt, start)));
  // A commit for each batch needs the least room, of which there may be none to spare.
  for (const batch of batches) await store.write(batch);
  await store.write(async (tx) => {
    await discardUnused(tx, receipt.made);
    await note(tx, receipt, 'releasing');
  });
  await release(store);
}

async function release(store: Store): Promise<void> {
  await releaseJob(store, JOB);
  await store.write(({ sql }) => removeLocal(sql, JOURNAL));
}

/** Deletes an import's entries, and whatever it made that nothing else uses. Gives what `redoImport` needs. */
export async function undoImport(
  store: Store,
  receipt: Receipt,
  progress: Progress = unwatched,
): Promise<readonly Change[]> {
  await store.write((tx) => note(tx, receipt, 'undoing'));
  await setAllUndone(store, receipt, true, progress);
  const { changes } = await store.write(async (tx) => {
    await revert(tx, receipt.corrected ?? []);
    await removeUnused(tx, receipt.made);
    await removeLocal(tx.sql, JOURNAL);
  });
  return changes;
}

export async function redoImport(
  store: Store,
  receipt: Receipt,
  undone: readonly Change[],
  progress: Progress = unwatched,
): Promise<void> {
  await store.write(async (tx) => {
    await revert(tx, undone);
    // A redo that is cut short is taken back, like an import.
    await note(tx, receipt, 'undoing');
  });
  await setAllUndone(store, receipt, false, progress);
  await store.write(({ sql }) => removeLocal(sql, JOURNAL));
}

/** Ends whatever job the journal holds. Says whether that meant taking back an unfinished import. */
export async function settleImport(store: Store, progress: Progress = unwatched): Promise<boolean> {
  const journal = await store.read(({ sql }) => readLocal<Journal>(sql, JOURNAL));
  if (journal?.stage === 'writing') await discard(store, journal, progress);
  if (journal?.stage === 'releasing') await release(store);
  if (journal?.stage === 'undoing') await undoImport(store, journal, progress);
  return journal?.stage === 'writing';
}

/** Writes a plan in short turns, held from sync until the last. A cancel or failure takes it all back, then throws. */
export async function runImport(
  store: Store,
  plan: Plan,
  writing: Progress = unwatched,
  takingBack: Progress = unwatched,
): Promise<Receipt> {
  await settleImport(store);
  const begin = async (tx: Transaction): Promise<{ homes: Homes; receipt: Receipt }> => {
    const homes = await makeHomes(tx, plan);
    const made = tx.changes.map(({ type, id }) => ({ type, id }));
    const receipt = { idStem: tx.newId().slice(0, -COUNTER_DIGITS), count: countAdded(plan), made };
    await note(tx, { ...receipt, count: 0 }, 'writing');
    return { homes, receipt };
  };
  const { homes, receipt } = (await store.write(begin, { heldBy: JOB })).result;

  try {
    await writeEntries(store, plan, homes, receipt, writing);
    const { changes } = await store.write(async (tx) => {
      await writeCorrections(tx, plan, homes);
      await note(tx, receipt, 'releasing');
    });
    return { ...receipt, corrected: changes };
  } finally {
    // Its failure changes nothing about whether the import happened, and the journal stays for another try.
    await settleImport(store, takingBack).catch(() => undefined);
  }
}
