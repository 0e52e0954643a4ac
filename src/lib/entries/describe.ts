import type { Tracker } from '@/lib/catalog';
import { CONCEALED_VALUE, isConcealed } from '@/lib/catalog/concealment';
import { asMeant, entryValue, optionOf } from '@/lib/catalog/values';
import { kindOf, measureOf, setsOwnTime } from '@/lib/kinds';
import { colorName } from '@/lib/kinds/color';
import type { Kind } from '@/lib/kinds/types';
import { formatNumber } from '@/lib/numbers/format';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import { HOUR } from '@/lib/time/days';
import { amountParts, isClockUnit, joinParts, type ValueParts } from '@/lib/units/format';

import type { EntryValue } from './rules';

const wordsAlone = (figure: string): ValueParts => ({ figure, unit: '' });

export const NO_NUMBER = wordsAlone('—');

/** A number in the tracker's own unit, with the decimals that it asks for. */
export const numberParts: Kind['numberParts'] = (format, tracker, value, precision) =>
  kindOf(tracker).numberParts(format, tracker, value, precision);

export type LoggedValue = EntryValue & Pick<Entry, 'trackerId' | 'writtenAt'>;

/** Wraps a value that isn't saved yet. An infinite `writtenAt` keeps any relabel from applying to it. */
export const unsaved = (tracker: Tracker, value: EntryValue): LoggedValue => ({
  ...value,
  trackerId: tracker.id,
  writtenAt: Infinity,
});

/** What one entry says. A unit that doesn't convert to the tracker's is shown as it is. */
export function entryParts(format: FormatContext, tracker: Tracker, entry: LoggedValue): ValueParts {
  const { t, locale, catalog } = format;
  if (entry.optionId !== null) return wordsAlone(optionOf(tracker, entry.optionId)?.label ?? NO_NUMBER.figure);
  if (entry.color !== null) return wordsAlone(colorName(t, entry.color));
  if (entry.value === null && setsOwnTime(tracker)) return wordsAlone(entry.text ?? t('clock.current'));
  if (entry.value === null) return wordsAlone(entry.text ?? NO_NUMBER.figure);
  const value = entryValue(catalog, tracker, entry);
  if (value !== null) return (kindOf(tracker).entryParts ?? numberParts)(format, tracker, value);
  const meant = asMeant(catalog, { ...entry, value: entry.value });
  return amountParts(meant.value, catalog.units.get(meant.unitId), locale);
}

export const describeEntry = (format: FormatContext, tracker: Tracker, entry: LoggedValue): string =>
  joinParts(entryParts(format, tracker, entry));

/** A bucket's value: "42 rows", "3.8 of 5", "12 times" or "9 entries". */
export function aggregateParts(format: FormatContext, tracker: Tracker, value: number | null): ValueParts {
  if (isConcealed(tracker)) return CONCEALED_VALUE;
  if (value === null) return NO_NUMBER;
  const { t, locale } = format;
  const measure = measureOf(tracker);
  if (measure === 'count')
    return { figure: formatNumber(value, locale, 'rounded'), unit: t('common.entryUnit', { count: value }) };
  // Seconds are noise in a total of hours.
  const unit = format.catalog.units.get(tracker.unitId);
  const isHours = unit !== null && isClockUnit(unit) && value * unit.scale >= HOUR / 1000;
  return (kindOf(tracker).aggregateParts ?? numberParts)(
    format,
    tracker,
    value,
    measure === 'sum' && !isHours ? 'typed' : 'rounded',
  );
}

export const describeAggregate = (format: FormatContext, tracker: Tracker, value: number | null): string =>
  joinParts(aggregateParts(format, tracker, value));
