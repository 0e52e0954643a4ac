import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';

import { dayOf, HOUR, MINUTE, type Day, type Moment } from './days';
import { formatDay, formatDayNear, formatTime } from './format';
import type { Calendar } from './periods';

/** "Today", "Yesterday", "Monday" or "Oct 12". */
export function describeDay({ t, locale }: Pick<FormatContext, 't' | 'locale'>, day: Day, today: Day): string {
  if (day === today) return t('common.today');
  if (day === today - 1) return t('common.yesterday');
  return day < today && day > today - 7
    ? capitalised(formatDay(day, 'weekday', locale))
    : formatDayNear(day, today, 'short', locale);
}

/** The time for something today, and otherwise its day. */
export function describeWhen(
  format: Pick<FormatContext, 't' | 'locale'>,
  moment: Moment,
  { today, dayStart }: Calendar,
): string {
  const day = dayOf(moment, dayStart);
  return day === today ? formatTime(moment, format.locale) : describeDay(format, day, today);
}

/** "9 h 50 min ago". */
export function describeTimeAgo(t: FormatContext['t'], elapsed: number): string {
  const [hours, minutes] = [Math.floor(elapsed / HOUR), Math.floor((elapsed % HOUR) / MINUTE)];
  if (elapsed < MINUTE) return t('goals.ago.now');
  return t(`goals.ago.${hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'both'}`, { hours, minutes });
}
