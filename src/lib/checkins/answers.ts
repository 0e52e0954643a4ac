import { readInput, type ReadingContext } from '@/lib/capture/draft';
import { entryFieldsOf, type EntryFields } from '@/lib/capture/entry-fields';
import type { Catalog, Tracker } from '@/lib/catalog';
import { numberIn, type EntryValue } from '@/lib/entries/rules';
import { operandsOf, type Operand } from '@/lib/formulas/calculation';
import { measureOf } from '@/lib/kinds';
import { withoutCancellation } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import type { Message } from '@/lib/text/problem';

export type Typed = EntryFields['typed'];

/** One tracker on a check-in's form. */
export interface Answer {
  tracker: Tracker;
  /** What a past check-in logged for it. */
  entry: Entry | undefined;
  typed: Typed;
  /** It differs from what the form opened with. */
  changed: boolean;
  /** Null while it is blank or can't be read. */
  value: EntryValue | null;
  /** In the tracker's unit. */
  number: number | null;
  unreadable: Message | undefined;
}

/** A new form starts blank, so that a default is never saved unless the user takes it. */
export function answerOf(
  catalog: Catalog,
  context: ReadingContext,
  tracker: Tracker,
  entry: Entry | undefined,
  edit: Typed | undefined,
): Answer {
  const stored = entry
    ? entryFieldsOf(catalog, tracker, entry, context.locale).typed
    : { input: '', unitId: tracker.unitId };
  const typed = edit ?? stored;
  const reading = readInput({ ...tracker, unitId: typed.unitId }, typed.input, context);
  const value = (typed.input.trim() !== '' && reading.value) || null;
  return {
    tracker,
    entry,
    typed,
    value,
    changed: typed.input.trim() !== stored.input.trim(),
    number: value && numberIn(catalog, value, tracker.unitId),
    unreadable: reading.problem,
  };
}

/** Whether the tracker's number comes from the form's own values alone. */
export const dependsOnlyOn = (catalog: Catalog, tracker: Tracker, onForm: readonly Tracker[]): boolean =>
  operandsOf(catalog, tracker).every((operand) => operand.use === 'value' && onForm.includes(operand.tracker));

/** What the form knows beyond its answers. */
export interface SavedInputs {
  /** An operand's value from saved data, ignoring this form. */
  saved(operand: Operand): number | null;
  /** Each meter's reading before the form's time, by tracker id. */
  readingsBefore: ReadonlyMap<string, number | null>;
  /** What was logged since that reading and belongs to the next rise, such as a top-up of fuel, by tracker id. */
  pending: ReadonlyMap<string, number>;
  /** Whole days from the form's time until now. */
  daysAgo: number;
}

/** An operand's value with these answers applied. A plain reference to a blank answer is null, not an older value. */
export function valueWith(answers: readonly Answer[], background: SavedInputs, operand: Operand): number | null {
  const { tracker, use } = operand;
  const answer = answers.find((other) => other.tracker.id === tracker.id);
  const saved = background.saved(operand);
  if (!answer?.value || (use === 'daysSinceYes' && (answer.number ?? 0) <= 0))
    return answer && use === 'value' ? null : saved;
  if (use === 'daysSince' || use === 'daysSinceYes') return Math.min(saved ?? Infinity, background.daysAgo);
  // A choice, colour or note counts as one entry.
  if (answer.number === null) return measureOf(tracker) === 'count' ? 1 : null;
  const pending = (operand.together && background.pending.get(tracker.id)) ?? 0;
  if (!tracker.meter) return answer.number + pending;
  const before = background.readingsBefore.get(tracker.id) ?? null;
  return before === null || answer.number < before
    ? null
    : withoutCancellation(answer.number - before, Math.abs(before)) + pending;
}
