import { range } from 'd3-array';

import { addImported, importedVersion } from '@/actions/imports';
import { changeSetting } from '@/actions/settings';
import { inSteps } from '@/db/batches';
import type { IdSequence, ImportReceipt } from '@/db/repos/jobs';
import type { Batch } from '@/db/store';
import type { Transaction } from '@/db/transaction';
import { batchSizer } from '@/lib/async/batch-sizer';
import type { NewFields } from '@/lib/records';
import type { Version } from '@/lib/records/version';
import type { Job } from '@/transfer/job';
import { counting, unwatched, type Progress } from '@/transfer/progress';

import { writeCorrections } from './correct';
import { idAt, stemOf } from './ids';
import { answersFor } from './matching/recall';
import type { Plan } from './outcome';
import { createCheckins, createTargets, entryFields, extendCheckins, sessionFields, type Ids } from './writes';

/** A batch that adds a record for each of these ids. */
function adding<T extends 'entry' | 'session'>(
  { store }: Job,
  type: T,
  ids: IdSequence,
  fieldsAt: (tx: Transaction, index: number) => NewFields<T>,
  advance: (records: number) => void,
): Batch {
  const versionsAt = (tx: Transaction, start: number, end: number): Version[] =>
    range(start, Math.min(end, ids.count)).map((index) =>
      importedVersion(tx, type, idAt(ids, index), fieldsAt(tx, index)),
    );
  let ready: Version[] = [];
  return inSteps(batchSizer(store.clock), ids.count, async (tx, start, end) => {
    const versions = [...ready.slice(0, end - start), ...versionsAt(tx, start + ready.length, end)];
    const writing = addImported(tx, type, versions);
    try {
      // SQLite runs on another thread, so the next step's records are made while it writes.
      ready = versionsAt(tx, end, end + versions.length);
    } finally {
      await writing;
    }
    advance(versions.length);
  });
}

async function writePlan(job: Job, plan: Plan, progress: Progress): Promise<ImportReceipt> {
  const { store } = job;
  const { additions, remembered } = plan;
  const held = { heldBy: job.name };
  const pastCheckins = [
    ...new Set(
      additions.flatMap(({ pastCheckin }) => (pastCheckin && pastCheckin.sessionId === undefined ? pastCheckin : [])),
    ),
  ];
  const { result, changes } = await store.write(async (tx) => {
    await job.begin(tx);
    const targets = await createTargets(tx, plan);
    const [entries, sessions] = [additions, pastCheckins].map(({ length }) => ({
      idStem: stemOf(tx.newId()),
      count: length,
    }));
    return { targets, checkins: await createCheckins(tx, pastCheckins, targets), entries, sessions };
  }, held);
  const { entries, sessions } = result;
  const ids: Ids = {
    ...result,
    sessions: new Map(pastCheckins.map((pastCheckin, index) => [pastCheckin, idAt(sessions, index)])),
  };

  const total = sessions.count + entries.count + plan.corrections.length;
  const advance = counting(progress, total);
  const batches = [
    adding(job, 'session', sessions, (_, index) => sessionFields(pastCheckins[index], ids), advance),
    adding(job, 'entry', entries, (tx, index) => entryFields(tx, additions[index], ids), advance),
  ];
  await store.writeBatches(batches, { ...held, records: total });

  const corrected = await writeCorrections(job, plan.corrections, ids, advance);

  const { changes: extended } = await store.write(async (tx) => {
    await extendCheckins(tx, plan, ids);
    if (Object.keys(remembered.answers).length > 0)
      await tx.beyondUndo(() => changeSetting(tx, answersFor(remembered.shape), remembered.answers));
    await job.complete(tx);
  });
  return {
    ...entries,
    sessions,
    corrected: [...corrected, ...extended],
    made: changes.map(({ type, id }) => ({ type, id })),
  };
}

/** Writes all of a plan. If that is cancelled or fails, it is rolled back before the error is thrown. */
export const runImport = (job: Job, plan: Plan, writing = unwatched, rollingBack = unwatched): Promise<ImportReceipt> =>
  job.run(() => writePlan(job, plan, writing), rollingBack);
