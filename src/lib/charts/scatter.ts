import { groupBy } from '@/lib/collections';
import { describeAggregate } from '@/lib/entries/describe';
import { blankDaysOf, kindOf } from '@/lib/kinds';
import type { Pairs } from '@/lib/stats/association';
import { oneDay } from '@/lib/time/days';

import { axisWidth, drawAxis, uprightScale, valueAxis, type Axis } from './axis';
import { axisRulesFor } from './bucket-series';
import { LABEL_ROW, shortened, tickLabels } from './labels';
import type { ChartContext, ChartModel, Drawing, Size } from './model';
import { dot } from './shapes';
import { axisNotes, bucketName, nameWithUnit } from './words';
import { linearScale } from './scale';

const TITLE_ROW = 30;
const DOT_RADIUS = { least: 2.5, single: 4.5, most: 13 };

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
  const x = linearScale([axes[0].low, axes[0].high], [left + DOT_RADIUS.most, width - DOT_RADIUS.most]);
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

/** A dot for each day on which both trackers have a value. */
export function scatterPlot(context: ChartContext, { days, xs, ys }: Pairs): Omit<ChartModel, 'gist'> {
  const { t, locale, trackers, view } = context;
  // So that the arrow keys cross the plot from left to right.
  const order = [...days.keys()].sort((a, b) => xs[a] - xs[b] || ys[a] - ys[b]);
  const values = [xs, ys].map((side) => order.map((index) => side[index]));
  const axes = trackers.map((tracker, side) => valueAxis(values[side], axisRulesFor(tracker), locale));
  const titles = trackers.map((tracker) => nameWithUnit(context, tracker));
  if (view === 'nextDay') titles[1] = t('charts.link.dayAfter', { name: titles[1] });

  return {
    notes: [
      t('charts.link.dots'),
      ...trackers.flatMap((tracker, side) => axisNotes(context, tracker, axes[side], true)),
      ...trackers.flatMap((tracker) =>
        kindOf(tracker).circular ? t('charts.link.higherIsLater', { name: tracker.name }) : [],
      ),
    ],
    legend: [],
    columns: [t('charts.spans.day'), ...titles],
    readingCount: days.length,
    reading(index) {
      const range = oneDay(days[order[index]]);
      return {
        label: bucketName(context, 'day', range),
        values: trackers.map((tracker, side) => {
          const value = values[side][index];
          return value === 0 && blankDaysOf(tracker) === 'none'
            ? t('charts.link.nothing')
            : describeAggregate(context, tracker, value);
        }),
        range,
      };
    },
    draw: (size) => drawScatter(context, values, axes, titles, size),
  };
}
