import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { entryValue } from '@/lib/catalog/values';
import { readAs } from '@/lib/entries/logged-kind';
import type { Operand } from '@/lib/formulas/calculation';
import type { LastEntry } from '@/lib/formulas/headline';
import { countsDays } from '@/lib/formulas/tree';
import { measureOf } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import { ALL_DAYS, type Day } from '@/lib/time/days';

import { entryTableOf, withinDays } from './entry-sql';
import { latestUpTo } from './latest';
import { loadRises } from './meters';

interface Row extends Pick<Entry, 'id' | 'trackerId' | 'at' | 'utcOffset' | 'value' | 'unitId' | 'writtenAt'> {
  place: number;
}

/** Each entry's amount: its value, its rise for a meter, or 1 if the tracker counts entries. */
async function loadAmounts(reader: Reader, tracker: Tracker, rows: readonly Row[]): Promise<(number | null)[]> {
  if (measureOf(tracker) === 'count') return rows.map(() => 1);
  if (!tracker.meter)
    return rows.map((row) => entryValue(reader.catalog, tracker, row)).map((value) => value && readAs(tracker, value));
  const rises = await loadRises(reader, tracker, rows);
  return rows.map(({ id }) => rises.get(id) ?? null);
}

/** An operand's last entry as of the end of each day. `days` must be in ascending order. */
export async function loadLastSeen(
  reader: Reader,
  { tracker, use }: Operand,
  days: readonly Day[],
): Promise<(LastEntry | null)[]> {
  // Each search goes back only to the previous day in the list, so no entry is scanned twice.
  const stretches = days.map((day, index) => [(days[index - 1] ?? ALL_DAYS.from) + 1, day]);
  const table = entryTableOf(tracker);
  const rows = await reader.sql.all<Row>(
    `SELECT stretch.key AS place, entry.id, tracker_id AS trackerId, at, utc_offset AS utcOffset, entry.value,
       unit_id AS unitId, written_at AS writtenAt
     FROM json_each(?) stretch CROSS JOIN json_each(?) member CROSS JOIN ${table} entry ON entry.rowid = (
       SELECT rowid FROM ${table} found
       WHERE tracker_id = member.value AND deleted_at IS NULL ${use === 'daysSinceYes' ? 'AND found.value > 0' : ''}
         AND ${withinDays('(stretch.value ->> 0)', '(stretch.value ->> 1)', reader.catalog.dayStart)}
         AND at <= ${latestUpTo(reader, tracker)}
       ORDER BY at DESC, id DESC LIMIT 1
     ) ORDER BY place, at, entry.id`,
    [JSON.stringify(stretches), JSON.stringify(tracker.memberIds)],
  );
  const amounts = countsDays(use) ? [] : await loadAmounts(reader, tracker, rows);
  const byPlace = new Map(
    rows.map(({ place, at, utcOffset }, index) => [place, { at, utcOffset, amount: amounts[index] ?? null }]),
  );
  let last: LastEntry | null = null;
  return days.map((_, place) => (last = byPlace.get(place) ?? last));
}
