import { useServices } from '@/context/app';
import { useCalendar } from '@/hooks/use-calendar';
import { useWording } from '@/hooks/use-wording';
import { describeDay } from '@/lib/describe';
import { dayOf, momentAt } from '@/lib/time/days';
import { formatTime } from '@/lib/time/format';

/** Words when a backup was made: "Yesterday, 9:12 AM". */
export function useBackupTime(): (at: number) => string {
  const { clock } = useServices();
  const wording = useWording();
  const { today, dayStart } = useCalendar();
  return (at) => {
    const moment = momentAt(at, clock);
    return `${describeDay(wording, dayOf(moment, dayStart), today)}, ${formatTime(moment, wording.locale)}`;
  };
}
