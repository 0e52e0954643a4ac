import { sum } from 'd3-array';

import type { Catalog, Tracker } from '@/lib/catalog';
import { totalsOver } from '@/lib/charts/bucket-series';
import { rankedPicks } from '@/lib/charts/picks';
import { withPartner } from '@/lib/checkins/pairs';
import { operandsOf } from '@/lib/formulas/calculation';
import { dayOffOn, type DayHistory, type LoggedDay } from '@/lib/goals/history';
import { hasPicks, holdsText, kindOf } from '@/lib/kinds';
import type { Bucket } from '@/lib/stats/totals';
import type { Day } from '@/lib/time/days';

import type { Activity, DailySeries } from './judge';

/** A tracker, or one option or colour of it. */
export interface Thing {
  tracker: Tracker;
  pick?: string;
}

export type Variable = Thing & DailySeries;

/** Only the commonest picks are compared where there is no list of them, or where each is an outcome. */
const MOST_PICKS = { unlisted: 12, asOutcomes: 6 };

const thingsIn = (tracker: Tracker): number => (hasPicks(tracker) ? tracker.options.length || MOST_PICKS.unlisted : 1);

export const asOutcomes = (variables: readonly Variable[]): Variable[] => variables.slice(0, MOST_PICKS.asOutcomes);

/**
 * How many things a tracker could be compared with. It counts all of them, wherever the question is asked: trying
 * one pair after another is as likely to turn up a fluke as listing them.
 */
export const comparisonsFor = ({ trackers }: Catalog, outcome: Tracker): number =>
  Math.min(thingsIn(outcome), MOST_PICKS.asOutcomes) * Math.max(1, sum(trackers, thingsIn) - thingsIn(outcome));

/** A formula and its inputs, two formulas that share one, or the two numbers of one reading. */
export function shareEntries(catalog: Catalog, a: Tracker, b: Tracker): boolean {
  const sources = operandsOf(catalog, a).flatMap(({ tracker }) => withPartner(catalog, tracker));
  return operandsOf(catalog, b).some(({ tracker }) => sources.some(({ id }) => id === tracker.id));
}

/** Its days can't be told from their counts and sums. */
export const needsBuckets = (tracker: Tracker): boolean =>
  hasPicks(tracker) || tracker.meter || kindOf(tracker).circular === true;

function valueOf({ measure }: DayHistory, { count, sum: total }: LoggedDay): number | null {
  if (measure === 'count') return 1;
  if (count === 0) return null;
  return { yes: Number(total > 0), average: total / count, sum: total }[measure];
}

interface Days extends Activity {
  today: Day;
}

/** A tracker's number for each day, or one for each of its picks, the commonest first. */
export function variablesOf(
  tracker: Tracker,
  history: DayHistory,
  buckets: Bucket[] | undefined,
  { from, today, trackersLogged }: Days,
): Variable[] {
  const isAverage = history.measure === 'average';
  const blankIsNone = (history.blank === 'none' && !isAverage && !tracker.meter) || holdsText(tracker);
  const logged = trackersLogged.map(() => false);
  const values = trackersLogged.map((count, index): number | null => {
    const day = from + index;
    return blankIsNone && count > 0 && day >= history.start && dayOffOn(history, day) !== 'paused' ? 0 : null;
  });
  for (const day of history.days) {
    const index = day.day - from;
    if (index < 0 || index >= values.length) continue;
    const bucket = hasPicks(tracker) ? undefined : buckets?.[index];
    logged[index] = true;
    // A share of a meter's rise over several days says nothing of any one of them.
    values[index] = bucket ? (bucket.totals.estimated ? null : bucket.value) : valueOf(history, day);
  }
  // Today's total may still grow.
  if (!isAverage && today - from < values.length) values[today - from] = null;

  const variable = { tracker, values, logged, blankIsNone };
  if (!buckets || !hasPicks(tracker)) return [variable];
  return rankedPicks(totalsOver(buckets))
    .slice(0, thingsIn(tracker))
    .map(([pick]) => ({
      ...variable,
      pick,
      values: values.map((value, index) => value && Number(pick in buckets[index].totals.picks)),
    }));
}
