import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { conversionFor, converted, memberIdsOf } from '@/lib/catalog/values';
import type { Timeline } from '@/lib/charts/timeline';
import { pairLedBy } from '@/lib/checkins/pairs';
import { groupBy } from '@/lib/collections';
import { goalKindOf, periodOf } from '@/lib/goals';
import type { DayHistory, LoggedDay } from '@/lib/goals/history';
import { judgeDay, type Judgement, type Verdict } from '@/lib/goals/judge';
import { daysOfPause, pausesOf, plansOf } from '@/lib/goals/plans';
import { blankDaysOf, hasFormula, kindOf, measureOf } from '@/lib/kinds';
import { dayOf, inRange, oneDay, type Day, type DayRange } from '@/lib/time/days';
import { rangeOf, splitRange, type Calendar } from '@/lib/time/periods';

import { convertedValue, dayColumn, fromEntries } from './entry-sql';
import { loadHistoryRange } from './history-range';
import { loadSeries } from './series';

type Plans = DayHistory['plans'];

/** Each tracker's first day: that of its creation, or of an earlier entry. */
export async function loadStarts(reader: Reader, trackers: readonly Tracker[]): Promise<Day[]> {
  const [{ firsts }] = await reader.sql.all<{ firsts: string }>(
    `SELECT json_group_object(value, (SELECT min(day) FROM day_totals WHERE tracker_id = value)) AS firsts
     FROM json_each(?)`,
    [JSON.stringify(memberIdsOf(trackers))],
  );
  const firstDays = JSON.parse(firsts) as Record<string, Day | null>;
  const starts: Day[] = [];
  for (const tracker of trackers) {
    const utcOffset = tracker.createdOffset ?? reader.clock.offsetAt(tracker.createdAt);
    const created = dayOf({ at: tracker.createdAt, utcOffset }, reader.catalog.dayStart);
    if (hasFormula(tracker)) starts.push((await loadHistoryRange(reader, [tracker], created)).from);
    else starts.push(Math.min(created, ...tracker.memberIds.map((id) => firstDays[id] ?? created)));
  }
  return starts;
}

/** The days that it takes to judge a range: whole goal periods, or all so far where a plan looks back without limit. */
function reachOf(plans: Plans, start: Day, range: DayRange, weekStart: number): DayRange {
  const spans = plans.map(({ goal }) => periodOf(goal) ?? 'day');
  const looksBack = plans.some(({ goal, schedule }) => (goal && !periodOf(goal)) || (schedule && 'every' in schedule));
  const first = looksBack ? start : Math.max(start, range.from);
  return {
    from: Math.min(...spans.map((span) => rangeOf(span, first, weekStart).from)),
    to: Math.max(...spans.map((span) => rangeOf(span, range.to, weekStart).to)),
  };
}

/** Reads stored totals as one JSON array for each unit, which is much faster than a row for each day. */
async function loadStoredDays(
  { sql, catalog }: Reader,
  wanted: readonly { tracker: Tracker; reach: DayRange }[],
): Promise<LoggedDay[][]> {
  const members = wanted.flatMap(({ tracker, reach }, place) =>
    tracker.memberIds.map((id) => [place, id, reach.from, reach.to]),
  );
  const rows = await sql.all<{
    place: number;
    trackerId: string;
    unitId: string | null;
    writtenAt: number;
    days: string;
  }>(
    `SELECT place, tracker_id AS trackerId, nullif(unit_id, '') AS unitId, written_since AS writtenAt,
       json_group_array(json_array(day, entries, count, sum)) AS days
     FROM (
       SELECT value ->> 0 AS place, value ->> 1 AS member, value ->> 2 AS first, value ->> 3 AS last
       FROM json_each(?) LIMIT -1
     ) CROSS JOIN day_totals
     WHERE tracker_id = member AND day BETWEEN first AND last GROUP BY place, tracker_id, unit_id, written_since`,
    [JSON.stringify(members)],
  );
  const found = wanted.map(() => new Map<Day, LoggedDay>());
  for (const row of rows) {
    const conversion = conversionFor(catalog, wanted[row.place].tracker, row);
    for (const [day, entries, count, sum] of JSON.parse(row.days) as number[][]) {
      const logged = found[row.place].get(day) ?? { day, entries: 0, count: 0, sum: 0 };
      found[row.place].set(day, logged);
      logged.entries += entries;
      if (!conversion) continue;
      logged.count += count;
      logged.sum += converted(sum, { scale: conversion.scale, offset: conversion.offset * count });
    }
  }
  return found.map((days) => [...days.values()].sort((a, b) => a.day - b.day));
}

/**
 * The stored sums say nothing of a formula's results, a meter's rises or entries that were logged as another kind, and
 * they would judge two times on either side of midnight as noon.
 */
const isDerived = (tracker: Tracker): boolean =>
  hasFormula(tracker) ||
  tracker.meter ||
  tracker.alsoReads !== null ||
  (kindOf(tracker).circular === true && tracker.goal !== null);

async function withAmounts(
  reader: Reader,
  tracker: Tracker,
  reach: DayRange,
  stored: LoggedDay[],
): Promise<LoggedDay[]> {
  const entriesOn = new Map(stored.map(({ day, entries }) => [day, entries]));
  const buckets = await loadSeries(reader, tracker, splitRange(reach, 'day', 0));
  return buckets.flatMap(({ from: day, value, totals: { count, sum } }) => {
    if (hasFormula(tracker)) return value === null ? [] : { day, entries: 1, count: 1, sum: value };
    return count > 0 || entriesOn.has(day) ? { day, entries: entriesOn.get(day) ?? 0, count, sum } : [];
  });
}

/** A target for a measurement goes by single readings, so the days that it may start or end on get theirs. */
async function addReadings(reader: Reader, tracker: Tracker, history: DayHistory, range: DayRange): Promise<void> {
  const starts = history.plans.flatMap(({ goal, from }) =>
    goal && !goalKindOf(goal).bounds ? (goal.since ?? from) : [],
  );
  if (history.measure !== 'average' || starts.length === 0) return;
  const edges = [...starts, range.from];
  const crowded = history.days.filter(({ day, count }, index, all) => {
    const around = { from: all[index - 1]?.day ?? -Infinity, to: all[index + 1]?.day ?? Infinity };
    return count > 1 && (inRange(day, range) || edges.some((edge) => inRange(edge, around)));
  });
  if (crowded.length === 0) return;
  const [reading, entries] = [await convertedValue(reader, tracker), fromEntries(reader, tracker)];
  const readings = await reader.sql.all<{ day: Day; reading: number }>(
    `SELECT ${dayColumn(reader.catalog.dayStart)} AS day, ${reading.sql} AS reading ${entries.sql}
       AND day ${IN_LIST} AND reading IS NOT NULL ORDER BY at, id`,
    [...reading.params, ...entries.params, JSON.stringify(crowded.map(({ day }) => day))],
  );
  const byDay = groupBy(readings, ({ day }) => day);
  for (const logged of crowded) {
    logged.first = byDay.get(logged.day)?.at(0)?.reading;
    logged.last = byDay.get(logged.day)?.at(-1)?.reading;
  }
}

/** For each tracker, in the same order, what `judgeDay` needs for any day of the range. */
export async function loadHistories(
  reader: Reader,
  trackers: readonly Tracker[],
  range: DayRange,
  weekStart: number,
): Promise<DayHistory[]> {
  if (trackers.length === 0) return [];
  const starts = await loadStarts(reader, trackers);
  const wanted = trackers.map((tracker, index) => {
    const plans = plansOf(reader.catalog, tracker);
    const inForce = plans.filter(({ from, to }) => from <= range.to && to >= range.from);
    return { tracker, plans, inForce, reach: reachOf(inForce, starts[index], range, weekStart) };
  });
  const stored = await loadStoredDays(reader, wanted);

  const histories: DayHistory[] = [];
  for (const [index, { tracker, plans, inForce, reach }] of wanted.entries()) {
    const history: DayHistory = {
      measure: measureOf(tracker),
      blank: blankDaysOf(tracker),
      start: starts[index],
      plans,
      pauses: pausesOf(reader.catalog, tracker).map(daysOfPause),
      days: isDerived(tracker) ? await withAmounts(reader, tracker, reach, stored[index]) : stored[index],
    };
    for (const span of new Set(hasFormula(tracker) ? inForce.map(({ goal }) => periodOf(goal)) : [])) {
      if (!span || span === 'day') continue;
      const results = await loadSeries(reader, tracker, splitRange(reach, span, weekStart));
      history.results = [...(history.results ?? []), ...results];
    }
    const pair = tracker.goal && pairLedBy(reader.catalog, tracker);
    if (pair?.notation === 'over' && pair.second.goal)
      [history.partner] = await loadHistories(reader, [pair.second], range, weekStart);
    await addReadings(reader, tracker, history, range);
    histories.push(history);
  }
  return histories;
}

/** One day's judgement for each tracker, in the same order. */
export async function loadJudgements(
  reader: Reader,
  trackers: readonly Tracker[],
  day: Day,
  calendar: Pick<Calendar, 'today' | 'weekStart'>,
): Promise<Judgement[]> {
  const histories = await loadHistories(reader, trackers, oneDay(day), calendar.weekStart);
  return histories.map((history) => judgeDay(history, day, calendar));
}

/** The verdict on each bucket of a timeline, where they are the periods that the tracker's goal is set for. */
export async function loadVerdicts(
  reader: Reader,
  tracker: Tracker,
  { span, ranges }: Timeline,
  calendar: Calendar,
): Promise<Verdict[] | undefined> {
  if (periodOf(tracker.goal) !== span) return undefined;
  const whole = { from: ranges[0].from, to: ranges[ranges.length - 1].to };
  const [history] = await loadHistories(reader, [tracker], whole, calendar.weekStart);
  return ranges.map(({ to }) => judgeDay(history, to, calendar).verdict);
}
