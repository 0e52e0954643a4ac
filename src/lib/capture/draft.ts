import type { Tracker } from '@/lib/catalog';
import { optionOf } from '@/lib/catalog/values';
import { NO_VALUE, valueForKind, type EntryValue } from '@/lib/entries/rules';
import { plainNumber } from '@/lib/numbers/format';
import type { Message, Translate } from '@/lib/text/problem';
import { readAmount, type AmountContext } from '@/lib/units/read-amount';

import { amountInput } from './amount-input';
import { readColor } from './colors';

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

/** The input that reads back as this value. */
export function inputFor(tracker: Tracker, logged: EntryValue, context: InputContext): string {
  const { value, unitId, optionId, color, text } = logged;
  if (value === null) return optionOf(tracker, optionId)?.id ?? color ?? text ?? '';
  return tracker.kind === 'number' ? amountInput({ value, unitId }, amountContextOf(tracker, context)) : String(value);
}

/** The default value. Without one, a measurement starts at `last`, its latest value, since it moves little. */
export function startingDraft(tracker: Tracker, context: InputContext, last: number | null = null): CaptureDraft {
  const resumes = last !== null && tracker.kind === 'number' && tracker.aggregation === 'avg';
  const resumed = resumes && tracker.captureStyle !== 'tally' ? Number(plainNumber(last, 'typed')) : null;
  const start = tracker.defaultValue ?? { value: resumed, unitId: tracker.unitId };
  return { input: tracker.meter ? '' : inputFor(tracker, valueForKind(tracker, start), context), touched: false };
}

export type InputReading = { value: EntryValue; problem?: undefined } | { value?: undefined; problem: Message };

/** Reads an input. Whether the tracker takes the value, a blank one included, is for `valueProblem` to say. */
export function readInput(tracker: Tracker, input: string, context: ReadingContext): InputReading {
  if (input.trim() === '') return { value: NO_VALUE };
  if (tracker.kind === 'number') {
    const reading = readAmount(input, amountContextOf(tracker, context));
    if (reading.status === 'refused') return { problem: reading.problem };
    return { value: reading.status === 'read' ? valueForKind(tracker, reading.amount) : NO_VALUE };
  }
  if (tracker.kind === 'color') {
    const color = readColor(input, context.t);
    return color ? { value: valueForKind(tracker, { color }) } : { problem: { key: 'entries.problem.colorUnknown' } };
  }
  return { value: valueForKind(tracker, { value: Number(input), optionId: input, text: input }) };
}
