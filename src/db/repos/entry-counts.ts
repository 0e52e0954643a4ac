import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { memberIdsOf } from '@/lib/catalog/values';
import { ALL_DAYS, type DayRange } from '@/lib/time/days';

/** How many entries each tracker has, by its id. Deleted trackers can be asked about too. */
export async function loadEntryCounts(
  { sql }: Reader,
  trackers: readonly Tracker[],
  range: DayRange = ALL_DAYS,
): Promise<Map<string, number>> {
  const rows = await sql.all<{ id: string; entries: number }>(
    `SELECT tracker_id AS id, sum(entries) AS entries FROM day_totals
     WHERE tracker_id ${IN_LIST} AND day BETWEEN ? AND ? GROUP BY tracker_id`,
    [JSON.stringify(memberIdsOf(trackers)), range.from, range.to],
  );
  const countFor = ({ memberIds }: Tracker): number =>
    rows.reduce((count, { id, entries }) => count + (memberIds.includes(id) ? entries : 0), 0);
  return new Map(trackers.map((tracker) => [tracker.id, countFor(tracker)]));
}
