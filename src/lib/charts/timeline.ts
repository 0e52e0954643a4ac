import type { Tracker } from '@/lib/catalog';
import { measureOf } from '@/lib/kinds';
import type { Locale } from '@/lib/text/locale';
import { dateOfMonth, daysIn, inRange, type DayRange } from '@/lib/time/days';
import { formatDay, type DateStyle } from '@/lib/time/format';
import { rangeOf, splitRange, type Span } from '@/lib/time/periods';

import type { Tick } from './labels';
import type { Timeframe } from './model';

export type BucketSpan = Exclude<Span, 'all'>;

/** A period cut into the buckets that a chart draws. */
export interface Timeline {
  span: BucketSpan;
  ranges: DayRange[];
}

const MOST_DAYS: [BucketSpan, number][] = [
  ['day', 62],
  ['week', 371],
  ['month', 12 * 366],
];

/** Chosen dates are drawn day by day for a little longer, so that the last 90 days are. */
export const MOST_CHOSEN_DAYS = 92;

/** `range` is the period's days, which for all time are those of the trackers' history. */
export function timelineOf({ period, calendar }: Timeframe, trackers: readonly Tracker[], range: DayRange): Timeline {
  const cut = (span: BucketSpan, days: DayRange): Timeline => ({
    span,
    ranges: splitRange(days, span, calendar.weekStart),
  });
  if (period === 'week' || period === 'month') return cut('day', range);
  if (period === 'year') {
    const byWeek = trackers.every((tracker) => measureOf(tracker) === 'average' || tracker.goal?.per === 'week');
    return cut(byWeek ? 'week' : 'month', range);
  }
  const span = MOST_DAYS.find(([, most]) => daysIn(range) <= most)?.[0] ?? 'year';
  if (period !== 'all') return cut(daysIn(range) <= MOST_CHOSEN_DAYS ? 'day' : span, range);
  const { from } = rangeOf(span, range.from, calendar.weekStart);
  return cut(span, { from, to: rangeOf(span, range.to, calendar.weekStart).to });
}

/** The period before and this one. While this one is unfinished, both are cut to the number of its finished days. */
export function comparableSpans({ period, shift, calendar }: Timeframe): DayRange[] {
  if (period === 'all') return [];
  const { today, weekStart } = calendar;
  const [before, present] = [shift - 1, shift].map((by) => rangeOf(period, today, weekStart, by));
  if (present.to < today) return [before, present];
  if (present.from >= today) return [];
  const elapsed = Math.min(today - 1 - present.from, before.to - before.from);
  return [
    { from: before.from, to: before.from + elapsed },
    { from: present.from, to: present.from + elapsed },
  ];
}

/** Weekdays, dates, months or years, whichever the length of the timeline calls for. */
export function timeTicks(ranges: readonly DayRange[], locale: Locale): Tick[] {
  const whole = { from: ranges[0].from, to: ranges[ranges.length - 1].to };
  const place = (day: number): number => {
    const slot = ranges.findIndex(({ to }) => day < to + 1);
    return (slot + (day - ranges[slot].from) / daysIn(ranges[slot])) / ranges.length;
  };
  const named = (span: BucketSpan, style: DateStyle): Tick[] =>
    splitRange(whole, span, 0).map(({ from, to }) => ({
      at: place((from + to + 1) / 2),
      text: formatDay(from, style, locale),
    }));

  const length = daysIn(whole);
  if (length <= 7) return named('day', 'weekdayShort');
  if (length <= 62) {
    return Array.from({ length: Math.ceil(length / 7) }, (_, week) => {
      const day = whole.from + week * 7;
      const namesMonth = week === 0 || dateOfMonth(day) <= 7;
      return { at: place(day + 0.5), text: namesMonth ? formatDay(day, 'short', locale) : String(dateOfMonth(day)) };
    });
  }
  if (length <= 385) return named('month', 'monthShort');
  const newYears = splitRange(whole, 'year', 0).filter((year, index) => index > 0 || daysIn(year) >= 365);
  return newYears.map(({ from }) => {
    const slot = ranges.findIndex((range) => inRange(from, range));
    return {
      at: ranges.length > 1 ? (slot + 0.5) / ranges.length : place(from),
      text: formatDay(from, 'year', locale),
    };
  });
}
