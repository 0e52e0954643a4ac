import { scaleLinear } from 'd3-scale';

import { groupBy } from '@/lib/collections';
import { kindOf, measureOf } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import { correlationOf, FEWEST_PAIRS, type Correlation } from '@/lib/stats/correlation';
import type { Bucket } from '@/lib/stats/totals';

import { axisWidth, drawAxis, uprightScale, valueAxis, type Axis } from './axis';
import { axisRulesFor } from './bucket-series';
import { LABEL_ROW, shortened, tickLabels } from './labels';
import type { ChartContext, ChartModel, Drawing, Size } from './model';
import { dot } from './shapes';
import { axisNotes, bucketName, bucketValue, entriesOf, leftOutNotes, nameWithUnit } from './words';

export interface ScatterData {
  /** Each tracker's days, lined up: the second's are a day later in the next-day view. */
  pair: Bucket[][];
}

const TITLE_ROW = 30;
const DOT_RADIUS = { least: 2.5, single: 4.5, most: 13 };

function linkInWords({ t, locale, view, trackers }: ChartContext, link: Correlation, count: number): string {
  const names = { first: trackers[0].name, second: trackers[1].name };
  const days = t('charts.link.pairedDays', { count });
  if (link.strength === 'tooFew') return t('charts.link.tooFew', { days, fewest: FEWEST_PAIRS });
  if (link.strength === 'unvaried') return t('charts.link.unvaried', { days });
  const evidence = t(`charts.link.${link.strength}`, { days, correlation: formatNumber(link.correlation, locale, 2) });
  if (link.strength === 'none') return evidence;
  const tendency =
    `${view === 'nextDay' ? 'nextDay' : 'sameDay'}.${link.correlation > 0 ? 'higher' : 'lower'}` as const;
  return `${t(`charts.link.${tendency}`, names)}. ${evidence}`;
}

function drawScatter(
  context: ChartContext,
  values: number[][],
  axes: Axis[],
  titles: string[],
  { width, height }: Size,
): Drawing {
  const { theme, trackers } = context;
  const color = theme.accent(trackers[0].color).graphic;
  const left = axisWidth([axes[1]]);
  const bottom = height - 2 * LABEL_ROW;
  const plot = { x: left, y: TITLE_ROW, width: width - left, height: bottom - TITLE_ROW - DOT_RADIUS.single };
  const x = scaleLinear([axes[0].low, axes[0].high], [left + DOT_RADIUS.most, width - DOT_RADIUS.most]);
  const y = uprightScale(axes[1], plot);
  const points = values[0].map((value, index) => ({ x: x(value), y: y(values[1][index]) }));

  // Days with the same two values share a dot, whose area grows with their number.
  const piles = [...groupBy(points, (point) => `${point.x.toFixed(1)} ${point.y.toFixed(1)}`).values()];
  const unit = Math.min(DOT_RADIUS.single, DOT_RADIUS.most / Math.sqrt(Math.max(...piles.map(({ length }) => length))));
  const dots = piles.map((pile) => dot(pile[0], Math.max(DOT_RADIUS.least, unit * Math.sqrt(pile.length))));
  const grid = drawAxis(theme, axes[1], plot);
  const ticks = axes[0].ticks.map(({ value, text }) => ({ at: x(value) / width, text }));

  return {
    height,
    marks: [...grid.marks, { d: dots.join(''), fill: color, stroke: theme.card, strokeWidth: 0.75, opacity: 0.8 }],
    labels: [
      ...grid.labels,
      ...tickLabels(ticks, 0, width, bottom + LABEL_ROW / 2 + 3),
      { text: `↑ ${shortened(titles[1], width - LABEL_ROW)}`, x: 0, y: 8, anchor: 'start', strong: true },
      { text: `${shortened(titles[0], width - LABEL_ROW)} →`, x: width, y: height - 9, anchor: 'end', strong: true },
    ],
    spots: points.map((point) => ({ ...point, dots: [{ ...point, color: theme.text }] })),
  };
}

/** A dot for each day on which both trackers have a value. Today's total is left out, since it is still growing. */
export function scatterModel(context: ChartContext, { pair }: ScatterData): ChartModel | null {
  const { t, locale, calendar, trackers, view } = context;
  const counts = ({ from, value }: Bucket, side: number): boolean =>
    value !== null && (from !== calendar.today || measureOf(trackers[side]) === 'average');
  const days = pair[0]
    .map((bucket, index) => [bucket, pair[1][index]])
    .filter((both) => both.every(counts))
    // So that the arrow keys cross the plot from left to right.
    .sort((a, b) => a[0].value! - b[0].value! || a[1].value! - b[1].value!);
  if (days.length === 0) return null;

  const values = trackers.map((_, side) => days.map((both) => both[side].value!));
  const axes = trackers.map((tracker, side) => valueAxis(values[side], axisRulesFor(tracker), locale));
  const link = correlationOf(values[0], values[1]);
  const gist = linkInWords(context, link, days.length);
  const titles = trackers.map((tracker) => nameWithUnit(context, tracker));
  if (view === 'nextDay') titles[1] = t('charts.link.dayAfter', { name: titles[1] });

  return {
    gist,
    finding: `${gist}.`,
    notes: [
      t('charts.link.dots'),
      ...trackers.flatMap((tracker, side) => axisNotes(context, tracker, axes[side], true)),
      ...trackers.flatMap((tracker) =>
        kindOf(tracker).circular ? t('charts.link.higherIsLater', { name: tracker.name }) : [],
      ),
      ...('correlation' in link && link.strength !== 'none' ? [t('charts.link.notCause')] : []),
      ...leftOutNotes(context, pair.flat()),
    ],
    legend: [],
    columns: [t('charts.spans.day'), ...titles],
    readingCount: days.length,
    reading: (index) => ({
      label: bucketName(context, 'day', days[index][0]),
      values: trackers.map((tracker, side) => bucketValue(context, tracker, days[index][side])),
      range: entriesOf(days[index][0]),
    }),
    draw: (size) => drawScatter(context, values, axes, titles, size),
  };
}
