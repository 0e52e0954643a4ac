import type { Catalog, Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { compareValues } from '@/lib/numbers/precision';
import type { Goal } from '@/lib/records';

/** The tracker's goal in its present unit. It applies to the tracker's aggregate over each `per`. */
export function goalOf(catalog: Pick<Catalog, 'units'>, tracker: Pick<Tracker, 'goal' | 'unitId'>): Goal | null {
  const value = amountIn(catalog, tracker.goal, tracker.unitId);
  return tracker.goal && value !== null ? { ...tracker.goal, value, unitId: tracker.unitId } : null;
}

/** A blank is never zero, so a period with no entry meets no goal, not even an "at most". */
export function meetsGoal(goal: Goal, aggregate: number | null): boolean {
  if (aggregate === null) return false;
  const comparison = compareValues(aggregate, goal.value);
  return goal.direction === 'atLeast' ? comparison >= 0 : comparison <= 0;
}
