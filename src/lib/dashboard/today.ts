import { sum } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { isNeutral } from '@/lib/goals/judge';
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
    const { progress, verdict = 'off' } = overviews.get(id)?.today ?? {};
    return hidden || !progress || isNeutral(verdict) ? [] : progress;
  });
  return {
    entries: sum(trackers.filter(isLoggable), entriesOf),
    goals: goals.length,
    goalsMet: goals.filter(({ met }) => met).length,
  };
}
