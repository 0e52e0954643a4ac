import { useLayout } from '@/context/layout';
import type { Day, DayRange } from '@/lib/time/days';
import type { Period } from '@/lib/time/periods';

import { openPage } from './navigation';

/** Shows a tracker's detail: beside the list where there is room, and otherwise as a pushed page. */
function showDetail(params: { id: string; from?: Day; to?: Day; alone?: string; period?: Period }): void {
  openPage({ pathname: useLayout.getState().split ? '/trackers' : '/trackers/[id]', params });
}

export const openTracker = (id: string, days?: DayRange): void =>
  showDetail({ id, ...(days && { from: days.from, to: days.to }) });

export const openTrackerOn = (id: string, period: Period): void => showDetail({ id, period });

/** The own page of a tracker that would otherwise open as part of its pair. */
export const openTrackerAlone = (id: string): void => showDetail({ id, alone: id });
