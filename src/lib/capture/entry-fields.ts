import { dequal } from 'dequal';

import type { Catalog, Tracker } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import type { Locale } from '@/lib/locale';
import type { Entry } from '@/lib/records';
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

/** Adds a change to the edits. A field put back as it is stored is no longer an edit. */
export function withEdit(
  edits: Partial<EntryFields>,
  change: Partial<EntryFields>,
  stored: EntryFields,
): Partial<EntryFields> {
  return Object.fromEntries(
    Object.entries({ ...edits, ...change }).filter(
      ([name, value]) => !dequal(value, stored[name as keyof EntryFields]),
    ),
  );
}
