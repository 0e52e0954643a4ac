import type { Catalog, Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { isQuitting } from '@/lib/goals/kinds';
import { hasSetting, isLoggable, kindOf, setsOwnTime } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import type { Locale } from '@/lib/text/locale';
import type { Message } from '@/lib/text/problem';
import type { Day } from '@/lib/time/days';

/** What was logged. Each kind of tracker uses its own field and leaves the others null. */
export type EntryValue = Pick<Entry, 'value' | 'unitId' | 'optionId' | 'color' | 'text'>;

export const NO_VALUE: EntryValue = { value: null, unitId: null, optionId: null, color: null, text: null };

export const cleanText = (text: string | null | undefined): string | null => text?.normalize('NFC').trim() || null;

/** Keeps the field that this kind of tracker uses. A number with no unit given is in the tracker's. */
export function valueForKind(tracker: Tracker, given: Partial<EntryValue>): EntryValue {
  const { value = null, unitId = tracker.unitId, optionId = null, color = null } = given;
  const tidied = { value, optionId, color: color && color.toLowerCase(), text: cleanText(given.text) };
  const { field } = kindOf(tracker);
  return { ...NO_VALUE, [field]: tidied[field], unitId: hasSetting(tracker, 'unit') ? unitId : null };
}

/** What one tap logs, such as the default value. Null where the user has to say, as for a slip. */
export function oneTapValue(tracker: Tracker): EntryValue | null {
  const given = isLoggable(tracker) && !isQuitting(tracker) && kindOf(tracker).oneTap?.(tracker);
  return given ? valueForKind(tracker, given) : null;
}

/** A value's number in another unit, or null where it has none or it doesn't convert. */
export const numberIn = (catalog: Catalog, { value, unitId }: EntryValue, toUnitId: string | null): number | null =>
  value === null ? null : amountIn(catalog, { value, unitId }, toUnitId);

/** Why a tracker refuses a new value, if it does. */
export function valueProblem(
  catalog: Catalog,
  tracker: Tracker,
  logged: EntryValue,
  locale: Locale,
): Message | undefined {
  if (!isLoggable(tracker)) return { key: 'entries.problem.readOnly', params: { tracker: tracker.name } };
  return kindOf(tracker).check(logged, tracker, { catalog, locale });
}

/** One tap on a time of day logs the present time, which says nothing of another day. */
export const oneTapValueOn = (tracker: Tracker, day: Day | undefined, today?: Day): EntryValue | null =>
  day !== today && setsOwnTime(tracker) ? null : oneTapValue(tracker);
