import type { Locale } from '@/lib/text/locale';
import type { DayRange } from '@/lib/time/days';
import { formatDay, formatDayNear } from '@/lib/time/format';

/** Always with the year, so that a misread date stands out. */
export function describeDays({ from, to }: DayRange, locale: Locale): string {
  const last = formatDay(to, 'shortWithYear', locale);
  return from === to ? last : `${formatDayNear(from, to, 'short', locale)} – ${last}`;
}
