import { remembering } from '@/lib/collections/remembering';
import { capitalised } from '@/lib/text/letters';
import type { Locale } from '@/lib/text/locale';

import { DAY, dayOf, isoDate, wallTime, type Day, type DayRange, type Moment } from './days';
import type { Span } from './periods';

const DATE_STYLES = {
  /** Oct 28 */
  short: { month: 'short', day: 'numeric' },
  /** Oct 28, 2026 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Wed, Oct 28 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Wed, Oct 28, 2026 */
  mediumWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  /** Wednesday, October 28 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Making a formatter costs far more than using one, and a grid writes each of its days once for every row.
const formatterOf = remembering<Intl.DateTimeFormat>();
const writtenDay = remembering<string>();

// The words come from the language and their order from the region.
const tagOf = ({ language, region, dateOrder }: Locale): string =>
  language === 'es' ? `es-${region}` : dateOrder === 'dmy' ? 'en-GB' : 'en-US';

function formatter(locale: Locale, name: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const tag = tagOf(locale);
  return formatterOf(`${tag} ${name}`, () => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }));
}

export const formatDay = (day: Day, style: DateStyle, locale: Locale): string =>
  writtenDay(`${tagOf(locale)} ${style} ${day}`, () => formatter(locale, style, DATE_STYLES[style]).format(day * DAY));

/** A date that names its year only when that is not this one. */
export function formatDayNear(day: Day, today: Day, style: 'short' | 'medium', locale: Locale): string {
  const thisYear = isoDate(day).slice(0, 4) === isoDate(today).slice(0, 4);
  return formatDay(day, thisYear ? style : `${style}WithYear`, locale);
}

export function formatTime(moment: Moment, locale: Locale): string {
  const hourCycle = locale.hour12 ? 'h12' : 'h23';
  const hour = locale.hour12 ? 'numeric' : '2-digit';
  return formatter(locale, hourCycle, { hour, minute: '2-digit', hourCycle }).format(wallTime(moment));
}

/** "Oct 28, 2062, 9:00 AM". It has the year unless told otherwise, because a wrong year is the likeliest slip. */
export const formatDateAndTime = (
  moment: Moment,
  locale: Locale,
  style: 'short' | 'shortWithYear' = 'shortWithYear',
): string => `${formatDay(dayOf(moment, 0), style, locale)}, ${formatTime(moment, locale)}`;

/** "October 2026", "2026" or "Oct 25 – Oct 31". */
export function formatRange(span: Exclude<Span, 'all'>, range: DayRange, today: Day, locale: Locale): string {
  if (span === 'year') return formatDay(range.from, 'year', locale);
  if (span === 'month') return capitalised(formatDay(range.from, 'monthAndYear', locale));
  const last = formatDayNear(range.to, today, 'short', locale);
  return range.from === range.to ? last : `${formatDay(range.from, 'short', locale)} – ${last}`;
}

const A_SUNDAY: Day = 3;

/** 0 is Sunday. */
export function formatWeekday(weekday: number, style: DateStyle & `weekday${string}`, locale: Locale): string {
  return formatDay(A_SUNDAY + weekday, style, locale);
}
