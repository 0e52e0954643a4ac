import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { intoBuckets, type Bucket } from '@/lib/stats/totals';
import type { DayRange } from '@/lib/time/days';

import { loadDays } from './day-totals';

/** A tracker's aggregate in each range. The ranges are in order of time and don't overlap. */
export async function loadSeries(reader: Reader, tracker: Tracker, ranges: readonly DayRange[]): Promise<Bucket[]> {
  const [series] = await loadManySeries(reader, [tracker], ranges);
  return series;
}

/** One series for each tracker, in the same order, from one query. */
export async function loadManySeries(
  reader: Reader,
  trackers: readonly Tracker[],
  ranges: readonly DayRange[],
): Promise<Bucket[][]> {
  if (ranges.length === 0) return trackers.map(() => []);
  const days = await loadDays(reader, trackers, { from: ranges[0].from, to: ranges[ranges.length - 1].to });
  return trackers.map((tracker) => intoBuckets(tracker, days.get(tracker.id) ?? [], ranges));
}
