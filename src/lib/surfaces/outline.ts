import type { Position } from '@/lib/charts/model';

/** How far, in points, a straight piece may stray from its arc. */
const ARC_TOLERANCE = 0.1;
const NUMBERS_PER_STEP: Record<string, number> = { m: 2, l: 2, h: 1, v: 1, a: 7 };

function circularArc(from: Position, to: Position, [radius, , , large, sweep]: number[]): Position[] {
  const [right, down] = [to.x - from.x, to.y - from.y];
  const chord = Math.hypot(right, down);
  if (chord === 0) return [];
  const aside = (Math.sqrt(Math.max(0, radius ** 2 - chord ** 2 / 4)) / chord) * (large === sweep ? -1 : 1);
  const middle = { x: from.x + right / 2 - down * aside, y: from.y + down / 2 + right * aside };
  const lesser = 2 * Math.asin(Math.min(1, chord / 2 / radius));
  const turn = (large ? 2 * Math.PI - lesser : lesser) * (sweep ? 1 : -1);
  const start = Math.atan2(from.y - middle.y, from.x - middle.x);
  const pieces = Math.ceil(Math.abs(turn) / Math.sqrt((8 * ARC_TOLERANCE) / radius));
  return Array.from({ length: pieces }, (_, index) => {
    const angle = start + (turn * (index + 1)) / pieces;
    return { x: middle.x + radius * Math.cos(angle), y: middle.y + radius * Math.sin(angle) };
  });
}

/** The points along each part of a chart's or the atlas's path. Those hold lines and circular arcs, and no curves. */
export function polylinesOf(path: string): Position[][] {
  const lines: Position[][] = [];
  let pen = { x: 0, y: 0 };
  for (const [, letter, rest] of path.matchAll(/([mlhvaz])([^mlhvaz]*)/gi)) {
    const command = letter.toLowerCase();
    const numbers = (rest.match(/-?\d*\.?\d+(?:e-?\d+)?/g) ?? []).map(Number);
    if (command === 'z') lines.at(-1)!.push((pen = lines.at(-1)![0]));
    for (let index = 0; index < numbers.length; index += NUMBERS_PER_STEP[command]) {
      const step = numbers.slice(index, index + NUMBERS_PER_STEP[command]);
      const origin = letter === command ? pen : { x: 0, y: 0 };
      const to = {
        x: command === 'v' ? pen.x : origin.x + step.at(command === 'h' ? -1 : -2)!,
        y: command === 'h' ? pen.y : origin.y + step.at(-1)!,
      };
      if (command === 'm' && index === 0) lines.push([to]);
      else lines.at(-1)!.push(...(command === 'a' ? circularArc(pen, to, step) : [to]));
      pen = to;
    }
  }
  return lines;
}

const tenths = (length: number): number => Math.round(length * 10) / 10;

/** "M0,0 4,2M8,1 9,3": an SVG path that Swift can read by splitting it. */
export const outline = (lines: readonly Position[][]): string =>
  lines
    .filter((line) => line.length > 1)
    .map((line) => `M${line.map(({ x, y }) => `${tenths(x)},${tenths(y)}`).join(' ')}`)
    .join('');

/** Drops points that don't affect what is drawn inside the frame, to keep coastline paths small. */
export function croppedTo(width: number, height: number, line: readonly Position[]): Position[] {
  const sidesPassed = ({ x, y }: Position): number =>
    +(x < 0) | (+(x > width) << 1) | (+(y < 0) << 2) | (+(y > height) << 3);
  if (line.reduce((sides, point) => sides & sidesPassed(point), 0b1111)) return [];
  const kept = [line[0]];
  for (let index = 1; index < line.length; index++) {
    const next = line[index + 1];
    if (!next || !(sidesPassed(kept.at(-1)!) & sidesPassed(line[index]) & sidesPassed(next))) kept.push(line[index]);
  }
  return kept;
}
