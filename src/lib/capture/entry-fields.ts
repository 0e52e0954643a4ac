import type { Catalog, Tracker } from '@/lib/catalog';
import { asMeant, entryValue } from '@/lib/catalog/values';
import type { Entry } from '@/lib/records';
import type { Locale } from '@/lib/text/locale';
import type { Moment } from '@/lib/time/days';
import { shownAmount } from '@/lib/units/format';
import { labelsOf } from '@/lib/units/relabel';

import { inputFor } from './draft';

/** An entry as its editor shows it. */
export interface EntryFields {
  /** The value's input, with the unit that a bare number in it means. */
  typed: { input: string; unitId: string | null };
  moment: Moment;
  note: string;
}

/** A bare number is in the tracker's unit, as everywhere else, unless the entry doesn't convert to that. */
function typedValueOf(catalog: Catalog, tracker: Tracker, entry: Entry, locale: Locale): EntryFields['typed'] {
  const { units } = catalog;
  const meant = asMeant(catalog, entry);
  const shown = entryValue(catalog, tracker, entry);
  const unitId = shown === null ? meant.unitId : tracker.unitId;
  // A value that was typed with a unit of its own opens as it was typed.
  const isFromBefore =
    meant.value !== entry.value || (meant.unitId !== unitId && labelsOf(catalog, tracker).includes(meant.unitId ?? ''));
  const logged =
    shown !== null && isFromBefore ? { ...meant, value: shownAmount(shown, units.get(unitId)), unitId } : meant;
  return { input: inputFor({ ...tracker, unitId }, logged, { units, locale }), unitId };
}

export const entryFieldsOf = (catalog: Catalog, tracker: Tracker, entry: Entry, locale: Locale): EntryFields => ({
  typed: typedValueOf(catalog, tracker, entry, locale),
  moment: { at: entry.at, utcOffset: entry.utcOffset },
  note: entry.note ?? '',
});
