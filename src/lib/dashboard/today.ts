import { sum } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { isJudgedByGoal } from '@/lib/goals/agenda';
import { isLoggable } from '@/lib/kinds';
import type { Overview } from '@/lib/trackers/overview';

interface Today {
  entries: number;
  goals: number;
  goalsMet: number;
}

/** Entries count as they do for the logging streak. A hidden tracker's goal is out of sight, so it isn't counted. */
export function tallyToday(trackers: readonly Tracker[], overviews: ReadonlyMap<string, Overview>): Today {
  const entriesOf = ({ id }: Tracker): number => overviews.get(id)?.buckets.at(-1)?.totals.entries ?? 0;
  const goals = trackers.flatMap(({ id, hidden }) => {
    const today = overviews.get(id)?.today;
    return !hidden && today?.progress && isJudgedByGoal(today) ? today.progress : [];
  });
  return {
    entries: sum(trackers.filter(isLoggable), entriesOf),
    goals: goals.length,
    goalsMet: goals.filter(({ met }) => met).length,
  };
}
