import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { sourcesOf } from '@/lib/formulas/calculation';
import type { Day, DayRange } from '@/lib/time/days';

import { loadExtent } from './day-totals';

/** The days that hold today and every entry of these trackers. A formula's entries are its inputs'. */
export async function loadHistoryRange(reader: Reader, trackers: readonly Tracker[], today: Day): Promise<DayRange> {
  const sources = trackers.flatMap((tracker) => sourcesOf(reader.catalog, tracker));
  const extent = await loadExtent(
    reader,
    sources.map(({ tracker }) => tracker),
  );
  return { from: Math.min(extent?.from ?? today, today), to: Math.max(extent?.to ?? today, today) };
}
