import { router } from 'expo-router';

import { useLayout } from '@/hooks/use-layout';
import type { DayRange } from '@/lib/time/days';

/** Shows a tracker's detail: beside the list where there is room, and otherwise as a pushed page. */
export function openTracker(id: string, range?: DayRange): void {
  const params = { id, ...(range && { from: range.from, to: range.to }) };
  if (!useLayout.getState().split) router.navigate({ pathname: '/trackers/[id]', params });
  else if (router.canDismiss()) router.dismissTo({ pathname: '/trackers', params });
  else router.navigate({ pathname: '/trackers', params });
}
