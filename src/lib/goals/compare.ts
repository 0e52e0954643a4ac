import { shownNumber } from '@/lib/numbers/format';
import { compareValues } from '@/lib/numbers/precision';

/** The aggregates that meet a goal, both ends included. */
export interface Bounds {
  least: number;
  most: number;
}

/** The most that showing a number rounds off. */
const MOST_ROUNDING = 0.05;

/** Like `compareValues`, but a sum of converted entries that reads the same as the goal is equal to it. */
export function compareToGoal(aggregate: number, target: number): number {
  if (aggregate === target) return 0;
  if (!Number.isFinite(target)) return -Math.sign(target);
  const readsAlike = Math.abs(aggregate - target) <= MOST_ROUNDING && shownNumber(aggregate) === shownNumber(target);
  return readsAlike ? 0 : compareValues(aggregate, target);
}

export const isAbove = ({ most }: Bounds, aggregate: number | null): boolean =>
  aggregate !== null && compareToGoal(aggregate, most) > 0;

/** An unknown amount meets no goal, not even a limit. */
export const isWithin = (bounds: Bounds, aggregate: number | null): boolean =>
  aggregate !== null && !isAbove(bounds, aggregate) && compareToGoal(aggregate, bounds.least) >= 0;
