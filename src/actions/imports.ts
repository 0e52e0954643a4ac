import { hasOthersThan, readIdsInUse, UNDONE_MARK } from '@/db/repos/imports';
import type { ImportReceipt } from '@/db/repos/jobs';
import { hasEntries } from '@/db/repos/unit-history';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { offeredOptions } from '@/lib/catalog/values';
import { deletedCheckins, trackersOf } from '@/lib/checkins/checkins';
import { MOST_ITEMS } from '@/lib/checkins/rules';
import { groupBy, idsOf } from '@/lib/collections';
import { pausesOf } from '@/lib/goals/plans';
import type { NewFields, RecordType } from '@/lib/records';
import { toBody, type Version } from '@/lib/records/version';
import { nameKey } from '@/lib/text/names';
import { OPTIONS } from '@/lib/trackers/rules';

import { discardHeld } from './jobs';

type Made = ImportReceipt['made'];

/** Returns each label's option id. Options past a tracker's limit are created as deleted, so only history shows them. */
export async function addImportedOptions(
  tx: Transaction,
  tracker: Tracker,
  labels: readonly string[],
  areOffered: boolean,
): Promise<Map<string, string>> {
  const saved = new Set(tracker.options.map(({ label }) => nameKey(label)));
  const missing = labels.filter((label) => !saved.has(nameKey(label)));
  const added = await tx.createMany(
    'option',
    missing.map((label) => ({ trackerId: tracker.id, label })),
  );
  const room = areOffered ? OPTIONS.most - offeredOptions(tracker).length : 0;
  await tx.remove('option', idsOf(added.slice(Math.max(0, room))));
  const ids = new Map([...tracker.options, ...added].map(({ id, label }) => [nameKey(label), id]));
  return new Map(labels.map((label) => [label, ids.get(nameKey(label))!]));
}

/** The preview has already validated these fields, so the schema is not run again. */
export function importedVersion<T extends RecordType>(
  tx: Transaction,
  type: T,
  id: string,
  fields: NewFields<T>,
): Version {
  return { id, updatedAt: tx.now, deviceId: tx.deviceId, deletedAt: null, erasure: null, body: toBody(type, fields) };
}

export function addImported(tx: Transaction, type: RecordType, versions: readonly Version[]): Promise<void> {
  const additions = versions.map((after) => ({ before: undefined, after }));
  return tx.replace(type, additions);
}

/** Adds those of the trackers that a check-in lacks, as far as it has room. */
export async function extendCheckin(tx: Transaction, id: string, trackerIds: readonly string[]): Promise<void> {
  await tx.updateMany('checkin', [id], (checkin) => {
    const present = idsOf(trackersOf(tx.catalog, checkin));
    const missing = trackerIds.filter((trackerId) => !present.includes(trackerId));
    return { trackerIds: [...checkin.trackerIds, ...missing.slice(0, Math.max(0, MOST_ITEMS - present.length))] };
  });
}

/** Deletes the trackers and check-ins that an import made and that hold nothing else. Their entries stay with them. */
export async function removeUntouched(tx: Transaction, receipt: ImportReceipt): Promise<void> {
  const leaving: Made[number][] = [];
  for (const { type, id } of receipt.made) {
    if (type !== 'checkin' && (type !== 'tracker' || tx.catalog.trackerById.get(id)?.memberIds.length !== 1)) continue;
    if (!(await hasOthersThan(tx, type, id, type === 'tracker' ? receipt : receipt.sessions)))
      leaving.push({ type, id });
  }
  await removeAll(tx, leaving);
}

/** Deletes imported entries at a time and frees their keys, or with null does the reverse. */
export async function setUndone(tx: Transaction, ids: readonly string[], at: number | null, made: Made): Promise<void> {
  const deletedWhole = new Set(idsOf(made).filter((id) => tx.catalog.trackerById.get(id)?.deletedAt));
  await tx.updateMany('entry', ids, ({ trackerId, importKey, deletedAt }) => {
    const key = importKey?.replace(UNDONE_MARK, '');
    if (at === null) return key === importKey ? {} : { importKey: key, deletedAt: null };
    return deletedWhole.has(trackerId) ? {} : { importKey: UNDONE_MARK + key, deletedAt: deletedAt ?? at };
  });
}

/** The runs of a check-in that was deleted with all its trackers stay with it. */
export async function setSessionsUndone(tx: Transaction, ids: readonly string[], at: number | null): Promise<void> {
  const deletedWhole = idsOf(
    deletedCheckins(tx.catalog).filter((checkin) => trackersOf(tx.catalog, checkin).length === 0),
  );
  await tx.updateMany('session', ids, ({ checkinId, deletedAt }) =>
    deletedWhole.includes(checkinId) ? {} : { deletedAt: at && (deletedAt ?? at) },
  );
}

async function removeAll(tx: Transaction, records: Made): Promise<void> {
  for (const [type, ofType] of groupBy(records, (record) => record.type)) await tx.remove(type, idsOf(ofType));
}

/** The imported records that nothing uses. A tracker with entries is kept, along with its options and unit. */
async function unused(tx: Transaction, made: Made, alsoKept: readonly string[]): Promise<Made> {
  await tx.recount();
  const [madeIds, inUse] = [new Set(idsOf(made)), new Set([...(await readIdsInUse(tx)), ...alsoKept])];
  for (const { id, memberIds, unitId, options } of [...tx.catalog.trackers, ...tx.catalog.deletedTrackers]) {
    const isTheImports = memberIds.length === 1 && madeIds.has(id);
    if (isTheImports && !inUse.has(id)) continue;
    for (const kept of [...memberIds, unitId ?? '', ...(isTheImports ? idsOf(options) : [])]) inUse.add(kept);
  }
  for (const { type, id } of made) if (type === 'checkin' && (await hasOthersThan(tx, type, id))) inUse.add(id);
  return made.filter(({ id }) => !inUse.has(id));
}

export async function removeUnused(tx: Transaction, made: Made): Promise<void> {
  // A deleted tracker keeps its options and skipped days, for when it is restored.
  const kept = tx.catalog.deletedTrackers.flatMap((tracker) => [...tracker.options, ...pausesOf(tx.catalog, tracker)]);
  await removeAll(tx, await unused(tx, made, idsOf(kept)));
}

export async function discardUnused(tx: Transaction, made: Made): Promise<void> {
  const kept: string[] = [];
  // A discarded tracker cannot be undeleted, so it stays even if its only entries are in Recently Deleted.
  for (const { type, id } of made) if (type === 'tracker' && (await hasEntries(tx, [id]))) kept.push(id);
  await discardHeld(tx, await unused(tx, made, kept));
}
