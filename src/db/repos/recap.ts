import { min, range as countTo, sum } from 'd3-array';

import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { pacer } from '@/lib/async/pacer';
import type { Tracker } from '@/lib/catalog';
import { memberIdsOf } from '@/lib/catalog/values';
import { comparableSpans } from '@/lib/charts/timeline';
import { hasOwnRow } from '@/lib/checkins/pairs';
import { isTimeDependent } from '@/lib/formulas/calculation';
import { dayOffOn } from '@/lib/goals/history';
import { daysOfPause, pausesOf } from '@/lib/goals/plans';
import { isLoggable } from '@/lib/kinds';
import {
  bestsOf,
  comparisonOf,
  habitOf,
  hasRecords,
  longestRun,
  OVERHANG,
  type Best,
  type Habit,
  type Recap,
} from '@/lib/recap';
import type { RecapPeriod } from '@/lib/recap/period';
import type { Stored } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';
import { ALL_DAYS, daysIn, type DayRange } from '@/lib/time/days';
import { overlap, rangeOf, splitRange, type Calendar } from '@/lib/time/periods';
import { trackersOnShow } from '@/lib/trackers/groups';

import { loadHistories } from './day-history';
import { loadEntryCounts } from './entry-counts';
import { withinDays } from './entry-sql';
import { loadActivity } from './links';
import { loadManySeries, loadSeries } from './series';
import { VERSION_COLUMNS } from './versions';

const MOST = { photos: 6, bests: 6 };

/** A few photos, spread evenly over the period's. A check-in's own are left out if any of its answers is hidden. */
async function loadPhotos(
  { sql, catalog }: Reader,
  trackers: readonly Tracker[],
  { from, to }: DayRange,
): Promise<Stored<'attachment'>[]> {
  const shown = JSON.stringify(memberIdsOf(trackers));
  const ownedBy = (column: 'id' | 'session_id'): string =>
    `SELECT photo.id, at, photo.body ->> '$.mediaHash' AS hash FROM attachments photo CROSS JOIN entries ON entries.${column} = photo.owner_id
     WHERE photo.deleted_at IS NULL AND photo.body ->> '$.kind' = 'photo' AND entries.deleted_at IS NULL
       AND ${withinDays(from, to, catalog.dayStart)}
     GROUP BY photo.id HAVING min(tracker_id ${IN_LIST})`;
  const all = await sql.all<{ id: string }>(
    `SELECT id, min(at) FROM (${ownedBy('id')} UNION ALL ${ownedBy('session_id')}) GROUP BY hash ORDER BY 2, 1`,
    [shown, shown],
  );
  const count = Math.min(all.length, MOST.photos);
  const ids = Array.from({ length: count }, (_, place) => all[Math.floor(((place + 0.5) * all.length) / count)].id);
  const rows = await sql.all<Version>(`SELECT ${VERSION_COLUMNS} FROM attachments WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  return rows.map((row) => toRecord('attachment', row)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

async function withDay(reader: Reader, best: ReturnType<typeof bestsOf>[number], range: DayRange): Promise<Best> {
  if (best.day !== undefined) return { ...best, day: best.day };
  const days = await loadSeries(reader, best.tracker, splitRange(range, 'day', 0));
  return { ...best, day: days.find(({ totals }) => totals.min === best.value || totals.max === best.value)!.from };
}

export async function loadRecap(
  reader: Reader,
  of: RecapPeriod,
  calendar: Calendar,
  showHidden: boolean,
): Promise<Recap> {
  const { catalog } = reader;
  const { today, weekStart } = calendar;
  const range = overlap(rangeOf(of.period, today, weekStart, of.shift), { from: ALL_DAYS.from, to: today });
  const shown = trackersOnShow(catalog, showHidden);
  const trackers = shown.filter((tracker) => hasOwnRow(catalog, tracker) && !isTimeDependent(catalog, tracker));
  const spans = comparableSpans({ ...of, calendar });
  const [{ trackersLogged }, histories, wholes, compared, counts, photos] = await Promise.all([
    loadActivity(reader, shown, range),
    loadHistories(reader, trackers, { from: ALL_DAYS.from, to: Math.min(today, range.to + OVERHANG) }, weekStart),
    loadManySeries(reader, trackers, [{ from: ALL_DAYS.from, to: range.from - 1 }, range]),
    loadManySeries(reader, trackers, spans),
    loadEntryCounts(reader, shown.filter(isLoggable), range),
    loadPhotos(reader, shown, range),
  ]);

  const pace = pacer();
  const habits: Habit[] = [];
  for (const [index, tracker] of trackers.entries()) {
    habits.push(...habitOf(catalog, tracker, histories[index], range, of, calendar));
    await pace();
  }
  const bests = trackers
    .flatMap((tracker, index) =>
      hasRecords(tracker) ? bestsOf(tracker, histories[index], wholes[index][0], wholes[index][1]) : [],
    )
    .sort((a, b) => Number(a.previous === null) - Number(b.previous === null))
    .slice(0, MOST.bests);
  // Today is left out only for the sake of a comparison, which needs something in both periods.
  const isCompared = [0, 1].every((side) => compared.some((both) => (both.at(side)?.value ?? null) !== null));
  const start = min(histories, (history) => history.start) ?? today;
  const pauses = pausesOf(catalog, null).map(daysOfPause);
  const blank = trackersLogged
    .flatMap((count, index) => (count ? [] : range.from + index))
    .filter((day) => day >= start && day < today);
  const paused = blank.filter((day) => dayOffOn({ pauses }, day));
  const daysLogged = trackersLogged.filter(Boolean).length;

  return {
    range,
    entries: sum(counts.values()),
    daysLogged,
    daysOpen: daysLogged + blank.length - paused.length,
    daysPaused: paused.length,
    longestLogged: longestRun(trackersLogged.filter((_, index) => !paused.includes(range.from + index)).map(Boolean)),
    comparedDays: isCompared && range.to === today ? daysIn(spans[1]) : undefined,
    daysPausedBefore: isCompared
      ? countTo(spans[0].from, spans[0].to + 1).filter((day) => dayOffOn({ pauses }, day)).length
      : 0,
    comparisons: trackers.flatMap((tracker, index) =>
      isCompared
        ? comparisonOf(tracker, histories[index], compared[index][1], compared[index][0])
        : comparisonOf(tracker, histories[index], wholes[index][1]),
    ),
    habits,
    bests: await Promise.all(bests.map((best) => withDay(reader, best, range))),
    photos,
  };
}
