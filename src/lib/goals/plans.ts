import { dequal } from 'dequal';

import type { Catalog, Tracker } from '@/lib/catalog';
import type { Stored } from '@/lib/records';
import { ALL_DAYS, type Day } from '@/lib/time/days';

import { goalOf } from '.';
import type { DayHistory, Plan } from './history';

export type Pause = Stored<'pause'>;

/** Every plan that a tracker has had, with the days that it held for. The first reaches back without end. */
export function plansOf(catalog: Pick<Catalog, 'units'>, tracker: Tracker): DayHistory['plans'] {
  const all = [...(tracker.pastPlans ?? []), { goal: tracker.goal, schedule: tracker.schedule, until: ALL_DAYS.to }];
  return all.map(({ goal, schedule, until }, index) => ({
    from: index === 0 ? ALL_DAYS.from : all[index - 1].until + 1,
    to: until,
    goal: goalOf(catalog, { ...tracker, goal }),
    schedule,
  }));
}

/** Which days a new goal or schedule judges. */
export type PlanApplies = 'fromToday' | 'always';

/** A tracker's first goal or schedule also judges its past, since there is no other to judge it by. */
export const usuallyApplies = ({ goal, schedule, pastPlans }: Tracker): PlanApplies =>
  (goal ?? schedule ?? pastPlans) ? 'fromToday' : 'always';

export const isSamePlan = (a: Plan, b: Plan): boolean => dequal([a.goal, a.schedule], [b.goal, b.schedule]);

/** A tracker's past plans once its present one ends with yesterday. One that only began today leaves no trace. */
export function withPlanEnded(
  { goal, schedule, pastPlans }: Pick<Tracker, 'goal' | 'schedule' | 'pastPlans'>,
  today: Day,
): Tracker['pastPlans'] {
  if (pastPlans?.some(({ until }) => until >= today - 1)) return pastPlans;
  return [...(pastPlans ?? []), { until: today - 1, goal, schedule }];
}

export const daysOfPause = ({ from, to, reason }: Pause): DayHistory['pauses'][number] => ({
  from,
  to: to ?? ALL_DAYS.to,
  reason,
});

/** The pauses and skips that hold for a tracker, or with null just those for every tracker. Pauses come first. */
export function pausesOf({ records }: Catalog, tracker: Tracker | null): Pause[] {
  const holds = ({ trackerId }: Pause): boolean => trackerId === null || !!tracker?.memberIds.includes(trackerId);
  return [...records.pause.values()]
    .filter((pause) => pause.deletedAt === null && holds(pause))
    .sort((a, b) => Number(a.reason === 'skipped') - Number(b.reason === 'skipped') || a.from - b.from);
}
