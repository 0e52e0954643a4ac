import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';

/** How many entries each tracker has, by its id. Deleted trackers can be asked about too. */
export async function loadEntryCounts({ sql }: Reader, trackers: readonly Tracker[]): Promise<Map<string, number>> {
  const rows = await sql.all<{ id: string; entries: number }>(
    `SELECT tracker_id AS id, sum(entries) AS entries FROM day_totals WHERE tracker_id ${IN_LIST} GROUP BY tracker_id`,
    [JSON.stringify(trackers.flatMap((tracker) => tracker.memberIds))],
  );
  const countFor = ({ memberIds }: Tracker): number =>
    rows.reduce((count, { id, entries }) => count + (memberIds.includes(id) ? entries : 0), 0);
  return new Map(trackers.map((tracker) => [tracker.id, countFor(tracker)]));
}
