import type { FormatContext } from '@/lib/text/format-context';
import { formatRange } from '@/lib/time/format';
import { rangeOf, type Calendar, type Period } from '@/lib/time/periods';

/** "October 2026" or "All time". */
export function describePeriod(
  { t, locale }: Pick<FormatContext, 't' | 'locale'>,
  { today, weekStart }: Calendar,
  period: Period,
  shift = 0,
): string {
  if (period === 'all') return t('charts.allTime');
  return formatRange(period, rangeOf(period, today, weekStart, shift), today, locale);
}
