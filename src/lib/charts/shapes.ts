import type { Box, Mark, Paint, Position } from './model';

const short = (length: number): number => Math.round(length * 100) / 100;

/** A rectangle whose top and bottom corners have their own radius. */
export function roundedBox({ x, y, width, height }: Box, top: number, bottom = top): string {
  const most = Math.min(width / 2, top && bottom ? height / 2 : height);
  const [upper, lower] = [short(Math.min(top, most)), short(Math.min(bottom, most))];
  const corner = (radius: number, right: number, down: number): string =>
    radius ? `a${radius},${radius} 0 0 1 ${right * radius},${down * radius}` : '';
  const side = short(height - upper - lower);
  return (
    `M${short(x + upper)},${short(y)}h${short(width - 2 * upper)}${corner(upper, 1, 1)}v${side}${corner(lower, -1, 1)}` +
    `h${short(2 * lower - width)}${corner(lower, -1, -1)}v${-side}${corner(upper, 1, -1)}z`
  );
}

export function dot({ x, y }: Position, radius: number): string {
  const r = short(radius);
  return `M${short(x - r)},${short(y)}a${r},${r} 0 1 1 ${2 * r},0a${r},${r} 0 1 1 ${-2 * r},0z`;
}

export const across = (left: number, right: number, y: number): string => `M${short(left)},${short(y)}H${short(right)}`;

const THINNEST_BAR = 1.5;

/** A bar from the zero line to `end`. A logged zero keeps a sliver, so that it differs from a gap. */
export function bar(middle: number, width: number, zero: number, end: number, radius: number): string {
  const height = Math.max(Math.abs(end - zero), THINNEST_BAR);
  const box = { x: middle - width / 2, width, height };
  return end > zero ? roundedBox({ ...box, y: zero }, 0, radius) : roundedBox({ ...box, y: zero - height }, radius, 0);
}

/** Straight segments between neighbours. A null breaks the line. */
export const brokenLine = (points: readonly (Position | null)[]): string =>
  points
    .map((point, index) => {
      if (!point) return '';
      const at = `${short(point.x)},${short(point.y)}`;
      if (points[index - 1]) return `L${at}`;
      // A point with no neighbour is closed, so that a round cap draws it as a dot.
      return points[index + 1] ? `M${at}` : `M${at}Z`;
    })
    .join('');

/** Joins the shapes of each paint into one path, since a thousand SVG nodes are slow and a long path is not. */
export function joinMarks(shapes: readonly (readonly [Paint, string])[]): Mark[] {
  const marks = new Map<string, Mark>();
  for (const [paint, d] of shapes) {
    const key = `${paint.fill} ${paint.stroke} ${paint.strokeWidth} ${paint.strokeDasharray} ${paint.opacity}`;
    const mark = marks.get(key);
    if (mark) mark.d += d;
    else if (d) marks.set(key, { ...paint, d });
  }
  return [...marks.values()];
}
