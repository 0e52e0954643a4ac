import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { ALL_DAYS, DAY, weekdayOf, type Day, type DayRange } from './days';

dayjs.extend(utc);

export const PERIODS = ['week', 'month', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];
export type Span = 'day' | Period;

/** Where today falls and how this user groups time. */
export interface Calendar {
  today: Day;
  dayStart: number;
  /** 0 is Sunday. */
  weekStart: number;
}

/** The calendar day, week, month or year that holds `day`, moved by `shift` of them. */
export function rangeOf(span: Span, day: Day, weekStart: number, shift = 0): DayRange {
  if (span === 'all') return ALL_DAYS;
  if (span === 'day') return { from: day + shift, to: day + shift };
  if (span === 'week') {
    const from = day - ((weekdayOf(day) - weekStart + 7) % 7) + shift * 7;
    return { from, to: from + 6 };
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

/** The 52 weeks up to today. */
export const lastYearOfWeeks = ({ today, weekStart }: Calendar): DayRange => ({
  from: rangeOf('week', today, weekStart, -51).from,
  to: today,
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
