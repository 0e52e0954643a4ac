import { sum } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { hasPicks, kindOf, measureOf, scaleTopOf } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import { addTotals, noTotals, type Bucket, type Totals } from '@/lib/stats/totals';
import { capitalised } from '@/lib/text/letters';
import { inRange, type Day } from '@/lib/time/days';

import type { AxisRules } from './axis';
import type { ChartContext, LegendItem } from './model';
import { pickColor, pickName, rankedPicks } from './picks';
import type { Series } from './series-marks';
import { partialPaint, solidPaint } from './shades';
import type { Timeline } from './timeline';
import { partialRemark } from './words';

/** One of the answers, options or colours that a tracker's entries divide into. */
interface Category {
  label: string;
  color: string;
  countIn(totals: Totals): number;
}

const MOST_IN_LEGEND = 12;

export function totalsOver(buckets: readonly Bucket[]): Totals {
  const all = noTotals();
  for (const { totals } of buckets) addTotals(all, totals);
  return all;
}

/** The most frequent first. Trackers of numbers and notes have none. */
export function categoriesOf({ t, theme }: ChartContext, tracker: Tracker, buckets: readonly Bucket[]): Category[] {
  if (measureOf(tracker) === 'yes') {
    return [
      { label: t('common.yes'), color: theme.accent(tracker.color).graphic, countIn: (totals) => totals.sum },
      { label: t('common.no'), color: theme.fieldLine, countIn: (totals) => totals.count - totals.sum },
    ];
  }
  if (!hasPicks(tracker)) return [];
  return rankedPicks(totalsOver(buckets)).map(([pick]) => ({
    label: pickName(t, tracker, pick),
    color: pickColor(theme, tracker, pick),
    countIn: ({ picks }) => picks[pick] ?? 0,
  }));
}

export const categoryLegend = ({ theme }: ChartContext, categories: readonly Category[]): LegendItem[] =>
  categories.slice(0, MOST_IN_LEGEND).map(({ label, color }) => ({ label, paint: solidPaint(theme, color) }));

export function axisRulesFor(tracker: Tracker): AxisRules {
  const top = scaleTopOf(tracker);
  if (top) return { mayOmitZero: false, whole: true, top };
  const measure = measureOf(tracker);
  return {
    mayOmitZero: measure === 'average',
    whole: measure === 'count' || measure === 'yes' || (measure === 'sum' && tracker.unitId === 'time'),
    own: kindOf(tracker).axis,
  };
}

/** Bars for totals and counts, and a line for averages. */
export function bucketSeries(
  context: ChartContext,
  tracker: Tracker,
  { span }: Timeline,
  buckets: readonly Bucket[],
): Series {
  const isAverage = measureOf(tracker) === 'average';
  // A short week lowers a total but not an average, so an average is partial only if it includes today.
  const isPartial = (bucket: Bucket): boolean =>
    isAverage ? inRange(context.calendar.today, bucket) : partialRemark(context, span, bucket) !== undefined;
  return {
    shape: isAverage ? 'line' : 'bars',
    unbroken: tracker.meter && span === 'day',
    color: context.theme.accent(tracker.color).graphic,
    columns: buckets.map((bucket) =>
      bucket.value === null ? null : { value: bucket.value, partial: isPartial(bucket) },
    ),
  };
}

/** Divides each bar among the categories. */
export function stacked(series: Series, buckets: readonly Bucket[], categories: readonly Category[]): Series {
  if (categories.length === 0) return series;
  const columns = series.columns.map((column, index) => {
    const segments = categories
      .map(({ color, countIn }) => ({ color, value: countIn(buckets[index].totals) }))
      .filter(({ value }) => value > 0);
    return column && { ...column, segments, value: sum(segments, ({ value }) => value) };
  });
  return { ...series, columns };
}

export const valuesIn = (...series: Series[]): number[] =>
  series.flatMap(({ columns }) => columns.flatMap((column) => column?.value ?? []));

/** Explains the outlined marks, where there are any. */
export function partialLegend(
  context: ChartContext,
  { span, ranges }: Timeline,
  series: readonly Series[],
  color: string,
): LegendItem[] {
  const drawn = ranges.filter((_, index) => series.some(({ columns }) => columns[index]?.partial));
  const remarks = new Set(drawn.map((range) => partialRemark(context, span, range)).reverse());
  if (remarks.size === 0) return [];
  return [
    {
      label: capitalised([...remarks].join(' / ')),
      paint: partialPaint(context.theme, color),
      round: series.every(({ shape }) => shape !== 'bars'),
    },
  ];
}

/** How many buckets the cursor visits: those up to today's, or to the last with a value. */
export function stopsOf(today: Day, series: readonly (readonly Bucket[])[]): number {
  const reached = series[0].map(
    ({ from }, index) => from <= today || series.some((buckets) => buckets[index].value !== null),
  );
  return reached.lastIndexOf(true) + 1;
}

/** A number as short as it can be written on a chart, with no unit. */
export const bareFigure = ({ locale }: ChartContext, tracker: Tracker, value: number): string =>
  kindOf(tracker).axis?.label(value, locale) ??
  formatNumber(value, locale, measureOf(tracker) === 'yes' ? 0 : 'rounded');
