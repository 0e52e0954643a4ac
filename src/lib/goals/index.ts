import type { Catalog, Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import type { Goal } from '@/lib/records';
import { shownAmount } from '@/lib/units/format';

import { mapGoal } from './amounts';
import { goalKindOf, isLimit } from './kinds';
import { progressWithin } from './kinds/recurring';
import type { Progress } from './kinds/types';

export { goalKindOf, hasGoalField, isLimit, isQuitting, periodOf } from './kinds';
export type { Progress };

/**
 * The tracker's goal in its present unit. A converted goal is met both by its exact amount and by the number that is
 * shown for it: 8 cups by 1,892.7 ml.
 */
export function goalOf(
  { units }: Pick<Catalog, 'units'>,
  { goal, unitId, decimals, aggregation }: Pick<Tracker, 'goal' | 'unitId' | 'decimals' | 'aggregation'>,
): Goal | null {
  if (!goal || amountIn({ units }, goal, unitId) === null) return null;
  const exact = mapGoal(goal, (amount) => ({ value: amountIn({ units }, amount, unitId) ?? amount.value, unitId }));
  if (exact.value === goal.value) return exact;
  const precision = decimals ?? (aggregation === 'sum' ? 'typed' : 'rounded');
  const both = (value: number): number[] => [value, shownAmount(value, units.get(unitId), precision) || value];
  return {
    ...exact,
    value: (isLimit(goal) ? Math.max : Math.min)(...both(exact.value)),
    ...(exact.upTo !== undefined && { upTo: Math.max(...both(exact.upTo)) }),
  };
}

/** How a goal that is set for a period would stand at some aggregate. */
export const progressToward = (goal: Goal, aggregate: number | null): Progress =>
  progressWithin(goalKindOf(goal).bounds!(goal), goal, aggregate);
