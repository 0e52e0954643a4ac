import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { entryValue, meantUnitId } from '@/lib/catalog/values';
import { labelsOf } from '@/lib/units/relabel';
import { isFormerUnit } from '@/lib/units/shown';
import type { LoggedUnit } from '@/lib/units/usage';

import { loadLatest } from './latest';

// Entries in Recently Deleted count as history, since they can come back.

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

/** The highest stored number of the entries that are not deleted, or 0 where there is none. */
export async function loadHighestValue({ sql }: Reader, trackerIds: readonly string[]): Promise<number> {
  const [{ highest }] = await sql.all<{ highest: number | null }>(
    `SELECT max(max) AS highest FROM day_totals WHERE tracker_id ${IN_LIST}`,
    [JSON.stringify(trackerIds)],
  );
  return highest ?? 0;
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
     WHERE tracker_id ${IN_LIST} AND deleted_at IS NOT NULL
     GROUP BY tracker_id, unit_id, (SELECT count(*) FROM json_each(?) cutoff WHERE cutoff.value <= written_at)`,
    [ids, ids, JSON.stringify(catalog.relabels.map(({ before }) => before))],
  );
}

export interface UnitHistory {
  /** The latest value as it reads in the tracker's unit, to explain the choice with. */
  example: number;
  /** The other units that entries were logged in. */
  otherUnitIds: (string | null)[];
  /** Those of them that were never the tracker's own, as in "500 ml" typed among cups. */
  typedUnitIds: (string | null)[];
}

/** Null where the tracker has no entries. */
export async function loadUnitHistory(reader: Reader, tracker: Tracker | undefined): Promise<UnitHistory | null> {
  const logged = tracker ? await loadLoggedUnits(reader, tracker.memberIds) : [];
  if (!tracker || logged.length === 0) return null;
  const latest = (await loadLatest(reader, [tracker])).get(tracker.id);
  const unitIds = new Set(logged.map((written) => meantUnitId(reader.catalog, written)));
  const otherUnitIds = [...unitIds].filter((id) => id !== tracker.unitId);
  const labels = labelsOf(reader.catalog, tracker);
  const latestIn = latest ? meantUnitId(reader.catalog, latest) : null;
  // A value that was typed with a unit of its own may not follow the choice.
  const isTypical = latestIn === tracker.unitId || isFormerUnit(tracker, latestIn);
  return {
    example: (latest && isTypical && entryValue(reader.catalog, tracker, latest)) || 1,
    otherUnitIds,
    typedUnitIds: otherUnitIds.filter((id) => id !== null && !labels.includes(id)),
  };
}
