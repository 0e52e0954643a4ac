import { readIdsInUse, UNDONE_MARK } from '@/db/repos/imports';
import { hasEntries } from '@/db/repos/unit-history';
import type { Change, Patch, Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { offeredOptions } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import type { RecordType } from '@/lib/records';
import { idsOf } from '@/lib/records/version';
import { nameKey } from '@/lib/text/names';
import { OPTIONS } from '@/lib/trackers/rules';

/** A tracker, option or unit that an import made. */
export type Made = Pick<Change, 'type' | 'id'>;

/** Gives the option id of each label. Those past the most that a tracker offers are kept for history only. */
export async function addImportedOptions(
  tx: Transaction,
  tracker: Tracker,
  labels: readonly string[],
): Promise<Map<string, string>> {
  const saved = new Set(tracker.options.map(({ label }) => nameKey(label)));
  const missing = labels.filter((label) => !saved.has(nameKey(label)));
  const added = await tx.createMany(
    'option',
    missing.map((label) => ({ trackerId: tracker.id, label })),
  );
  const room = OPTIONS.most - offeredOptions(tracker).length;
  await tx.remove('option', idsOf(added.slice(Math.max(0, room))));
  const ids = new Map([...tracker.options, ...added].map(({ id, label }) => [nameKey(label), id]));
  return new Map(labels.map((label) => [label, ids.get(nameKey(label))!]));
}

export async function correctEntries(tx: Transaction, patches: ReadonlyMap<string, Patch<'entry'>>): Promise<void> {
  await tx.updateMany('entry', [...patches.keys()], ({ id }) => patches.get(id)!);
}

/** Deletes imported entries and frees their keys, or the reverse. */
export async function setUndone(tx: Transaction, ids: readonly string[], undone: boolean): Promise<void> {
  await tx.updateMany('entry', ids, ({ importKey, deletedAt }) => {
    const key = importKey?.replace(UNDONE_MARK, '');
    return undone
      ? { importKey: UNDONE_MARK + key, deletedAt: deletedAt ?? tx.now }
      : { importKey: key, deletedAt: null };
  });
}

/** A tracker that the user has logged to meanwhile stays, with its options and its unit. */
function unused({ catalog }: Transaction, made: readonly Made[], inUse: Set<string>): Map<RecordType, Made[]> {
  const madeIds = new Set(idsOf(made));
  for (const { id, memberIds, unitId, options } of catalog.trackers) {
    const isTheImports = memberIds.length === 1 && madeIds.has(id);
    if (isTheImports && !inUse.has(id)) continue;
    for (const kept of [...memberIds, unitId ?? '', ...(isTheImports ? idsOf(options) : [])]) inUse.add(kept);
  }
  return groupBy(
    made.filter(({ id }) => !inUse.has(id)),
    ({ type }) => type,
  );
}

export async function removeUnused(tx: Transaction, made: readonly Made[]): Promise<void> {
  for (const [type, records] of unused(tx, made, await readIdsInUse(tx))) await tx.remove(type, idsOf(records));
}

export async function discardUnused(tx: Transaction, made: readonly Made[]): Promise<void> {
  const inUse = await readIdsInUse(tx);
  // Discarding leaves nothing to restore, so even a deleted entry keeps its tracker.
  for (const { type, id } of made) if (type === 'tracker' && (await hasEntries(tx, [id]))) inUse.add(id);
  for (const [type, records] of unused(tx, made, inUse)) await tx.discard(type, idsOf(records));
}
