import { median } from 'd3-array';

import type { Catalog, Tracker } from '@/lib/catalog';
import { goalKindOf } from '@/lib/goals';
import { planOn, type Plan } from '@/lib/goals/history';
import { plansOf } from '@/lib/goals/plans';
import { isDaily } from '@/lib/goals/schedule';
import { kindOf, measureOf } from '@/lib/kinds';
import type { Bucket } from '@/lib/stats/totals';
import { daysIn, type DayRange } from '@/lib/time/days';
import { beside } from '@/lib/time/time-of-day';

import type { BucketSpan, Timeline } from './timeline';

/** A total's goal is multiplied for longer buckets, but never divided for shorter ones. */
function periodsIn({ goal, schedule }: Plan, span: BucketSpan, range: DayRange): number | undefined {
  if (goal?.per === span) return 1;
  if (goal?.per === 'day' && (!schedule || isDaily(schedule))) return daysIn(range);
  return goal?.per === 'month' && span === 'year' ? 12 : undefined;
}

/** For each bucket, the values at which the goal of its time is drawn. Undefined where there are none at all. */
export function goalLines(
  catalog: Catalog,
  tracker: Tracker,
  { span, ranges }: Timeline,
  buckets: readonly Bucket[],
): number[][] | undefined {
  const [plans, measure] = [plansOf(catalog, tracker), measureOf(tracker)];
  // Times of day are charted whole days from their value, so that a night isn't cut at midnight.
  const centre = kindOf(tracker).circular && median(buckets, ({ value }) => value);
  const lines = ranges.map((range) => {
    const plan = planOn({ plans }, range.to);
    const times = measure === 'average' ? 1 : periodsIn(plan, span, range);
    return plan.goal && times
      ? goalKindOf(plan.goal)
          .lines(plan.goal, measure)
          .map((value) => (centre ? beside(centre, value) : value * times))
      : [];
  });
  return lines.some(({ length }) => length > 0) ? lines : undefined;
}
