import { addImported } from '@/actions/imports';
import { changeSetting } from '@/actions/settings';
import type { ImportReceipt } from '@/db/repos/jobs';
import type { Job } from '@/transfer/job';
import { between, unwatched, type Progress } from '@/transfer/progress';

import { writeCorrections } from './correct';
import { answersFor } from './matching/recall';
import type { Plan } from './outcome';
import { batchesOf, idAt, INDEX_DIGITS } from './undo';
import { createCheckins, createTargets, entryFields, extendCheckins, sessionFields, type Ids } from './writes';

async function writePlan(job: Job, plan: Plan, progress: Progress): Promise<ImportReceipt> {
  const { store } = job;
  const { additions, lasting } = plan;
  const held = { heldBy: job.name };
  const visits = [...new Set(additions.flatMap(({ visit }) => (visit && visit.sessionId === undefined ? visit : [])))];
  const { result, changes } = await store.write(async (tx) => {
    await job.begin(tx);
    const targets = await createTargets(tx, plan);
    const [entries, sessions] = [additions, visits].map(({ length }) => ({
      idStem: tx.newId().slice(0, -INDEX_DIGITS),
      count: length,
    }));
    return { targets, checkins: await createCheckins(tx, visits, targets), entries, sessions };
  }, held);
  const { entries, sessions } = result;
  const ids: Ids = { ...result, sessions: new Map(visits.map((visit, index) => [visit, idAt(sessions, index)])) };

  const total = sessions.count + entries.count + plan.corrections.length;
  const [split, added] = [sessions.count / total, (sessions.count + entries.count) / total];
  const batches = [
    ...batchesOf(store, sessions, between(progress, 0, split), (tx, some, start) =>
      addImported(
        tx,
        'session',
        some.map((id, index) => ({ id, fields: sessionFields(visits[start + index], ids) })),
      ),
    ),
    ...batchesOf(store, entries, between(progress, split, added), (tx, some, start) =>
      addImported(
        tx,
        'entry',
        some.map((id, index) => ({ id, fields: entryFields(tx, additions[start + index], ids) })),
      ),
    ),
  ];
  await store.writeBatches(batches, { ...held, records: total });

  const corrected = await writeCorrections(job, plan.corrections, ids, between(progress, added, 1));

  const { changes: extended } = await store.write(async (tx) => {
    await extendCheckins(tx, plan, ids);
    if (Object.keys(lasting.answers).length > 0)
      await tx.beyondUndo(() => changeSetting(tx, answersFor(lasting.shape), lasting.answers));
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
