import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import type { Entry } from '@/lib/records';

/** Starts the import key of an entry whose import was undone, so that its row can be imported again. */
export const UNDONE_MARK = '~';

interface KeyHolder {
  id: string;
  keyIndex: number;
  trackerId: string;
}

/** The entries that have these keys. A deleted entry counts, unless its whole tracker was deleted. */
export async function readKeyHolders({ sql, catalog }: Reader, keys: readonly string[]): Promise<KeyHolder[]> {
  if (catalog.trackers.length === 0) return [];
  const [{ found }] = await sql.all<{ found: string }>(
    `SELECT json_group_array(json_object('id', entries.id, 'keyIndex', wanted.key, 'trackerId', tracker_id)) AS found
     FROM json_each(?) wanted CROSS JOIN entries INDEXED BY entries_by_import_key
     WHERE import_key = wanted.value AND tracker_id ${IN_LIST}`,
    [JSON.stringify(keys), JSON.stringify(catalog.trackers.flatMap((tracker) => tracker.memberIds))],
  );
  return JSON.parse(found);
}

/** The keys of a tracker's living entries that came from a file. */
export async function readImportKeys({ sql }: Reader, { memberIds }: Tracker): Promise<{ id: string; key: string }[]> {
  const [{ found }] = await sql.all<{ found: string }>(
    `SELECT json_group_array(json_object('id', id, 'key', import_key)) AS found FROM entries
     WHERE tracker_id ${IN_LIST} AND deleted_at IS NULL AND import_key IS NOT NULL`,
    [JSON.stringify(memberIds)],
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

interface Logged {
  id: string;
  trackerId: string;
  at: number;
  /** Its number, colour or text. */
  value: number | string | null;
  optionId: string | null;
  importKey: string | null;
}

/** The non-deleted entries logged in the given Unix seconds, which are keyed by tracker id. */
export function readEntriesInSeconds({ sql }: Reader, seconds: Record<string, number[]>): Promise<Logged[]> {
  return sql.all(
    `SELECT e.id, tracker_id AS trackerId, at, coalesce(e.value, color, text) AS value,
       option_id AS optionId, import_key AS importKey
     FROM json_each(?) tracker CROSS JOIN json_each(tracker.value) second CROSS JOIN entries e
     WHERE tracker_id = tracker.key AND deleted_at IS NULL
       AND at BETWEEN second.value * 1000 AND second.value * 1000 + 999`,
    [JSON.stringify(seconds)],
  );
}

/** The ids of the trackers, options and units that non-deleted entries refer to. */
export async function readIdsInUse({ sql }: Reader): Promise<Set<string>> {
  const rows = await sql.all<Record<string, string>>('SELECT DISTINCT tracker_id, unit_id, pick FROM day_totals');
  return new Set(rows.flatMap((row) => Object.values(row)));
}
