import { extent, quantile, tickStep } from 'd3-array';

import { groupBy } from '@/lib/collections';
import { clamp } from '@/lib/numbers/clamp';
import { withoutNoise } from '@/lib/numbers/precision';

/** `count` bins of one width. Values below them go in bin −1, and values above them in bin `count`. */
export interface Binning {
  start: number;
  step: number;
  count: number;
}

export interface Bin {
  index: number;
  count: number;
  min: number;
  max: number;
}

export interface Histogram {
  binning: Binning;
  /** Those that hold anything, lowest first. */
  bins: Bin[];
}

/** Bin positions are rounded to this many decimals, so that float error doesn't put 0.3 just below 0.1 × 3. */
export const BIN_DECIMALS = 6;

const ABOUT_THIS_MANY = 12;
const SPREADS_TO_AN_OUTLIER = 3;

/** The smallest of these rising steps that is at least `least`, or else the largest. */
export const stepAmong = (steps: readonly number[], least: number): number =>
  steps.find((step) => step >= least) ?? steps[steps.length - 1];

/** Round bins over the bulk of a sample, so that one wild value doesn't squeeze all the others into a single bar. */
export function binningFor(sample: readonly number[], steps?: readonly number[]): Binning {
  const values = sample.map(withoutNoise);
  const [lower, upper] = [0.1, 0.9].map((share) => quantile(values, share) ?? 0);
  const margin = (upper - lower) * SPREADS_TO_AN_OUTLIER || Infinity;
  const [low = 0, high = 0] = extent(values.filter((value) => value >= lower - margin && value <= upper + margin));
  const fine = steps
    ? stepAmong(steps, (high - low) / ABOUT_THIS_MANY)
    : high > low
      ? tickStep(low, high, ABOUT_THIS_MANY)
      : 1;
  const step = values.every(Number.isInteger) ? Math.max(fine, 1) : fine;
  const start = withoutNoise(Math.floor(withoutNoise(low / step)) * step);
  return { start, step, count: binOf({ start, step, count: Infinity }, high) + 1 };
}

function binOf({ start, step, count }: Binning, value: number): number {
  return clamp(Math.floor(Number(((value - start) / step).toFixed(BIN_DECIMALS))), -1, count) + 0;
}

/** Bins calculated values in memory. Stored values are binned in SQL. */
export function histogramOf(values: readonly number[]): Histogram {
  const binning = binningFor(values);
  const groups = groupBy(
    [...values].sort((a, b) => a - b),
    (value) => binOf(binning, value),
  );
  const bins = [...groups].map(([index, held]) => ({
    index,
    count: held.length,
    min: held[0],
    max: held[held.length - 1],
  }));
  return { binning, bins };
}
