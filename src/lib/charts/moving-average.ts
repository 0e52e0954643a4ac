import { range, sum } from 'd3-array';

import type { Catalog } from '@/lib/catalog';
import { pairLedBy } from '@/lib/checkins/pairs';
import { measureOf } from '@/lib/kinds';
import { bucketParts } from '@/lib/stats/bucket-parts';
import { noTotals, type Bucket } from '@/lib/stats/totals';
import type { DayRange } from '@/lib/time/days';
import { rangeOf } from '@/lib/time/periods';
import { joinParts } from '@/lib/units/format';

import type { ChartContext, ChartModel, ChartRequest } from './model';
import type { Series } from './series-marks';
import type { BucketSpan, Timeline } from './timeline';
import type { TrendData } from './trend';

/** How many buckets are averaged. */
const WINDOWS: Record<BucketSpan, number> = { day: 7, week: 4, month: 3, year: 3 };

export const canSmooth = (catalog: Catalog, { type, trackers, split }: ChartRequest): boolean =>
  type === 'trend' &&
  !split &&
  measureOf(trackers[0]) === 'average' &&
  pairLedBy(catalog, trackers[0])?.notation !== 'times';

/** The buckets before a timeline that its first averages reach back into. */
export const leadInOf = ({ span, ranges }: Timeline, weekStart: number): DayRange[] =>
  range(1 - WINDOWS[span], 0).map((shift) => rangeOf(span, ranges[0].from, weekStart, shift));

/** For each bucket, the average of the entries in the window that ends with it. A blank bucket stays blank. */
function movingAverage(leadIn: readonly Bucket[], buckets: readonly Bucket[]): (number | null)[] {
  const all = [...leadIn, ...buckets];
  // A formula's result has no entries to weigh it by.
  const weightOf = ({ value, totals }: Bucket): number => (value === null ? 0 : totals.count || 1);
  return buckets.map(({ value }, index) => {
    const window = all.slice(index, index + leadIn.length + 1);
    return value === null
      ? null
      : sum(window, (bucket) => weightOf(bucket) * (bucket.value ?? 0)) / sum(window, weightOf);
  });
}

/** What a moving average adds to a trend. Each part is empty where none was asked for. */
interface Smoothing extends Pick<ChartModel, 'legend' | 'columns'> {
  series: Series[];
  valuesAt(index: number): string[];
}

export function smoothingOf(context: ChartContext, { timeline: { span }, buckets, leadIn }: TrendData): Smoothing {
  if (!leadIn) return { series: [], legend: [], columns: [], valuesAt: () => [] };
  const { t, theme, trackers } = context;
  const partnersOf = (own: readonly Bucket[]): Bucket[] => own.flatMap(({ partner }) => partner ?? []);
  const [first, second] = [movingAverage(leadIn, buckets), movingAverage(partnersOf(leadIn), partnersOf(buckets))];
  const label = t(`charts.movingAverage.${span}`, { length: WINDOWS[span] });
  return {
    series: [first, second].map((values) => ({
      shape: 'line',
      plain: true,
      color: theme.text,
      columns: values.map((value) => (value === null ? null : { value })),
    })),
    legend: [{ label, line: true, paint: { stroke: theme.text, strokeWidth: 2.25 } }],
    columns: [label],
    valuesAt(index) {
      const { totals, partner } = buckets[index];
      const average = {
        totals,
        value: first[index],
        partner: partner && {
          ...partner,
          totals: { ...noTotals(), count: Number(second[index] !== null), sum: second[index] ?? 0 },
        },
      };
      return first[index] === null
        ? []
        : [t('charts.movingAverage.reading', { value: joinParts(bucketParts(context, trackers[0], average)) })];
    },
  };
}
