import { minIndex } from 'd3-array';

import { clamp } from '@/lib/numbers/clamp';

import type { Box, Drawing, Position } from './model';

const distanceToBox = ({ x, y }: Position, box: Box): number =>
  Math.hypot(Math.max(box.x - x, 0, x - box.x - box.width), Math.max(box.y - y, 0, y - box.y - box.height));

/** The reading nearest to a finger or pointer, or null where there are none. */
export function readingAt({ spots, rule }: Drawing, at: Position): number | null {
  const nearest = minIndex(spots, ({ x, y, boxes }) => {
    if (rule) return Math.abs(x - at.x);
    return boxes ? Math.min(...boxes.map((box) => distanceToBox(at, box))) : Math.hypot(x - at.x, y - at.y);
  });
  return nearest < 0 ? null : nearest;
}

/**
 * Where a key takes the cursor, or null for a key that isn't the chart's. The first step shows the last reading.
 * "Previous" and "Next" are a screen reader's swipes.
 */
export function readingAfterKey({ spots, keySteps }: Drawing, from: number | null, key: string): number | null {
  const last = spots.length - 1;
  if (last < 0) return null;
  if (key === 'Home' || key === 'End') return key === 'Home' ? 0 : last;
  const { across = 1, down = 0 } = keySteps ?? {};
  const step = { ArrowLeft: -across, ArrowRight: across, ArrowUp: -down, ArrowDown: down, Previous: -1, Next: 1 }[key];
  if (!step) return null;
  return from === null ? last : clamp(from + step, 0, last);
}
