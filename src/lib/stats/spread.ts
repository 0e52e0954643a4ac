import { bisector } from 'd3-array';

import { DAY, dayOf, daysIn, inRange, wallTime, type DayRange, type Moment } from '@/lib/time/days';

import { addTotals, averageOf, noTotals, type Bucket, type DayTotals } from './totals';

/**
 * The whole days that lie between two readings of a meter. A reading up to noon opens its day and a later one closes
 * it, so the 1st of December to the 1st of January is exactly December.
 */
export function daysBetween(earlier: Moment, later: Moment, dayStart: number): DayRange {
  const [from, next] = [earlier, later].map((moment) => Math.ceil(wallTime(moment) / DAY - 0.5));
  if (next > from) return { from, to: next - 1 };
  const middle = dayOf({ ...later, at: (earlier.at + later.at) / 2 }, dayStart);
  return { from: middle, to: middle };
}

export interface Overlap extends DayRange {
  /** The place of the range that it lies in. */
  index: number;
  /** Its part of the span, from 0 to 1. */
  share: number;
}

const firstReaching = bisector(({ to }: DayRange) => to).left;

/** The parts of a span that fall in each of the ranges, which are in order. */
export function overlapsOf(span: DayRange, ranges: readonly DayRange[]): Overlap[] {
  const overlaps: Overlap[] = [];
  for (let index = firstReaching(ranges, span.from); ranges[index]?.from <= span.to; index++) {
    const [from, to] = [Math.max(span.from, ranges[index].from), Math.min(span.to, ranges[index].to)];
    overlaps.push({ index, from, to, share: (to - from + 1) / daysIn(span) });
  }
  return overlaps;
}

export interface MeterReading extends Moment {
  /** Null where its unit doesn't convert. */
  reading: number | null;
  /** Its rise over the reading before. Null for a baseline. */
  amount: number | null;
  sinceAt: number;
  sinceOffset: number;
}

/** A meter's totals in each range. They count the days that its rises cover, so its average and range are per day. */
export function spreadRises(
  readings: readonly MeterReading[],
  ranges: readonly DayRange[],
  dayStart: number,
): DayTotals[] {
  const totals = ranges.map(({ from }): DayTotals => ({ ...noTotals(), day: from }));
  let countedTo = -Infinity;
  for (const { reading, amount, sinceAt, sinceOffset, ...moment } of readings) {
    const day = dayOf(moment, dayStart);
    const own = firstReaching(ranges, day);
    if (ranges[own] && inRange(day, ranges[own]))
      addTotals(totals[own], { ...noTotals(), entries: 1, unconverted: Number(reading === null) });
    if (amount === null) continue;

    const span = daysBetween({ at: sinceAt, utcOffset: sinceOffset }, moment, dayStart);
    const rate = amount / daysIn(span);
    for (const { index, from, to, share } of overlapsOf(span, ranges)) {
      const count = Math.max(0, to - Math.max(from - 1, countedTo));
      addTotals(totals[index], {
        ...noTotals(),
        count,
        sum: amount * share,
        min: rate,
        max: rate,
        estimated: share < 1,
      });
    }
    countedTo = Math.max(countedTo, span.to);
  }
  return totals;
}

/**
 * Two periods of a meter as amounts a day, where its readings leave part of either uncovered, so that their totals
 * can't be compared. Otherwise undefined.
 */
export function asDailyRates({ meter }: { meter: boolean }, periods: readonly Bucket[]): Bucket[] | undefined {
  if (!meter || periods.every(({ from, to, totals }) => totals.count > to - from)) return undefined;
  return periods.map((period) => ({
    ...period,
    value: averageOf(period.totals),
    totals: { ...period.totals, estimated: false },
  }));
}
