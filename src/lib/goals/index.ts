import type { Catalog, Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { shownNumber } from '@/lib/numbers/format';
import { compareValues } from '@/lib/numbers/precision';
import type { Goal } from '@/lib/records';
import { shownAmount } from '@/lib/units/format';

import { GOAL_KINDS } from './kinds';

export const isLimit = (goal: Goal): boolean => GOAL_KINDS[goal.direction].isLimit;

/**
 * The tracker's goal in its present unit. It applies to the tracker's aggregate over each `per`. A converted goal is
 * met both by its exact amount and by the number that is shown for it: 8 cups by 1,892.7 ml.
 */
export function goalOf(
  { units }: Pick<Catalog, 'units'>,
  { goal, unitId, decimals, aggregation }: Pick<Tracker, 'goal' | 'unitId' | 'decimals' | 'aggregation'>,
): Goal | null {
  const exact = amountIn({ units }, goal, unitId);
  if (!goal || exact === null) return null;
  const precision = decimals ?? (aggregation === 'sum' ? 'typed' : 'rounded');
  const shown = exact === goal.value ? exact : shownAmount(exact, units.get(unitId), precision) || exact;
  return { ...goal, value: isLimit(goal) ? Math.max(exact, shown) : Math.min(exact, shown), unitId };
}

/** The most that showing a number rounds off. */
const MOST_ROUNDING = 0.05;

/** Like `compareValues`, but a sum of converted entries that reads the same as the goal is equal to it. */
export function compareToGoal(aggregate: number, target: number): number {
  const readsAlike = Math.abs(aggregate - target) <= MOST_ROUNDING && shownNumber(aggregate) === shownNumber(target);
  return readsAlike ? 0 : compareValues(aggregate, target);
}

export const exceedsGoal = (goal: Goal, aggregate: number | null): boolean =>
  aggregate !== null && compareToGoal(aggregate, GOAL_KINDS[goal.direction].range(goal).most) > 0;

/** A blank is never zero, so a period with no entry meets no goal, not even an "at most". */
export function meetsGoal(goal: Goal, aggregate: number | null): boolean {
  if (aggregate === null || exceedsGoal(goal, aggregate)) return false;
  return compareToGoal(aggregate, GOAL_KINDS[goal.direction].range(goal).least) >= 0;
}
