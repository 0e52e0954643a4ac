import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { memberIdsOf } from '@/lib/catalog/values';
import type { Spot } from '@/lib/map/markers';
import { ALL_DAYS, type DayRange } from '@/lib/time/days';

import { dayColumn, withinDays } from './entry-sql';

// A step is about ten meters, which is roughly a phone's location accuracy.
const STEPS_PER_DEGREE = 10_000;

// Use integer steps, because SQLite is slow to round and print fractions.
const inSteps = (field: 'lat' | 'lon'): string =>
  `CAST(round((places.body ->> '$.${field}') * ${STEPS_PER_DEGREE}) AS INTEGER) AS ${field}`;

/** Selects each entry that has a place, joined on the `owner` column. */
function placedBy(owner: 'id' | 'session_id', { from, to }: DayRange, dayStart: number): string {
  // For all time, scan places first, as there are fewer. The unary plus stops SQLite using the tracker index.
  const [tables, chosen] =
    from === ALL_DAYS.from && to === ALL_DAYS.to
      ? ['places CROSS JOIN entries', `+tracker_id ${IN_LIST}`]
      : ['entries CROSS JOIN places', `tracker_id ${IN_LIST} AND ${withinDays(from, to, dayStart)}`];
  return `SELECT ${inSteps('lat')}, ${inSteps('lon')}, ${dayColumn(dayStart)} AS day
          FROM ${tables} ON owner_id = entries.${owner}
          WHERE ${chosen} AND entries.deleted_at IS NULL AND places.deleted_at IS NULL`;
}

/** Where these trackers' entries were logged. An entry with no place of its own has its check-in's. */
export async function loadSpots(
  { sql, catalog }: Reader,
  trackers: readonly Tracker[],
  range: DayRange,
): Promise<Spot[]> {
  const ids = JSON.stringify(memberIdsOf(trackers));
  // Returning one JSON row is many times faster than returning a row per spot.
  const [{ spots }] = await sql.all<{ spots: string }>(
    `SELECT json_group_array(json_array(lat, lon, entries, last_day)) AS spots FROM (
       SELECT lat, lon, count(*) AS entries, max(day) AS last_day FROM (
         ${placedBy('id', range, catalog.dayStart)}
         UNION ALL
         ${placedBy('session_id', range, catalog.dayStart)}
           AND NOT EXISTS (SELECT 1 FROM places own WHERE own.owner_id = entries.id AND own.deleted_at IS NULL)
       ) GROUP BY lat, lon
     )`,
    [ids, ids],
  );
  return (JSON.parse(spots) as number[][])
    .map(([lat, lon, entries, lastDay]) => ({
      lat: lat / STEPS_PER_DEGREE,
      lon: lon / STEPS_PER_DEGREE,
      entries,
      lastDay,
    }))
    .filter(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
}
