import { placeholders, type SqlValue } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { conversionFor } from '@/lib/catalog/values';
import { MAX_COUNTABLE } from '@/lib/numbers/precision';
import { measureOf } from '@/lib/kinds';
import { RECORDS } from '@/lib/records';
import { entryTypeOf } from '@/lib/sources/connected';
import { ALL_DAYS, DAY, HOUR, MINUTE, type DayRange } from '@/lib/time/days';

export interface Clause {
  sql: string;
  params: SqlValue[];
}

const WIDEST_UTC_OFFSET = 16 * HOUR;

/** What the wall clock showed at an entry, in milliseconds. */
const WALL_TIME = `(at + utc_offset * ${MINUTE})`;

/** Milliseconds since midnight on that clock. The remainder is negative before 1970, so it is taken twice. */
export const TIME_OF_DAY = `((${WALL_TIME} % ${DAY} + ${DAY}) % ${DAY})`;

/** SQL for an entry's day. SQLite's division truncates toward zero, so dates before 1970 are made positive first. */
export const dayColumn = (dayStart: number): string =>
  `((${WALL_TIME} - ${dayStart * MINUTE} + ${-ALL_DAYS.from * DAY}) / ${DAY} + ${ALL_DAYS.from})`;

/** Entries from day `from` to day `to`, which are SQL expressions. The first test is there for the index. */
export const withinDays = (from: string | number, to: string | number, dayStart: number): string =>
  `at BETWEEN ${from} * ${DAY} + ${dayStart * MINUTE - WIDEST_UTC_OFFSET}
     AND (${to} + 1) * ${DAY} + ${dayStart * MINUTE + WIDEST_UTC_OFFSET}
   AND ${dayColumn(dayStart)} BETWEEN ${from} AND ${to}`;

/** Entries whose wall clock showed the minute that starts at `start`, which is an SQL expression. */
export const withinMinute = (start: string): string =>
  `at BETWEEN ${start} - ${WIDEST_UTC_OFFSET} AND ${start} + ${WIDEST_UTC_OFFSET}
   AND ${WALL_TIME} - ${start} BETWEEN 0 AND ${MINUTE - 1}`;

export const entryTableOf = (tracker: Tracker): string => RECORDS[entryTypeOf(tracker)].table;

/** The columns of `Totals`, from rows that each have an `amount`. */
export const AMOUNT_TOTALS =
  'count(*) AS entries, count(amount) AS count, total(amount) AS sum, min(amount) AS min, max(amount) AS max';

/** `FROM … WHERE …` for a tracker's non-deleted entries, including those of merged trackers. */
export function fromEntries(
  { catalog }: Reader,
  tracker: Tracker,
  range: DayRange = ALL_DAYS,
  table: string = entryTableOf(tracker),
): Clause {
  const days = range.from > ALL_DAYS.from || range.to < ALL_DAYS.to;
  return {
    sql: `FROM ${table} WHERE tracker_id IN (${placeholders(tracker.memberIds)}) AND deleted_at IS NULL
          ${days ? `AND ${withinDays(range.from, range.to, catalog.dayStart)}` : ''}`,
    params: tracker.memberIds,
  };
}

/** An entry's value in the tracker's unit, as an expression that is NULL where its unit doesn't convert. */
export async function convertedValue({ sql, catalog }: Reader, tracker: Tracker): Promise<Clause> {
  const ways = await sql.all<{ trackerId: string; unitId: string | null; writtenAt: number }>(
    `SELECT DISTINCT tracker_id AS trackerId, nullif(unit_id, '') AS unitId, written_since AS writtenAt
     FROM day_totals WHERE tracker_id IN (${placeholders(tracker.memberIds)}) ORDER BY written_since DESC`,
    tracker.memberIds,
  );
  if (ways.length === 0) return { sql: 'NULL', params: [] };
  // As in `readAs`, a count that became a yes/no is one yes.
  const value = measureOf(tracker) === 'yes' ? '(value > 0)' : 'value';
  return {
    sql: `CASE WHEN abs(value) > ${MAX_COUNTABLE} THEN NULL
      ${`WHEN tracker_id = ? AND unit_id IS ? AND written_at >= ? THEN ${value} * ? + ? `.repeat(ways.length)}END`,
    params: ways.flatMap((way) => {
      const conversion = conversionFor(catalog, tracker, way);
      return [way.trackerId, way.unitId, way.writtenAt, conversion?.scale ?? null, conversion?.offset ?? null];
    }),
  };
}
