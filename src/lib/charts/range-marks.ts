import type { Mark, Paint } from './model';
import { dot, joinMarks, roundedBox } from './shapes';

interface RangePoint {
  x: number;
  y: number;
  /** Where the pair's other number is drawn. */
  otherY?: number;
}

const BAR_OPACITY = 0.22;

/** A dot for each number, on a pale bar that reaches to the number it goes with. */
export function rangeMarks(points: readonly RangePoint[], color: string, radius: number): Mark[] {
  const bars = points.map(({ x, y, otherY = y }): [Paint, string] => {
    const box = { x: x - radius, y: Math.min(y, otherY), width: 2 * radius, height: Math.abs(otherY - y) };
    return [{ fill: color, opacity: BAR_OPACITY }, box.height > 0 ? roundedBox(box, 0) : ''];
  });
  return joinMarks([...bars, ...points.map((point): [Paint, string] => [{ fill: color }, dot(point, radius)])]);
}
