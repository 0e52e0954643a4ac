import { clamp } from '@/lib/numbers/clamp';
import { weekdayOf, type Day } from '@/lib/time/days';

import { dotProduct, residualsOf, usualGap } from './residuals';

type Values = Float64Array;

/** Two values for each of some days, which are in order. */
export interface Pairs<List = number[]> {
  days: Day[];
  xs: List;
  ys: List;
}

export interface Association {
  /** Of what is left once drift, weekly rhythm and the day before are allowed for. */
  correlation: number;
  /** How far y moves for each unit of x, with the same allowances. */
  slope: number;
  /** How often unrelated series would give a correlation of this size, in either direction. */
  pValue: number;
}

const MOST_CARRY_OVER = 0.9;
const LONGEST_ECHO_DAYS = 63;
const SPELL_READINGS = 14;
/** The corrections only lower a score, so they are skipped for one that is already this low. */
const LEAST_NOTABLE_SCORE = 2;

function correlationOf(a: Values, b: Values): number {
  const spread = Math.sqrt(dotProduct(a, a)) * Math.sqrt(dotProduct(b, b));
  return spread > 0 ? dotProduct(a, b) / spread : 0;
}

const carryOverOf = (values: Values): number => correlationOf(values.subarray(1), values.subarray(0, -1));

/** Takes from each value the part that carries over from the reading before, which fades across a longer gap. */
function whitened(days: readonly Day[], values: Values, carryOver: number, gap: number): Values {
  const fresh = values.slice();
  for (let index = 1; index < values.length; index++) {
    const steps = (days[index] - days[index - 1]) / gap;
    const kept = steps > 1 ? carryOver ** steps : carryOver;
    fresh[index] = (values[index] - kept * values[index - 1]) / Math.sqrt(1 - kept * kept);
  }
  return fresh;
}

function without(values: Values, other: Values): Values {
  const slope = dotProduct(values, other) / (dotProduct(other, other) || 1);
  const left = values.map((value, index) => value - slope * other[index]);
  return Math.abs(correlationOf(values, other)) > 0.9999 ? left.fill(0) : left;
}

/** Bartlett's factor: how much the variance of a correlation grows because both series echo their own past. */
function echoFactor({ days, xs, ys }: Pairs<Values>, gap: number): number {
  const longest = Math.max(2 * gap, Math.min(LONGEST_ECHO_DAYS, days.length >> 2));
  const [ofX, ofY, counts] = [0, 1, 2].map(() => new Float64Array(longest + 1));
  for (let from = 0; from < days.length; from++) {
    for (let to = from + 1; to < days.length && days[to] - days[from] <= longest; to++) {
      const lag = days[to] - days[from];
      ofX[lag] += xs[from] * xs[to];
      ofY[lag] += ys[from] * ys[to];
      counts[lag]++;
    }
  }
  const shared = counts.reduce((total, count, lag) => total + (count && (ofX[lag] * ofY[lag]) / count), 0);
  return 1 + (2 * shared) / days.length;
}

/** How much that variance grows because both series vary most in the same groups of days, such as weekends. */
function spreadFactor({ days, xs, ys }: Pairs<Values>, groupOf: (day: Day, index: number) => number): number {
  const groups: { x: number; y: number; count: number }[] = [];
  days.forEach((day, index) => {
    const group = (groups[groupOf(day, index)] ??= { x: 0, y: 0, count: 0 });
    group.x += xs[index] ** 2;
    group.y += ys[index] ** 2;
    group.count++;
  });
  return groups.reduce((total, { x, y, count }) => total + (x * y) / count, 0) / days.length;
}

const moment = (values: Values, power: number): number =>
  values.reduce((total, value) => total + value ** power, 0) / values.length;

function standardised(values: Values): Values {
  const deviation = Math.sqrt(moment(values, 2));
  return values.map((value) => value / deviation);
}

/**
 * Two rare events that coincide a few times give a score that is far from normal. This matches a gamma tail to the
 * score's skewness or kurtosis, whichever is worse, and brings it back to a normal score as Wilson and Hilferty do.
 */
function withNormalTail(score: number, sign: number, { days, xs, ys }: Pairs<Values>): number {
  const skewness = (sign * moment(xs, 3) * moment(ys, 3)) / Math.sqrt(days.length);
  const kurtosis = (Math.max(0, moment(xs, 4) - 3) * Math.max(0, moment(ys, 4) - 3)) / days.length;
  const skew = Math.max(skewness, Math.sqrt(kurtosis / 1.5), 1e-6);
  return (6 / skew) * (Math.cbrt(1 + (skew * score) / 2) - 1) + skew / 6;
}

/** Both tails of the normal distribution, from an upper bound on Mills' ratio that is at most 6% too high. */
const twoSidedP = (score: number): number =>
  (Math.sqrt(8 / Math.PI) * Math.exp(-(score ** 2) / 2)) / (score + Math.sqrt(score ** 2 + 8 / Math.PI));

/** The mean, the six other weekdays and the slope are fitted from the same days. */
const FITTED_TERMS = 8;

/** Tests whether two daily series move together. `control` is a third series whose part in both is taken out first. */
export function associationOf({ days, xs, ys }: Pairs, control?: number[]): Association {
  const gap = usualGap(days);
  const residuals = (control ? [xs, ys, control] : [xs, ys]).map((values) => residualsOf(days, values, gap));
  // One filter for all, so that it can't move a link to another day.
  const carryOver = clamp((carryOverOf(residuals[0]) + carryOverOf(residuals[1])) / 2, 0, MOST_CARRY_OVER);
  const [x, y, third] = residuals.map((values) => whitened(days, values, carryOver, gap));
  const [a, b] = control ? [without(x, third), without(y, third)] : [x, y];

  const correlation = correlationOf(a, b);
  const slope = correlation && dotProduct(a, b) / dotProduct(a, a);
  const score = Math.abs(correlation) * Math.sqrt(Math.max(0, days.length - FITTED_TERMS));
  if (score < LEAST_NOTABLE_SCORE) return { correlation, slope, pValue: twoSidedP(score) };

  const left = { days, xs: standardised(a), ys: standardised(b) };
  const inflation = [
    echoFactor(left, gap),
    spreadFactor(left, weekdayOf),
    spreadFactor(left, (_, index) => Math.floor(index / SPELL_READINGS)),
  ].reduce((product, factor) => product * Math.max(1, factor), 1);
  return {
    correlation,
    slope,
    pValue: twoSidedP(withNormalTail(score / Math.sqrt(inflation), Math.sign(correlation), left)),
  };
}
