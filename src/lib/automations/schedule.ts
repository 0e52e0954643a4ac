import { Cron, CronPattern } from 'croner';

import type { Catalog } from '@/lib/catalog';
import { DAY, HOUR, momentAt, momentOfWallTime, wallTime, type Moment } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

import type { Rule } from './rules';
import { startedAt } from './start';

export const MOST_TIMES = 12;
/** 0 is Sunday. */
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export type MonthDay = number | 'last';

export interface Schedule {
  weekdays: number[];
  /** Makes it monthly, in place of the weekdays. */
  monthDay: MonthDay | null;
  /** Minutes after midnight. */
  times: number[];
}

export const weekFrom = (weekStart: number): number[] => EVERY_DAY.map((step) => (weekStart + step) % 7);

const rising = (numbers: readonly number[]): number[] => [...new Set(numbers)].sort((a, b) => a - b);

/** Null where it names no day or no time. */
export function toCron({ weekdays, monthDay, times }: Schedule): string | null {
  if (times.length === 0 || (monthDay === null && weekdays.length === 0)) return null;
  const days = monthDay === null ? `* * ${rising(weekdays).join()}` : `${monthDay === 'last' ? 'L' : monthDay} * *`;
  return rising(times)
    .map((time) => `${time % 60} ${Math.floor(time / 60)} ${days}`)
    .join('\n');
}

/** A synced or restored rule can hold any text. */
export const patternsIn = (cron: string | null): string[] =>
  (cron ?? '').split('\n').filter((line) => line.split(' ').length === 5 && Cron.validate(line).valid);

export type Cycle = 'week' | 'month';

/** What a pattern repeats with, if it names one time on days that every week or every month has. */
export function cycleOf(pattern: string): Cycle | null {
  if (/^\d+ \d+ \* \* [*\d,-]+$/.test(pattern)) return 'week';
  return /^\d+ \d+ (1?\d|2[0-8]) \* \*$/.test(pattern) ? 'month' : null;
}

const setIn = (flags: readonly number[]): number[] => flags.flatMap((flag, index) => (flag ? index : []));

export function fromCron(cron: string | null): Schedule | null {
  const patterns = patternsIn(cron).map((line) => new CronPattern(line));
  if (patterns.length === 0) return null;
  const [{ starDOM, lastDayOfMonth, day, dayOfWeek }] = patterns;
  return {
    weekdays: setIn(dayOfWeek),
    monthDay: starDOM ? null : lastDayOfMonth ? 'last' : setIn(day)[0] + 1,
    times: patterns.map(({ hour, minute }) => setIn(hour)[0] * 60 + setIn(minute)[0]),
  };
}

/** Croner treats wall times as UTC here, so daylight saving never skips or repeats an occurrence. */
function* occurrencesAfter(cron: string | null, wall: number, clock: Clock): Generator<Moment> {
  const lines = patternsIn(cron).map((line) => new Cron(line, { utcOffset: 0 }));
  const following = (from: number): number =>
    Math.min(...lines.map((line) => line.nextRun(new Date(from))?.getTime() ?? Infinity));
  for (let next = following(wall); next < Infinity; next = following(next)) yield momentOfWallTime(next, clock);
}

// A time that a clock change skips happens an hour later than it reads.
const wallBefore = (at: number, clock: Clock): number => wallTime(momentAt(at, clock)) - HOUR;

/** A schedule that is further behind than this waits for the user to choose between logging and skipping. */
export const isLongOverdue = ({ at }: Moment, clock: Clock): boolean => clock.now() - at > 7 * DAY;

/**
 * A `through` more than a day ahead comes from a fast clock, and would stall the rule. The last few days are then gone
 * over again, which logs nothing twice.
 */
export function trusted(through: number | null | undefined, clock: Clock): number {
  if (!through) return -Infinity;
  return through < clock.now() + DAY ? through : clock.now() - 6 * DAY;
}

/** What has come due since the rule's start and the wall time `through`, oldest first. */
export function* dueOccurrences(
  { catalog, clock }: { catalog: Catalog; clock: Clock },
  rule: Rule,
  through: number | null | undefined,
): Generator<Moment> {
  const start = startedAt(catalog, rule, clock.now()) ?? clock.now();
  const from = Math.max(wallBefore(start, clock), trusted(through, clock));
  for (const moment of occurrencesAfter(rule.cron, from, clock)) {
    if (moment.at > clock.now()) return;
    if (moment.at > start) yield moment;
  }
}

export function nextOccurrences(cron: string | null, count: number, clock: Clock, through?: number | null): Moment[] {
  const now = clock.now();
  const next: Moment[] = [];
  for (const moment of occurrencesAfter(cron, Math.max(wallBefore(now, clock), trusted(through, clock)), clock)) {
    if (moment.at > now && next.push(moment) === count) break;
  }
  return next;
}
