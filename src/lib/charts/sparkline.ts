import { extent } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { hasPicks, measureOf, scaleTopOf } from '@/lib/kinds';
import type { Bucket } from '@/lib/stats/totals';
import type { Theme } from '@/lib/theme/palette';

import { widened } from './axis';
import type { Mark, Paint, Size } from './model';
import { pickColor, topPick } from './picks';
import { rangeMarks } from './range-marks';
import { solidPaint } from './shades';
import { across, bar, brokenLine, dot, joinMarks } from './shapes';
import { linearScale } from './scale';

const SMALLEST_DOT_PITCH = 8;
const LINE_MARGIN = 3;
/** A sparkline has no axis, so it spans at least this fraction of its values to avoid exaggerating changes. */
const LEAST_SPAN = 0.05;

function dots(theme: Theme, tracker: Tracker, buckets: readonly Bucket[], { width, height }: Size): Mark[] {
  const shown = buckets.slice(-Math.max(1, Math.floor(width / SMALLEST_DOT_PITCH)));
  const pitch = width / shown.length;
  const radius = Math.min(pitch * 0.38, height / 2 - 1, 7);
  return joinMarks(
    shown.map(({ value, totals }, index): [Paint, string] => {
      const middle = { x: (index + 0.5) * pitch, y: height / 2 };
      if (value === null) return [{ fill: theme.strongLine }, dot(middle, 1.25)];
      if (value === 0) return [{ stroke: theme.fieldLine, strokeWidth: 1.25 }, dot(middle, radius - 0.6)];
      return [solidPaint(theme, pickColor(theme, tracker, topPick(totals))), dot(middle, radius)];
    }),
  );
}

/** A bar between the two numbers of each day. */
function ranges(color: string, buckets: readonly Bucket[], { width, height }: Size): Mark[] {
  const pitch = width / buckets.length;
  const radius = Math.min(pitch * 0.34, 3.5);
  const [low = 0, high = 0] = extent(
    buckets.flatMap(({ value, partner }) => [value, partner?.value]),
    (value) => value,
  );
  const y = linearScale([low, high], [height - radius, radius]);
  const ends = buckets.flatMap(({ value, partner }, index) => {
    if (value === null) return [];
    const [x, otherY] = [(index + 0.5) * pitch, y(partner?.value ?? value)];
    return [
      { x, y: y(value), otherY },
      { x, y: otherY },
    ];
  });
  return rangeMarks(ends, color, radius);
}

/** Dots for yes/no, options and colours, bars from zero for sums and counts, and a line with gaps for averages. */
export function sparklineMarks(theme: Theme, tracker: Tracker, buckets: readonly Bucket[], size: Size): Mark[] {
  if (measureOf(tracker) === 'yes' || hasPicks(tracker)) return dots(theme, tracker, buckets, size);
  const { width, height } = size;
  const [low, high] = extent(buckets, ({ value }) => value);
  if (low === undefined) return [{ d: across(1, width, height / 2), stroke: theme.strongLine, strokeDasharray: '1 4' }];
  const color = theme.accent(tracker.color).graphic;
  if (buckets[0].partner?.sharesAxis) return ranges(color, buckets, size);

  if (measureOf(tracker) !== 'average') {
    const pitch = width / buckets.length;
    const y = linearScale([Math.min(low, 0), high > 0 || low < 0 ? Math.max(high, 0) : 1], [height - 1, 1]);
    const bars = buckets.map(({ value }, index) =>
      value === null ? '' : bar((index + 0.5) * pitch, Math.min(pitch * 0.68, 16), y(0), y(value), 2),
    );
    return [
      { d: across(0, width, y(0)), stroke: theme.line },
      { d: bars.join(''), fill: color },
    ];
  }

  const top = scaleTopOf(tracker);
  const domain = top ? [1, Math.max(high, top)] : widened(low, high, LEAST_SPAN);
  const x = linearScale([0, buckets.length - 1], [LINE_MARGIN, width - LINE_MARGIN]);
  const y = linearScale(domain, [height - LINE_MARGIN, LINE_MARGIN]);
  const points = buckets.map(({ value }, index) => (value === null ? null : { x: x(index), y: y(value) }));
  const latest = points.filter((point) => point !== null).at(-1)!;
  const alone = points.map((point, index) =>
    point && !points[index - 1] && !points[index + 1] ? dot(point, 1.6) : '',
  );
  return [
    { d: brokenLine(points), stroke: color, strokeWidth: 2 },
    { d: alone.join('') + dot(latest, 2.6), fill: color },
  ];
}
