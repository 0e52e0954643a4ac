import { greatest, mean, quantileSorted, ticks } from 'd3-array';

import { clamp } from '@/lib/numbers/clamp';
import { withoutNoise } from '@/lib/numbers/precision';

import { isLink, type LinkVerdict } from './judge';

export interface DayGroup {
  days: number;
  /** The outcome's. */
  average: number;
}

/** The days with more of a factor beside those with less. */
export interface Contrast {
  /** The least that counts as more. Null divides the days with any from those with none. */
  threshold: number | null;
  groups: [more: DayGroup, less: DayGroup];
  /** The averages allow for weekdays and drift, because the plain ones would mislead. */
  isAdjusted: boolean;
}

/** With this share of days at zero, doing it at all is the plainest way to divide them. */
const SHARE_OF_ZEROS = 0.25;
const SMALLEST_FAIR_SHARE = 0.3;
const MOST_EXAGGERATION = 2;

/** A round number that divides the values about evenly, if there is one. */
function thresholdOf(values: readonly number[]): number | null {
  const sorted = values.map(withoutNoise).sort((a, b) => a - b);
  const distinct = [...new Set(sorted)];
  if (sorted[0] === 0 && (distinct.length <= 2 || quantileSorted(sorted, SHARE_OF_ZEROS) === 0)) return null;
  const smallerShare = (threshold: number): number => {
    const share = sorted.findIndex((value) => value >= threshold) / sorted.length;
    return Math.min(share, 1 - share);
  };
  const [low, high] = [SMALLEST_FAIR_SHARE, 1 - SMALLEST_FAIR_SHARE].map((share) => quantileSorted(sorted, share)!);
  const isWhole = distinct.every(Number.isInteger);
  const round = [1, 2, 5]
    .flatMap((count) => ticks(low, high, count))
    .filter((value) => !isWhole || Number.isInteger(value));
  const middle = distinct.indexOf(sorted[sorted.length >> 1]);
  return (
    round.find((value) => smallerShare(value) >= SMALLEST_FAIR_SHARE) ??
    greatest(distinct.slice(middle, middle + 2), smallerShare)!
  );
}

/** Null where the factor never changed. */
export function contrastOf(verdict: LinkVerdict): Contrast | null {
  const { xs, ys } = verdict.pairs;
  if (xs.length === 0) return null;
  const threshold = thresholdOf(xs);
  const isMore = xs.map((x) => (threshold === null ? x > 0 : withoutNoise(x) >= threshold));
  const [more, less] = [true, false].map((side) => {
    const [ofFactor, ofOutcome] = [xs, ys].map((values) => values.filter((_, index) => isMore[index] === side));
    return { days: ofOutcome.length, average: mean(ofOutcome)!, factor: mean(ofFactor)! };
  });
  if (more.days === 0 || less.days === 0) return null;

  // Drinks come at weekends, which are happier anyway, so plain averages can point the wrong way or overstate a link.
  const fair = verdict.slope * (more.factor - less.factor);
  const ratio = (more.average - less.average) / fair;
  const isAdjusted = isLink(verdict) && (ratio <= 0 || ratio > MOST_EXAGGERATION);
  const [lowest, highest] = [Math.min(...ys), Math.max(...ys)];
  const groupOf = ({ days, average }: DayGroup, sign: number): DayGroup => ({
    days,
    average: isAdjusted ? clamp(mean(ys)! + sign * fair * (1 - days / ys.length), lowest, highest) : average,
  });
  return { threshold, isAdjusted, groups: [groupOf(more, 1), groupOf(less, -1)] };
}
