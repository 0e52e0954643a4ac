import { useServices } from '@/context/app';
import { useCalendar, useFormatContext } from '@/hooks';
import { describeMoment } from '@/lib/capture/moments';
import { momentAt } from '@/lib/time/days';

/** Formats a backup's time, such as "Yesterday, 9:12 AM". */
export function useBackupTime(): (at: number) => string {
  const { clock } = useServices();
  const format = useFormatContext();
  const calendar = useCalendar();
  return (at) => describeMoment(format, momentAt(at, clock), calendar);
}
