import { describeMoment } from '@/lib/capture/moments';
import type { Tracker } from '@/lib/catalog';
import { describeEntry, unsaved } from '@/lib/entries/describe';
import { cleanText, NO_VALUE, oneTapValue, valueProblem, type EntryValue } from '@/lib/entries/rules';
import { holdsText, isLoggable, setsOwnTime } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import { fold, textProblem } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';
import type { Moment } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';

import { findNameMatches, FIT, LEADING_VERB, leadingName, type NameMatch } from './log-names';
import { noteFrom, readValues, strayAmountProblem, twoValuesProblem } from './log-values';
import { readWhen, type DateReader, type LogContext } from './log-when';

export type { DateReader };

export interface LogReading {
  tracker: Tracker;
  /** Without a moment, it is logged at the time of saving. */
  entry: EntryValue & { trackerId: string; moment?: Moment; note: string | null };
  problem?: Message;
}

export const loadDateReader = (): Promise<DateReader> => import('./log-dates').then(({ readDate }) => readDate);

const MOST_READINGS = 6;
/** The most words that a value, or a date and time, is looked for in. */
const LONGEST_PART = 10;
const NAMES_A_TIME = /\d|\b(?:ago|hace|noon|mid|medi)/i;
const CLOSING_DAY = /^(.+?),? ((?:yesterday|last night|ayer|anteayer|anoche)\b.*)$/i;
const SPEAKS_OF_A_DAY = /\b(?:than|since|like|as|from|of|for|to|until|after|before|vs|que|desde|como|de|a|hasta)$/;
const JOINING_WORD = /^(?:of|on|for|de|en)$/i;

/** One way to splitWords the words around a name. */
interface LineSplit {
  values: EntryValue[];
  moment?: Moment;
  rest: string[];
  problem?: Message;
}

const longestFirst = (words: readonly string[]): number[] =>
  words.slice(0, LONGEST_PART).map((_, index, part) => part.length - index);

export function takeWhen(words: string[], context: LogContext): Pick<LineSplit, 'moment' | 'rest'> {
  for (const length of longestFirst(words)) {
    const text = fold(words.slice(0, length).join(' '));
    // "Sun was out" and "sat down" are notes.
    if (length < words.length && /^(?:sun|sat|wed|mar|now|ahora)$/.test(text)) continue;
    const moment = readWhen(text.replace(/[,;:]$/, ''), context);
    if (moment) return { moment, rest: words.slice(length) };
  }
  return { rest: words };
}

/** Takes a closing "yesterday" off a note as the entry's day, unless the note speaks of it, as in "worse than yesterday". */
export function withClosingDay<Entry extends { moment?: Moment; note: string | null }>(
  entry: Entry,
  context: LogContext,
): Entry {
  const [, note, day] = (!entry.moment && CLOSING_DAY.exec(entry.note ?? '')) || [];
  const moment = day && !SPEAKS_OF_A_DAY.test(fold(note)) && readWhen(fold(day), context);
  return moment ? { ...entry, moment, note } : entry;
}

/** Parses a value and an optional time, leaving the fewest words over, so "7h 2 hours ago" isn't read as "7h 2". */
function takeValue(tracker: Tracker, words: string[], context: LogContext, earlier: string[] = []): LineSplit {
  const twoValues = twoValuesProblem(tracker, words, context);
  if (twoValues) return { values: [], rest: [], problem: twoValues };
  const inInches = tracker.unitId === 'in' || /^\d+ ?(?:['’]|ft|feet|foot)/i.test(words.join(' '));
  let best: LineSplit = { values: [], rest: words, problem: strayAmountProblem(tracker, words, 0, context) };
  for (const length of longestFirst(words)) {
    const values = readValues(tracker, words.slice(0, length), context);
    if (values.length === 0) continue;
    // Combine a day typed before the value with a time typed after it.
    const { moment, rest } = takeWhen([...earlier, ...words.slice(length)], context);
    const noteFollows = rest.length > 0 && rest.length === words.length - length;
    // "5 in the park" is not five inches.
    if (noteFollows && fold(words[length - 1]) === 'in' && !inInches) continue;
    const problem = noteFollows ? strayAmountProblem(tracker, words, length, context) : undefined;
    if (rest.length < best.rest.length) best = { values, moment, rest, problem };
  }
  return best;
}

/** For a note tracker, all the words are the text, except a leading time followed by a colon or comma. */
function takeText(words: string[], context: LogContext): LineSplit {
  const when = takeWhen(words, context);
  const setApart = /[,:]$/.test(words[words.length - when.rest.length - 1] ?? '');
  const text = cleanText((setApart ? when.rest : words).join(' '));
  return { values: [{ ...NO_VALUE, text }], moment: setApart ? when.moment : undefined, rest: [] };
}

function splitWords(tracker: Tracker, words: string[], context: LogContext): LineSplit {
  if (holdsText(tracker)) return takeText(words, context);
  const valueFirst = takeValue(tracker, words, context);
  if (valueFirst.values.length > 0 && valueFirst.rest.length === 0) return valueFirst;
  const { moment, rest } = takeWhen(words, context);
  if (!moment) return valueFirst;
  // A day by itself gives no time of day.
  const usual = setsOwnTime(tracker) && !NAMES_A_TIME.test(words.join(' ')) ? null : oneTapValue(tracker);
  if (rest.length === 0) return { values: usual ? [usual] : [], moment, rest };
  const timeFirst = takeValue(tracker, rest, context, words.slice(0, -rest.length));
  return timeFirst.values.length > 0 && timeFirst.rest.length < valueFirst.rest.length ? timeFirst : valueFirst;
}

function readingsOf({ tracker, start, end, fit }: NameMatch, words: string[], context: LogContext): LogReading[] {
  const first = LEADING_VERB.test(words[0]) ? 1 : 0;
  const before = words.slice(first, JOINING_WORD.test(words[start - 1] ?? '') ? start - 1 : start);
  const after = words.slice(end);
  if (holdsText(tracker) && (before.length > 0 || after.length === 0)) return [];
  const { values, moment, rest, problem } = splitWords(tracker, [...before, ...after], context);
  // Words that give no value are more likely a search, unless they follow the full name or start like a number.
  const meantAsLog = values.length > 0 || (start === 0 && (fit === FIT.whole || /^\d/.test(after[0] ?? '')));
  if (!meantAsLog || rest.length > after.length) return [];

  const note = noteFrom(rest);
  const unread: Message | undefined =
    values.length === 0 && setsOwnTime(tracker) ? { key: 'clock.notATime' } : undefined;
  return (values.length > 0 ? values : [NO_VALUE]).map((value) => ({
    tracker,
    entry: withClosingDay({ trackerId: tracker.id, ...value, moment, note }, context),
    problem: problem ?? unread ?? valueProblem(context.catalog, tracker, value, context.locale) ?? textProblem(note),
  }));
}

const hasValue = ({ entry }: LogReading): boolean =>
  (entry.value ?? entry.text ?? entry.color ?? entry.optionId) !== null;

const isWhole = ({ fit }: NameMatch): number => Number(fit === FIT.whole);

/** Negative where `a` is plainly what was meant rather than `b`, and zero where the user has to choose. */
const compareNameMatches = (a: NameMatch, b: NameMatch): number =>
  a.start - b.start || b.end - a.end || isWhole(b) - isWhole(a);

/** "fuel stop" and "fuel eco" look for something else than Fuel. */
const startsAName = (words: readonly string[], { catalog }: LogContext): boolean =>
  [...catalog.checkins, ...catalog.trackers].some(({ name }) => {
    const { length, fit } = leadingName(words, name);
    return length === words.length && fit >= FIT.start;
  });

/** The entries that a line such as "run 5 km yesterday 7am" may mean, best first. A name alone means none. */
export function readLogLine(line: string, context: LogContext): LogReading[] {
  const words = line.split(/\s+/).filter(Boolean);
  const matches = findNameMatches(words, context.catalog.trackers.filter(isLoggable))
    .filter((match) => isWhole(match) || !match.tracker.hidden)
    .sort((a, b) => compareNameMatches(a, b) || b.fit - a.fit);

  const readings: LogReading[] = [];
  let first: NameMatch | undefined;
  for (const match of matches) {
    if (readings.length >= MOST_READINGS || (first && compareNameMatches(first, match) < 0)) break;
    const nameAlone = match.end - match.start === words.length;
    if (nameAlone && isWhole(match)) break;
    if (!nameAlone) readings.push(...readingsOf(match, words, context));
    if (readings.length > 0) first ??= match;
  }
  // If any reading is valid, drop those with no value, so "pain 7" doesn't offer the yes/no "Painkiller".
  const meant =
    readings.some(({ problem }) => !problem) || startsAName(words, context)
      ? readings.filter((reading) => !reading.problem || hasValue(reading))
      : readings;
  return meant.sort((a, b) => Number(Boolean(a.problem)) - Number(Boolean(b.problem))).slice(0, MOST_READINGS);
}

export function describeLogReading(
  format: FormatContext,
  { tracker, entry }: LogReading,
  calendar: Calendar,
): { value: string; when: string } {
  return {
    value: describeEntry(format, tracker, unsaved(tracker, entry)),
    when: entry.moment ? describeMoment(format, entry.moment, calendar) : format.t('capture.now'),
  };
}
