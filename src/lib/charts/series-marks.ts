import type { Theme } from '@/lib/theme/palette';

import type { Mark, Paint } from './model';
import { rangeMarks } from './range-marks';
import { fadedPaint, partialPaint, solidPaint } from './shades';
import { bar, brokenLine, dot, joinMarks } from './shapes';

export interface Column {
  value: number;
  /** The parts of a stacked bar, from the bottom up. They add up to `value`. */
  segments?: { value: number; color: string }[];
  /** The other number of a pair, which a pale bar reaches to. */
  other?: number;
  /** Short of its goal. */
  faded?: boolean;
  /** Covers less time than its neighbours. */
  partial?: boolean;
}

export interface Series {
  shape: 'bars' | 'line' | 'dots' | 'ranges';
  /** Its bars join into a band. */
  unbroken?: boolean;
  /** A line that has a dot only where it has no neighbour. */
  plain?: boolean;
  color: string;
  /** Null is a gap. */
  columns: (Column | null)[];
  /** Writes each value beside its mark, where they all have room. */
  write?(value: number): string;
}

interface Placement {
  x(index: number): number;
  y(value: number): number;
  barWidth: number;
  pitch: number;
}

const LEAST_DOT_PITCH = 7;

function barMarks(theme: Theme, { color, columns, unbroken }: Series, { x, y, ...widths }: Placement): Mark[] {
  const barWidth = unbroken ? widths.pitch : widths.barWidth;
  const radius = unbroken ? 0 : Math.min(barWidth / 3, 5);
  return joinMarks(
    columns.flatMap((column, index) => {
      if (!column) return [];
      const { value, faded, partial, segments = [{ value, color }] } = column;
      const paint = partial ? partialPaint : faded ? fadedPaint : solidPaint;
      let base = 0;
      return segments.map((segment, place): [Paint, string] => {
        const [from, to] = [y(base), y((base += segment.value))];

        return [
          paint(theme, segment.color),
          bar(
            x(index),
            partial ? Math.max(1, barWidth - 1) : barWidth,
            from,
            to,
            place === segments.length - 1 ? radius : 0,
          ),
        ];
      });
    }),
  );
}

function pointMarks(theme: Theme, { shape, color, columns, plain }: Series, { x, y, pitch }: Placement): Mark[] {
  const points = columns.map((column, index) => column && { x: x(index), y: y(column.value) });
  const isCrowded = pitch < 2 * LEAST_DOT_PITCH;
  const radius = shape === 'dots' ? Math.min(7, pitch / 2) : isCrowded ? 3.5 : 4.25;
  const dots = points.flatMap((point, index): [Paint, string][] => {
    if (!point) return [];
    if (columns[index]?.partial)
      return [[{ ...partialPaint(theme, color), strokeWidth: 1.75 }, dot(point, radius - 0.5)]];
    const isOnLine = shape === 'line' && (points[index - 1] || points[index + 1]);
    if (isOnLine && (plain || pitch < LEAST_DOT_PITCH)) return [];
    // Rings round crowded dots would make the line look dashed.
    if (isCrowded) return [[{ fill: color }, dot(point, radius - 1)]];
    return [[{ fill: color, stroke: theme.card, strokeWidth: 1.5 }, dot(point, radius)]];
  });
  return joinMarks([[{ stroke: color, strokeWidth: 2.25 }, shape === 'line' ? brokenLine(points) : ''], ...dots]);
}

function pairMarks(_: Theme, { color, columns }: Series, { x, y, pitch }: Placement): Mark[] {
  const points = columns.flatMap((column, index) =>
    column ? { x: x(index), y: y(column.value), otherY: y(column.other ?? column.value) } : [],
  );
  return rangeMarks(points, color, Math.min(5, pitch * 0.34));
}

const SHAPES = { bars: barMarks, line: pointMarks, dots: pointMarks, ranges: pairMarks };

export const seriesMarks = (theme: Theme, series: Series, placement: Placement): Mark[] =>
  SHAPES[series.shape](theme, series, placement);
