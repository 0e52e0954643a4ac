import { greatest, range, sum } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { numberParts } from '@/lib/entries/describe';
import { isLoggable, kindOf, scaleTopOf } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import { compareValues, withoutCancellation } from '@/lib/numbers/precision';
import type { Histogram } from '@/lib/stats/histogram';
import type { Bucket } from '@/lib/stats/totals';
import { joinParts } from '@/lib/units/format';

import { tickWriter, valueAxis } from './axis';
import { categoriesOf, totalsOver } from './bucket-series';
import { drawColumns } from './column-plot';
import type { ChartContext, ChartModel, Drawing, Size } from './model';
import { drawRowList } from './row-plot';
import type { Series } from './series-marks';
import { leftOutNotes, percentOf, withUnit } from './words';

export interface DistributionData {
  days: Bucket[];
  /** For trackers of numbers and ratings. */
  histogram: Histogram | null;
}

/** How often one value, or one range of values, came up. */
interface Share {
  label: string;
  count: number;
  color: string;
}

interface Spread {
  shares: Share[];
  notes: string[];
  draw(size: Size): Drawing;
}

const MOST_EXACT_VALUES = 6;

const amountText = (context: ChartContext, tracker: Tracker, value: number): string =>
  joinParts(numberParts(context, tracker, value));

function asRows(context: ChartContext, shares: Share[]): Spread {
  const { locale } = context;
  const total = sum(shares, ({ count }) => count);
  const rows = shares.map(({ label, count, color }) => ({
    label,
    color,
    value: count,
    text: `${formatNumber(count, locale)} · ${percentOf(context, count / total)}`,
  }));
  return { shares, notes: [], draw: (size) => drawRowList(context, rows, total, size) };
}

function asHistogram(context: ChartContext, tracker: Tracker, { binning, bins }: Histogram, color: string): Spread {
  const { t, locale, theme } = context;
  const indexes = range(bins[0].index, bins[bins.length - 1].index + 1);
  const edge = (index: number): number => withoutCancellation(binning.start + index * binning.step, binning.step);
  const edgeText = (index: number): string => amountText(context, tracker, edge(index));
  const isOutlying = (index: number): boolean => index < 0 || index === binning.count;
  const nameOf = (index: number): string => {
    const ends = { from: edgeText(index), to: edgeText(index + 1), context: kindOf(tracker).wording };
    const bin = bins.find((held) => held.index === index);
    if (bin && compareValues(bin.min, bin.max) === 0) return amountText(context, tracker, bin.min);
    return t(`charts.distribution.${index < 0 ? 'under' : isOutlying(index) ? 'over' : 'between'}`, ends);
  };
  const shares = indexes.map((index) => ({
    label: nameOf(index),
    count: bins.find((bin) => bin.index === index)?.count ?? 0,
    color,
  }));

  const edges = range(Math.max(indexes[0], 0), Math.min(indexes[indexes.length - 1] + 1, binning.count) + 1);
  const write = tickWriter(edges.map(edge), locale);
  // Where each bar is one round value, its label stands under it and not at its edge.
  const isExact = bins.every(({ index, max }) => isOutlying(index) || compareValues(max, edge(index)) === 0);
  const ticks = (isExact ? edges.slice(0, -1) : edges).map((index) => ({
    at: (index - indexes[0] + (isExact ? 0.5 : 0)) / indexes.length,
    text: kindOf(tracker).axis?.label(edge(index), locale) ?? write(edge(index)),
  }));
  const series: Series = {
    shape: 'bars',
    color,
    columns: shares.map(({ count }, slot) => (count ? { value: count, faded: isOutlying(indexes[slot]) } : null)),
  };
  const axis = valueAxis(
    shares.map(({ count }) => count),
    { mayOmitZero: false, whole: true },
    locale,
  );

  return {
    shares,
    notes: bins
      .filter(({ index }) => isOutlying(index))
      .map(({ index, min, max }) =>
        t(`charts.distribution.${index < 0 ? 'firstBar' : 'lastBar'}`, {
          value: amountText(context, tracker, index < 0 ? min : max),
        }),
      ),
    draw: (size) =>
      drawColumns(theme, { panels: [{ axis, series: [series] }], slots: indexes.length, ticks, touching: true }, size),
  };
}

function spreadOf(context: ChartContext, tracker: Tracker, { days, histogram }: DistributionData): Spread {
  const color = context.theme.accent(tracker.color).graphic;
  if (!histogram) {
    const totals = totalsOver(days);
    const categories = categoriesOf(context, tracker, days);
    return asRows(
      context,
      categories.map(({ countIn, ...category }) => ({ ...category, count: countIn(totals) })),
    );
  }
  const { bins } = histogram;
  const top = scaleTopOf(tracker);
  if (top) {
    const stars = range(Math.max(top, ...bins.map(({ index }) => index)), Math.min(1, bins[0].index) - 1, -1);
    const countOf = (star: number): number => bins.find(({ index }) => index === star)?.count ?? 0;
    return asRows(
      context,
      stars.map((star) => ({
        label: context.t('charts.distribution.stars', { count: star }),
        count: countOf(star),
        color,
      })),
    );
  }
  if (bins.length > MOST_EXACT_VALUES || bins.some(({ min, max }) => compareValues(min, max) !== 0)) {
    return asHistogram(context, tracker, histogram, color);
  }
  return asRows(
    context,
    bins.map(({ min, count }) => ({ label: amountText(context, tracker, min), count, color })),
  );
}

/** How often each value, option or colour came up: a row for each of a few, and a histogram of many. */
export function distributionModel(context: ChartContext, data: DistributionData): ChartModel | null {
  if (data.days.every(({ value }) => value === null)) return null;
  const { t } = context;
  const [tracker] = context.trackers;
  const { shares, notes, draw } = spreadOf(context, tracker, data);
  const commonest = greatest(shares, ({ count }) => count);
  if (!commonest) return null;
  const total = sum(shares, ({ count }) => count);
  const countsEntries = isLoggable(tracker) && !tracker.meter;
  const what = t(countsEntries ? 'charts.entries' : 'charts.days');
  const counted = (count: number): string =>
    t(countsEntries ? 'common.entries' : 'charts.streak.length.day', { count });

  return {
    gist: `${t('charts.mostOften', { label: commonest.label })}, ${percentOf(context, commonest.count / total)}`,
    notes: [
      withUnit(context, tracker, t('charts.distribution.byValue', { what })),
      counted(total),
      ...notes,
      ...leftOutNotes(context, data.days),
    ],
    legend: [],
    columns: [tracker.name, what, t('charts.distribution.share')],
    readingCount: shares.length,
    reading(index) {
      const { label, count } = shares[index];
      return { label, values: [counted(count), percentOf(context, count / total)] };
    },
    draw,
  };
}
