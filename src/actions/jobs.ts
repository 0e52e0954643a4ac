import { keepReplaced, takeReplaced, type JobName } from '@/db/repos/jobs';
import type { Held } from '@/db/repos/outbox';
import { readVersionsById } from '@/db/repos/versions';
import type { Patch, Transaction } from '@/db/transaction';
import { groupBy, idsOf } from '@/lib/collections';
import type { RecordType, Stored } from '@/lib/records';
import type { Replacement } from '@/lib/records/version';

/** Writes a backup's versions, and keeps those that they replace in case the restore is rolled back. */
export async function restoreVersions(tx: Transaction, type: RecordType, all: readonly Replacement[]): Promise<void> {
  await tx.replace(type, all);
  const replaced = all.flatMap(({ before, after }) => (before ? { before, replacedAt: after.updatedAt } : []));
  await keepReplaced(tx.sql, 'restore', { type, replaced });
}

/** Edits records for a job, and keeps their versions in case it is rolled back. */
export async function editHeld<T extends RecordType>(
  tx: Transaction,
  job: JobName,
  type: T,
  ids: readonly string[],
  patchFor: (record: Stored<T>) => Patch<T>,
): Promise<void> {
  const earlier = await readVersionsById(tx.sql, type, ids);
  const edited = await tx.updateMany(type, ids, patchFor);
  const replaced = edited.map(({ id, updatedAt }) => ({ before: earlier.get(id)!, replacedAt: updatedAt }));
  await keepReplaced(tx.sql, job, { type, replaced });
}

/** Points the formulas, check-ins, cards and rules that are newer than a backup at what it brought back. */
export async function redirectReferences(tx: Transaction, patchFor: (record: object) => object): Promise<void> {
  for (const type of ['tracker', 'checkin', 'card', 'automation'] as const)
    await tx.updateMany(type, [...tx.catalog.records[type].keys()], patchFor);
}

/** Puts back one page of the versions that a job replaced, and returns its size. */
export async function putBackReplaced(tx: Transaction, job: JobName): Promise<number> {
  const page = await takeReplaced(tx.sql, job);
  if (page) await tx.putBack(page.type, page.replaced);
  return page?.replaced.length ?? 0;
}

/** Removes records that a job added. They need no tombstones, because no other device has seen them. */
export async function discardHeld(tx: Transaction, held: readonly Omit<Held, 'seq'>[]): Promise<void> {
  for (const [type, records] of groupBy(held, (record) => record.type)) await tx.discard(type, idsOf(records));
}
