import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { kindOf } from '@/lib/kinds';
import { circularTotals, type TimeCount } from '@/lib/stats/circular';
import type { Totals } from '@/lib/stats/totals';
import type { DayRange } from '@/lib/time/days';

import { AMOUNT_TOTALS, convertedValue, dayColumn, entryTableOf, type Clause } from './entry-sql';
import { meterAmounts } from './meters';

/** Selects each chosen entry's `amount`, and whether it is `unconverted`. */
async function chosenAmounts(reader: Reader, tracker: Tracker, ids: string): Promise<Clause> {
  const chosen = `FROM ${entryTableOf(tracker)} WHERE id ${IN_LIST}`;
  if (!tracker.meter) {
    const value = await convertedValue(reader, tracker);
    return {
      sql: `SELECT amount, value IS NOT NULL AND amount IS NULL AS unconverted
            FROM (SELECT value, ${value.sql} AS amount ${chosen} AND deleted_at IS NULL)`,
      params: [...value.params, ids],
    };
  }
  const day = dayColumn(reader.catalog.dayStart);
  const [days] = await reader.sql.all<DayRange>(
    `SELECT coalesce(min(${day}), 0) AS "from", coalesce(max(${day}), 0) AS "to" ${chosen}`,
    [ids],
  );
  const rises = await meterAmounts(reader, tracker, days);
  return {
    sql: `SELECT amount, reading IS NULL AS unconverted FROM (${rises.sql}) WHERE id ${IN_LIST}`,
    params: [...rises.params, ids],
  };
}

/** What some of a tracker's entries add up to, in its unit. A meter's readings count by their rises. */
export async function loadEntryTotals(reader: Reader, tracker: Tracker, ids: readonly string[]): Promise<Totals> {
  const amounts = await chosenAmounts(reader, tracker, JSON.stringify(ids));
  if (kindOf(tracker).circular) {
    const counted = `SELECT amount AS value, count(*) AS count FROM (${amounts.sql}) WHERE amount IS NOT NULL GROUP BY 1`;
    return circularTotals(await reader.sql.all<TimeCount>(counted, amounts.params));
  }
  const [totals] = await reader.sql.all<Omit<Totals, 'picks'>>(
    `SELECT ${AMOUNT_TOTALS},
       total(unconverted) AS unconverted
     FROM (${amounts.sql})`,
    amounts.params,
  );
  return { ...totals, picks: {} };
}
