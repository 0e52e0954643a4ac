import { greatest, max } from 'd3-array';

import type { Catalog, Tracker } from '@/lib/catalog';
import { isLimit } from '@/lib/goals';
import { looksLikeMedicine } from '@/lib/goals/doses';
import { daysWithin, type DayHistory } from '@/lib/goals/history';
import { hasFormula, hasSetting, measureOf } from '@/lib/kinds';
import { compareValues } from '@/lib/numbers/precision';
import type { Stored } from '@/lib/records';
import { GOAL_PERIODS } from '@/lib/records/goals';
import { markOn, streakBasesFor, streakOf, tallyOf, type Run, type Streak, type Tally } from '@/lib/stats/streaks';
import { asDailyRates } from '@/lib/stats/spread';
import type { Bucket } from '@/lib/stats/totals';
import { ALL_DAYS, dayOf, type Day, type DayRange } from '@/lib/time/days';
import { overlap, rangeOf, type Calendar } from '@/lib/time/periods';

import type { RecapPeriod } from './period';

/** A tracker's figure beside that of the period before, where the two can fairly be compared. */
export interface Comparison {
  tracker: Tracker;
  present: Bucket;
  before?: Bucket;
  /** Both are a meter's amounts a day. */
  isDaily?: boolean;
}

/** How a goal or a habit went. */
export interface Habit extends Tally, Pick<Streak, 'span' | 'unit' | 'basis'> {
  tracker: Tracker;
  /** As far as it lies in the period. */
  longest?: Run;
}

/** A day's total or a reading that is beyond every earlier one. */
export interface Best {
  tracker: Tracker;
  kind: 'most' | 'highest' | 'lowest';
  value: number;
  previous: number | null;
  day: Day;
}

/** The review of a week, month or year. */
export interface Recap {
  /** Its days up to today. */
  range: DayRange;
  entries: number;
  daysLogged: number;
  /** Those and the blank ones, from the first tracker's start to yesterday, that were not paused. */
  daysOpen: number;
  daysPaused: number;
  longestLogged: number;
  /** Set where only the first days of each period are compared. */
  comparedDays?: number;
  /** The paused days of the period before, which lower the totals that are compared with. */
  daysPausedBefore: number;
  comparisons: Comparison[];
  habits: Habit[];
  bests: Best[];
  photos: Stored<'attachment'>[];
}

/** The share of the period before that a total may have missed, and still be compared. */
const LATEST_START = 0.1;
/** Fewer values than this make every other one a record. */
const FEWEST_FOR_RECORD = 10;

export function comparisonOf(tracker: Tracker, history: DayHistory, present: Bucket, before?: Bucket): Comparison[] {
  const rates = before && before.value !== null && asDailyRates(tracker, [before, present]);
  if (rates) return [{ tracker, before: rates[0], present: rates[1], isDaily: true }];
  const isAverage = history.measure === 'average';
  const filled = (bucket: Bucket): Bucket =>
    history.blank === 'none' && !isAverage ? { ...bucket, value: bucket.value ?? 0 } : bucket;
  if (present.value === null && (before?.value ?? null) === null) return [];
  const isFair = before && (isAverage || history.start <= before.from + LATEST_START * (before.to - before.from));
  return [
    { tracker, present: filled(present), before: isFair && filled(before).value !== null ? filled(before) : undefined },
  ];
}

/** A week may end this many days after the month that it began in. */
export const OVERHANG = 7;

/** Goal periods that are still open count only once they are met. */
export function habitOf(
  catalog: Catalog,
  tracker: Tracker,
  history: DayHistory,
  range: DayRange,
  { period }: RecapPeriod,
  calendar: Calendar,
): Habit[] {
  const [basis] = streakBasesFor(catalog, tracker);
  if (basis === 'logged' && !tracker.schedule) return [];
  const { weekStart } = calendar;
  const today = Math.min(calendar.today, range.to + OVERHANG);
  const streak = streakOf({ ...history, start: Math.max(history.start, range.from - OVERHANG) }, basis, {
    ...calendar,
    today,
  });
  const { span, unit } = streak;
  if (GOAL_PERIODS.indexOf(span) > GOAL_PERIODS.indexOf(period)) return [];
  const lastDecided = markOn(streak, today) === 'kept' ? today : rangeOf(span, today, weekStart).from - 1;
  const tally = tallyOf(streak, { from: range.from, to: Math.min(range.to, lastDecided) }, weekStart);
  const runs = streak.runs
    .map((run) => overlap(run, range))
    .map((days) => ({ ...days, length: tallyOf(streak, days, weekStart).kept }));
  const longest = greatest(
    runs.filter(({ length }) => length > 1),
    ({ length }) => length,
  );
  return tally.of > 0 ? [{ tracker, span, unit, basis, longest, ...tally }] : [];
}

/** A rating soon reaches its top, and nobody is after the record for a medicine or for something that they limit. */
export const hasRecords = (tracker: Tracker): boolean =>
  hasSetting(tracker, 'unit') &&
  !hasFormula(tracker) &&
  !tracker.meter &&
  !looksLikeMedicine(tracker) &&
  !(tracker.goal && isLimit(tracker.goal) && measureOf(tracker) === 'sum');

/** A reading's record comes without its day, which its totals don't tell. */
export function bestsOf(
  tracker: Tracker,
  history: DayHistory,
  earlier: Bucket,
  present: Bucket,
): (Omit<Best, 'day'> & { day?: Day })[] {
  const [before, within] = [{ from: ALL_DAYS.from, to: present.from - 1 }, present].map((range) =>
    daysWithin(history, range),
  );
  if (before.length + within.length < FEWEST_FOR_RECORD || present.totals.count === 0) return [];
  const top = greatest(within, ({ sum }) => sum)!;
  const candidates =
    history.measure === 'sum'
      ? [
          {
            kind: 'most',
            sign: 1,
            value: top.sum,
            day: top.day,
            previous: max(before, ({ sum }) => sum) ?? null,
          } as const,
        ]
      : ([
          { kind: 'highest', sign: 1, value: present.totals.max!, previous: earlier.totals.max },
          { kind: 'lowest', sign: -1, value: present.totals.min!, previous: earlier.totals.min },
        ] as const);
  // With nothing earlier to beat, a total that several days reached is no record.
  const tied = within.filter(({ sum }) => sum === top.sum).length;
  const standsOut = history.measure === 'sum' ? tied === 1 : tied < within.length;
  return candidates.flatMap(({ sign, ...best }) =>
    (best.previous === null ? standsOut : sign * compareValues(best.value, best.previous) > 0)
      ? { ...best, tracker }
      : [],
  );
}

export function longestRun(days: readonly boolean[]): number {
  let length = 0;
  return max(days, (isOn) => (length = isOn ? length + 1 : 0)) ?? 0;
}

const DAYS_TO_LOOK_BACK = 7;

/** The review that is wanted when none is named: early in a month, that of the month before, if there was one. */
export function usualRecap({ trackers, dayStart }: Catalog, { today, weekStart }: Calendar): RecapPeriod {
  const { from } = rangeOf('month', today, weekStart);
  const hasEarlier = trackers.some(({ createdAt }) => dayOf({ at: createdAt, utcOffset: 0 }, dayStart) < from - 1);
  return { period: 'month', shift: hasEarlier && today - from < DAYS_TO_LOOK_BACK ? -1 : 0 };
}
