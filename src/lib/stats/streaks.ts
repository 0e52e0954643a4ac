import type { Catalog, Tracker } from '@/lib/catalog';
import { exceedsGoal, goalOf, meetsGoal } from '@/lib/goals';
import { measureOf } from '@/lib/kinds';
import type { Goal } from '@/lib/records';
import { inRange, type Day, type DayRange } from '@/lib/time/days';

import type { Bucket } from './totals';

/** What keeps a streak going: a yes, a goal met, or any entry. */
export type StreakBasis = 'yes' | 'goal' | 'logged';

export interface Run extends DayRange {
  /** In days, weeks or months. */
  length: number;
}

export interface Streak {
  basis: StreakBasis;
  span: Goal['per'];
  current: number;
  best: number;
  /** Oldest first. */
  runs: Run[];
}

interface StreakRule extends Pick<Streak, 'basis' | 'span'> {
  isKept(value: number | null): boolean;
  /** Whether the unfinished day, week or month is already lost. */
  isLost(value: number | null): boolean;
}

/** The streaks that a tracker has, its usual one first. Null stands for all trackers together. */
export function streakBasesFor(catalog: Catalog, tracker: Tracker | null): StreakBasis[] {
  const bases: StreakBasis[] = [];
  if (tracker && goalOf(catalog, tracker)) bases.push('goal');
  if (tracker && measureOf(tracker) === 'yes') bases.unshift('yes');
  return [...bases, 'logged'];
}

export function streakRule(catalog: Catalog, tracker: Tracker | null, basis: StreakBasis): StreakRule {
  const goal = basis === 'goal' && tracker && goalOf(catalog, tracker);
  if (goal) {
    // An average can come back down.
    const isLost: StreakRule['isLost'] = (value) => measureOf(tracker) !== 'average' && exceedsGoal(goal, value);
    return { basis, span: goal.per, isKept: (value) => meetsGoal(goal, value), isLost };
  }
  if (basis === 'yes') return { basis, span: 'day', isKept: Boolean, isLost: (value) => value === 0 };
  return { basis: 'logged', span: 'day', isKept: (value) => value !== null, isLost: () => false };
}

/** The buckets are in order, blank ones may be left out, and none is after `present`, the one that holds today. */
export function streakOf(rule: StreakRule, buckets: readonly Omit<Bucket, 'totals'>[], present: DayRange): Streak {
  const runs: Run[] = [];
  for (const { from, to, value } of buckets) {
    if (!rule.isKept(value)) continue;
    const run = runs.at(-1);
    if (run?.to === from - 1) Object.assign(run, { to, length: run.length + 1 });
    else runs.push({ from, to, length: 1 });
  }
  const [lastRun, lastBucket] = [runs.at(-1), buckets.at(-1)];
  const lost = lastBucket?.from === present.from && rule.isLost(lastBucket.value);
  const current = lastRun && lastRun.to >= present.from - 1 && !lost ? lastRun.length : 0;
  const best = runs.reduce((longest, { length }) => Math.max(longest, length), 0);
  return { basis: rule.basis, span: rule.span, current, best, runs };
}

export const isInRun = ({ runs }: Streak, day: Day): boolean => runs.some((run) => inRange(day, run));
