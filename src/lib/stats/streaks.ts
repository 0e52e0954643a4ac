import { range, sum } from 'd3-array';

import type { Catalog, Tracker } from '@/lib/catalog';
import { goalKindOf, goalOf, isQuitting, periodOf } from '@/lib/goals';
import { isDoneOn } from '@/lib/goals/due';
import { dayOffOn, planOn, runStart, type DayHistory } from '@/lib/goals/history';
import { isNeutral, judgeDay, timesDue, type AskedDay } from '@/lib/goals/judge';
import { DAILY, isAsNeeded, isDaily, scheduleOf } from '@/lib/goals/schedule';
import { measureOf } from '@/lib/kinds';
import type { Goal } from '@/lib/records';
import { inRange, type Day, type DayRange } from '@/lib/time/days';
import { rangeOf, splitRange, type Calendar } from '@/lib/time/periods';

/** What keeps a streak going: a goal met, a yes, or any entry. */
export type StreakBasis = 'goal' | 'yes' | 'logged';

export interface Run extends DayRange {
  /** How many of the streak's spans counted. Days off in between add nothing. */
  length: number;
}

export interface Streak {
  basis: StreakBasis;
  span: Goal['per'];
  /** What its length is told in: its span, the times that something was due, or days free. */
  unit: Goal['per'] | 'time' | 'free';
  current: number;
  best: number;
  /** Oldest first, as are the next two. */
  runs: Run[];
  /** The days that counted. */
  kept: DayRange[];
  /** The days that were missed or are still open. Nothing was asked of a day that is in neither list. */
  unkept: DayRange[];
  /** For each day on which a chore was overdue, the day that it fell due. */
  overdue: Partial<Record<Day, Day>>;
}

/** The streaks that a tracker has, its usual one first. Null stands for all trackers together. */
export function streakBasesFor(catalog: Catalog, tracker: Tracker | null): StreakBasis[] {
  const goal = tracker && goalOf(catalog, tracker);
  if (isQuitting({ goal })) return ['goal'];
  const bases: StreakBasis[] = goal && goalKindOf(goal).bounds ? ['goal'] : [];
  if (tracker && measureOf(tracker) === 'yes') bases.push('yes');
  return [...bases, 'logged'];
}

/** Without its goals, a history asks only for a yes or an entry on each scheduled day. */
function onBasis(history: DayHistory, basis: StreakBasis): DayHistory {
  if (basis === 'goal') return history;
  const plans = history.plans.map(({ schedule, ...plan }) => ({
    ...plan,
    goal: null,
    schedule: schedule && !isAsNeeded(schedule) ? schedule : DAILY,
  }));
  return { ...history, plans, measure: basis === 'yes' ? 'yes' : 'count' };
}

/** Adds days to a list that is being built from the latest back. */
function addEarlier(ranges: DayRange[], { from, to }: DayRange): void {
  const earliest = ranges.at(-1);
  if (earliest?.from === to + 1) earliest.from = from;
  else ranges.push({ from, to });
}

/** With no goal and no days of rest, one done day counts like the next, so years of them need only one judgement. */
function countsBackTo(history: DayHistory, day: Day, earliest: Day): Day {
  const plan = planOn(history, day);
  if (plan.goal || !isDaily(scheduleOf(plan, history.measure))) return day;
  const from = Math.max(plan.from, earliest);
  return runStart(history, day, (one) => one.day >= from && isDoneOn(history, one) && !dayOffOn(history, one.day));
}

/** How many days, weeks, months or years some ranges touch. */
function spansIn(ranges: readonly DayRange[], span: Goal['per'], weekStart: number): number {
  if (span === 'day') return sum(ranges, ({ from, to }) => Math.max(0, to - from + 1));
  const parts = ranges.flatMap((days) => splitRange(days, span, weekStart));
  return new Set(parts.map(({ from }) => rangeOf(span, from, weekStart).from)).size;
}

/** Judges every period from today back. A streak that began under a goal with another period is told in today's. */
export function streakOf(given: DayHistory, basis: StreakBasis, calendar: Calendar): Streak {
  const history = onBasis(given, basis);
  const plan = planOn(history, calendar.today);
  const span = periodOf(plan.goal) ?? 'day';
  const [kept, unkept]: DayRange[][] = [[], []];
  const stretches: DayRange[][] = [[]];
  const overdue: Streak['overdue'] = {};
  // What counted before quitting, such as a yes, is no day free.
  const first = isQuitting(plan) ? (plan.goal?.since ?? Math.max(plan.from, history.start)) : history.start;
  for (let day = calendar.today; day >= first;) {
    const { period, verdict, counts, fellDue } = judgeDay(history, day, calendar);
    const days = { from: counts ? Math.min(period.from, countsBackTo(history, day, first)) : period.from, to: day };
    if (counts) for (const list of [kept, stretches[stretches.length - 1]]) addEarlier(list, days);
    else if (!isNeutral(verdict) && (verdict === 'missed' || !isQuitting(plan))) addEarlier(unkept, days);
    if (fellDue < day) overdue[day] = fellDue;
    if (verdict === 'missed') stretches.push([]);
    day = days.from - 1;
  }

  const runs = stretches
    .filter((ranges) => ranges.length > 0)
    .map((ranges) => ({
      from: ranges[ranges.length - 1].from,
      to: ranges[0].to,
      length: spansIn(ranges, span, calendar.weekStart),
    }));
  const isEveryDay = span !== 'day' || isDaily(scheduleOf(plan, history.measure));
  return {
    basis,
    span,
    unit: isQuitting(plan) ? 'free' : isEveryDay ? span : 'time',
    current: stretches[0].length > 0 ? runs[0].length : 0,
    best: runs.reduce((longest, { length }) => Math.max(longest, length), 0),
    runs: runs.reverse(),
    kept: kept.reverse(),
    unkept: unkept.reverse(),
    overdue,
  };
}

export function markOn({ kept, unkept }: Streak, day: Day): 'kept' | 'unkept' | 'off' {
  const holds = (days: DayRange): boolean => inRange(day, days);
  return kept.some(holds) ? 'kept' : unkept.some(holds) ? 'unkept' : 'off';
}

export interface Tally {
  kept: number;
  /** The spans of which something was asked. */
  of: number;
}

/** "4 of 8": how many of a streak's spans were kept within some days. */
export function tallyOf({ kept, unkept, span, overdue }: Streak, within: DayRange, weekStart: number): Tally {
  const inside = (ranges: DayRange[]): DayRange[] =>
    ranges.map(({ from, to }) => ({ from: Math.max(from, within.from), to: Math.min(to, within.to) }));
  const asked = (ranges: DayRange[], isKept: boolean): AskedDay[] =>
    inside(ranges).flatMap(({ from, to }) =>
      range(from, to + 1).map((day) => ({ fellDue: overdue[day] ?? day, isKept })),
    );
  return {
    kept: spansIn(inside(kept), span, weekStart),
    of:
      span === 'day'
        ? timesDue([...asked(kept, true), ...asked(unkept, false)], within.from)
        : spansIn(inside([...kept, ...unkept]), span, weekStart),
  };
}
