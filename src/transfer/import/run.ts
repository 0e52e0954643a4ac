import { addImportedEntries } from '@/actions/imports';
import type { ImportReceipt } from '@/db/repos/jobs';
import type { Job } from '@/transfer/job';
import { unwatched, type Progress } from '@/transfer/progress';

import type { Plan } from './outcome';
import { createTargets, entryFields, writeCorrections } from './records';
import { entryBatches, INDEX_DIGITS } from './undo';

async function writePlan(job: Job, plan: Plan, progress: Progress): Promise<ImportReceipt> {
  const { store } = job;
  const held = { heldBy: job.name };
  const { result, changes } = await store.write(async (tx) => {
    await job.begin(tx);
    return { targetIds: await createTargets(tx, plan), idStem: tx.newId().slice(0, -INDEX_DIGITS) };
  }, held);
  const { targetIds, idStem } = result;
  const receipt = { idStem, count: plan.additions.length, made: changes.map(({ type, id }) => ({ type, id })) };

  const batches = entryBatches(receipt, progress, (tx, ids, start) => {
    const entries = ids.map((id, index) => ({ id, fields: entryFields(tx, plan.additions[start + index], targetIds) }));
    return addImportedEntries(tx, entries);
  });
  await store.writeBatches(batches, held);

  const { changes: corrected } = await store.write(async (tx) => {
    await writeCorrections(tx, plan, targetIds);
    await job.complete(tx);
  });
  return { ...receipt, corrected };
}

/** Writes all of a plan. If that is cancelled or fails, it is rolled back before the error is thrown. */
export const runImport = (job: Job, plan: Plan, writing = unwatched, rollingBack = unwatched): Promise<ImportReceipt> =>
  job.run(() => writePlan(job, plan, writing), rollingBack);
