import { bisector, sum } from 'd3-array';

import type { Goal, TrackerSchedule } from '@/lib/records';
import type { Bucket, Measure } from '@/lib/stats/totals';
import { inRange, type Day, type DayRange } from '@/lib/time/days';

/** What is asked of a tracker. */
export interface Plan {
  goal: Goal | null;
  schedule: TrackerSchedule | null;
}

export type DayOff = 'paused' | 'skipped';

/** One day's entries, in the tracker's unit. */
export interface LoggedDay {
  day: Day;
  entries: number;
  /** The entries that have an amount. */
  count: number;
  sum: number;
  /** The day's first and last readings, where it has several and a target needs them. */
  first?: number;
  last?: number;
}

/** All that it takes to judge a tracker's days. */
export interface DayHistory {
  measure: Measure;
  /** What a day with no entry means. */
  blank: 'unknown' | 'none';
  /** The day it was created, or that of an earlier entry. */
  start: Day;
  /** Oldest first, covering all time, with goals in the tracker's present unit. */
  plans: (Plan & DayRange)[];
  pauses: (DayRange & { reason: DayOff })[];
  /** Oldest first. */
  days: LoggedDay[];
  /** A formula's result for each goal period, which doesn't follow from its days. */
  results?: Bucket[];
  /** The second number of a blood pressure, where both have a goal. */
  partner?: DayHistory;
}

const byDay = bisector(({ day }: LoggedDay) => day);

export const daysWithin = ({ days }: DayHistory, { from, to }: DayRange): LoggedDay[] =>
  days.slice(byDay.left(days, from), byDay.right(days, to));

export function loggedOn({ days }: DayHistory, day: Day): LoggedDay | undefined {
  const found = days.at(byDay.left(days, day));
  return found?.day === day ? found : undefined;
}

/** The latest logged day before `day` that passes a test. */
export function lastBefore({ days }: DayHistory, day: Day, test: (one: LoggedDay) => boolean): LoggedDay | undefined {
  for (let index = byDay.left(days, day) - 1; index >= 0; index--) if (test(days[index])) return days[index];
  return undefined;
}

/** How far back from `day` every day was logged and passes a test. */
export function runStart({ days }: DayHistory, day: Day, test: (one: LoggedDay) => boolean): Day {
  let first = day;
  for (let index = byDay.left(days, day) - 1; days[index]?.day === first - 1 && test(days[index]); index--) first--;
  return first;
}

export const planOn = ({ plans }: Pick<DayHistory, 'plans'>, day: Day): Plan & DayRange =>
  plans.find(({ to }) => day <= to)!;

export const dayOffOn = ({ pauses }: Pick<DayHistory, 'pauses'>, day: Day): DayOff | null =>
  pauses.find((pause) => inRange(day, pause))?.reason ?? null;

/** What some days come to. With no amount among them, that is zero only where a blank day means none. */
export function aggregateDays({ measure, blank }: DayHistory, days: readonly LoggedDay[]): number | null {
  const count = sum(days, (one) => (measure === 'count' ? one.entries : one.count));
  if (count === 0) return blank === 'none' && measure !== 'average' ? 0 : null;
  if (measure === 'count') return count;
  return sum(days, (one) => one.sum) / (measure === 'average' ? count : 1);
}
