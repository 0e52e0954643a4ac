import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import type { Entry } from '@/lib/records';
import type { Moment } from '@/lib/time/days';

/** Starts the import key of an entry whose import was undone, so that its row can be imported again. */
export const UNDONE_MARK = '~';

const IMPORTED_A_PAGE = 2000;

export interface Numbered {
  /** SQLite's number for an entry's row. Each write gives it one above all the others. */
  number: number;
}

export async function readLastEntryNumber({ sql }: Reader): Promise<number> {
  const [{ number }] = await sql.all<Numbered>('SELECT coalesce(max(rowid), 0) AS number FROM entries');
  return number;
}

interface KeyHolder extends Numbered {
  keyIndex: number;
  trackerId: string;
}

/** The entries that have these keys. A deleted entry counts, unless its whole tracker was deleted. */
export async function readKeyHolders({ sql, catalog }: Reader, keys: readonly string[]): Promise<KeyHolder[]> {
  if (catalog.trackers.length === 0) return [];
  const [{ found }] = await sql.all<{ found: string }>(
    `SELECT json_group_array(json_object('number', entries.rowid, 'keyIndex', wanted.key, 'trackerId', tracker_id)) AS found
     FROM json_each(?) wanted CROSS JOIN entries INDEXED BY entries_by_import_key
     WHERE import_key = wanted.value AND tracker_id ${IN_LIST}`,
    [JSON.stringify(keys), JSON.stringify(catalog.trackers.flatMap((tracker) => tracker.memberIds))],
  );
  return JSON.parse(found);
}

export interface Imported extends Numbered, Moment {
  id: string;
  key: string;
}

/** The living entries that came from a file, by the tracker id that they name. Empty past the last. */
export async function pageImported({ sql }: Reader, trackerId: string, after?: Imported): Promise<Imported[]> {
  const [{ found }] = await sql.all<{ found: string }>(
    `SELECT json_group_array(json_object('number', number, 'at', at, 'utcOffset', utc_offset, 'id', id, 'key', import_key)) AS found
     FROM (SELECT rowid AS number, at, utc_offset, id, import_key FROM entries
           WHERE tracker_id = ? AND deleted_at IS NULL AND (at, utc_offset, rowid) > (?, ?, ?) AND +import_key IS NOT NULL
           ORDER BY at, utc_offset, rowid LIMIT ${IMPORTED_A_PAGE})`,
    [trackerId, after?.at ?? Number.MIN_SAFE_INTEGER, after?.utcOffset ?? 0, after?.number ?? 0],
  );
  return JSON.parse(found);
}

/** The unit that the entry with this key is meant in, if the tracker has such an entry. */
export async function readImportedUnit(
  { sql, catalog }: Reader,
  { memberIds }: Tracker,
  key: string,
): Promise<string | null | undefined> {
  const [entry] = await sql.all<Pick<Entry, 'trackerId' | 'unitId' | 'writtenAt'>>(
    `SELECT tracker_id AS trackerId, unit_id AS unitId, written_at AS writtenAt FROM entries
     WHERE import_key = ? AND +tracker_id ${IN_LIST}`,
    [key, JSON.stringify(memberIds)],
  );
  return entry && meantUnitId(catalog, entry);
}

interface Logged extends Numbered {
  trackerId: string;
  at: number;
  /** Its number, colour or text. */
  value: number | string | null;
  optionId: string | null;
  importKey: string | null;
}

/** The living entries that each tracker, by id, has within these seconds since 1970. */
export function readEntriesInSeconds({ sql }: Reader, seconds: Record<string, number[]>): Promise<Logged[]> {
  return sql.all(
    `SELECT e.rowid AS number, tracker_id AS trackerId, at, coalesce(e.value, color, text) AS value,
       option_id AS optionId, import_key AS importKey
     FROM json_each(?) tracker CROSS JOIN json_each(tracker.value) second CROSS JOIN entries e
     WHERE tracker_id = tracker.key AND deleted_at IS NULL
       AND at BETWEEN second.value * 1000 AND second.value * 1000 + 999`,
    [JSON.stringify(seconds)],
  );
}

/** The ids of the trackers, options and units that living entries name. */
export async function readIdsInUse({ sql }: Reader): Promise<Set<string>> {
  const rows = await sql.all<Record<string, string>>('SELECT DISTINCT tracker_id, unit_id, pick FROM day_totals');
  return new Set(rows.flatMap((row) => Object.values(row)));
}
