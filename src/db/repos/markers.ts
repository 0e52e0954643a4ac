import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { measureOf } from '@/lib/kinds';
import { sideOf, type Side } from '@/lib/markers/sides';
import { spanning, type DayRange } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';

import { loadHistories } from './day-history';
import { loadSeries } from './series';

/** A tracker's figures before and after a marker. Today is left out of a total, which may still grow. */
export async function loadSides(
  reader: Reader,
  tracker: Tracker,
  sides: readonly DayRange[],
  { today, weekStart }: Calendar,
): Promise<Side[]> {
  const last = measureOf(tracker) === 'average' ? today : today - 1;
  const ranges = sides.map(({ from, to }) => ({ from, to: Math.min(to, last) }));
  const [history] = await loadHistories(reader, [tracker], spanning(ranges), weekStart);
  return (await loadSeries(reader, tracker, ranges)).map((bucket) => sideOf(tracker, history, bucket));
}
