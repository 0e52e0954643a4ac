import { parseContextOf } from '@/lib/capture/draft';
import type { Tracker } from '@/lib/catalog';
import { cleanText, valueForKind, type EntryValue } from '@/lib/entries/rules';
import { kindOf, takesAmounts } from '@/lib/kinds';
import type { Parsed } from '@/lib/kinds/types';
import type { FormatContext } from '@/lib/text/format-context';
import type { Message } from '@/lib/text/problem';
import { twoValuesIn } from '@/lib/units/two-values';

export interface ValueContext extends FormatContext {
  /** A tracker's latest number, where it is known. */
  lastOf?(tracker: Tracker): number | null | undefined;
}

function readWords(tracker: Tracker, words: readonly string[], { t, locale, catalog, lastOf }: ValueContext): Parsed[] {
  const kind = kindOf(tracker);
  const text = words.join(' ').replace(/(?<=.)[,;:]$/, '');
  const context = { ...parseContextOf(tracker, { t, locale, units: catalog.units }), last: lastOf?.(tracker) };
  return kind.readWords?.(text, context, tracker) ?? [kind.read(text, context, tracker)];
}

/** The values that all of these words together may mean: several only where they start more than one option. */
export function readValues(tracker: Tracker, words: readonly string[], format: ValueContext): EntryValue[] {
  return readWords(tracker, words, format).flatMap((read) => ('key' in read ? [] : valueForKind(tracker, read)));
}

/** Set where the words start with two numbers that one entry can't hold, such as "120/80" or "60kg x 8". */
export const twoValuesProblem = (
  tracker: Tracker,
  words: readonly string[],
  { catalog }: FormatContext,
): Message | undefined =>
  takesAmounts(tracker) ? twoValuesIn(words.join(' '), catalog.units.get(tracker.unitId)) : undefined;

/**
 * Why the words after an amount can't be its note, where they are plainly more of the amount: "5 miles" is not
 * 5 kg with the note "miles". `read` is how many of the words were read.
 */
export function strayAmountProblem(
  tracker: Tracker,
  words: readonly string[],
  read: number,
  format: FormatContext,
): Message | undefined {
  const next = words.at(read);
  if (!takesAmounts(tracker) || next === undefined || (read > 0 && /[,;:]$/.test(words[read - 1]))) return undefined;
  const problem = readWords(tracker, words.slice(0, read + 1), format).find((parsed) => 'key' in parsed);
  if (problem?.key === 'amounts.oneOrTwo') return problem;
  if (read === 0 || /^(?:[+*/×÷]|\d\P{L}*$)/u.test(words.slice(read).join(' '))) return problem;
  return problem?.key === 'amounts.wontConvert' && !/^(?:in|a)$/i.test(next) ? problem : undefined;
}

/** The words that are left over, without the dash or colon that set them apart. */
export const noteFrom = (words: readonly string[]): string | null =>
  cleanText(words.join(' ').replace(/^[-–—:,;] /, ''));
