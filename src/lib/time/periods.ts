import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { ALL_DAYS, DAY, dayFromIso, isoDate, weekdayOf, type Day, type DayRange } from './days';

dayjs.extend(utc);

export const PERIODS = ['week', 'month', 'year', 'all'] as const;
export type CalendarPeriod = (typeof PERIODS)[number];
export type Span = 'day' | CalendarPeriod;

/** The periods that end today, with their lengths in days. */
const RECENT_DAYS = { last7: 7, last30: 30, last90: 90, last365: 365 } as const;
export type RecentPeriod = keyof typeof RECENT_DAYS;
export const RECENT_PERIODS = Object.keys(RECENT_DAYS) as RecentPeriod[];

/** Two dates are written "2026-03-01_2026-04-15", so that any period fits in an address, a preference or a card. */
export type Period = CalendarPeriod | RecentPeriod | `${string}_${string}`;

/** A period, moved by so many of its own lengths: −1 is the one before. */
export interface ShiftedPeriod {
  period: Period;
  shift: number;
}

export const MOST_YEARS_BETWEEN = 100;

export const periodBetween = ({ from, to }: DayRange): Period => `${isoDate(from)}_${isoDate(to)}`;

/** The days of a period that is two dates. */
export function datesOf(period: string): DayRange | undefined {
  const [from, to, ...rest] = period.split('_').map(dayFromIso);
  const isRange = from !== undefined && to !== undefined && rest.length === 0 && from <= to;
  return isRange && to - from <= MOST_YEARS_BETWEEN * 366 ? { from, to } : undefined;
}

export const isCalendarPeriod = (text: unknown): text is CalendarPeriod => PERIODS.some((known) => known === text);
export const isRecentPeriod = (text: unknown): text is RecentPeriod => RECENT_PERIODS.some((known) => known === text);
export const isPeriod = (text: unknown): text is Period =>
  isCalendarPeriod(text) || isRecentPeriod(text) || (typeof text === 'string' && datesOf(text) !== undefined);

/** Where today falls and how this user groups time. */
export interface Calendar {
  today: Day;
  dayStart: number;
  /** 0 is Sunday. */
  weekStart: number;
}

/** The calendar day, week, month or year that holds `day`, or the last days up to it, moved by `shift` of them. */
export function rangeOf(span: Span | Period, day: Day, weekStart: number, shift = 0): DayRange {
  if (span === 'all') return ALL_DAYS;
  if (span === 'day') return { from: day + shift, to: day + shift };
  if (span === 'week') {
    const from = day - ((weekdayOf(day) - weekStart + 7) % 7) + shift * 7;
    return { from, to: from + 6 };
  }
  if (span !== 'month' && span !== 'year') {
    const { from, to } = isRecentPeriod(span) ? { from: day + 1 - RECENT_DAYS[span], to: day } : datesOf(span)!;
    const days = shift * (to - from + 1);
    return { from: from + days, to: to + days };
  }
  const start = dayjs
    .utc(day * DAY)
    .startOf(span)
    .add(shift, span);
  return { from: start.valueOf() / DAY, to: start.add(1, span).valueOf() / DAY - 1 };
}

/** The day so many days, weeks, months or years on. A month after 31 January is the last of February. */
export const dayAfter = (day: Day, count: number, span: Exclude<Span, 'all'>): Day =>
  dayjs
    .utc(day * DAY)
    .add(count, span)
    .valueOf() / DAY;

/** The last 52 weeks of some days. */
export const lastYearOfWeeks = ({ to }: DayRange, { today, weekStart }: Calendar): DayRange => ({
  from: rangeOf('week', Math.min(to, today), weekStart, -51).from,
  to: Math.min(to, today),
});

/** Cuts a range at calendar boundaries. The first and last parts may be short. */
export function splitRange(range: DayRange, span: Span, weekStart: number): DayRange[] {
  const parts: DayRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const to = Math.min(rangeOf(span, from, weekStart).to, range.to);
    parts.push({ from, to });
    from = to + 1;
  }
  return parts;
}

/** The days that two ranges share. With none, it ends before it begins. */
export const overlap = (a: DayRange, b: DayRange): DayRange => ({
  from: Math.max(a.from, b.from),
  to: Math.min(a.to, b.to),
});
