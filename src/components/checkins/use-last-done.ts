import { useCalendar, useFormatContext, useLiveQuery } from '@/hooks';
import { describeLastDone, isDoneToday } from '@/lib/checkins/words';
import { lastSessionsQuery } from '@/queries/last-sessions';

export interface LastDone {
  text: string;
  today: boolean;
}

// Keeps the line's height until the answer is in.
const UNKNOWN: LastDone = { text: '\u00a0', today: false };

/** When each check-in was last done, from one query. */
export function useLastDone(): (checkinId: string) => LastDone {
  const format = useFormatContext();
  const calendar = useCalendar();
  const { data } = useLiveQuery(lastSessionsQuery());
  return (checkinId) => {
    const last = data?.get(checkinId);
    return data ? { text: describeLastDone(format, last, calendar), today: isDoneToday(last, calendar) } : UNKNOWN;
  };
}
