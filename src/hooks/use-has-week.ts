import { DAY } from '@/lib/time/days';
import { loggedDaysQuery } from '@/queries/extent';

import { useCalendar } from './use-calendar';
import { useCatalog } from './use-catalog';
import { useLiveQuery } from './use-live-query';
import { useMinute } from './use-minute';

const DAYS_IN_WEEK = 7;

/** Whether there is a whole week to review, in any tracker. */
export function useHasWeek(): boolean {
  const { today } = useCalendar();
  const { trackers } = useCatalog();
  const weekAgo = useMinute() - DAYS_IN_WEEK * DAY;
  const firstDay = useLiveQuery(loggedDaysQuery()).data?.from ?? today;
  return trackers.some(({ createdAt }) => createdAt <= weekAgo) || today - firstDay >= DAYS_IN_WEEK;
}
