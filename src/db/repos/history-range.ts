import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { operandsOf } from '@/lib/formulas/calculation';
import type { Day, DayRange } from '@/lib/time/days';

import { loadExtent } from './day-totals';

/** The days that hold today and every entry of these trackers. A formula's entries are its inputs'. */
export async function loadHistoryRange(reader: Reader, trackers: readonly Tracker[], today: Day): Promise<DayRange> {
  const operands = trackers.flatMap((tracker) => operandsOf(reader.catalog, tracker));
  const extent = await loadExtent(
    reader,
    operands.map(({ tracker }) => tracker),
  );
  return { from: Math.min(extent?.from ?? today, today), to: Math.max(extent?.to ?? today, today) };
}
