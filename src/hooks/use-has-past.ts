import type { Tracker } from '@/lib/catalog';
import { ALL_DAYS, DAY } from '@/lib/time/days';
import { seriesQuery } from '@/queries/charts';

import { useCalendar } from './use-calendar';
import { useLiveQuery } from './use-live-query';
import { useMinute } from './use-minute';

const FIRST_DAYS = 7;

/** Whether a tracker is past its first week. Until then, the tools for looking back have nothing to show. */
export function useHasPast(tracker: Tracker): boolean {
  const { today } = useCalendar();
  const isOld = useMinute() - tracker.createdAt >= FIRST_DAYS * DAY;
  // An import or a back-dated entry gives a new tracker a past.
  const { data } = useLiveQuery(seriesQuery(tracker, isOld ? [] : [{ from: ALL_DAYS.from, to: today - FIRST_DAYS }]));
  return isOld || (data ?? []).some(({ value, totals }) => value !== null || totals.entries > 0);
}
