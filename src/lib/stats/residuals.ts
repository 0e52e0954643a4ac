import { clamp } from '@/lib/numbers/clamp';
import { weekdayOf, type Day } from '@/lib/time/days';

// These loops run hundreds of times for one list of links, so they work in place on typed arrays.
type Values = Float64Array;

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
function withoutOutliers(given: readonly number[]): Values {
  const values = new Float64Array(given);
  const sorted = values.slice().sort();
  const middle = sorted[sorted.length >> 1];
  const fence = (side: Float64Array): number =>
    side.length === 0 ? 0 : FENCE.beyond * (side[Math.floor((side.length - 1) * FENCE.quantile)] - middle);
  const high = fence(sorted.subarray(sorted.lastIndexOf(middle) + 1));
  const low = fence(sorted.subarray(0, sorted.indexOf(middle)).reverse());
  for (let index = 0; index < values.length; index++) values[index] = clamp(values[index] - middle, low, high);
  return values;
}

/** Sets `drift`, at each day, to the height of the straight line that best fits the values within `reach` days. */
function fitDrift(days: readonly Day[], values: Values, reach: number, drift: Values): void {
  // The window holds the readings from `first` up to `next`, and these are their sums.
  let [first, next, x, xx, y, xy] = [0, 0, 0, 0, 0, 0];
  for (let index = 0; index < days.length; index++) {
    while (days[first] < days[index] - reach || (next < days.length && days[next] <= days[index] + reach)) {
      const sign = days[first] < days[index] - reach ? -1 : 1;
      const moved = sign < 0 ? first++ : next++;
      const offset = days[moved] - days[0];
      x += sign * offset;
      xx += sign * offset * offset;
      y += sign * values[moved];
      xy += sign * offset * values[moved];
    }
    const count = next - first;
    const slope = count > 1 ? (xy - (x * y) / count) / (xx - (x * x) / count) : 0;
    drift[index] = y / count + slope * (days[index] - days[0] - x / count);
  }
}

/** Sets `level` to the values without the average by which each weekday stands above the drift. */
function fitRhythm(weekdays: readonly number[], values: Values, drift: Values, level: Values): void {
  const [sums, counts] = [new Float64Array(7), new Float64Array(7)];
  for (let index = 0; index < values.length; index++) {
    sums[weekdays[index]] += values[index] - drift[index];
    counts[weekdays[index]]++;
  }
  for (let index = 0; index < values.length; index++)
    level[index] = values[index] - sums[weekdays[index]] / counts[weekdays[index]];
}

/** How far each day's value lies from what its weekday and the surrounding weeks lead one to expect. */
export function residualsOf(days: readonly Day[], given: readonly number[], gap: number): Values {
  const values = withoutOutliers(given);
  const weekdays = days.map(weekdayOf);
  const [drift, level] = [new Float64Array(days.length), new Float64Array(days.length)];
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    fitRhythm(weekdays, values, drift, level);
    fitDrift(days, level, Math.max(REACH.days, REACH.readings * gap), drift);
  }
  for (let index = 0; index < level.length; index++) level[index] -= drift[index];
  const isExplained = dotProduct(level, level) <= LEAST_SHARE_LEFT * dotProduct(values, values);
  return isExplained ? level.fill(0) : level;
}
