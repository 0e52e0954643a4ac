import { clamp } from '@/lib/numbers/clamp';
import { weekdayOf, type Day } from '@/lib/time/days';

type Values = readonly number[];

/** The drift at a day is fitted to this many days on each side, or to this many readings where they are sparse. */
const REACH = { days: 14, readings: 4 };
/** Drift and weekdays are fitted in turns, each on what the other leaves. */
const FITTING_ROUNDS = 3;
const FENCE = { quantile: 0.9, beyond: 1.5 };
/** Less than this share of the variation is what the fitting left unfinished. */
const LEAST_SHARE_LEFT = 1e-4;

export function dotProduct(a: Values, b: Values): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += a[index] * b[index];
  return total;
}

/** The median number of days from one reading to the next. */
export function usualGap(days: readonly Day[]): number {
  const gaps = new Int32Array(days.length - 1).map((_, index) => days[index + 1] - days[index]);
  return gaps.sort()[gaps.length >> 1];
}

/** Centres values on their median and pulls in far outliers. Each side has its own fence, so a rare yes stays a yes. */
function withoutOutliers(values: Values): number[] {
  const sorted = new Float64Array(values).sort();
  const middle = sorted[sorted.length >> 1];
  const fence = (side: Float64Array): number =>
    side.length === 0 ? 0 : FENCE.beyond * (side[Math.floor((side.length - 1) * FENCE.quantile)] - middle);
  const high = fence(sorted.subarray(sorted.lastIndexOf(middle) + 1));
  const low = fence(sorted.subarray(0, sorted.indexOf(middle)).reverse());
  return values.map((value) => clamp(value - middle, low, high));
}

/** At each day, the height of the straight line that best fits the values within `reach` days. */
function driftOf(days: readonly Day[], values: Values, reach: number): number[] {
  const sums = { count: 0, x: 0, xx: 0, y: 0, xy: 0 };
  const add = (index: number, sign: number): void => {
    const x = days[index] - days[0];
    sums.count += sign;
    sums.x += sign * x;
    sums.xx += sign * x * x;
    sums.y += sign * values[index];
    sums.xy += sign * x * values[index];
  };
  let [first, next] = [0, 0];
  return days.map((day) => {
    while (next < days.length && days[next] <= day + reach) add(next++, 1);
    while (days[first] < day - reach) add(first++, -1);
    const { count, x, xx, y, xy } = sums;
    const slope = count > 1 ? (xy - (x * y) / count) / (xx - (x * x) / count) : 0;
    return y / count + slope * (day - days[0] - x / count);
  });
}

/** At each day, the average by which its weekday stands above the drift. */
function rhythmOf(weekdays: Values, values: Values, drift: Values): number[] {
  const [sums, counts] = [new Float64Array(7), new Float64Array(7)];
  weekdays.forEach((weekday, index) => {
    sums[weekday] += values[index] - drift[index];
    counts[weekday]++;
  });
  return weekdays.map((weekday) => sums[weekday] / counts[weekday]);
}

/** How far each day's value lies from what its weekday and the surrounding weeks lead one to expect. */
export function residualsOf(days: readonly Day[], given: Values, gap = usualGap(days)): number[] {
  const values = withoutOutliers(given);
  const weekdays = days.map(weekdayOf);
  const reach = Math.max(REACH.days, REACH.readings * gap);
  let [drift, level] = [values.map(() => 0), values];
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    level = rhythmOf(weekdays, values, drift).map((rhythm, index) => values[index] - rhythm);
    drift = driftOf(days, level, reach);
  }
  const residuals = level.map((value, index) => value - drift[index]);
  const isExplained = dotProduct(residuals, residuals) <= LEAST_SHARE_LEFT * dotProduct(values, values);
  return isExplained ? residuals.fill(0) : residuals;
}
