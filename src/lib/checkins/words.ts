import type { FormatContext } from '@/lib/text/format-context';
import { dayOf, type Moment } from '@/lib/time/days';
import { describeDay } from '@/lib/time/describe';
import { formatDayNear, formatTime } from '@/lib/time/format';
import type { Calendar } from '@/lib/time/periods';

export const isDoneToday = (last: Moment | undefined, { today, dayStart }: Calendar): boolean =>
  last !== undefined && dayOf(last, dayStart) === today;

/** "Done today, 9:15 PM", "Last done yesterday" or "Not done yet". */
export function describeLastDone(format: FormatContext, last: Moment | undefined, calendar: Calendar): string {
  const { t, locale } = format;
  if (!last) return t('checkins.notDone');
  if (isDoneToday(last, calendar)) return t('checkins.doneToday', { time: formatTime(last, locale) });
  const day = dayOf(last, calendar.dayStart);
  const when =
    day === calendar.today - 1
      ? describeDay(format, day, calendar.today).toLowerCase()
      : formatDayNear(day, calendar.today, 'short', locale);
  return t('checkins.lastDone', { when });
}
