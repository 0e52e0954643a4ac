import { extent, sum } from 'd3-array';

import { beside, DAY_MINUTES, NOON, onDial } from '@/lib/time/time-of-day';

import { noTotals, type Totals } from './totals';

/** How often a time of day was logged. */
export interface TimeCount {
  value: number;
  count: number;
}

const RADIANS_A_MINUTE = (2 * Math.PI) / DAY_MINUTES;
/** Centres are put near 16:00 of the second day. Times around them are then above zero, and a night follows its morning. */
const ANCHOR = DAY_MINUTES + 16 * 60;

/** The time that these cluster around: their circular mean. */
export function centreOf(times: readonly TimeCount[]): number {
  const [x, y] = [Math.cos, Math.sin].map((along) =>
    sum(times, ({ value, count }) => count * along(value * RADIANS_A_MINUTE)),
  );
  // Times that are spread evenly have no mean.
  return beside(ANCHOR, Math.hypot(x, y) < 1e-6 ? NOON : onDial(Math.round(Math.atan2(y, x) / RADIANS_A_MINUTE)));
}

/**
 * Totals in which each time counts on the side of midnight that is nearer the rest, so that 23:30 and 00:30 average to
 * midnight. They are moved by whole days to lie beside `centre`, so that all the buckets of a chart share a scale.
 */
export function circularTotals(times: readonly TimeCount[], centre: number = ANCHOR): Totals {
  const own = beside(centre, centreOf(times));
  const [min = null, max = null] = extent(times, ({ value }) => beside(own, value));
  const entries = sum(times, ({ count }) => count);
  return {
    ...noTotals(),
    entries,
    count: entries,
    sum: sum(times, ({ value, count }) => count * beside(own, value)),
    min,
    max,
  };
}
