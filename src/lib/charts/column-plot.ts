import { range } from 'd3-array';
import { dequal } from 'dequal';

import type { Theme } from '@/lib/theme/palette';

import { axisWidth, drawAxis, uprightScale, type Axis } from './axis';
import { LABEL_ROW, shortened, textWidth, tickLabels, type Tick } from './labels';
import type { Box, ChartContext, Drawing, Frame, Paint, Spot } from './model';
import { seriesMarks, type Series } from './series-marks';
import { across } from './shapes';
import { timeTicks, type Timeline } from './timeline';

/** Series that share one axis. */
export interface Panel {
  axis: Axis;
  series: Series[];
  title?: string;
  /** The goal's values in each slot. A range has two. */
  goals?: number[][];
}

interface ColumnPlot {
  /** Stacked, on one shared row of slots. */
  panels: Panel[];
  slots: number;
  /** How many slots the cursor can visit, if the remaining ones are in the future. */
  stops?: number;
  ticks: Tick[];
  /** A histogram's bars touch, since its slots do. */
  touching?: boolean;
}

const HEADROOM = 8;
const TITLE_ROW = 28;
const WIDEST_BAR = 44;
const MOST_WRITTEN = 12;
/** Stacked panels take more height than they were given before they get too flat to read. */
const LEAST_STACKED_PANEL = 116;

export const goalPaint = (theme: Theme): Paint => ({ stroke: theme.supporting, strokeDasharray: '3 4' });

/** One dashed stretch for each run of slots with the same goal. */
function goalLine(goals: readonly number[][], plot: Box, y: (value: number) => number): string {
  const edge = (slot: number): number => plot.x + (slot * plot.width) / goals.length;
  const starts = range(goals.length).filter((slot) => !dequal(goals[slot], goals[slot - 1]));
  return starts
    .flatMap((slot, place) =>
      goals[slot].map((value) => across(edge(slot), edge(starts[place + 1] ?? goals.length), y(value))),
    )
    .join('');
}

function valueTexts({ columns, write }: Series, pitch: number): { slot: number; value: number; text: string }[] {
  if (!write || columns.length > MOST_WRITTEN) return [];
  const texts = columns.flatMap((column, slot) =>
    column ? { slot, value: column.value, text: write(column.value) } : [],
  );
  return texts.every(({ text }) => textWidth(text) + 4 < pitch) ? texts : [];
}

/** Bars, lines or dots over evenly spaced slots. */
export function drawColumns(theme: Theme, layout: ColumnPlot, { width, headroom = 0, ...frame }: Frame): Drawing {
  const { panels, slots, stops = slots, ticks, touching } = layout;
  const left = axisWidth(panels.map(({ axis }) => axis));
  const height = Math.max(
    frame.height,
    panels.length > 1 ? headroom + panels.length * LEAST_STACKED_PANEL + LABEL_ROW : 0,
  );
  const bottom = height - LABEL_ROW;
  const edge = (place: number): number => headroom + (place * (bottom - headroom)) / panels.length;
  const pitch = (width - left) / slots;
  const middle = (slot: number): number => left + (slot + 0.5) * pitch;
  const spots = range(stops).map((slot): Spot => ({ x: middle(slot), y: bottom, dots: [] }));
  const labels = tickLabels(ticks, left, width, bottom + LABEL_ROW / 2 + 3);

  const marks = panels.flatMap(({ axis, series, title, goals }, place) => {
    const top = edge(place) + (place > 0 ? HEADROOM : 0);
    const texts = valueTexts(series[0], pitch);
    const plotTop = top + (title ? TITLE_ROW : texts.length > 0 ? LABEL_ROW : HEADROOM);
    const plotBottom = edge(place + 1) - (place < panels.length - 1 ? HEADROOM : 0);
    const plot = { x: left, y: plotTop, width: width - left, height: plotBottom - plotTop };
    const y = uprightScale(axis, plot);
    const grid = drawAxis(theme, axis, plot);
    labels.push(...grid.labels);
    if (title) labels.push({ text: shortened(title, width), x: 0, y: top + HEADROOM, anchor: 'start', strong: true });

    for (const { slot, value, text } of texts) {
      const above = series[0].shape === 'bars' ? y(Math.max(value, 0)) - 12 : y(value) - 15;
      labels.push({ text, x: middle(slot), y: above, anchor: 'middle', color: theme.supporting });
    }

    const bars = series.filter(({ shape }) => shape === 'bars');
    const lane = touching ? pitch - 2 : Math.min((pitch * 0.7) / Math.max(bars.length, 1), WIDEST_BAR);
    const barsFirst = [...bars, ...series.filter((one) => !bars.includes(one))];
    const drawn = barsFirst.flatMap((one, order) => {
      const offset = one.shape === 'bars' ? (order - (bars.length - 1) / 2) * lane : 0;
      const x = (slot: number): number => middle(slot) + offset;
      spots.forEach((spot, slot) => {
        const column = one.columns[slot];
        if (!column) return;
        spot.y = Math.min(spot.y, y(column.value));
        spot.dots?.push({ x: x(slot), y: y(column.value), color: one.color });
      });
      return seriesMarks(theme, one, { x, y, pitch, barWidth: bars.length > 1 ? lane * 0.9 : lane });
    });
    return [...grid.marks, ...drawn, ...(goals ? [{ ...goalPaint(theme), d: goalLine(goals, plot, y) }] : [])];
  });

  return {
    height,
    marks,
    labels,
    spots,
    rule: { top: HEADROOM, bottom },
    timeAxis: { x: left, y: 0, width: width - left, height: bottom },
  };
}

/** Columns with a slot for each bucket of a timeline. */
export const drawTimeline = (
  { theme, locale }: ChartContext,
  { ranges }: Timeline,
  plot: Pick<ColumnPlot, 'panels' | 'stops'>,
  frame: Frame,
): Drawing => drawColumns(theme, { ...plot, slots: ranges.length, ticks: timeTicks(ranges, locale) }, frame);
