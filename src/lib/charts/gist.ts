import { extent } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { describeAggregate, describeEntry, numberParts } from '@/lib/entries/describe';
import { hasFormula, hasPicks, holdsText, kindOf, measureOf } from '@/lib/kinds';
import { bucketParts } from '@/lib/stats/bucket-parts';
import { aggregateOf, type Bucket } from '@/lib/stats/totals';
import { joinParts } from '@/lib/units/format';

import { totalsOver } from './bucket-series';
import type { ChartContext } from './model';
import { pickName, rankedPicks } from './picks';
import type { BucketSpan } from './timeline';
import { blankOf } from './words';

function overallOf(context: ChartContext, tracker: Tracker, buckets: readonly Bucket[], span: BucketSpan): string {
  const { t } = context;
  const totals = totalsOver(buckets);
  const { wording, entryParts = numberParts } = kindOf(tracker);
  if (holdsText(tracker)) return t('common.entries', { count: totals.entries });
  if (measureOf(tracker) === 'yes') return t('charts.yesAndNo', { yes: totals.sum, no: totals.count - totals.sum });
  if (hasPicks(tracker)) {
    const commonest = rankedPicks(totals).filter(([, count], _, [[, most]]) => count === most);
    return t('charts.mostOften', { label: commonest.map(([pick]) => pickName(t, tracker, pick)).join(', ') });
  }
  if (measureOf(tracker) === 'average' && !hasFormula(tracker)) {
    const [min, max] = [totals.min!, totals.max!].map((end) => joinParts(entryParts(context, tracker, end)));
    return t('charts.gist.extremes', { min, max, context: wording });
  }
  const [min, max] = extent(buckets, ({ value }) => value).map((end) => describeAggregate(context, tracker, end!));
  if (hasFormula(tracker)) return t('charts.gist.extremes', { min, max });
  const total = joinParts(bucketParts(context, tracker, { totals, value: aggregateOf(tracker, totals) }));
  return t(`charts.gist.totals.${span}`, { total, min, max });
}

/**
 * "Minimum 72.3 kg, maximum 73.9 kg, latest 72.4 kg". These are of entries, as are the figures beside the chart. Where
 * they are of bars, the words say so.
 */
export function gistOf(context: ChartContext, tracker: Tracker, buckets: readonly Bucket[], span: BucketSpan): string {
  if (buckets.every(({ value }) => value === null)) return blankOf(context, tracker);
  const overall = overallOf(context, tracker, buckets, span);
  const entry = buckets.find(({ latest }) => latest)?.latest;
  const result =
    hasFormula(tracker) && buckets.filter(({ from, value }) => value !== null && from <= context.calendar.today).at(-1);
  const latest = result
    ? describeAggregate(context, tracker, result.value)
    : entry && describeEntry(context, tracker, entry);
  if (!latest || holdsText(tracker)) return overall;
  const wording = measureOf(tracker) === 'sum' && !result ? 'entry' : kindOf(tracker).wording;
  return context.t('charts.gist.latest', { overall, latest, context: wording });
}

/** One gist after another, each with its tracker's name. `sides` has the buckets of each. */
export const gistOfEach = (
  context: ChartContext,
  trackers: readonly Tracker[],
  sides: readonly Bucket[][],
  span: BucketSpan,
): string =>
  trackers.map((tracker, side) => `${tracker.name}: ${gistOf(context, tracker, sides[side], span)}`).join('. ');
