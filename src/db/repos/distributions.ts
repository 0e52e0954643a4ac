import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { measureOf } from '@/lib/kinds';
import { BIN_DECIMALS, type Bin, type Binning } from '@/lib/stats/histogram';
import { noTotals, type Totals } from '@/lib/stats/totals';
import { HOUR, type DayRange } from '@/lib/time/days';

import { AMOUNT_TOTALS, fromEntries, TIME_OF_DAY, type Clause } from './entry-sql';
import { meterAmounts } from './meters';
import { valueOnScale } from './times';

/** Selects each entry's time and session, its `reading` in the tracker's unit, and the `amount` that it counts for. */
export async function amountsIn(reader: Reader, tracker: Tracker, range: DayRange): Promise<Clause> {
  if (tracker.meter) return meterAmounts(reader, tracker, range);
  const entries = fromEntries(reader, tracker, range);
  const value = measureOf(tracker) === 'count' ? { sql: '1', params: [] } : await valueOnScale(reader, tracker, range);
  // LIMIT -1 keeps the conversion from being repeated for each use of its result.
  return {
    sql: `SELECT *, reading AS amount FROM (SELECT at, utc_offset, session_id, ${value.sql} AS reading ${entries.sql} LIMIT -1)`,
    params: [...value.params, ...entries.params],
  };
}

export async function loadBins(reader: Reader, tracker: Tracker, range: DayRange, binning: Binning): Promise<Bin[]> {
  const amounts = await amountsIn(reader, tracker, range);
  // CAST truncates toward zero, so add 1 first to keep the bin index from being negative.
  return reader.sql.all<Bin>(
    `SELECT CAST(max(-1, min(?, round((amount - ?) / ?, ${BIN_DECIMALS}))) + 1 AS INTEGER) - 1 AS "index",
       count(*) AS count, min(amount) AS min, max(amount) AS max
     FROM (${amounts.sql}) WHERE amount IS NOT NULL GROUP BY 1 ORDER BY 1`,
    [binning.count, binning.start, binning.step, ...amounts.params],
  );
}

/** The totals of each of the 24 hours, by the clock where each entry was logged. */
export async function loadHours(reader: Reader, tracker: Tracker, range: DayRange): Promise<Totals[]> {
  const amounts = await amountsIn(reader, tracker, range);
  const rows = await reader.sql.all<Omit<Totals, 'picks'> & { hour: number }>(
    `SELECT ${TIME_OF_DAY} / ${HOUR} AS hour, ${AMOUNT_TOTALS}, count(*) - count(reading) AS unconverted
     FROM (${amounts.sql}) GROUP BY 1`,
    amounts.params,
  );
  const hours = Array.from({ length: 24 }, noTotals);
  for (const { hour, ...totals } of rows) Object.assign(hours[hour], totals);
  return hours;
}
