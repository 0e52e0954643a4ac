import { IN_LIST, type Sql } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { memberIdsOf } from '@/lib/catalog/values';
import { RECORDS, type Entry, type RecordType, type Stored } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';
import type { DayRange } from '@/lib/time/days';

import { fromEntries, withinDays } from './entry-sql';
import { readManyVersions, VERSION_COLUMNS } from './versions';

export interface Scope {
  trackers: readonly Tracker[];
  range: DayRange;
}

/** A tracker's entries in a range, oldest first. */
export async function pageEntries(
  reader: Reader,
  tracker: Tracker,
  range: DayRange,
  after: Entry | undefined,
  limit: number,
): Promise<Entry[]> {
  const from = fromEntries(reader, tracker, range);
  const versions = await readManyVersions(
    reader.sql,
    `SELECT ${VERSION_COLUMNS} ${from.sql} ${after ? 'AND (at, id) > (?, ?)' : ''} ORDER BY at, id LIMIT ?`,
    [...from.params, ...(after ? [after.at, after.id] : []), limit],
  );
  return versions.map((version) => toRecord('entry', version));
}

/** The runs of check-ins that logged an entry in the scope, in order of id. */
export async function pageSessions(
  { sql, catalog }: Reader,
  { trackers, range }: Scope,
  afterId: string,
  limit: number,
): Promise<Stored<'session'>[]> {
  const versions = await sql.all<Version>(
    `SELECT ${VERSION_COLUMNS} FROM sessions WHERE deleted_at IS NULL AND id > ? AND EXISTS (
       SELECT 1 FROM entries WHERE session_id = sessions.id AND deleted_at IS NULL AND +tracker_id ${IN_LIST}
         AND ${withinDays(range.from, range.to, catalog.dayStart)})
     ORDER BY id LIMIT ?`,
    [afterId, JSON.stringify(memberIdsOf(trackers)), limit],
  );
  return versions.map((version) => toRecord('session', version));
}

/** The non-deleted records of one type that belong to these entries or sessions. */
export function readOwnedVersions(sql: Sql, type: RecordType, ownerIds: readonly string[]): Promise<Version[]> {
  return sql.all(
    `SELECT ${VERSION_COLUMNS} FROM ${RECORDS[type].table} WHERE deleted_at IS NULL AND owner_id ${IN_LIST}`,
    [JSON.stringify(ownerIds)],
  );
}
