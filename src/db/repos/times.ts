import { bisectLeft, mean } from 'd3-array';

import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog/types';
import { groupBy } from '@/lib/collections';
import { pairTimes, type LoggedTime, type LoggedTimes, type TimePair } from '@/lib/formulas/times';
import { kindOf } from '@/lib/kinds';
import { centreOf, circularTotals, type TimeCount } from '@/lib/stats/circular';
import type { Bucket, DayTotals } from '@/lib/stats/totals';
import { dayOf, inRange, spanning, type Day, type DayRange } from '@/lib/time/days';
import { DAY_MINUTES, onDial } from '@/lib/time/time-of-day';

import { convertedValue, dayColumn, fromEntries, type Clause } from './entry-sql';

// Times of day can't be added up from the day totals, since which side of midnight each counts on depends on the others.

async function loadTimeCounts(
  reader: Reader,
  tracker: Tracker,
  range: DayRange,
): Promise<(TimeCount & { day: Day })[]> {
  const entries = fromEntries(reader, tracker, range);
  return reader.sql.all(
    `SELECT ${dayColumn(reader.catalog.dayStart)} AS day, value, count(*) AS count
     ${entries.sql} AND value IS NOT NULL GROUP BY 1, 2`,
    entries.params,
  );
}

/** The items whose day is in each of the ranges, which are in order. */
function byRange<Item>(items: readonly Item[], dayFor: (item: Item) => Day, ranges: readonly DayRange[]): Item[][] {
  const ends = ranges.map(({ to }) => to);
  const groups = groupBy(items, (item) => bisectLeft(ends, dayFor(item)));
  return ranges.map((range, index) => groups.get(index)?.filter((item) => inRange(dayFor(item), range)) ?? []);
}

/** The totals of each range that has entries, all on one scale. */
export async function loadTimeTotals(
  reader: Reader,
  tracker: Tracker,
  ranges: readonly DayRange[],
): Promise<DayTotals[]> {
  const times = await loadTimeCounts(reader, tracker, spanning(ranges));
  const centre = centreOf(times);
  return byRange(times, ({ day }) => day, ranges).flatMap((held) =>
    held.length > 0 ? { ...circularTotals(held, centre), day: held[0].day } : [],
  );
}

/** An entry's value as an expression. A time of day is put on the scale that `loadTimeTotals` uses for this range. */
export async function valueOnScale(reader: Reader, tracker: Tracker, range: DayRange): Promise<Clause> {
  if (!kindOf(tracker).circular) return convertedValue(reader, tracker);
  const centre = centreOf(await loadTimeCounts(reader, tracker, range));
  return { sql: `value + round((? - value) / ${DAY_MINUTES}) * ${DAY_MINUTES}`, params: [centre] };
}

/** The times of `tracker` and of `before`, the tracker that ends what it starts, in pairs that end in the range. */
export async function loadTimePairs(
  reader: Reader,
  tracker: Tracker,
  before: Tracker,
  range: DayRange,
): Promise<TimePair[]> {
  const load = async (of: Tracker, days: DayRange): Promise<LoggedTimes> => {
    const { sql, params } = fromEntries(reader, of, days);
    const entries = await reader.sql.all<LoggedTime>(
      `SELECT at, utc_offset AS utcOffset, value, coalesce(session_id, iif(import_key IS NULL, NULL, 'row ' || at)) AS occasion
       ${sql} AND value IS NOT NULL`,
      params,
    );
    return { tracker: of, entries };
  };
  const starts = await load(tracker, { from: range.from - 2, to: range.to + 1 });
  return pairTimes(starts, await load(before, range), reader.catalog.dayStart);
}

/** For each bucket of `before`, the time that lies as far before its average as its pairs are long on average. */
export async function loadStartTimes(
  reader: Reader,
  tracker: Tracker,
  before: Tracker,
  ends: readonly Bucket[],
): Promise<(number | null)[]> {
  const pairs = await loadTimePairs(reader, tracker, before, spanning(ends));
  return byRange(pairs, ({ end }) => dayOf(end, reader.catalog.dayStart), ends).map((held, index) => {
    const length = mean(held, ({ start, end }) => onDial(end.value - start.value));
    return length === undefined ? null : ends[index].value! - length;
  });
}
