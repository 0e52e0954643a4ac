import { useServices } from '@/context/app';
import { useFormatContext } from '@/hooks';
import { useMinute } from '@/hooks/use-minute';
import { describeDayAndTime } from '@/lib/automations/words';
import { momentAt, type Moment } from '@/lib/time/days';

/** Formats a moment like "tomorrow at 9:00 AM", and updates after midnight. */
export function useDayAndTime(): (moment: Moment) => string {
  const format = useFormatContext();
  const now = momentAt(useMinute(), useServices().clock);
  return (moment) => describeDayAndTime(format, moment, now);
}
