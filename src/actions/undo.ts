import { dequal } from 'dequal';

import { readRecords } from '@/db/repos/versions';
import type { Change, Transaction } from '@/db/transaction';
import type { Catalog } from '@/lib/catalog/types';
import { groupBy, idsOf } from '@/lib/collections';
import { movedTo } from '@/lib/collections/ordering';
import { isList, MERGE_RULES, partOf, picked, type Values } from '@/lib/records/merge-rules';
import { deviceOf } from '@/lib/records/signers';
import { UNDONE } from '@/lib/records/version';

import { withRescue } from './rescue';

/** One change for each record, the last one written first. */
function joined(changes: readonly Change[]): Change[] {
  const byRecord = groupBy([...changes].reverse(), ({ type, id }) => `${type}/${id}`);
  return Array.from(byRecord.values(), (latestFirst) =>
    latestFirst.reduce((later, { before, after }) => ({
      ...later,
      before: { ...later.before, ...before },
      after: { ...after, ...later.after },
    })),
  );
}

const isCreation = ({ before }: Change): boolean => before.deletedAt === UNDONE;

const fieldsByPart = ({ type, after }: Change): Map<string, string[]> =>
  groupBy(Object.keys(after), (field) => partOf(MERGE_RULES[type] ?? {}, field));

const stillHolds = (record: object, { after }: Change, fields: readonly string[]): boolean =>
  dequal(picked(record, fields), picked(after, fields));

/** A list without the members that a change added, and with those that it removed. */
function withMembersUndone(list: string[], before: string[], after: string[]): string[] {
  const kept = list.filter((member) => before.includes(member) || !after.includes(member));
  const removed = before.filter((member) => !after.includes(member) && !list.includes(member));
  return removed.reduce((members, member) => movedTo(members, member, before.indexOf(member)), kept);
}

function reversal({ trackerById }: Catalog, record: Values, change: Change): Values {
  const patch: Values = {};
  for (const [part, fields] of fieldsByPart(change)) {
    // An entry is never moved back to a tracker that has been erased.
    if (fields.includes('trackerId') && !trackerById.has(String(change.before.trackerId))) continue;
    const [list, before, after] = [record, change.before, change.after].map((values) => values[part]);
    if (stillHolds(record, change, fields)) Object.assign(patch, picked(change.before, fields));
    else if (MERGE_RULES[change.type]?.lists?.includes(part) && isList(list) && isList(before) && isList(after))
      patch[part] = withMembersUndone(list, before, after);
  }
  return patch;
}

/** Whether a change gave a tracker a kind or unit that it no longer has. */
async function isOvertaken(tx: Transaction, change: Change): Promise<boolean> {
  const leader = MERGE_RULES[change.type]?.settings?.leader;
  const fields = leader && fieldsByPart(change).get(leader);
  if (!fields) return false;
  return (await readRecords(tx.sql, change.type, [change.id])).some((record) => !stillHolds(record, change, fields));
}

/** Whether another device has since changed a record that these changes created. */
async function isTakenUp(tx: Transaction, changes: readonly Change[]): Promise<boolean> {
  for (const [type, created] of groupBy(changes.filter(isCreation), (change) => change.type)) {
    const records = await readRecords(tx.sql, type, idsOf(created));
    if (records.some(({ deviceId }) => deviceOf(deviceId) !== tx.deviceId)) return true;
  }
  return false;
}

/**
 * Undoes a write with a new one, so that it syncs. Only parts that still hold the values it wrote are reset, and none if
 * it set a kind or unit that has changed again, since the rest went with that. Reverting a revert's changes is a redo.
 */
export async function revert(tx: Transaction, written: readonly Change[]): Promise<void> {
  let changes = joined(written);
  for (const change of changes) if (await isOvertaken(tx, change)) return;
  // What holds another device's work is deleted in the usual way, so that it can be found again.
  if (await isTakenUp(tx, changes))
    changes = changes.map((one) => (isCreation(one) ? { ...one, before: { ...one.before, deletedAt: tx.now } } : one));
  await withRescue(tx, async () => {
    for (const [type, ofType] of groupBy(changes, (change) => change.type)) {
      const byId = new Map(ofType.map((change) => [change.id, change]));
      await tx.updateMany(type, [...byId.keys()], (record) =>
        reversal(tx.catalog, { ...record }, byId.get(record.id)!),
      );
    }
  });
}
