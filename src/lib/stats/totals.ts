import type { Tracker } from '@/lib/catalog';
import { measureOf } from '@/lib/kinds';
import { withoutCancellation } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import type { Day, DayRange } from '@/lib/time/days';

/** What some entries add up to, in the tracker's unit. */
export interface Totals {
  entries: number;
  /** Entries with a number that counts: not a meter's baseline, and not in a unit that doesn't convert. */
  count: number;
  sum: number;
  min: number | null;
  max: number | null;
  /** Entries left out because their unit doesn't convert. */
  unconverted: number;
  /** Entries by option id or by colour. */
  picks: Record<string, number>;
  /** It holds a share of a meter's rise that reaches beyond it. */
  estimated?: boolean;
}

export interface DayTotals extends Totals {
  day: Day;
}

export const noTotals = (): Totals => ({
  entries: 0,
  count: 0,
  sum: 0,
  min: null,
  max: null,
  unconverted: 0,
  picks: {},
});

export function addTotals(into: Totals, more: Totals): void {
  into.entries += more.entries;
  into.count += more.count;
  into.sum += more.sum;
  into.unconverted += more.unconverted;
  if (more.estimated) into.estimated = true;
  if (more.min !== null) into.min = Math.min(into.min ?? more.min, more.min);
  if (more.max !== null) into.max = Math.max(into.max ?? more.max, more.max);
  for (const pick in more.picks) into.picks[pick] = (into.picks[pick] ?? 0) + more.picks[pick];
}

/** Null where nothing counts: a blank is never zero. */
export function sumOf({ count, sum, min, max }: Totals): number | null {
  if (count === 0) return null;
  const mixedSigns = min !== null && max !== null && min < 0 && max > 0;
  return mixedSigns ? withoutCancellation(sum, Math.max(-min, max)) : sum;
}

export function averageOf(totals: Totals): number | null {
  const sum = sumOf(totals);
  return sum === null ? null : sum / totals.count;
}

/** How entries become one number: their sum, their average, how many there are, or how many say yes. */
export type Measure = 'sum' | 'average' | 'count' | 'yes';

/** The number that a chart or formula takes from these totals, or null for a gap. */
export function aggregateOf(tracker: Pick<Tracker, 'kind' | 'aggregation'>, totals: Totals): number | null {
  const measure = measureOf(tracker);
  if (measure === 'count') return totals.entries || null;
  return measure === 'average' ? averageOf(totals) : sumOf(totals);
}

export interface Bucket extends DayRange {
  totals: Totals;
  /** The tracker's aggregate, or null for a gap. */
  value: number | null;
  /** The last entry of a chart, on the bucket that holds it. */
  latest?: Entry;
  /** For the first tracker of a pair, the second one's bucket. */
  partner?: Bucket & { sharesAxis: boolean };
}

/** Both lists are in order of time, and the ranges don't overlap. */
export function intoBuckets(
  tracker: Pick<Tracker, 'kind' | 'aggregation'>,
  days: readonly DayTotals[],
  ranges: readonly DayRange[],
): Bucket[] {
  let next = 0;
  return ranges.map(({ from, to }) => {
    const totals = noTotals();
    for (; next < days.length && days[next].day <= to; next++)
      if (days[next].day >= from) addTotals(totals, days[next]);
    return { from, to, totals, value: aggregateOf(tracker, totals) };
  });
}
