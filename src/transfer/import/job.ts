import { discardUnused, removeUnused, setUndone, type Made } from '@/actions/imports';
import { revert } from '@/actions/undo';
import { releaseHeld } from '@/db/repos/imports';
import { readLocal, removeLocal, writeLocal } from '@/db/repos/local-state';
import type { Store } from '@/db/store';
import type { Change, Transaction } from '@/db/transaction';

import { Cancelled, type Watcher } from './pace';
import type { Plan } from './plan';
import { entryFields, makeHomes } from './records';

/** All that is needed to take an import back. Its entries' ids count up from one stem, so none is remembered. */
export interface Receipt {
  idStem: string;
  count: number;
  made: Made[];
}

/** Saved while a job runs, so that the next start can end one that a crash cut short. */
interface Journal extends Receipt {
  stage: 'writing' | 'releasing' | 'undoing';
}

const JOB = 'import';
const JOURNAL = 'import.journal';
/** The longest that a save can be kept waiting is the time these take. */
const ENTRIES_A_TURN = 2000;
const RELEASED_A_TURN = 20_000;
const COUNTER_DIGITS = 6;

const note = (tx: Transaction, receipt: Receipt, stage: Journal['stage']): Promise<void> =>
  writeLocal(tx.sql, JOURNAL, { ...receipt, stage });

/** Runs `work` on the ids of each batch of an import's entries, with the place of the batch's first. */
async function inTurns(
  { idStem, count }: Receipt,
  { signal, onProgress }: Watcher,
  work: (ids: string[], start: number) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < count; start += ENTRIES_A_TURN) {
    const length = Math.min(ENTRIES_A_TURN, count - start);
    const ids = Array.from(
      { length },
      (_, index) => idStem + (start + index).toString(16).padStart(COUNTER_DIGITS, '0'),
    );
    await work(ids, start);
    onProgress?.((start + length) / count);
    if (signal?.aborted) throw new Cancelled();
  }
}

/** None of it has left the device, so it goes without a trace. */
async function discard(store: Store, receipt: Receipt, onProgress: Watcher['onProgress']): Promise<void> {
  await inTurns(receipt, { onProgress }, (ids) => store.write((tx) => tx.discard('entry', ids)));
  await store.write(async (tx) => {
    await discardUnused(tx, receipt.made);
    await note(tx, receipt, 'releasing');
  });
  await release(store);
}

async function release(store: Store): Promise<void> {
  for (let after: number | null = 0; after !== null;) {
    const from: number = after;
    after = (await store.write(({ sql }) => releaseHeld(sql, JOB, from, RELEASED_A_TURN))).result;
  }
  await store.write(({ sql }) => removeLocal(sql, JOURNAL));
}

/** Deletes an import's entries, and whatever it made that nothing else uses. Gives what `redoImport` needs. */
export async function undoImport(
  store: Store,
  receipt: Receipt,
  { onProgress }: Watcher = {},
): Promise<readonly Change[]> {
  await store.write((tx) => note(tx, receipt, 'undoing'));
  await inTurns(receipt, { onProgress }, (ids) => store.write((tx) => setUndone(tx, ids, true)));
  const { changes } = await store.write(async (tx) => {
    await removeUnused(tx, receipt.made);
    await removeLocal(tx.sql, JOURNAL);
  });
  return changes;
}

export async function redoImport(
  store: Store,
  receipt: Receipt,
  undone: readonly Change[],
  { onProgress }: Watcher = {},
): Promise<void> {
  await store.write(async (tx) => {
    await revert(tx, undone);
    // A redo that is cut short is taken back, like an import.
    await note(tx, receipt, 'undoing');
  });
  await inTurns(receipt, { onProgress }, (ids) => store.write((tx) => setUndone(tx, ids, false)));
  await store.write(({ sql }) => removeLocal(sql, JOURNAL));
}

/** Ends a job that was cut short. Says whether that meant taking back an unfinished import. */
export async function settleInterrupted(store: Store, { onProgress }: Watcher = {}): Promise<boolean> {
  const journal = await store.read(({ sql }) => readLocal<Journal>(sql, JOURNAL));
  if (journal?.stage === 'writing') await discard(store, journal, onProgress);
  if (journal?.stage === 'releasing') await release(store);
  if (journal?.stage === 'undoing') await undoImport(store, journal, { onProgress });
  return journal?.stage === 'writing';
}

/** Writes a plan in short turns, held from sync until the last. A cancel or failure takes it all back, then throws. */
export async function runImport(store: Store, plan: Plan, watcher: Watcher = {}): Promise<Receipt> {
  await settleInterrupted(store);
  const held = { heldBy: JOB };
  const { result } = await store.write(async (tx) => {
    const homes = await makeHomes(tx, plan);
    const made = tx.changes.map(({ type, id }) => ({ type, id }));
    const receipt = { idStem: tx.newId().slice(0, -COUNTER_DIGITS), count: plan.places.length, made };
    await note(tx, { ...receipt, count: 0 }, 'writing');
    return { homes, receipt };
  }, held);
  const { homes, receipt } = result;

  const writeBatch = async (tx: Transaction, ids: string[], start: number): Promise<void> => {
    // Later than every relabel, even one from a clock that runs ahead: the file's units are meant as they are.
    const writtenAt = Math.max(tx.now, ...tx.catalog.relabels.map(({ before }) => before));
    await tx.createOnce(
      'entry',
      ids.map((id, index) => ({ id, fields: entryFields(plan, homes, plan.places[start + index], writtenAt) })),
    );
    await note(tx, { ...receipt, count: start + ids.length }, 'writing');
  };
  try {
    await inTurns(receipt, watcher, (ids, start) => store.write((tx) => writeBatch(tx, ids, start), held));
    await store.write((tx) => note(tx, receipt, 'releasing'));
  } finally {
    await settleInterrupted(store, watcher);
  }
  return receipt;
}
