import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { memberIdsOf } from '@/lib/catalog/values';
import type { Entry } from '@/lib/records';
import { HISTORY_FIELD, toRecord } from '@/lib/records/version';

import { withinMinute } from './entry-sql';
import type { IdSequence } from './jobs';
import { readManyVersions, VERSION_COLUMNS } from './versions';

/** Starts the import key of an entry whose import was undone, so that its row can be imported again. */
export const UNDONE_MARK = '~';

/** What a file's row is compared with. `note` is the entry's own followed by its check-in's, as an export has it. */
export interface Saved extends Pick<Entry, 'id' | 'trackerId' | 'unitId' | 'writtenAt' | 'sessionId'> {
  note: string;
}

const WITH_SESSION = 'LEFT JOIN sessions s ON s.id = e.session_id AND s.deleted_at IS NULL';
const BOTH_NOTES = `trim(coalesce(e.note, '') || char(10) || coalesce(s.body ->> '$.note', ''), char(10))`;

const livingIds = ({ catalog }: Reader): string => JSON.stringify(memberIdsOf(catalog.trackers));

export interface Imported extends Saved, Pick<Entry, 'text'> {
  key: string;
  /** Orders the entries that have one key. */
  place: number;
  deleted: 0 | 1;
  /** It or its check-in has been changed since it was written. */
  edited: 0 | 1;
}

/**
 * The imported entries whose keys have a time from `from` on. A deleted entry counts, unless its whole tracker was
 * deleted.
 */
export async function pageImported(
  reader: Reader,
  from: number,
  after: Imported | undefined,
  limit: number,
): Promise<Imported[]> {
  const [{ found }] = await reader.sql.all<{ found: string }>(
    `SELECT '[' || coalesce(group_concat(entry), '') || ']' AS found FROM (
       SELECT json_object('id', e.id, 'trackerId', tracker_id, 'unitId', unit_id, 'writtenAt', written_at,
         'sessionId', session_id, 'note', ${BOTH_NOTES}, 'text', text, 'key', import_key, 'place', e.rowid,
         'deleted', e.deleted_at IS NOT NULL,
         'edited', max(e.updated_at, coalesce(s.updated_at, 0)) > written_at OR instr(e.body, '"${HISTORY_FIELD}":') > 0) AS entry
       FROM entries e INDEXED BY entries_by_import_key ${WITH_SESSION}
       WHERE import_key >= ?1 AND import_key < '${UNDONE_MARK}' AND (import_key > ?1 OR e.rowid > ?2)
         AND CAST(import_key AS INTEGER) >= ?3 AND tracker_id IN (SELECT value FROM json_each(?4))
       ORDER BY import_key, e.rowid LIMIT ?5)`,
    [after?.key ?? '', after?.place ?? 0, from, livingIds(reader), limit],
  );
  return JSON.parse(found);
}

/** The import keys that start with these times. */
export async function readKeysAt(reader: Reader, times: readonly number[]): Promise<string[]> {
  const rows = await reader.sql.all<{ importKey: string }>(
    `SELECT DISTINCT import_key AS importKey FROM json_each(?) time CROSS JOIN entries INDEXED BY entries_by_import_key
     WHERE import_key > time.value || ':' AND import_key < time.value || ';' AND tracker_id ${IN_LIST}`,
    [JSON.stringify(times), livingIds(reader)],
  );
  return rows.map(({ importKey }) => importKey);
}

interface Logged extends Saved, Pick<Entry, 'at' | 'optionId' | 'importKey'> {
  /** Its number, colour or text. */
  value: number | string | null;
}

/** The non-deleted entries logged in the given Unix seconds, which are keyed by tracker id. */
export function readEntriesInSeconds({ sql }: Reader, seconds: Record<string, number[]>): Promise<Logged[]> {
  return sql.all(
    `SELECT e.id, tracker_id AS trackerId, e.at, coalesce(e.value, color, text) AS value, option_id AS optionId,
       import_key AS importKey, unit_id AS unitId, written_at AS writtenAt, session_id AS sessionId, ${BOTH_NOTES} AS note
     FROM json_each(?) tracker CROSS JOIN json_each(tracker.value) second CROSS JOIN entries e ${WITH_SESSION}
     WHERE tracker_id = tracker.key AND e.deleted_at IS NULL
       AND e.at BETWEEN second.value * 1000 AND second.value * 1000 + 999`,
    [JSON.stringify(seconds)],
  );
}

/**
 * The non-deleted entries whose wall clock showed the minutes that start at these times, which are keyed by tracker id.
 */
export async function readEntriesInMinutes({ sql }: Reader, minutes: Record<string, number[]>): Promise<Entry[]> {
  const versions = await readManyVersions(
    sql,
    `SELECT ${VERSION_COLUMNS} FROM entries WHERE rowid IN (
       SELECT e.rowid FROM json_each(?) tracker CROSS JOIN json_each(tracker.value) minute CROSS JOIN entries e
       WHERE tracker_id = tracker.key AND deleted_at IS NULL AND ${withinMinute('minute.value')})`,
    [JSON.stringify(minutes)],
  );
  return versions.map((version) => toRecord('entry', version));
}

/** Whether a tracker has a non-deleted entry, or a check-in a non-deleted run, whose id is not in `range`. */
export async function hasOthersThan(
  { sql }: Reader,
  type: 'tracker' | 'checkin',
  id: string,
  range?: IdSequence,
): Promise<boolean> {
  const found = await sql.all(
    `SELECT 1 FROM ${type === 'tracker' ? 'entries' : 'sessions'}
     WHERE ${type}_id = ? AND deleted_at IS NULL AND id NOT GLOB ? LIMIT 1`,
    [id, range ? `${range.idStem}*` : ''],
  );
  return found.length > 0;
}

/** The ids of the trackers, options and units that the non-deleted entries of living trackers refer to. */
export async function readIdsInUse(reader: Reader): Promise<Set<string>> {
  const rows = await reader.sql.all<Record<string, string>>(
    `SELECT DISTINCT tracker_id, unit_id, pick FROM day_totals WHERE tracker_id ${IN_LIST}`,
    [livingIds(reader)],
  );
  return new Set(rows.flatMap((row) => Object.values(row)));
}
