import { range } from 'd3-array';

import { pageHeld, readOutboxSpan, releaseHeld } from '@/db/repos/outbox';
import type { Store } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { groupBy } from '@/lib/collections';
import { idsOf } from '@/lib/records/version';
import { RECORDS_PER_BATCH } from '@/sync/limits';

// A long job keeps what it writes from sync, under its own name, until it is known to be complete.

const RELEASED_PER_BATCH = 20_000;

export async function releaseJob(store: Store, job: string): Promise<void> {
  // A held record that is edited meanwhile moves to the end, so the end is looked for again.
  for (let done = 0; ;) {
    const { start, end } = await store.read(({ sql }) => readOutboxSpan(sql));
    if (end <= done) return;
    await store.writeBatches(
      range(Math.max(start, done), end, RELEASED_PER_BATCH).map(
        (from) => (tx) => releaseHeld(tx.sql, job, from, from + RELEASED_PER_BATCH),
      ),
    );
    done = end;
  }
}

/** Removes every record that the job holds, without a trace. Those that existed before it have to be let go of first. */
export async function discardJob(store: Store, job: string, advance: (records: number) => void): Promise<void> {
  let afterSeq: number | undefined = 0;
  const discardPage = async (tx: Transaction): Promise<void> => {
    const held = await pageHeld(tx.sql, job, afterSeq!, RECORDS_PER_BATCH);
    for (const [type, records] of groupBy(held, (row) => row.type)) await tx.discard(type, idsOf(records));
    afterSeq = held.at(-1)?.seq;
    advance(held.length);
  };
  while (afterSeq !== undefined) await store.write(discardPage);
}
