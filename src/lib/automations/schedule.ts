import { Cron, CronPattern } from 'croner';

import type { Catalog } from '@/lib/catalog';
import {
  DAY,
  dayFromIso,
  HOUR,
  isoDate,
  momentAt,
  momentOfWallTime,
  wallTime,
  type Day,
  type Moment,
} from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

import type { Rule } from './rules';
import { startedAt } from './start';

export const MOST_TIMES = 12;

export type MonthDay = number | 'last';

export interface Schedule {
  weekdays: number[];
  /** Makes it monthly, in place of the weekdays. */
  monthDay: MonthDay | null;
  /** Makes it come round every so many days, in place of both. */
  interval?: { days: number; from: Day };
  /** Minutes after midnight. */
  times: number[];
}

/** Cron can't say "every third day", so such a line is a daily pattern that ends like "every 3 from 2026-10-28". */
const INTERVAL = / every ([1-9]\d{0,2}) from (\S+)$/;

const cronPart = (line: string): string => line.replace(INTERVAL, '');

function intervalOf(line: string): Schedule['interval'] {
  const [, days, date] = INTERVAL.exec(line) ?? [];
  const from = dayFromIso(date);
  return from === undefined ? undefined : { days: Number(days), from };
}

const rising = (numbers: readonly number[]): number[] => [...new Set(numbers)].sort((a, b) => a - b);

/** Null where it names no day or no time. */
export function toCron({ weekdays, monthDay, interval, times }: Schedule): string | null {
  if (times.length === 0 || (!interval && monthDay === null && weekdays.length === 0)) return null;
  const named = monthDay === null ? `* * ${rising(weekdays).join()}` : `${monthDay === 'last' ? 'L' : monthDay} * *`;
  const days = interval ? `* * * every ${interval.days} from ${isoDate(interval.from)}` : named;
  return rising(times)
    .map((time) => `${time % 60} ${Math.floor(time / 60)} ${days}`)
    .join('\n');
}

/** A synced or restored rule can hold any text. */
export const patternsIn = (cron: string | null): string[] =>
  (cron ?? '')
    .split('\n')
    .filter((line) => cronPart(line).split(' ').length === 5 && Cron.validate(cronPart(line)).valid);

export type Cycle = 'week' | 'month';

/** What a pattern repeats with, if it names one time on days that every week or every month has. */
export function cycleOf(pattern: string): Cycle | null {
  if (/^\d+ \d+ \* \* [*\d,-]+$/.test(pattern)) return 'week';
  return /^\d+ \d+ (1?\d|2[0-8]) \* \*$/.test(pattern) ? 'month' : null;
}

const setIn = (flags: readonly number[]): number[] => flags.flatMap((flag, index) => (flag ? index : []));

export function fromCron(cron: string | null): Schedule | null {
  const lines = patternsIn(cron);
  if (lines.length === 0) return null;
  const patterns = lines.map((line) => new CronPattern(cronPart(line)));
  const [{ starDOM, lastDayOfMonth, day, dayOfWeek }] = patterns;
  return {
    weekdays: setIn(dayOfWeek),
    monthDay: starDOM ? null : lastDayOfMonth ? 'last' : setIn(day)[0] + 1,
    interval: intervalOf(lines[0]),
    times: patterns.map(({ hour, minute }) => setIn(hour)[0] * 60 + setIn(minute)[0]),
  };
}

/** Croner treats wall times as UTC here, so daylight saving never skips or repeats an occurrence. */
function nextRunFinder(line: string): (wall: number) => number {
  const [cron, interval] = [new Cron(cronPart(line), { utcOffset: 0 }), intervalOf(line)];
  return (wall) => {
    const next = cron.nextRun(new Date(wall))?.getTime() ?? Infinity;
    if (!interval || next === Infinity) return next;
    const rounds = Math.max(0, Math.ceil((Math.floor(next / DAY) - interval.from) / interval.days));
    return (interval.from + rounds * interval.days) * DAY + (next % DAY);
  };
}

function* occurrencesAfter(cron: string | null, wall: number, clock: Clock): Generator<Moment> {
  const finders = patternsIn(cron).map(nextRunFinder);
  const following = (from: number): number => Math.min(...finders.map((nextRun) => nextRun(from)));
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
