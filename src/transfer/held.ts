import { pageHeld, releaseHeld } from '@/db/repos/outbox';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { groupBy } from '@/lib/collections';
import { idsOf } from '@/lib/records/version';
import { RECORDS_A_TURN } from '@/sync/limits';

// A long job keeps what it writes from sync, under its own name, until it is known to be complete.

const RELEASED_A_TURN = 20_000;

/** `turn` is given a place in the outbox, and returns the one to go on from, or null at the end. */
async function throughOutbox(
  store: Store,
  turn: (tx: Transaction, afterSeq: number) => Promise<number | null>,
): Promise<void> {
  for (let after: number | null = 0; after !== null;) {
    const from: number = after;
    after = (await store.write((tx) => turn(tx, from))).result;
  }
}

export const releaseJob = (store: Store, job: string): Promise<void> =>
  throughOutbox(store, ({ sql }, afterSeq) => releaseHeld(sql, job, afterSeq, RELEASED_A_TURN));

/** Removes every record that the job holds, without a trace. Only for a job that changed none that existed. */
export const discardJob = (store: Store, job: string): Promise<void> =>
  throughOutbox(store, async (tx, afterSeq) => {
    const held = await pageHeld(tx.sql, job, afterSeq, RECORDS_A_TURN);
    for (const [type, records] of groupBy(held, (row) => row.type)) await tx.discard(type, idsOf(records));
    return held.at(-1)?.seq ?? null;
  });
