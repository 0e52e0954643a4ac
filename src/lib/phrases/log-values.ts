import { readInput, type InputReading } from '@/lib/capture/draft';
import type { Tracker } from '@/lib/catalog';
import { offeredOptions, starsOf } from '@/lib/catalog/values';
import { valueForKind, type EntryValue } from '@/lib/entries/rules';
import { spacedFigures } from '@/lib/numbers/read';
import type { FormatContext } from '@/lib/text/format-context';
import type { Message } from '@/lib/text/problem';

import { bareWord, FIT, fitOf, wordsOfName } from './log-names';
import { inFigures } from './number-words';

const YES = /^(?:y|yes|yep|yeah|done|true|s|si|hecho|hecha|1|✓)$/;
const NO = /^(?:n|no|nope|false|skipped|missed|0|✗)$/;
const OUT_OF = /^(\d+(?:[.,]\d+)?) ?(?:\/|out of|of|de|sobre) ?(\d+)$/i;
const STARS = / ?(?:stars?|estrellas?)$/i;

/** "7/10" is 7 on a scale that ends at 10, and not a fraction. */
function withoutScale(text: string, top: number | undefined): string {
  const [, score, outOf] = OUT_OF.exec(text) ?? [];
  return Number(outOf) === top ? score : text;
}

function readTyped(tracker: Tracker, words: readonly string[], { t, locale, catalog }: FormatContext): InputReading {
  const text = inFigures(words.join(' ').replace(/[,;:]$/, ''), locale);
  const spaced = tracker.kind === 'number' ? spacedFigures(text, locale) : null;
  if (spaced) return { problem: { key: 'amounts.oneOrTwo', params: spaced } };
  return readInput(tracker, withoutScale(text, tracker.max?.value), { t, locale, units: catalog.units });
}

function readStars(tracker: Tracker, text: string): number | null {
  if (/^[*★⭐]+$/.test(text)) return text.length;
  const stars = withoutScale(text.replace(STARS, ''), starsOf(tracker));
  return /^\d+(?:[.,]\d+)?$/.test(stars) ? Number(stars.replace(',', '.')) : null;
}

function readOptions(tracker: Tracker, words: readonly string[]): Partial<EntryValue>[] {
  const offered = offeredOptions(tracker);
  const fits = offered.map(({ label }) => fitOf(words, wordsOfName(label)));
  const best = Math.max(FIT.loose, ...fits);
  return offered.filter((_, index) => fits[index] === best).map(({ id }) => ({ optionId: id }));
}

function readKind(tracker: Tracker, words: readonly string[], format: FormatContext): Partial<EntryValue>[] {
  const bare = words.map(bareWord);
  const text = bare.join(' ');
  if (tracker.kind === 'choice') return readOptions(tracker, bare);
  if (tracker.kind === 'yesno') return YES.test(text) || NO.test(text) ? [{ value: Number(YES.test(text)) }] : [];
  if (tracker.kind === 'rating') {
    const value = readStars(tracker, inFigures(text, format.locale));
    return value === null ? [] : [{ value }];
  }
  const { value } = readTyped(tracker, words, format);
  return value ? [value] : [];
}

/** The values that all of these words together may mean: several only where they start more than one option. */
export function readValues(tracker: Tracker, words: readonly string[], format: FormatContext): EntryValue[] {
  return readKind(tracker, words, format).map((value) => valueForKind(tracker, value));
}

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
  if (tracker.kind !== 'number' || next === undefined || (read > 0 && /[,;:]$/.test(words[read - 1]))) return undefined;
  const { problem } = readTyped(tracker, words.slice(0, read + 1), format);
  if (problem?.key === 'amounts.oneOrTwo') return problem;
  if (read === 0 || /^(?:[+*/×÷]|\d\P{L}*$)/u.test(words.slice(read).join(' '))) return problem;
  return problem?.key === 'amounts.wontConvert' && !/^(?:in|a)$/i.test(next) ? problem : undefined;
}
