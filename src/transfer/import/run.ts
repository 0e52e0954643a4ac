import { addImported } from '@/actions/imports';
import { changeSetting } from '@/actions/settings';
import type { ImportReceipt } from '@/db/repos/jobs';
import { batchSizer } from '@/lib/async/batch-sizer';
import type { Job } from '@/transfer/job';
import { between, unwatched, type Progress } from '@/transfer/progress';

import { answersFor } from './matching/recall';
import type { Plan } from './outcome';
import { batchesOf, idAt, INDEX_DIGITS } from './undo';
import { createCheckins, createTargets, entryFields, sessionFields, writeChanges, type Ids } from './writes';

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

  const split = sessions.count / (sessions.count + entries.count);
  const sized = batchSizer(store.clock);
  const batches = [
    ...batchesOf(sized, sessions, between(progress, 0, split), (tx, some, start) =>
      addImported(
        tx,
        'session',
        some.map((id, index) => ({ id, fields: sessionFields(visits[start + index], ids) })),
      ),
    ),
    ...batchesOf(sized, entries, between(progress, split, 1), (tx, some, start) =>
      addImported(
        tx,
        'entry',
        some.map((id, index) => ({ id, fields: entryFields(tx, additions[start + index], ids) })),
      ),
    ),
  ];
  await store.writeBatches(batches, held);

  const { changes: corrected } = await store.write(async (tx) => {
    await writeChanges(tx, plan, ids);
    if (Object.keys(lasting.answers).length > 0)
      await tx.beyondUndo(() => changeSetting(tx, answersFor(lasting.shape), lasting.answers));
    await job.complete(tx);
  });
  return { ...entries, sessions, corrected, made: changes.map(({ type, id }) => ({ type, id })) };
}

/** Writes all of a plan. If that is cancelled or fails, it is rolled back before the error is thrown. */
export const runImport = (job: Job, plan: Plan, writing = unwatched, rollingBack = unwatched): Promise<ImportReceipt> =>
  job.run(() => writePlan(job, plan, writing), rollingBack);
