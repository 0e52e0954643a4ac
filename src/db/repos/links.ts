import { range as countTo } from 'd3-array';

import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { pacer } from '@/lib/async/pacer';
import type { Tracker } from '@/lib/catalog';
import { memberIdsOf } from '@/lib/catalog/values';
import { isLoggable } from '@/lib/kinds';
import { judgeAll, listLinks, type JudgedLink, type LinkList } from '@/lib/links';
import type { Activity } from '@/lib/links/judge';
import {
  asOutcomes,
  comparisonsFor,
  needsBuckets,
  shareEntries,
  variablesOf,
  type Variable,
} from '@/lib/links/variables';
import type { DayRange } from '@/lib/time/days';
import { overlap, splitRange, type Calendar } from '@/lib/time/periods';
import { trackersOnShow } from '@/lib/trackers/groups';

import { loadHistories } from './day-history';
import { loadHistoryRange } from './history-range';
import { loadManySeries } from './series';

/** What a source fills in by itself is no sign that the user was there. */
export async function loadActivity(
  { sql }: Reader,
  trackers: readonly Tracker[],
  { from, to }: DayRange,
): Promise<Activity> {
  const [{ counts }] = await sql.all<{ counts: string }>(
    `SELECT json_group_object(day, logged) AS counts FROM (
       SELECT day, count(DISTINCT tracker_id) AS logged FROM day_totals
       WHERE tracker_id ${IN_LIST} AND day BETWEEN ? AND ? GROUP BY day)`,
    [JSON.stringify(memberIdsOf(trackers.filter(isLoggable))), from, to],
  );
  const byDay = JSON.parse(counts) as Record<number, number | undefined>;
  return { from, trackersLogged: countTo(from, to + 1).map((day) => byDay[day] ?? 0) };
}

/** Judges each factor against the outcome, and counts the outcome's days. */
async function loadJudged(
  reader: Reader,
  factors: readonly Tracker[],
  outcome: Tracker,
  wanted: DayRange,
  { today, weekStart }: Calendar,
): Promise<{ days: number; judged: JudgedLink[][] }> {
  const { from: first } = await loadHistoryRange(reader, [outcome, ...factors], today);
  const range = overlap(wanted, { from: first, to: today });
  if (range.from > range.to) return { days: 0, judged: [] };
  const trackers = [outcome, ...factors];
  const detailed = trackers.filter(needsBuckets);
  const [activity, histories, series] = await Promise.all([
    loadActivity(reader, reader.catalog.trackers, range),
    loadHistories(reader, trackers, range, weekStart),
    loadManySeries(reader, detailed, detailed.length > 0 ? splitRange(range, 'day', weekStart) : []),
  ]);
  const variablesAt = (index: number): Variable[] =>
    variablesOf(trackers[index], histories[index], series[detailed.indexOf(trackers[index])], { ...activity, today });

  const outcomes = asOutcomes(variablesAt(0));
  const comparisons = comparisonsFor(reader.catalog, outcome);
  const pace = pacer();
  const judged: JudgedLink[][] = [];
  for (let index = 1; index < trackers.length; index++) {
    judged.push(judgeAll(activity, variablesAt(index), outcomes, comparisons));
    await pace();
  }
  return { days: outcomes.at(0)?.values.filter((value) => value !== null).length ?? 0, judged };
}

export async function loadLinksBetween(
  reader: Reader,
  factor: Tracker,
  outcome: Tracker,
  range: DayRange,
  calendar: Calendar,
): Promise<JudgedLink[]> {
  return (await loadJudged(reader, [factor], outcome, range, calendar)).judged.flat();
}

/** What goes with a tracker, among the others that are on show. */
export async function loadLinks(
  reader: Reader,
  outcome: Tracker,
  range: DayRange,
  calendar: Calendar,
  showHidden: boolean,
): Promise<LinkList> {
  const { catalog } = reader;
  const others = trackersOnShow(catalog, showHidden).filter(
    (other) => other.id !== outcome.id && !shareEntries(catalog, outcome, other),
  );
  const { days, judged } = await loadJudged(reader, others, outcome, range, calendar);
  return listLinks(days, judged);
}
