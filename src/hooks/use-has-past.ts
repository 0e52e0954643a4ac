import type { Tracker } from '@/lib/catalog';
import { DAY } from '@/lib/time/days';
import { firstDayQuery } from '@/queries/extent';

import { useCalendar } from './use-calendar';
import { useLiveQuery } from './use-live-query';
import { useMinute } from './use-minute';

const FIRST_DAYS = 7;

/** Whether any of these trackers is past its first week. Until then, the tools for looking back have nothing to show. */
export function useHasPast(trackers: readonly Tracker[]): boolean {
  const { today } = useCalendar();
  const now = useMinute();
  const firstDay = useLiveQuery(firstDayQuery(trackers)).data ?? today;
  // Most trackers are old enough by their own age, and needn't wait for the answer.
  return trackers.some(({ createdAt }) => now - createdAt >= FIRST_DAYS * DAY) || today - firstDay >= FIRST_DAYS;
}
