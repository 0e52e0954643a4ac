import { COLOR_NAMES, NAMED_COLORS } from '@/constants/colors';
import type { Tracker } from '@/lib/catalog';
import { entryValue, meantUnitId, optionOf, starsOf } from '@/lib/catalog/values';
import { formatNumber, type Precision } from '@/lib/numbers/format';
import type { Entry } from '@/lib/records';
import { measureOf } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import type { Translate } from '@/lib/text/problem';
import { amountParts, joinParts, type ValueParts } from '@/lib/units/format';

import type { EntryValue } from './rules';

const wordsAlone = (figure: string): ValueParts => ({ figure, unit: '' });

export const NO_NUMBER = wordsAlone('—');

export const FORMULA_DECIMALS = 2;

/** A number in the tracker's own unit, with the decimals that it asks for. */
export function numberParts(
  { catalog, locale }: FormatContext,
  tracker: Tracker,
  value: number,
  precision: Precision = 'typed',
): ValueParts {
  const usual = tracker.kind === 'calculated' ? FORMULA_DECIMALS : precision;
  return amountParts(value, catalog.units.get(tracker.unitId), locale, tracker.decimals ?? usual);
}

export function colorName(t: Translate, color: string): string {
  const name = COLOR_NAMES.find((known) => NAMED_COLORS[known] === color);
  return name ? t(`common.colors.${name}`) : color.toUpperCase();
}

type LoggedValue = EntryValue & Pick<Entry, 'trackerId' | 'writtenAt'>;

/** A value that is not an entry yet. It comes after every relabel, so its unit means what it says. */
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
  if (entry.value === null) return wordsAlone(entry.text ?? NO_NUMBER.figure);
  if (tracker.kind === 'yesno') return wordsAlone(t(entry.value ? 'common.yes' : 'common.no'));
  if (tracker.kind === 'rating') return aggregateParts(format, tracker, entry.value);
  const value = entryValue(catalog, tracker, entry);
  if (value !== null) return numberParts(format, tracker, value);
  return amountParts(entry.value, catalog.units.get(meantUnitId(catalog, entry)), locale);
}

export const describeEntry = (format: FormatContext, tracker: Tracker, entry: LoggedValue): string =>
  joinParts(entryParts(format, tracker, entry));

/** A bucket's value: "42 rows", "3.8 of 5", "12 yes" or "9 entries". */
export function aggregateParts(format: FormatContext, tracker: Tracker, value: number | null): ValueParts {
  if (value === null) return NO_NUMBER;
  const { t, locale } = format;
  const figure = formatNumber(value, locale, 'rounded');
  if (tracker.kind === 'rating') return { figure, unit: t('common.ofMax', { max: starsOf(tracker) }) };
  if (tracker.kind === 'yesno') return { figure, unit: t('common.yesUnit', { count: value }) };
  const measure = measureOf(tracker);
  if (measure === 'count') return { figure, unit: t('common.entryUnit', { count: value }) };
  return numberParts(format, tracker, value, measure === 'sum' ? 'typed' : 'rounded');
}

export const describeAggregate = (format: FormatContext, tracker: Tracker, value: number | null): string =>
  joinParts(aggregateParts(format, tracker, value));
