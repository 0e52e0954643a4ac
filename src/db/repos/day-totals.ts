import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Catalog, Tracker } from '@/lib/catalog';
import { conversionFor, converted, memberIdsOf, optionOf } from '@/lib/catalog/values';
import { kindOf, measureOf } from '@/lib/kinds';
import { noTotals, type DayTotals, type Totals } from '@/lib/stats/totals';
import { spanning, type Day, type DayRange } from '@/lib/time/days';

import { AMOUNT_TOTALS, convertedValue, dayColumn, fromEntries } from './entry-sql';
import { loadMeterTotals } from './meters';
import { loadTimeTotals } from './times';

interface Row extends Pick<Totals, 'entries' | 'count' | 'sum' | 'min' | 'max'> {
  trackerId: string;
  day: Day;
  unitId: string | null;
  pick: string;
  writtenAt: number;
}

function totalsOf(catalog: Catalog, tracker: Tracker, row: Row): DayTotals {
  const totals = { ...noTotals(), day: row.day, entries: row.entries };
  if (row.pick) totals.picks[optionOf(tracker, row.pick)?.id ?? row.pick] = row.entries;
  if (row.min === null || row.max === null) return totals;
  const conversion = conversionFor(catalog, tracker, row);
  if (!conversion) return { ...totals, unconverted: row.count };
  totals.count = row.count;
  totals.sum = converted(row.sum, { scale: conversion.scale, offset: conversion.offset * row.count });
  totals.min = converted(row.min, conversion);
  totals.max = converted(row.max, conversion);
  return totals;
}

/** The stored sums of a count that became a yes/no don't say how many entries were a yes, so the entries are asked. */
async function loadAnswerDays(reader: Reader, tracker: Tracker, range: DayRange): Promise<DayTotals[]> {
  const [answer, entries] = [await convertedValue(reader, tracker), fromEntries(reader, tracker, range)];
  const days = await reader.sql.all<Omit<DayTotals, 'picks'>>(
    `SELECT day, ${AMOUNT_TOTALS}, total(amount IS NULL) AS unconverted
     FROM (SELECT ${dayColumn(reader.catalog.dayStart)} AS day, ${answer.sql} AS amount ${entries.sql})
     GROUP BY day ORDER BY day`,
    [...answer.params, ...entries.params],
  );
  return days.map((day) => ({ ...day, picks: {} }));
}

/**
 * Each tracker's totals within the ranges, in its unit and oldest first. SQLite does the summing, since that is cheaper
 * than transferring the rows.
 */
export async function loadTotals(
  reader: Reader,
  trackers: readonly Tracker[],
  ranges: readonly DayRange[],
): Promise<Map<string, DayTotals[]>> {
  const daysById = new Map<string, DayTotals[]>();
  const byMemberId = new Map<string, { tracker: Tracker; days: DayTotals[] }>();
  for (const tracker of trackers) {
    const days: DayTotals[] = [];
    if (tracker.meter) daysById.set(tracker.id, await loadMeterTotals(reader, tracker, ranges));
    else if (kindOf(tracker).circular) daysById.set(tracker.id, await loadTimeTotals(reader, tracker, ranges));
    else {
      daysById.set(tracker.id, days);
      for (const id of tracker.memberIds) byMemberId.set(id, { tracker, days });
    }
  }
  const rows = await reader.sql.all<Row>(
    `SELECT tracker_id AS trackerId, min(day) AS day, nullif(unit_id, '') AS unitId, pick, written_since AS writtenAt,
       sum(entries) AS entries, sum(count) AS count, total(sum) AS sum, min(min) AS min, max(max) AS max
     FROM json_each(?) span CROSS JOIN day_totals
     WHERE tracker_id ${IN_LIST} AND day BETWEEN span.value ->> 0 AND span.value ->> 1
     GROUP BY span.key, tracker_id, unit_id, pick, written_since ORDER BY span.key`,
    [JSON.stringify(ranges.map(({ from, to }) => [from, to])), JSON.stringify([...byMemberId.keys()])],
  );
  for (const row of rows) {
    const { tracker, days } = byMemberId.get(row.trackerId)!;
    days.push(totalsOf(reader.catalog, tracker, row));
  }
  for (const tracker of trackers) {
    const wasCounted = measureOf(tracker) === 'yes' && daysById.get(tracker.id)!.some(({ max }) => (max ?? 0) > 1);
    if (wasCounted) daysById.set(tracker.id, await loadAnswerDays(reader, tracker, spanning(ranges)));
  }
  return daysById;
}

/** From the first to the last day on which any of these trackers has an entry. */
export async function loadExtent({ sql }: Reader, trackers: readonly Tracker[]): Promise<DayRange | null> {
  const [{ first, last }] = await sql.all<{ first: Day | null; last: Day | null }>(
    `SELECT min((SELECT min(day) FROM day_totals WHERE tracker_id = value)) AS first,
       max((SELECT max(day) FROM day_totals WHERE tracker_id = value)) AS last
     FROM json_each(?)`,
    [JSON.stringify(memberIdsOf(trackers))],
  );
  return first === null || last === null ? null : { from: first, to: last };
}
