import type { Tracker } from '@/lib/catalog';
import { DAY } from '@/lib/time/days';

import { useMinute } from './use-minute';
import { useOverview } from './use-overview';

const FIRST_DAYS = 7;

/** Whether a tracker is past its first week. Until then, the tools for looking back have nothing to show. */
export function useHasPast(tracker: Tracker): boolean {
  const isOld = useMinute() - tracker.createdAt >= FIRST_DAYS * DAY;
  const overview = useOverview(tracker);
  if (isOld || !overview?.latest) return isOld;
  // An import or a back-dated entry gives a new tracker a past.
  const isImported = tracker.createdAt - overview.latest.at >= FIRST_DAYS * DAY;
  return isImported || overview.buckets.slice(0, -FIRST_DAYS).some(({ value }) => value !== null);
}
