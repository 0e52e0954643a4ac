import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { idsOf } from '@/lib/collections';
import { spreadRises, type MeterReading } from '@/lib/stats/spread';
import type { DayTotals } from '@/lib/stats/totals';
import { DAY, dayOf, rangeOfDays, spanning, type DayRange, type Moment } from '@/lib/time/days';
import type { DayReading } from '@/lib/week/readings';

import { convertedValue, dayColumn, fromEntries, withinDays, type Clause } from './entry-sql';

/** A meter's last reading up to an instant, in the tracker's unit. `exceptId` leaves out the one being edited. */
export async function loadReadingBefore(
  reader: Reader,
  tracker: Tracker,
  at: number = reader.clock.now(),
  exceptId = '',
): Promise<number | null> {
  const entries = fromEntries(reader, tracker);
  const value = await convertedValue(reader, tracker);
  const [found] = await reader.sql.all<{ reading: number }>(
    `SELECT ${value.sql} AS reading ${entries.sql} AND at <= ? AND id != ? AND reading IS NOT NULL
     ORDER BY at DESC, id DESC LIMIT 1`,
    [...value.params, ...entries.params, at, exceptId],
  );
  return found?.reading ?? null;
}

/** A meter's first reading after an instant. */
export async function loadReadingAfter(
  reader: Reader,
  tracker: Tracker,
  at: number,
  exceptId = '',
): Promise<(Moment & { reading: number }) | undefined> {
  const entries = fromEntries(reader, tracker);
  const value = await convertedValue(reader, tracker);
  const found = await reader.sql.all<Moment & { reading: number }>(
    `SELECT at, utc_offset AS utcOffset, ${value.sql} AS reading ${entries.sql}
     AND at > ? AND id != ? AND reading IS NOT NULL ORDER BY at, id LIMIT 1`,
    [...value.params, ...entries.params, at, exceptId],
  );
  return found.at(0);
}

/**
 * Selects each reading in the range (id, session_id, at, utc_offset, day, reading) with its `amount`: the rise over the one before.
 * A first or lower reading is a baseline and has none. Rounding to 12 digits of the reading drops subtraction noise.
 */
export async function meterAmounts(reader: Reader, tracker: Tracker, range: DayRange): Promise<Clause> {
  const entries = fromEntries(reader, tracker);
  const reading = await convertedValue(reader, tracker);
  const [start, end] = [(range.from - 1) * DAY, (range.to + 2) * DAY];
  return {
    sql: `
      SELECT *, iif(rise >= 0, abs(rise), NULL) AS amount FROM (
        SELECT *, round(reading - lag(reading) OVER in_order, 12 - length(CAST(abs(reading) AS INTEGER))) AS rise,
          lag(at) OVER in_order AS since_at, lag(utc_offset) OVER in_order AS since_offset
        FROM (
          SELECT id, session_id, at, utc_offset, ${dayColumn(reader.catalog.dayStart)} AS day, ${reading.sql} AS reading
          ${entries.sql} AND at < ${end} AND at >= coalesce(
            (SELECT at ${entries.sql} AND at < ${start} AND ${reading.sql} IS NOT NULL ORDER BY at DESC LIMIT 1), ${start})
        ) WINDOW in_order AS (PARTITION BY reading IS NULL ORDER BY at, id)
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
  const amounts = await meterAmounts(reader, tracker, rangeOfDays(days));
  const rises = await reader.sql.all<{ id: string; amount: number | null }>(
    `SELECT id, amount FROM (${amounts.sql}) WHERE id ${IN_LIST}`,
    [...amounts.params, JSON.stringify(idsOf(readings))],
  );
  return new Map(rises.map(({ id, amount }) => [id, amount]));
}

/** The totals of each range, with every rise spread over the days between its two readings. */
export async function loadMeterTotals(
  reader: Reader,
  tracker: Tracker,
  ranges: readonly DayRange[],
): Promise<DayTotals[]> {
  const { dayStart } = reader.catalog;
  const { from, to } = spanning(ranges);
  const next = await loadReadingAfter(reader, tracker, (to + 2) * DAY);
  const amounts = await meterAmounts(reader, tracker, {
    from,
    to: Math.max(to + 2, next ? dayOf(next, dayStart) : to),
  });
  const readings = await reader.sql.all<MeterReading>(
    `SELECT at, utc_offset AS utcOffset, reading, amount, since_at AS sinceAt, since_offset AS sinceOffset
     FROM (${amounts.sql}) ORDER BY at, id`,
    amounts.params,
  );
  return spreadRises(readings, ranges, dayStart);
}

/** The readings of some days in order, with the last one before them and the first one after. */
export async function loadReadingsAround(
  reader: Reader,
  tracker: Tracker,
  { from, to }: DayRange,
): Promise<DayReading[]> {
  const { dayStart } = reader.catalog;
  const entries = fromEntries(reader, tracker);
  const reading = await convertedValue(reader, tracker);
  const select = (where: string): Promise<DayReading[]> =>
    reader.sql.all(
      `SELECT ${dayColumn(dayStart)} AS day, ${reading.sql} AS reading ${entries.sql} AND reading IS NOT NULL AND ${where}`,
      [...reading.params, ...entries.params],
    );
  return [
    ...(await select(`day < ${from} ORDER BY at DESC, id DESC LIMIT 1`)),
    ...(await select(`${withinDays(from, to, dayStart)} ORDER BY at, id`)),
    ...(await select(`day > ${to} ORDER BY at, id LIMIT 1`)),
  ];
}
