import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { lastRelabelled } from '@/lib/catalog/relabels';
import { readsOtherKind, type LoggedAs } from '@/lib/entries/logged-kind';
import type { Entry, Fields } from '@/lib/records';
import { KINDS, type TrackerKind } from '@/lib/records/trackers';
import { toRecord } from '@/lib/records/version';

import { readManyVersions, readRecords, VERSION_COLUMNS, WRITTEN_BY } from './versions';

export interface ErasedTracker {
  id: string;
  erasedAt: number;
  /** It has entries that the erasing device never saw. */
  hasEntries: 0 | 1;
}

export function loadErasedTrackers({ sql }: Reader): Promise<ErasedTracker[]> {
  return sql.all(
    `SELECT id, deleted_at AS erasedAt, EXISTS (SELECT 1 FROM entries WHERE tracker_id = trackers.id) AS hasEntries
     FROM trackers WHERE erasure IS NOT NULL ORDER BY id`,
  );
}

/** Deleted ones too. */
export async function loadEntriesNaming({ sql }: Reader, trackerId: string): Promise<Entry[]> {
  const versions = await readManyVersions(sql, `SELECT ${VERSION_COLUMNS} FROM entries WHERE tracker_id = ?`, [
    trackerId,
  ]);
  return versions.map((version) => toRecord('entry', version));
}

/** Whether a device was the last to write one of a tracker's entries, before the app moved it or since. */
export async function hasEntriesFrom({ sql }: Reader, trackerId: string, deviceId: string): Promise<boolean> {
  const found = await sql.all(`SELECT 1 FROM entries WHERE tracker_id = ? AND ${WRITTEN_BY} LIMIT 1`, [
    trackerId,
    deviceId,
  ]);
  return found.length > 0;
}

export type EntryOfKind = Entry & { kind: TrackerKind };

/** A tracker's entries that were logged for a kind that it had before, and that it cannot read. */
export async function loadEntriesOfOtherKinds({ sql, catalog }: Reader, tracker: Tracker): Promise<EntryOfKind[]> {
  const members = tracker.memberIds.flatMap((id) => catalog.records.tracker.get(id) ?? []);
  const historyOf = ({ kind, kindHistory }: Fields<'tracker'>): string[] => kindHistory ?? [kind];
  // An entry of a kind that no member ever had has only arrived before the change did. An erased one may have had any.
  const had = members.length < tracker.memberIds.length && members.length > 0 ? KINDS : members.flatMap(historyOf);
  const kinds = KINDS.filter((kind) => kind !== tracker.kind && had.includes(kind));
  if (kinds.length === 0) return [];

  let found: EntryOfKind[] = [];
  for (const id of tracker.memberIds) {
    // An erased member's stand-in has an id that begins with its own.
    const [firstKind] = historyOf(members.find((record) => record.id.startsWith(id)) ?? tracker);
    const groups = await sql.all<LoggedAs & { kind: TrackerKind; ids: string }>(
      `SELECT tracker_id AS trackerId, unit_id AS unitId, entries.value, max(written_at) AS writtenAt,
         coalesce(body ->> '$.kind', ?) AS kind, json_group_array(id) AS ids
       FROM entries WHERE tracker_id = ? AND deleted_at IS NULL AND kind ${IN_LIST}
       GROUP BY kind, unit_id, entries.value, written_at >= ?`,
      [firstKind, id, JSON.stringify(kinds), lastRelabelled(catalog, tracker)],
    );
    for (const { kind, ids } of groups.filter((group) => !readsOtherKind(catalog, tracker, group)))
      found = found.concat((await readRecords(sql, 'entry', JSON.parse(ids))).map((entry) => ({ ...entry, kind })));
  }
  return found.filter((entry) => !readsOtherKind(catalog, tracker, entry));
}
