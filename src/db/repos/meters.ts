import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { idsOf } from '@/lib/records/version';
import type { DayTotals } from '@/lib/stats/totals';
import { DAY, dayOf, type DayRange, type Moment } from '@/lib/time/days';

import { AMOUNT_TOTALS, convertedValue, dayColumn, fromEntries, type Clause } from './entry-sql';

/**
 * Selects each reading in the range (id, at, utc_offset, day, reading) with its `amount`: the rise over the one before.
 * A first or lower reading is a baseline and has none. Rounding to 12 digits of the reading drops subtraction noise.
 */
export async function meterAmounts(reader: Reader, tracker: Tracker, range: DayRange): Promise<Clause> {
  const entries = fromEntries(reader, tracker);
  const reading = await convertedValue(reader, tracker);
  const [start, end] = [(range.from - 1) * DAY, (range.to + 2) * DAY];
  return {
    sql: `
      SELECT id, at, utc_offset, day, reading, iif(rise >= 0, abs(rise), NULL) AS amount FROM (
        SELECT *, round(reading - lag(reading) OVER (PARTITION BY reading IS NULL ORDER BY at, id),
          12 - length(CAST(abs(reading) AS INTEGER))) AS rise
        FROM (
          SELECT id, at, utc_offset, ${dayColumn(reader.catalog.dayStart)} AS day, ${reading.sql} AS reading
          ${entries.sql} AND at < ${end} AND at >= coalesce(
            (SELECT at ${entries.sql} AND at < ${start} AND ${reading.sql} IS NOT NULL ORDER BY at DESC LIMIT 1), ${start})
        )
      ) WHERE day BETWEEN ${range.from} AND ${range.to}`,
    params: [...reading.params, ...entries.params, ...entries.params, ...reading.params],
  };
}

/** Each of these readings' rise over the one before it, by id. Null for a baseline. */
export async function loadRises(
  reader: Reader,
  tracker: Tracker,
  readings: readonly (Moment & { id: string })[],
): Promise<Map<string, number | null>> {
  if (!tracker.meter || readings.length === 0) return new Map();
  const days = readings.map((reading) => dayOf(reading, reader.catalog.dayStart));
  const amounts = await meterAmounts(reader, tracker, { from: Math.min(...days), to: Math.max(...days) });
  const rises = await reader.sql.all<{ id: string; amount: number | null }>(
    `SELECT id, amount FROM (${amounts.sql}) WHERE id ${IN_LIST}`,
    [...amounts.params, JSON.stringify(idsOf(readings))],
  );
  return new Map(rises.map(({ id, amount }) => [id, amount]));
}

export async function loadMeterDays(reader: Reader, tracker: Tracker, range: DayRange): Promise<DayTotals[]> {
  const amounts = await meterAmounts(reader, tracker, range);
  const days = await reader.sql.all<Omit<DayTotals, 'picks'>>(
    `SELECT day, ${AMOUNT_TOTALS}, count(*) - count(reading) AS unconverted
     FROM (${amounts.sql}) GROUP BY day ORDER BY day`,
    amounts.params,
  );
  return days.map((day) => ({ ...day, picks: {} }));
}
