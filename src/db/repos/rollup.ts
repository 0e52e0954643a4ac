import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Catalog } from '@/lib/catalog';
import { MAX_COUNTABLE } from '@/lib/numbers/precision';
import { RECORDS, type RecordType } from '@/lib/records';
import type { Day } from '@/lib/time/days';

import { dayColumn, withinDays, type Clause } from './entry-sql';

// `day_totals` holds each tracker's entries added up by day, in the units they were logged in. Reads convert those
// few rows, so a change of unit or a merge recounts nothing.

export const ENTRY_TYPES = ['entry', 'connectedEntry'] as const;
type EntryType = (typeof ENTRY_TYPES)[number];

export const isEntryType = (type: RecordType): type is EntryType => ENTRY_TYPES.includes(type as EntryType);

const BEFORE_ANY_RELABEL = Number.MIN_SAFE_INTEGER;
const VALUE = `iif(abs(e.value) <= ${MAX_COUNTABLE}, e.value, NULL)`;

/** SQL for the time of the last relabel before an entry was written. Entries that share it are relabelled alike. */
function writtenSince(catalog: Catalog): string {
  const latestFirst = catalog.relabels.map(({ before }) => `WHEN written_at >= ${before} THEN ${before}`).reverse();
  return `CASE ${latestFirst.join(' ')} WHEN 1 THEN ${BEFORE_ANY_RELABEL} END`;
}

function insertTotals({ sql, catalog }: Reader, entries: Clause): Promise<void> {
  return sql.run(
    `INSERT INTO day_totals
     SELECT tracker_id, ${dayColumn(catalog.dayStart)}, coalesce(unit_id, ''), coalesce(option_id, color, ''),
       ${writtenSince(catalog)}, count(*), count(${VALUE}), total(${VALUE}), min(${VALUE}), max(${VALUE})
     ${entries.sql} AND deleted_at IS NULL GROUP BY 1, 2, 3, 4, 5
     ON CONFLICT DO UPDATE SET entries = entries + excluded.entries, count = count + excluded.count,
       sum = sum + excluded.sum, min = coalesce(min(min, excluded.min), min, excluded.min),
       max = coalesce(max(max, excluded.max), max, excluded.max)`,
    entries.params,
  );
}

/** Adds new entries to their days' totals, which is quicker than counting those days again. */
export function addToTotals(reader: Reader, type: EntryType, ids: readonly string[]): Promise<void> {
  return insertTotals(reader, {
    sql: `FROM ${RECORDS[type].table} e WHERE id ${IN_LIST}`,
    params: [JSON.stringify(ids)],
  });
}

export async function recountDays(reader: Reader, type: EntryType, days: ReadonlyMap<string, Set<Day>>): Promise<void> {
  const params = [JSON.stringify(Object.fromEntries(Array.from(days, ([id, ofTracker]) => [id, [...ofTracker]])))];
  const changed = 'json_each(?) tracker CROSS JOIN json_each(tracker.value) day';
  await reader.sql.run(
    `DELETE FROM day_totals WHERE (tracker_id, day) IN (SELECT tracker.key, day.value FROM ${changed})`,
    params,
  );
  await insertTotals(reader, {
    sql: `FROM ${changed} CROSS JOIN ${RECORDS[type].table} e
          WHERE tracker_id = tracker.key AND ${withinDays('day.value', 'day.value', reader.catalog.dayStart)}`,
    params,
  });
}

export async function recountTrackers(reader: Reader, trackerIds: readonly string[] | 'all'): Promise<void> {
  const params = trackerIds === 'all' ? [] : [JSON.stringify(trackerIds)];
  const chosen = trackerIds === 'all' ? '1' : `tracker_id ${IN_LIST}`;
  await reader.sql.run(`DELETE FROM day_totals WHERE ${chosen}`, params);
  for (const type of ENTRY_TYPES) {
    await insertTotals(reader, { sql: `FROM ${RECORDS[type].table} e WHERE ${chosen}`, params });
  }
}
