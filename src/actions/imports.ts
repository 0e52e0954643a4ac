import { readIdsInUse, UNDONE_MARK } from '@/db/repos/imports';
import type { ImportReceipt } from '@/db/repos/jobs';
import { hasEntries } from '@/db/repos/unit-history';
import type { Patch, Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { offeredOptions } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import type { NewFields } from '@/lib/records';
import { idsOf, toBody } from '@/lib/records/version';
import { nameKey } from '@/lib/text/names';
import { OPTIONS } from '@/lib/trackers/rules';

import { discardHeld } from './jobs';

type Made = ImportReceipt['made'];

/** Returns each label's option id. Options past a tracker's limit are created as deleted, so only history shows them. */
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

/** The preview has already validated these entries, so the schema is not run again. */
export async function addImportedEntries(
  tx: Transaction,
  entries: readonly { id: string; fields: NewFields<'entry'> }[],
): Promise<void> {
  const stamp = { updatedAt: tx.now, deviceId: tx.deviceId, deletedAt: null, erasure: null };
  const versions = entries.map(({ id, fields }) => ({ id, body: toBody('entry', fields), ...stamp }));
  await tx.add('entry', versions);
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

/** The imported records that nothing uses. A tracker with entries is kept, along with its options and unit. */
function unused({ catalog }: Transaction, made: Made, inUse: Set<string>): Made {
  const madeIds = new Set(idsOf(made));
  for (const { id, memberIds, unitId, options } of catalog.trackers) {
    const isTheImports = memberIds.length === 1 && madeIds.has(id);
    if (isTheImports && !inUse.has(id)) continue;
    for (const kept of [...memberIds, unitId ?? '', ...(isTheImports ? idsOf(options) : [])]) inUse.add(kept);
  }
  return made.filter(({ id }) => !inUse.has(id));
}

export async function removeUnused(tx: Transaction, made: Made): Promise<void> {
  const leaving = unused(tx, made, await readIdsInUse(tx));
  for (const [type, records] of groupBy(leaving, (record) => record.type)) await tx.remove(type, idsOf(records));
}

export async function discardUnused(tx: Transaction, made: Made): Promise<void> {
  const inUse = await readIdsInUse(tx);
  // A discarded tracker cannot be undeleted, so it stays even if its only entries are in Recently Deleted.
  for (const { type, id } of made) if (type === 'tracker' && (await hasEntries(tx, [id]))) inUse.add(id);
  await discardHeld(tx, unused(tx, made, inUse));
}
