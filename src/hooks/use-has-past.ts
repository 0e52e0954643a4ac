import type { Tracker } from '@/lib/catalog';
import { DAY } from '@/lib/time/days';
import { firstDayQuery } from '@/queries/extent';

import { useCalendar } from './use-calendar';
import { useLiveQuery } from './use-live-query';
import { useMinute } from './use-minute';

const FIRST_DAYS = 7;

/** Whether a tracker is past its first week. Until then, the tools for looking back have nothing to show. */
export function useHasPast(tracker: Tracker): boolean {
  const { today } = useCalendar();
  const { data: firstDay = today } = useLiveQuery(firstDayQuery(tracker));
  // Most trackers are old enough by their own age, and needn't wait for the answer.
  return useMinute() - tracker.createdAt >= FIRST_DAYS * DAY || today - firstDay >= FIRST_DAYS;
}
