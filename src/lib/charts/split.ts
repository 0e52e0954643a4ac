import { cumsum, max, sum } from 'd3-array';

import { partColor, partName, type Split, type SplitPart } from '@/lib/checkins/splits';
import { describeAggregate } from '@/lib/entries/describe';
import { measureOf, scaleTopOf } from '@/lib/kinds';
import { aggregateOf, type Bucket, type Totals } from '@/lib/stats/totals';
import { firstFew } from '@/lib/text/letters';
import { formatAmount } from '@/lib/units/format';

import { valueAxis } from './axis';
import { axisRulesFor, stopsOf, totalsOver, valuesIn } from './bucket-series';
import { drawTimeline } from './column-plot';
import { gistOf } from './gist';
import type { ChartContext, ChartModel } from './model';
import { drawRowList } from './row-plot';
import type { Series } from './series-marks';
import { solidPaint } from './shades';
import type { Timeline } from './timeline';
import { axisNotes, bucketName, bucketValue, entriesOf, leftOutNotes, measureNote } from './words';

export interface SplitData {
  split: Split;
  timeline: Timeline;
  parts: SplitPart[];
}

interface RankedPart extends SplitPart {
  label: string;
  color: string;
  totals: Totals;
  value: number;
}

const MOST_NAMED = 3;

/** The parts that have an amount, with each one's figure for the whole period. The largest comes first. */
function rank({ t, theme }: ChartContext, { split, parts }: SplitData): RankedPart[] {
  const ranked = parts.flatMap((part) => {
    const totals = totalsOver(part.buckets);
    const value = aggregateOf(split.amount, totals);
    if (value === null) return [];
    return { ...part, totals, value, label: partName(t, split, part.pick), color: partColor(theme, split, part.pick) };
  });
  return ranked.sort((a, b) => b.value - a.value);
}

/** A row for each option, with its total and share, or with its average. */
export function splitModel(context: ChartContext, data: SplitData): ChartModel | null {
  const { t, catalog, locale } = context;
  const { amount, by } = data.split;
  const parts = rank(context, data);
  if (parts.length === 0) return null;
  const measure = measureOf(amount) === 'sum' ? 'total' : 'average';
  const total = sum(parts, ({ value }) => value);
  const hasShares = measure === 'total' && total > 0 && parts.every(({ value }) => value >= 0);

  const shareOf = (value: number): string =>
    formatAmount(Math.round((value / total) * 1000) / 10, catalog.units.get('percent'), locale);
  const valuesOf = ({ value, totals }: RankedPart): string[] => [
    describeAggregate(context, amount, value),
    hasShares ? shareOf(value) : t('common.entries', { count: totals.count }),
  ];
  const rows = parts.map((part) => ({ ...part, value: Math.max(part.value, 0), text: valuesOf(part).join(' · ') }));
  const whole = hasShares
    ? total
    : Math.max(
        scaleTopOf(amount) ?? 0,
        max(rows, ({ value }) => value)!,
      );

  return {
    gist: t('sets.split.highest', { label: rows[0].label, value: valuesOf(parts[0]).join(', ') }),
    notes: [t(`sets.split.${measure}`), ...leftOutNotes(context, parts)],
    legend: [],
    columns: [by.name, amount.name, t(hasShares ? 'charts.distribution.share' : 'charts.entries')],
    readingCount: parts.length,
    reading: (index) => ({ label: parts[index].label, values: valuesOf(parts[index]) }),
    draw: (size) => drawRowList(context, rows, whole, size),
  };
}

function stackedSeries(parts: readonly RankedPart[], whole: readonly Bucket[]): Series {
  const segmentsAt = (index: number): { color: string; value: number }[] =>
    parts.flatMap(({ color, buckets }) => {
      const { value } = buckets[index];
      return value === null ? [] : { color, value };
    });
  const columns = whole.map(({ value }, index) => (value === null ? null : { value, segments: segmentsAt(index) }));
  return { shape: 'bars', color: parts[0].color, columns };
}

const lineSeries = ({ color, buckets }: RankedPart): Series => ({
  shape: 'line',
  color,
  columns: buckets.map(({ value }) => (value === null ? null : { value })),
});

/** Totals are stacked by option. Averages don't add up, so each option has a line. */
export function splitTrendModel(context: ChartContext, data: SplitData): ChartModel | null {
  const { t, theme, locale, calendar } = context;
  const { amount } = data.split;
  const { span, ranges } = data.timeline;
  const parts = rank(context, data);
  if (parts.length === 0) return null;
  const whole = ranges.map((range, index): Bucket => {
    const totals = totalsOver(parts.map(({ buckets }) => buckets[index]));
    return { ...range, totals, value: aggregateOf(amount, totals) };
  });
  const series = measureOf(amount) === 'sum' ? [stackedSeries(parts, whole)] : parts.map(lineSeries);
  // With a refund in it, a stack reaches beyond its total.
  const reached = series[0].columns.flatMap((column) => [...cumsum(column?.segments ?? [], ({ value }) => value)]);
  const axis = valueAxis([...valuesIn(...series), ...reached], axisRulesFor(amount), locale);
  const stops = stopsOf(calendar.today, [whole]);

  function partsAt(index: number): string | undefined {
    const present = parts.filter(({ buckets }) => buckets[index].value !== null);
    if (present.length <= 1) return present.at(0)?.label;
    const named = present.map(({ label, buckets }) => `${label} ${bucketValue(context, amount, buckets[index])}`);
    return firstFew(named, MOST_NAMED);
  }

  return {
    gist: gistOf(context, amount, whole, span),
    notes: [measureNote(context, amount, span), ...axisNotes(context, amount, axis)],
    legend: parts.map(({ label, color }) => ({ label, paint: solidPaint(theme, color) })),
    columns: [t(`charts.spans.${span}`), amount.name],
    readingCount: stops,
    reading: (index) => ({
      label: bucketName(context, span, ranges[index]),
      values: [bucketValue(context, amount, whole[index])],
      remark: partsAt(index),
      range: entriesOf(whole[index]),
    }),
    draw: (size) => drawTimeline(context, data.timeline, { panels: [{ axis, series }], stops }, size),
  };
}
