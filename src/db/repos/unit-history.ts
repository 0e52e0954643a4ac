import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import type { LoggedUnit } from '@/lib/units/usage';

import { loadLatest } from './latest';

// Entries in Recently Deleted count throughout, since they can come back.

export async function hasEntries({ sql }: Reader, trackerIds: readonly string[]): Promise<boolean> {
  const found = await sql.all(`SELECT 1 FROM entries WHERE tracker_id ${IN_LIST} LIMIT 1`, [
    JSON.stringify(trackerIds),
  ]);
  return found.length > 0;
}

/** When a value was last written on these trackers, or null where they have no entries. */
export async function loadLastWritten({ sql }: Reader, trackerIds: readonly string[]): Promise<number | null> {
  const [{ last }] = await sql.all<{ last: number | null }>(
    `SELECT max(written_at) AS last FROM entries WHERE tracker_id ${IN_LIST}`,
    [JSON.stringify(trackerIds)],
  );
  return last;
}

export function loadLoggedUnits(
  { sql, catalog }: Reader,
  trackerIds: readonly string[] = [...catalog.trackerById.keys()],
): Promise<LoggedUnit[]> {
  const ids = JSON.stringify(trackerIds);
  return sql.all<LoggedUnit>(
    `SELECT tracker_id AS trackerId, nullif(unit_id, '') AS unitId, written_since AS writtenAt FROM day_totals
     WHERE tracker_id ${IN_LIST}
     UNION
     SELECT tracker_id, unit_id, max(written_at) FROM entries
     WHERE tracker_id ${IN_LIST} AND deleted_at IS NOT NULL GROUP BY tracker_id, unit_id`,
    [ids, ids],
  );
}

export interface History {
  /** A value logged in the tracker's unit, to explain the choice with. */
  example: number;
  /** The other units that entries were logged in. */
  otherUnitIds: (string | null)[];
}

/** Null where the tracker has no entries. */
export async function loadHistory(reader: Reader, tracker: Tracker | undefined): Promise<History | null> {
  const logged = tracker ? await loadLoggedUnits(reader, tracker.memberIds) : [];
  if (!tracker || logged.length === 0) return null;
  const latest = (await loadLatest(reader, [tracker])).get(tracker.id);
  const unitIds = new Set(logged.map((written) => meantUnitId(reader.catalog, written)));
  return {
    example: (latest && meantUnitId(reader.catalog, latest) === tracker.unitId && latest.value) || 1,
    otherUnitIds: [...unitIds].filter((id) => id !== tracker.unitId),
  };
}
