import type { Tracker } from '@/lib/catalog/types';
import { goalKindOf, hasGoalField } from '@/lib/goals/kinds';
import type { GoalField } from '@/lib/goals/kinds/types';
import type { PlanApplies } from '@/lib/goals/plans';
import { takesTimes } from '@/lib/goals/schedule';
import { hasSetting, kindOf, measureOf } from '@/lib/kinds';
import type { Goal, TrackerSchedule } from '@/lib/records';
import type { Amount } from '@/lib/records/fields';
import { GOAL_DIRECTIONS, LONGEST_INTERVAL } from '@/lib/records/goals';
import type { Message } from '@/lib/text/problem';
import type { Day } from '@/lib/time/days';

export const TARGET_CHANGES = ['reach', 'lose', 'gain'] as const;

/** What the editor holds of a goal and a schedule, besides the goal's amount. It keeps the fields of every kind. */
export interface PlanValues {
  goalDirection: Goal['direction'];
  goalPer: Goal['per'];
  goalUpTo: string;
  goalChange: (typeof TARGET_CHANGES)[number];
  goalSince: Day | null;
  goalBy: Day | null;
  schedule: TrackerSchedule | null;
  /** The length of an interval, as it is typed. */
  every: string;
  planApplies?: PlanApplies;
}

const USUAL_INTERVAL = 2;

export function planValuesOf(
  goal: Omit<Goal, 'unitId'> | null | undefined,
  schedule: TrackerSchedule | null | undefined,
  text: (value: number) => string,
): PlanValues & { goal: string } {
  return {
    goal: goal && hasGoalField(goal, 'value') ? text(goal.relative ? Math.abs(goal.value) : goal.value) : '',
    goalDirection: goal?.direction ?? 'atLeast',
    goalPer: goal?.per ?? 'day',
    goalUpTo: goal?.upTo === undefined ? '' : text(goal.upTo),
    goalChange: !goal?.relative ? 'reach' : goal.value < 0 ? 'lose' : 'gain',
    goalSince: goal?.since ?? null,
    goalBy: goal?.by ?? null,
    schedule: schedule ?? null,
    every: String(schedule && 'every' in schedule ? schedule.every : USUAL_INTERVAL),
  };
}

type Measured = Pick<Tracker, 'kind' | 'aggregation'>;

/** The kinds of goal that a tracker can have. */
export const goalDirectionsFor = (tracker: Measured): Goal['direction'][] =>
  GOAL_DIRECTIONS.filter((direction) => {
    const { isForTimes, suits } = goalKindOf({ direction });
    return isForTimes === kindOf(tracker).circular && suits(measureOf(tracker));
  });

/** Only a measurement has a starting reading to lose or gain from. */
export const takesRelativeGoal = (tracker: Measured): boolean =>
  hasSetting(tracker, 'unit') && measureOf(tracker) === 'average';

/** The goal that the fields describe. `upTo` is in the unit of `amount`. */
export function goalFrom(
  values: PlanValues,
  tracker: Measured & Pick<Tracker, 'unitId'>,
  amount: Amount | null,
  upTo: number | null,
): Goal | null {
  const { goalDirection: direction, goalChange, goalSince, goalBy } = values;
  const has = (field: GoalField): boolean => hasGoalField({ direction }, field);
  const given = has('value') ? amount : { value: 0, unitId: tracker.unitId };
  if (!given || !goalDirectionsFor(tracker).includes(direction)) return null;
  const isRelative = has('relative') && goalChange !== 'reach' && takesRelativeGoal(tracker);
  return {
    ...given,
    direction,
    per: has('per') ? values.goalPer : 'day',
    ...(has('upTo') && upTo !== null && { upTo }),
    ...(isRelative && { relative: true, value: Math.abs(given.value) * (goalChange === 'lose' ? -1 : 1) }),
    ...(has('since') && goalSince !== null && { since: goalSince }),
    ...(has('by') && goalBy !== null && { by: goalBy }),
  };
}

export function scheduleFrom(
  { schedule, every: typed }: PlanValues,
  tracker: Measured,
): {
  schedule: TrackerSchedule | null;
  problem?: Message;
} {
  if (!schedule) return { schedule };
  if ('weekdays' in schedule)
    return { schedule: takesTimes(measureOf(tracker)) ? schedule : { weekdays: schedule.weekdays } };
  const every = Number(typed);
  return /^\d+$/.test(typed.trim()) && every >= 1 && every <= LONGEST_INTERVAL
    ? { schedule: { ...schedule, every } }
    : { schedule, problem: { key: 'goals.form.badInterval', params: { max: LONGEST_INTERVAL } } };
}
