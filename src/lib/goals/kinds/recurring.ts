// What the goals that start again each day, week, month or year have in common.

import { range } from 'd3-array';

import { clamp } from '@/lib/numbers/clamp';
import type { Goal } from '@/lib/records';
import { daysIn, type Day, type DayRange } from '@/lib/time/days';

import { compareToGoal, isAbove, isWithin, type Bounds } from '../compare';
import { aggregateDays, dayOffOn, daysWithin, type DayHistory, type LoggedDay } from '../history';
import type { GoalKind, GoalQuery, Progress } from './types';

export const TIMES_UNIT_ID = 'time';

export function progressWithin(bounds: Bounds, goal: Goal, value: number | null): Progress {
  const reached = value !== null && compareToGoal(value, goal.value) >= 0;
  const share = goal.value > 0 && !reached ? clamp((value ?? 0) / goal.value, 0, 1) : Number(reached);
  return { goal, value, share, met: isWithin(bounds, value), over: isAbove(bounds, value) };
}

/** A yes/no goal counts days, unless it is for one day or asks for more than one a day. */
function amountOf({ history, goal, period }: GoalQuery, days: readonly LoggedDay[]): number | null {
  const length = daysIn(period);
  const countsDays = history.measure === 'yes' && length > 1 && goal.value <= length && days.length > 0;
  return countsDays ? days.filter(({ sum }) => sum > 0).length : aggregateDays(history, days);
}

/** The days of a period from the tracker's start on that are neither skipped nor paused. */
export const activeDays = (history: DayHistory, { from, to }: DayRange): Day[] =>
  range(Math.max(from, history.start), to + 1).filter((day) => !dayOffOn(history, day));

/** A period with days off is asked only for its share of the goal, and for nothing once half of it is off. */
export function isExcused(query: GoalQuery, bounds: Bounds, total: number | null): boolean {
  const { history, period } = query;
  const share = activeDays(history, period).length / daysIn(period);
  if (share === 1 || share <= 0.5) return share < 1;
  const active = daysWithin(history, period).filter(({ day }) => !dayOffOn(history, day));
  const amount = amountOf(query, active);
  if (history.measure === 'average') return isWithin(bounds, amount);
  // Nobody goes to the gym 2.6 times.
  const isWhole = history.measure !== 'sum' || query.goal.unitId === TIMES_UNIT_ID;
  const least = isWhole ? Math.floor(bounds.least * share) : bounds.least * share;
  return !isAbove(bounds, amount) && isWithin({ least, most: Infinity }, total);
}

/** How far a total is ahead of an even pace over the finished days. Whole numbers are never behind by a fraction. */
function leadOf({ history, goal, period, today }: GoalQuery, value: number): number {
  const days = activeDays(history, period);
  const expected = (goal.value * days.filter((day) => day < today).length) / (days.length || 1);
  return value - (Number.isInteger(goal.value) && Number.isInteger(value) ? Math.floor(expected) : expected);
}

export function recurring(boundsOf: (goal: Goal) => Bounds): Pick<GoalKind, 'suits' | 'bounds' | 'lines' | 'progress'> {
  return {
    suits: () => true,
    bounds: boundsOf,
    lines: (goal) => Object.values(boundsOf(goal)).filter(Number.isFinite),
    progress(query) {
      const { history, goal, period, today } = query;
      const result = history.results?.find(({ from, to }) => from === period.from && to === period.to);
      const days = daysWithin(history, { from: period.from, to: Math.min(period.to, today) });
      const progress = progressWithin(boundsOf(goal), goal, result ? result.value : amountOf(query, days));
      const isUnderWay = period.from < period.to && today <= period.to && !progress.met && !progress.over;
      const hasPace = isUnderWay && history.measure !== 'average' && boundsOf(goal).least > 0;
      return hasPace ? { ...progress, lead: leadOf(query, progress.value ?? 0) } : progress;
    },
  };
}
