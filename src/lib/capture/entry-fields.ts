import type { Catalog, Tracker } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import type { Entry } from '@/lib/records';
import type { Locale } from '@/lib/text/locale';
import type { Moment } from '@/lib/time/days';

import { inputFor } from './draft';

/** An entry as its editor shows it. */
export interface EntryFields {
  /** The value's input, with the unit that a bare number in it means. */
  typed: { input: string; unitId: string | null };
  moment: Moment;
  note: string;
}

export function entryFieldsOf(catalog: Catalog, tracker: Tracker, entry: Entry, locale: Locale): EntryFields {
  const unitId = meantUnitId(catalog, entry);
  const input = inputFor({ ...tracker, unitId }, { ...entry, unitId }, { units: catalog.units, locale });
  return { typed: { input, unitId }, moment: { at: entry.at, utcOffset: entry.utcOffset }, note: entry.note ?? '' };
}
