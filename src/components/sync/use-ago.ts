import { useServices } from '@/context/app';
import { useCalendar, useFormatContext } from '@/hooks';
import { useMinute } from '@/hooks/use-minute';
import { HOUR, MINUTE, momentAt } from '@/lib/time/days';
import { describeWhen } from '@/lib/time/describe';

/** Formats a past instant as "just now" or "2 min ago", and after an hour as a time or date. */
export function useAgo(): (at: number) => string {
  const { clock } = useServices();
  const format = useFormatContext();
  const calendar = useCalendar();
  const now = useMinute();

  return (at) => {
    // Another device's clock may run ahead.
    if (Math.abs(now - at) >= HOUR) return describeWhen(format, momentAt(at, clock), calendar);
    const minutes = Math.floor((now - at) / MINUTE);
    return minutes < 1 ? format.t('sync.ago.now') : format.t('sync.ago.minutes', { minutes });
  };
}
