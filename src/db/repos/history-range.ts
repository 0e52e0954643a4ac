import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import type { Day, DayRange } from '@/lib/time/days';

import { loadExtent } from './day-totals';

/** The days that hold today and every entry of these trackers. A formula's entries are other trackers'. */
export async function loadHistoryRange(reader: Reader, trackers: readonly Tracker[], today: Day): Promise<DayRange> {
  const hasFormula = trackers.some(({ kind }) => kind === 'calculated');
  const extent = await loadExtent(reader, hasFormula ? reader.catalog.trackers : trackers);
  return { from: Math.min(extent?.from ?? today, today), to: Math.max(extent?.to ?? today, today) };
}
