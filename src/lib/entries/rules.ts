import type { Catalog, Tracker } from '@/lib/catalog';
import { amountIn, offeredOptions, optionOf, starsOf } from '@/lib/catalog/values';
import { compareValues } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import type { Locale } from '@/lib/text/locale';
import type { Message } from '@/lib/text/problem';
import { formatAmount } from '@/lib/units/format';
import type { Unit } from '@/lib/units/types';

const MAX_TEXT_LENGTH = 10_000;
/** Far above any real amount, and the most that 12 significant digits show to the unit. */
export const MAX_MAGNITUDE = 1e12;

/** What was logged. Each kind of tracker uses its own field and leaves the others null. */
export type EntryValue = Pick<Entry, 'value' | 'unitId' | 'optionId' | 'color' | 'text'>;

export const NO_VALUE: EntryValue = { value: null, unitId: null, optionId: null, color: null, text: null };

export const cleanText = (text: string | null | undefined): string | null => text?.normalize('NFC').trim() || null;

/** Keeps the field that this kind of tracker uses. A number with no unit given is in the tracker's. */
export function valueForKind(tracker: Tracker, given: Partial<EntryValue>): EntryValue {
  const { value = null, unitId = tracker.unitId, optionId = null, color = null } = given;
  switch (tracker.kind) {
    case 'choice':
      return { ...NO_VALUE, optionId };
    case 'color':
      return { ...NO_VALUE, color: color && color.toLowerCase() };
    case 'note':
      return { ...NO_VALUE, text: cleanText(given.text) };
    case 'yesno':
    case 'rating':
      return { ...NO_VALUE, value };
    default:
      return { ...NO_VALUE, value, unitId };
  }
}

/** What one tap logs: the default value, or Yes. Null where the user has to say. */
export function oneTapValue(tracker: Tracker): EntryValue | null {
  const { kind, defaultValue, meter } = tracker;
  if (kind === 'yesno') return valueForKind(tracker, { value: defaultValue?.value ?? 1 });
  const takesDefault = kind === 'rating' || (kind === 'number' && !meter);
  return takesDefault && defaultValue ? valueForKind(tracker, defaultValue) : null;
}

/** Every value of a kind that has only a few. None for the others. */
export function fixedValuesOf(tracker: Tracker): Partial<EntryValue>[] {
  if (tracker.kind === 'yesno') return [{ value: 1 }, { value: 0 }];
  if (tracker.kind === 'rating') return Array.from({ length: starsOf(tracker) }, (_, index) => ({ value: index + 1 }));
  return tracker.kind === 'choice' ? offeredOptions(tracker).map(({ id }) => ({ optionId: id })) : [];
}

export function textProblem(text: string | null): Message | undefined {
  const tooLong = text !== null && text.length > MAX_TEXT_LENGTH;
  return tooLong ? { key: 'entries.problem.textTooLong', params: { max: MAX_TEXT_LENGTH } } : undefined;
}

/** A value's number in another unit, or null where it has none or it doesn't convert. */
export const numberIn = (catalog: Catalog, { value, unitId }: EntryValue, toUnitId: string | null): number | null =>
  value === null ? null : amountIn(catalog, { value, unitId }, toUnitId);

function numberProblem(catalog: Catalog, tracker: Tracker, logged: EntryValue, locale: Locale): Message | undefined {
  if (logged.value === null || Number.isNaN(logged.value)) return { key: 'entries.problem.numberMissing' };
  if (Math.abs(logged.value) > MAX_MAGNITUDE) return { key: 'entries.problem.tooLarge' };
  const value = numberIn(catalog, logged, tracker.unitId);
  if (value === null) return { key: 'entries.problem.wrongUnit', params: { tracker: tracker.name } };

  const min = amountIn(catalog, tracker.min, tracker.unitId);
  const max = amountIn(catalog, tracker.max, tracker.unitId);
  if (compareValues(value, min ?? value) >= 0 && compareValues(value, max ?? value) <= 0) return undefined;
  return outOfRange({ min, max }, catalog.units.get(tracker.unitId), locale);
}

/** Names the range that a value has to be in. */
export function outOfRange(
  { min, max }: Record<'min' | 'max', number | null>,
  unit: Unit | null,
  locale: Locale,
): Message {
  if (min === null && max === null) return { key: 'entries.problem.tooLarge' };
  const shown = (limit: number | null): string => (limit === null ? '' : formatAmount(limit, unit, locale));
  const range = min === null ? 'atMost' : max === null ? 'atLeast' : 'between';
  return { key: `entries.problem.${range}`, params: { min: shown(min), max: shown(max) } };
}

/** Why a tracker refuses a new value, if it does. */
export function valueProblem(
  catalog: Catalog,
  tracker: Tracker,
  logged: EntryValue,
  locale: Locale,
): Message | undefined {
  switch (tracker.kind) {
    case 'number':
      return numberProblem(catalog, tracker, logged, locale);
    case 'yesno':
      return logged.value === 0 || logged.value === 1 ? undefined : { key: 'entries.problem.answerMissing' };
    case 'rating': {
      const stars = logged.value ?? 0;
      const fits = Number.isInteger(stars) && stars >= 1 && stars <= starsOf(tracker);
      return fits ? undefined : { key: 'entries.problem.ratingMissing', params: { max: starsOf(tracker) } };
    }
    case 'choice':
      return optionOf(tracker, logged.optionId) ? undefined : { key: 'entries.problem.optionMissing' };
    case 'color':
      return /^#[0-9a-f]{6}$/.test(logged.color ?? '') ? undefined : { key: 'entries.problem.colorMissing' };
    case 'note':
      return logged.text === null ? { key: 'entries.problem.textMissing' } : textProblem(logged.text);
    default:
      return { key: 'entries.problem.readOnly', params: { tracker: tracker.name } };
  }
}
