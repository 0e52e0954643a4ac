import { mix, type Theme } from '@/lib/theme/palette';

import type { Mark, Paint } from './model';
import { bar, brokenLine, dot, joinMarks } from './shapes';

export interface Column {
  value: number;
  /** The parts of a stacked bar, from the bottom up. They add up to `value`. */
  segments?: { value: number; color: string }[];
  /** Short of its goal. */
  faded?: boolean;
  /** Covers less time than its neighbours. */
  partial?: boolean;
}

export interface Series {
  shape: 'bars' | 'line' | 'dots';
  color: string;
  /** Null is a gap. */
  columns: (Column | null)[];
}

export interface Placement {
  x(index: number): number;
  y(value: number): number;
  barWidth: number;
  pitch: number;
}

const LEAST_DOT_PITCH = 7;

export const fadedPaint = (theme: Theme, color: string): Paint => ({ fill: mix(theme.card, color, 0.5) });

export const partialPaint = (theme: Theme, color: string): Paint => ({
  fill: mix(theme.card, color, 0.16),
  stroke: color,
  strokeWidth: 1.25,
});

function barMarks(theme: Theme, { color, columns }: Series, { x, y, barWidth }: Placement): Mark[] {
  const radius = Math.min(barWidth / 3, 5);
  return joinMarks(
    columns.flatMap((column, index) => {
      if (!column) return [];
      const { value, faded, partial, segments = [{ value, color }] } = column;
      let base = 0;
      return segments.map((segment, place): [Paint, string] => {
        const [from, to] = [y(base), y((base += segment.value))];
        const solid = faded ? fadedPaint(theme, segment.color) : { fill: segment.color };
        return [
          partial ? partialPaint(theme, segment.color) : solid,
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

function pointMarks(theme: Theme, { shape, color, columns }: Series, { x, y, pitch }: Placement): Mark[] {
  const points = columns.map((column, index) => column && { x: x(index), y: y(column.value) });
  const radius = shape === 'dots' ? Math.min(6.5, pitch / 2) : pitch < 2 * LEAST_DOT_PITCH ? 3.25 : 4;
  const dots = points.flatMap((point, index): [Paint, string][] => {
    if (!point) return [];
    if (columns[index]?.partial)
      return [[{ ...partialPaint(theme, color), strokeWidth: 1.75 }, dot(point, radius - 0.5)]];
    const isOnLine = shape === 'line' && (points[index - 1] || points[index + 1]);
    if (isOnLine && pitch < LEAST_DOT_PITCH) return [];
    return [[{ fill: color, stroke: theme.card, strokeWidth: 1.5 }, dot(point, radius)]];
  });
  return joinMarks([[{ stroke: color, strokeWidth: 2.25 }, shape === 'line' ? brokenLine(points) : ''], ...dots]);
}

export const seriesMarks = (theme: Theme, series: Series, placement: Placement): Mark[] =>
  (series.shape === 'bars' ? barMarks : pointMarks)(theme, series, placement);
