import { useServices } from '@/context/app';
import { useCalendar } from '@/hooks/use-calendar';
import { useWording } from '@/hooks/use-wording';
import { describeMoment } from '@/lib/capture/moments';
import { momentAt } from '@/lib/time/days';

/** Words when a backup was made: "Yesterday, 9:12 AM". */
export function useBackupTime(): (at: number) => string {
  const { clock } = useServices();
  const wording = useWording();
  const calendar = useCalendar();
  return (at) => describeMoment(wording, momentAt(at, clock), calendar);
}
