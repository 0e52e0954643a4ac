import { optionOf } from '@/lib/catalog/values';
import { NO, UNANSWERED, YES, type Split, type SplitPart } from '@/lib/checkins/splits';
import { groupBy } from '@/lib/collections';
import { intoBuckets, type DayTotals } from '@/lib/stats/totals';
import { spanning, type DayRange } from '@/lib/time/days';

import { IN_LIST } from '../driver';
import type { Reader } from '../reader';
import { AMOUNT_TOTALS, convertedValue, dayColumn, fromEntries } from './entry-sql';

/** The pick of the entry named `choice`. */
export const PICK = `coalesce(choice.option_id, iif(choice.value > 0, '${YES}', '${NO}'))`;

/** An amount's aggregate in each range, for each pick that it was logged with. The parts add up to the whole. */
export async function loadSplit(reader: Reader, split: Split, ranges: readonly DayRange[]): Promise<SplitPart[]> {
  const { amount, by, only } = split;
  const entries = fromEntries(reader, amount, spanning(ranges));
  const value = await convertedValue(reader, amount);
  const choices = JSON.stringify(by.memberIds);
  // A row of an imported file may have no session, and then goes with the only choice made at its instant.
  // The plus sign keeps SQLite on the index of sessions.
  const rows = await reader.sql.all<Omit<DayTotals, 'picks'> & { pick: string | null }>(
    `SELECT day, pick, ${AMOUNT_TOTALS}, count(*) - count(amount) AS unconverted FROM (
       SELECT ${dayColumn(reader.catalog.dayStart)} AS day, ${value.sql} AS amount, iif(session_id IS NOT NULL,
         (SELECT ${PICK} FROM entries choice
          WHERE choice.session_id = entries.session_id AND +choice.tracker_id ${IN_LIST} AND choice.deleted_at IS NULL),
         (SELECT iif(count(DISTINCT ${PICK}) = 1, ${PICK}, NULL) FROM entries choice
          WHERE choice.tracker_id ${IN_LIST} AND choice.deleted_at IS NULL AND choice.at = entries.at
            AND choice.session_id IS NULL)) AS pick
       ${entries.sql} LIMIT -1
     ) GROUP BY day, pick ORDER BY day`,
    [...value.params, choices, choices, ...entries.params],
  );
  const days = rows.map((row) => ({ ...row, picks: {} }));
  return [...groupBy(days, ({ pick }) => optionOf(by, pick)?.id ?? pick ?? UNANSWERED)]
    .filter(([pick]) => pick === (only ?? pick))
    .map(([pick, own]) => ({ pick, buckets: intoBuckets(amount, own, ranges) }));
}
