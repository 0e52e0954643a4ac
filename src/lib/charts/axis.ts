import { extent, max, nice, range, ticks } from 'd3-array';

import type { Kind } from '@/lib/kinds/types';
import { formatNumber } from '@/lib/numbers/format';
import { withoutNoise } from '@/lib/numbers/precision';
import { stepAmong } from '@/lib/stats/histogram';
import type { Locale, Region } from '@/lib/text/locale';
import type { Theme } from '@/lib/theme/palette';

import { textWidth } from './labels';
import type { Box, Drawing } from './model';
import { across, joinMarks } from './shapes';
import { linearScale } from './scale';

export interface Axis {
  low: number;
  high: number;
  ticks: { value: number; text: string }[];
}

export interface AxisRules {
  /** Allows an axis that doesn't include zero, which is only for averages. */
  mayOmitZero: boolean;
  /** No mark starts from zero, as in a chart of pairs, so the axis needn't reach it. */
  floats?: boolean;
  /** Counts have no ticks between whole numbers. */
  whole?: boolean;
  /** The end of a fixed scale, such as a rating's. */
  top?: number;
  /** The ticks of a scale that has no zero, such as a clock. */
  own?: Kind['axis'];
}

const TICK_COUNT = 3;
/** With three, pressures of 80 to 142 would get an axis from 50 to 200. */
const FLOATING_TICK_COUNT = 4;
/** An axis without zero spans at least this fraction of its values, so that small changes don't look huge. */
const LEAST_SPAN = 0.02;
const SLIGHT_DIP = 0.2;
const LEAST_TICK_PITCH = 18;
const TICK_MARGIN = 8;

/** Writes round numbers in one shared style: 500, 20k or 1.5M. */
export function tickWriter(values: readonly number[], region: Region): (value: number) => string {
  const largest = max(values, Math.abs) ?? 0;
  const step = Math.abs(values[1] - values[0]) || largest;
  const power = Math.floor(Math.log10(step));
  const [divisor, suffix] =
    power >= 11
      ? [10 ** power, `e${power}`]
      : largest >= 1e6 && power >= 5
        ? [1e6, 'M']
        : largest >= 1e4 && power >= 3
          ? [1e3, 'k']
          : [1, ''];
  return (value) => (value === 0 ? '0' : formatNumber(value / divisor, region, 'exact') + suffix);
}

/** Moves two ends apart until the span between them is at least this share of their size. */
export function widened(low: number, high: number, share: number): [number, number] {
  const slack = Math.max(0, Math.max(-low, high) * share - (high - low)) / 2;
  return [low - slack, high + slack];
}

function reach(values: readonly number[], { mayOmitZero, floats, top }: AxisRules): [number, number] {
  const [low = 0, high = 0] = extent(values, withoutNoise);
  if (top !== undefined) return [0, Math.max(top, high)];
  // Keep zero on the axis if the values are all equal or come near it.
  const isFarFromZero = high > low && (floats || low > high / 2 || high < low / 2);

  if (mayOmitZero && isFarFromZero)
    return nice(...widened(low, high, LEAST_SPAN), floats ? FLOATING_TICK_COUNT : TICK_COUNT);
  if (low === 0 && high === 0) return [0, 1];
  const [bottom, peak] = nice(Math.min(low, 0), Math.max(high, 0), TICK_COUNT);
  // One small refund among large payments doesn't get a whole step below zero.
  return [low < 0 && low > bottom * SLIGHT_DIP && high > 0 ? bottom * SLIGHT_DIP : bottom, peak];
}

function ownAxis(values: readonly number[], { steps, label }: NonNullable<AxisRules['own']>, locale: Locale): Axis {
  const [least = 0, most = 0] = extent(values);
  const [from, to] = widened(least, most, LEAST_SPAN);
  const step = stepAmong(steps, (to - from) / (TICK_COUNT + 1));
  const [low, high] = [Math.floor(from / step) * step, Math.ceil(to / step) * step];
  return { low, high, ticks: range(low, high + 1, step).map((value) => ({ value, text: label(value, locale) })) };
}

/** An axis that holds every value: nothing is clipped, however far out it lies. */
export function valueAxis(values: readonly number[], rules: AxisRules, locale: Locale): Axis {
  if (rules.own) return ownAxis(values, rules.own, locale);
  const [low, high] = reach(values, rules);
  const whole = rules.whole || values.every((value) => value === 0);
  const round = ticks(low, high, rules.floats ? FLOATING_TICK_COUNT : rules.top ? TICK_COUNT + 1 : TICK_COUNT).filter(
    (value) => !whole || Number.isInteger(value),
  );
  const write = tickWriter(round, locale);
  return { low: low + 0, high: high + 0, ticks: round.map((value) => ({ value, text: write(value) })) };
}

export const axisWidth = (axes: readonly Axis[]): number =>
  Math.ceil(
    max(
      axes.flatMap((axis) => axis.ticks),
      ({ text }) => textWidth(text),
    ) ?? 0,
  ) +
  TICK_MARGIN +
  2;

export const uprightScale = ({ low, high }: Axis, plot: Box): ((value: number) => number) =>
  linearScale([low, high], [plot.y + plot.height, plot.y]);

/** Grid lines across a plot, with their labels at its left. The zero line is the strongest. */
export function drawAxis(theme: Theme, axis: Axis, plot: Box): Pick<Drawing, 'marks' | 'labels'> {
  const y = uprightScale(axis, plot);
  const stride = Math.ceil((LEAST_TICK_PITCH * Math.max(1, axis.ticks.length - 1)) / plot.height);
  const anchor = Math.max(
    0,
    axis.ticks.findIndex(({ value }) => value === 0),
  );
  const shown = axis.ticks.filter((_, index) => (index - anchor) % stride === 0);
  return {
    marks: joinMarks(
      shown.map(({ value }) => [
        { stroke: value === 0 ? theme.strongLine : theme.line },
        across(plot.x, plot.x + plot.width, Math.floor(y(value)) + 0.5),
      ]),
    ),
    labels: shown.map(({ value, text }) => ({ text, x: plot.x - TICK_MARGIN, y: y(value), anchor: 'end' })),
  };
}
