import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import type { Spot } from '@/lib/map/markers';
import type { DayRange } from '@/lib/time/days';

import { dayColumn, entryTableOf, fromEntries } from './entry-sql';

// About ten meters, which is as well as a phone knows where it is.
const STEPS_A_DEGREE = 10_000;

// Whole steps, because SQLite is slow to round and print fractions.
const inSteps = (field: 'lat' | 'lon'): string => `CAST(round((body ->> '$.${field}') * ${STEPS_A_DEGREE}) AS INTEGER)`;

const placeOf = (owner: string): string =>
  `(SELECT rowid FROM places WHERE owner_id = ${owner} AND places.deleted_at IS NULL)`;

/** Where these trackers' entries were logged. An entry with no place of its own has its check-in's. */
export async function loadSpots(reader: Reader, trackers: readonly Tracker[], range: DayRange): Promise<Spot[]> {
  if (trackers.length === 0) return [];
  const placed = trackers.map((tracker) => {
    const entries = fromEntries(reader, tracker, range);
    const place = `coalesce(${placeOf(`${entryTableOf(tracker)}.id`)}, ${placeOf('session_id')})`;
    return { ...entries, sql: `SELECT ${dayColumn(reader.catalog.dayStart)} AS day, ${place} AS place ${entries.sql}` };
  });
  // One row of JSON crosses from SQLite many times faster than a row a spot.
  const [{ spots }] = await reader.sql.all<{ spots: string }>(
    `WITH placed AS MATERIALIZED (${placed.map(({ sql }) => sql).join(' UNION ALL ')})
     SELECT json_group_array(json_array(lat, lon, entries, last_day)) AS spots FROM (
       SELECT ${inSteps('lat')} AS lat, ${inSteps('lon')} AS lon,
         count(*) AS entries, max(day) AS last_day
       FROM placed CROSS JOIN places ON places.rowid = place
       GROUP BY 1, 2 HAVING abs(lat / ${STEPS_A_DEGREE}.0) <= 90 AND abs(lon / ${STEPS_A_DEGREE}.0) <= 180
     )`,
    placed.flatMap(({ params }) => params),
  );
  return (JSON.parse(spots) as number[][]).map(([lat, lon, entries, lastDay]) => ({
    lat: lat / STEPS_A_DEGREE,
    lon: lon / STEPS_A_DEGREE,
    entries,
    lastDay,
  }));
}
