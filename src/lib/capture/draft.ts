import type { Tracker } from '@/lib/catalog';
import { optionOf } from '@/lib/catalog/values';
import { NO_VALUE, valueForKind, type EntryValue } from '@/lib/entries/rules';
import { isQuitting } from '@/lib/goals';
import { kindOf, measureOf, styleFor, takesAmounts } from '@/lib/kinds';
import * as parsers from '@/lib/kinds/parsers';
import { STYLES } from '@/lib/kinds/styles';
import type { ParseContext } from '@/lib/kinds/types';
import { shownNumber } from '@/lib/numbers/format';
import type { Message, Translate } from '@/lib/text/problem';
import type { AmountContext } from '@/lib/units/read-amount';
import { inPresentUnit } from '@/lib/units/shown';

/** What a capture control holds until it is saved. */
export interface CaptureDraft {
  /** A number, colour or note as typed, "1" or "0" for yes or no, the stars, or an option's id. */
  input: string;
  /** False while it shows only what the control started with. */
  touched: boolean;
}

type InputContext = Omit<AmountContext, 'unit'>;
export type ReadingContext = InputContext & { t: Translate };

export const touchedDraft = (input: string): CaptureDraft => ({ input, touched: true });

/** The user gave a value. An untouched default doesn't count, and nor does one that was cleared again. */
export const isFilled = (draft: CaptureDraft | undefined): boolean =>
  draft !== undefined && draft.touched && draft.input.trim() !== '';

export function amountContextOf(tracker: Tracker, { units, locale }: InputContext): AmountContext {
  return { units, locale, unit: units.get(tracker.unitId) };
}

export function parseContextOf(tracker: Tracker, context: ReadingContext): ParseContext {
  return { ...amountContextOf(tracker, context), t: context.t, parsers };
}

/** The input that reads back as this value. */
export function inputFor(tracker: Tracker, logged: EntryValue, context: InputContext): string {
  const { value, unitId, optionId, color, text } = logged;
  if (value === null) return optionOf(tracker, optionId)?.id ?? color ?? text ?? '';
  return kindOf(tracker).input({ value, unitId }, { ...amountContextOf(tracker, context), parsers });
}

/** The default value. Without one, a measurement starts at `last`, its latest value, since it moves little. */
export function startingDraft(tracker: Tracker, context: InputContext, last: number | null = null): CaptureDraft {
  // A slip is all that gets logged of something that is being quit.
  if (isQuitting(tracker) && measureOf(tracker) === 'yes') return { input: '1', touched: false };
  const resumes = last !== null && takesAmounts(tracker) && tracker.aggregation === 'avg';
  const resumed = resumes && !STYLES[styleFor(tracker)].countsUp ? shownNumber(last) : null;
  const { defaultValue, unitId } = tracker;
  const start = defaultValue ? inPresentUnit(context.units, tracker, defaultValue) : { value: resumed, unitId };
  return { input: tracker.meter ? '' : inputFor(tracker, valueForKind(tracker, start), context), touched: false };
}

export type InputReading = { value: EntryValue; problem?: undefined } | { value?: undefined; problem: Message };

/** Only parses the input. `valueProblem` decides whether the value, even a blank one, is valid. */
export function readInput(tracker: Tracker, input: string, context: ReadingContext): InputReading {
  if (input.trim() === '') return { value: NO_VALUE };
  const read = kindOf(tracker).read(input, parseContextOf(tracker, context), tracker);
  return 'key' in read ? { problem: read } : { value: valueForKind(tracker, read) };
}
