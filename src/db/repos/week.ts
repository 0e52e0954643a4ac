import { sort } from 'd3-array';

import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { memberIdsOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { judgeDay } from '@/lib/goals/judge';
import { holdsText, isLoggable, setsOwnTime } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';
import type { Bucket } from '@/lib/stats/totals';
import { dayOf, oneDay, rangeOfDays, type Day } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';
import { sheetRows, trackersOfRow, type CellRef, type DayCell, type StoredCell, type WeekRow } from '@/lib/week/rows';

import { loadHistories } from './day-history';
import { dayColumn, withinDays } from './entry-sql';
import { loadLatest } from './latest';
import { loadManySeries } from './series';
import { VERSION_COLUMNS } from './versions';

/** Gives a function that finds a tracker's entries on one of the days, oldest first. */
async function loadEntriesByDay(
  { sql, catalog }: Reader,
  trackers: readonly Tracker[],
  days: readonly Day[],
): Promise<(tracker: Tracker, day: Day) => Entry[]> {
  if (trackers.length === 0) return () => [];
  const { from, to } = rangeOfDays(days);
  const rows = await sql.all<Version>(
    `SELECT ${VERSION_COLUMNS} FROM entries WHERE tracker_id ${IN_LIST} AND deleted_at IS NULL
       AND ${withinDays(from, to, catalog.dayStart)} AND ${dayColumn(catalog.dayStart)} ${IN_LIST} ORDER BY at, id`,
    [JSON.stringify(memberIdsOf(trackers)), JSON.stringify(days)],
  );
  const found = groupBy(
    rows.map((row) => toRecord('entry', row)),
    (entry) => `${catalog.trackerById.get(entry.trackerId)?.id} ${dayOf(entry, catalog.dayStart)}`,
  );
  return ({ id }, day) => found.get(`${id} ${day}`) ?? [];
}

const needsEntry = (tracker: Tracker, { totals, value }: Bucket): boolean =>
  isLoggable(tracker) && (holdsText(tracker) || tracker.meter || (totals.entries > 0 && value === null));

/** Each tracker's cells on these days, which are in order. */
async function loadCells(
  reader: Reader,
  trackers: readonly Tracker[],
  days: readonly Day[],
  calendar: Calendar,
): Promise<DayCell[][]> {
  const [histories, series] = await Promise.all([
    loadHistories(reader, trackers, rangeOfDays(days), calendar.weekStart),
    loadManySeries(reader, trackers, days.map(oneDay)),
  ]);
  const inFull = trackers.filter((tracker, index) => series[index].some((bucket) => needsEntry(tracker, bucket)));
  const entriesOn = await loadEntriesByDay(reader, inFull, days);
  return trackers.map((tracker, index) =>
    series[index].map((bucket) => ({
      bucket,
      judgement: judgeDay(histories[index], bucket.from, calendar),
      last: needsEntry(tracker, bucket) ? entriesOn(tracker, bucket.from).at(-1) : undefined,
    })),
  );
}

export async function loadWeek(
  reader: Reader,
  days: readonly Day[],
  calendar: Calendar,
  showHidden: boolean,
): Promise<WeekRow[]> {
  const rows = sheetRows(reader.catalog, showHidden);
  const trackers = rows.map(({ tracker }) => tracker);
  const [cells, wholes] = await Promise.all([
    loadCells(reader, trackers, days, calendar),
    loadManySeries(reader, trackers, [rangeOfDays(days)]),
  ]);
  return rows.map((row, index) => ({ ...row, cells: cells[index], whole: wholes[index][0] }));
}

/** What these cells hold, in the same order. */
export async function loadStoredCells(
  reader: Reader,
  refs: readonly CellRef[],
  calendar: Calendar,
): Promise<StoredCell[]> {
  if (refs.length === 0) return [];
  const days = sort(new Set(refs.map(({ day }) => day)));
  const trackers = [...new Set(refs.flatMap(({ row }) => trackersOfRow(row)))];
  const [cells, entriesOn, latest] = await Promise.all([
    loadCells(reader, trackers, days, calendar),
    loadEntriesByDay(reader, trackers, days),
    loadLatest(reader, trackers.filter(setsOwnTime)),
  ]);
  return refs.map(({ row, day }) => ({
    row,
    day,
    ...cells[trackers.findIndex(({ id }) => id === row.tracker.id)][days.indexOf(day)],
    entries: trackersOfRow(row).flatMap((tracker) => entriesOn(tracker, day)),
    usual: latest.get(row.tracker.id)?.value,
  }));
}
