import type { Clock } from '@/platform/clock/types';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar date, as days since 1 January 1970. */
export type Day = number;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const ALL_DAYS: DayRange = { from: -93_000_000, to: 93_000_000 };

/** An instant with the UTC offset in force where it happened, so that it keeps its local time for ever. */
export interface Moment {
  at: number;
  utcOffset: number;
}

/** What the wall clock showed, as milliseconds to be read in UTC. */
export const wallTime = (moment: Moment): number => moment.at + moment.utcOffset * MINUTE;

/** `dayStart` is in minutes after midnight: earlier times belong to the day before. */
export const dayOf = (moment: Moment, dayStart: number): Day =>
  Math.floor((wallTime(moment) - dayStart * MINUTE) / DAY);

export const momentAt = (at: number, clock: Clock): Moment => ({ at, utcOffset: clock.offsetAt(at) });
export const momentNow = (clock: Clock): Moment => momentAt(clock.now(), clock);

/**
 * The moment at which this device's wall clock shows `wall`. A time that a clock change repeats is its first
 * occurrence, and one that a change skips still reads as it was typed.
 */
export function momentOfWallTime(wall: number, clock: Clock): Moment {
  const offsets = [clock.offsetAt(wall - DAY), clock.offsetAt(wall + DAY)];
  const utcOffset = offsets.find((offset) => clock.offsetAt(wall - offset * MINUTE) === offset) ?? offsets[0];
  return { at: wall - utcOffset * MINUTE, utcOffset };
}

/** The date on this device's calendar at an instant, whatever the user's day start. */
export const dateAt = (at: number, clock: Clock): Day => dayOf(momentAt(at, clock), 0);

/** The instant at which a day begins on this device. */
export const startOfDay = (day: Day, dayStart: number, clock: Clock): number =>
  momentOfWallTime(day * DAY + dayStart * MINUTE, clock).at;

/** An entry given only a date is stored at noon, which keeps its date under any day start. */
export const noonOf = (day: Day, clock: Clock): Moment => momentOfWallTime(day * DAY + 12 * HOUR, clock);

/** `month` counts from 1. */
export const dayFromDate = (year: number, month: number, date: number): Day => Date.UTC(year, month - 1, date) / DAY;

/** "2026-10-28". */
export const isoDate = (day: Day): string => new Date(day * DAY).toISOString().slice(0, 10);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => (((day + 4) % 7) + 7) % 7;

/** From the earliest of these days to the latest. */
export const rangeOfDays = (days: readonly Day[]): DayRange => ({ from: Math.min(...days), to: Math.max(...days) });

export const dateOfMonth = (day: Day): number => new Date(day * DAY).getUTCDate();

/** From the first day of the first range to the last day of the last. */
export const spanning = (ranges: readonly DayRange[]): DayRange => ({
  from: ranges[0].from,
  to: ranges[ranges.length - 1].to,
});

export const oneDay = (day: Day): DayRange => ({ from: day, to: day });

export const daysIn = ({ from, to }: DayRange): number => to - from + 1;

export const inRange = (day: Day, range: DayRange): boolean => day >= range.from && day <= range.to;

/** The day that "2026-10-28" names, if the text is such a date. */
export function dayFromIso(text: string | undefined): Day | undefined {
  const day = Date.parse(`${text}T00:00Z`) / DAY;
  return Number.isInteger(day) && isoDate(day) === text ? day : undefined;
}
