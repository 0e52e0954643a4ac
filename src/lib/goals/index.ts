import type { Catalog, Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { compareValues } from '@/lib/numbers/precision';
import type { Goal } from '@/lib/records';

import { GOAL_KINDS } from './kinds';

/** The tracker's goal in its present unit. It applies to the tracker's aggregate over each `per`. */
export function goalOf(catalog: Pick<Catalog, 'units'>, tracker: Pick<Tracker, 'goal' | 'unitId'>): Goal | null {
  const value = amountIn(catalog, tracker.goal, tracker.unitId);
  return tracker.goal && value !== null ? { ...tracker.goal, value, unitId: tracker.unitId } : null;
}

export const isLimit = (goal: Goal): boolean => GOAL_KINDS[goal.direction].isLimit;

export const exceedsGoal = (goal: Goal, aggregate: number | null): boolean =>
  aggregate !== null && compareValues(aggregate, GOAL_KINDS[goal.direction].range(goal).most) > 0;

/** A blank is never zero, so a period with no entry meets no goal, not even an "at most". */
export function meetsGoal(goal: Goal, aggregate: number | null): boolean {
  if (aggregate === null || exceedsGoal(goal, aggregate)) return false;
  return compareValues(aggregate, GOAL_KINDS[goal.direction].range(goal).least) >= 0;
}
