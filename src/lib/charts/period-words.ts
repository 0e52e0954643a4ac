import type { FormatContext } from '@/lib/text/format-context';
import { inRange, type DayRange } from '@/lib/time/days';
import { formatDayNear, formatRange } from '@/lib/time/format';
import { isRecentPeriod, rangeOf, type Calendar, type Period } from '@/lib/time/periods';
import { asShifted } from '@/lib/time/shift';

type Words = Pick<FormatContext, 't' | 'locale'>;

/** "Oct 12" or "Oct 12 – Oct 14", with both years where they differ. */
export function daysName(
  { calendar, locale }: Pick<Words, 'locale'> & { calendar: Calendar },
  range: DayRange,
): string {
  if (inRange(range.to, rangeOf('year', range.from, 0))) return formatRange('day', range, calendar.today, locale);
  return `${formatDayNear(range.from, range.to, 'short', locale)} – ${formatDayNear(range.to, calendar.today, 'short', locale)}`;
}

/** "October 2026", "Last 30 days", "Mar 1 – Apr 15" or "All time". */
export function describePeriod({ t, locale }: Words, calendar: Calendar, given: Period, shift = 0): string {
  if (given === 'all') return t('charts.allTime');
  const range = rangeOf(given, calendar.today, calendar.weekStart, shift);
  if (isRecentPeriod(given) && shift === 0) return t(`charts.dates.named.${given}`);
  const period = shift === 0 ? asShifted(given, calendar).period : given;
  const isWhole = period === 'week' || period === 'month' || period === 'year';
  return isWhole ? formatRange(period, range, calendar.today, locale) : daysName({ calendar, locale }, range);
}
