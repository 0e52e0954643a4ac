import { router } from 'expo-router';

import { useLayout } from '@/context/layout';
import type { DayRange } from '@/lib/time/days';

import { goToPage } from './navigation';

/** Shows a tracker's detail: beside the list where there is room, and otherwise as a pushed page. */
export function openTracker(id: string, days?: DayRange): void {
  const params = { id, ...(days && { from: days.from, to: days.to }) };
  const { wide, split } = useLayout.getState();
  if (split) goToPage({ pathname: '/trackers', params });
  else (wide ? goToPage : router.navigate)({ pathname: '/trackers/[id]', params });
}
