import type { Pair, Tracker } from '@/lib/catalog';
import { ownNameOf } from '@/lib/catalog/concealment';
import { offeredOptions } from '@/lib/catalog/values';
import type { Checkin } from '@/lib/checkins/checkins';
import { readPair } from '@/lib/checkins/pair-text';
import { pairIn } from '@/lib/checkins/pairs';
import { valueProblem, type EntryValue } from '@/lib/entries/rules';
import { measureOf, scaleTopOf, takesAmounts } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import { clipped } from '@/lib/text/letters';
import { textProblem } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';
import type { Moment } from '@/lib/time/days';
import { findUnit } from '@/lib/units/spellings';

import { bareWord, wordsNaming } from './log-names';
import { noteFrom, readValues } from './log-values';
import { inFigures } from './number-words';
import { valueTrackersOf } from './set-names';

/** What one line logs to a check-in. */
export interface SetReading {
  checkin: Checkin;
  /** By tracker id. */
  values: Record<string, EntryValue>;
  /** How many times to log it. */
  count: number;
  moment?: Moment;
  note: string | null;
  problem?: Message;
}

interface SetContext extends FormatContext {
  /** Finds a date or time at the start of some words. Links and dictation have none. */
  takeWhen?(words: string[]): { moment?: Moment; rest: string[] };
}

/** One way to take the next `length` words. */
interface Step extends Partial<Pick<SetReading, 'values' | 'count' | 'moment'>> {
  length: number;
  /** A number with no unit or name. It waits until those that have one are placed. */
  number?: string;
}

const LONGEST = { value: 4, pair: 9 };
const JOINING_WORD = /^(?:at|for|in|on|of|and|with|a|al|en|por|de|y|con|[@&,;:–—-])$/;
const ANSWER = /^(?:yes|no|si)$/;

const startsOf = (words: readonly string[], most: number): string[][] =>
  words.slice(0, most).map((_, index, part) => part.slice(0, part.length - index));
const joined = (words: readonly string[]): string => words.join(' ').replace(/[,;]$/, '');
const isBareNumber = (words: readonly string[], { locale }: SetContext): boolean =>
  /^[-−+]?[.,]?\d[\d.,]*$/.test(inFigures(joined(words), locale));

function pairStep(pair: Pair, words: string[], context: SetContext): Step[] {
  return startsOf(words, LONGEST.pair).flatMap((part) => {
    const read = readPair(pair, joined(part), context);
    if (!read) return [];
    const values = { [pair.first.id]: read.values[0], [pair.second.id]: read.values[1] };
    return { length: part.length, values, count: read.count };
  });
}

/** The values that some first words give a tracker, longest first. */
function valueSteps(tracker: Tracker, words: string[], context: SetContext): Step[] {
  return startsOf(words, LONGEST.value).flatMap((part) => {
    const last = part.slice(-1);
    // In "30 min 7" the 7 is the next value, and "3 in 28:30" has no inches.
    const runsOn = isBareNumber(last, context) ? /\d/.test(part[0]) : last[0] === 'in' && tracker.unitId !== 'in';
    const values = part.length > 1 && runsOn ? [] : readValues(tracker, part, context);
    return values.length === 1 ? { length: part.length, values: { [tracker.id]: values[0] } } : [];
  });
}

/** "pulse 64", or "aura" alone for a yes. */
function namedSteps(tracker: Tracker, words: string[], context: SetContext): Step[] {
  const length = wordsNaming(words, ownNameOf(tracker));
  if (length === 0) return [];
  const [given] = valueSteps(tracker, words.slice(length), context);
  if (given) return [{ ...given, length: length + given.length }];
  const implied = measureOf(tracker) === 'yes' ? valueSteps(tracker, ['yes'], context) : [];
  return implied.map((step) => ({ ...step, length }));
}

/** A value that says whose it is: "$40", "10 gal", "groceries" or "no aura". */
function evidentSteps(tracker: Tracker, words: string[], context: SetContext): Step[] {
  if (measureOf(tracker) === 'yes') {
    const answers = ANSWER.test(bareWord(words[0])) ? valueSteps(tracker, words.slice(0, 1), context) : [];
    const named = wordsNaming(words.slice(1), ownNameOf(tracker));
    const standsAlone = words.length === 1 || ANSWER.test(bareWord(words[1])) || /\d/.test(words[1]);
    return named > 0 || standsAlone ? answers.map((step) => ({ ...step, length: 1 + named })) : [];
  }
  const options = offeredOptions(tracker);
  if (options.length > 0 && options.every(({ label }) => wordsNaming(words, label) === 0)) return [];
  return valueSteps(tracker, words, context).filter(({ length }) => !isBareNumber(words.slice(0, length), context));
}

function numberSteps(words: string[], context: SetContext): Step[] {
  const part = startsOf(words, LONGEST.value).find((start) => isBareNumber(start, context));
  const next = bareWord(words[part?.length ?? 0] ?? '');
  // "2 laps" is a note, where nothing counts laps.
  const hasOtherUnit =
    !JOINING_WORD.test(next) && findUnit(next, { units: context.catalog.units, region: context.locale.region });
  return part && !hasOtherUnit ? [{ length: part.length, number: joined(part) }] : [];
}

function whenSteps(words: string[], context: SetContext): Step[] {
  const { moment, rest = [] } = context.takeWhen?.(words) ?? {};
  // The 8 of "8 yesterday" is a value.
  const takesANumber =
    moment && isBareNumber(words.slice(0, 1), context) && whenSteps(words.slice(1), context).length > 0;
  return moment && !takesANumber ? [{ length: words.length - rest.length, moment }] : [];
}

const unplacedProblem = ({ name }: Checkin, text: string): Message => ({
  key: 'sets.log.unplaced',
  params: { text, name },
});

/** A note of bare figures, or one that starts "x 8", is a value that found no tracker. */
const LEFT_OVER_VALUE = /^\P{L}*\d\P{L}*$|^[x×*/@] ?(?:\d|$)/u;

function problemWith(
  { checkin, values, note }: SetReading,
  trackers: readonly Tracker[],
  unplaced: string | undefined,
  { t, catalog, locale }: FormatContext,
): Message | undefined {
  for (const tracker of trackers) {
    const refusal = values[tracker.id] && valueProblem(catalog, tracker, values[tracker.id], locale);
    if (refusal)
      return { key: 'sets.log.refused', params: { name: tracker.name, reason: t(refusal.key, refusal.params) } };
  }
  const stray = unplaced ?? (note && LEFT_OVER_VALUE.test(note) ? note : undefined);
  return stray === undefined ? textProblem(note) : unplacedProblem(checkin, stray);
}

/**
 * Reads "128/82 64" or "10 gal $40 50300" into a check-in's trackers. A unit, a name or an option says whose a value is,
 * and plain numbers fill the rest in the form's order, from `lead` on. What is left over is the note.
 */
export function readSetValues(checkin: Checkin, text: string, context: SetContext, lead?: Tracker): SetReading {
  const { catalog } = context;
  const trackers = [...new Set([lead ?? [], valueTrackersOf(catalog, checkin)].flat())];
  const pair = pairIn(catalog, checkin.id);
  const reading: SetReading = { checkin, values: {}, count: 1, note: null };
  const unfilled = (): Tracker[] => trackers.filter(({ id }) => !(id in reading.values));
  const numeric = (): Tracker[] => unfilled().filter((tracker) => takesAmounts(tracker) || scaleTopOf(tracker));
  const numbers: string[] = [];

  // A monitor's three numbers are also written "128/82/64".
  let words = text
    .replace(/^(\d{2,3}\/\d{2,3})\/(?=\d{2,3}\b)/, '$1 ')
    .split(/\s+/)
    .filter(Boolean);
  for (let rest = words; rest.length > 0;) {
    const [step] = [
      ...(pair && unfilled().includes(pair.first) ? pairStep(pair, rest, context) : []),
      ...unfilled().flatMap((tracker) => [
        ...namedSteps(tracker, rest, context),
        ...evidentSteps(tracker, rest, context),
      ]),
      ...(numbers.length < numeric().length ? numberSteps(rest, context) : []),
      ...(reading.moment ? [] : whenSteps(rest, context)),
    ].sort((a, b) => b.length - a.length);
    if (!step && !JOINING_WORD.test(bareWord(rest[0]))) break;
    rest = rest.slice(step?.length ?? 1);
    if (!step) continue;
    const { length, number, values, ...more } = step;
    if (number !== undefined) numbers.push(number);
    Object.assign(reading, more, { values: { ...reading.values, ...values } });
    words = rest;
  }

  const unplaced = numbers.filter((number) => {
    const [tracker] = numeric();
    const [value] = tracker ? readValues(tracker, [number], context) : [];
    if (value) reading.values[tracker.id] = value;
    return !value;
  });
  reading.note = noteFrom(words);
  return { ...reading, problem: problemWith(reading, trackers, unplaced.at(0), context) };
}

/** For a link or dictation, which nobody sees before it is saved: words that aren't understood are refused. */
export function readWholeSet(checkin: Checkin, text: string, format: FormatContext): SetReading {
  const reading = readSetValues(checkin, text.replace(/\.$/, ''), format);
  const unplaced = unplacedProblem(checkin, clipped(reading.note ?? text, 40));
  const isWhole = reading.note === null && Object.keys(reading.values).length > 0;
  return { ...reading, problem: reading.problem ?? (isWhole ? undefined : unplaced) };
}
