import type { Tracker } from '@/lib/catalog';
import type { Message } from '@/lib/text/problem';
import { DAY, dayOf, MINUTE } from '@/lib/time/days';
import {
  DAY_MINUTES,
  formatTimeOfDay,
  isoTimeOfDay,
  NOON,
  onDial,
  shortTimeOfDay,
  timeOfDay,
} from '@/lib/time/time-of-day';
import { isOvernight } from '@/lib/trackers/overnight';

import { DEFAULTS } from './defaults';
import type { Kind, ParseContext } from './types';

const NOT_A_TIME: Message = { key: 'clock.notATime' };
const USUAL_BEDTIME = 23 * 60;
/** A time this many minutes ahead is about to happen, and one further ahead was yesterday's. */
const SOON = 2 * 60;

/** The time at which its day begins. A night runs from noon to noon, so a 00:30 bedtime counts for the evening before. */
export const dayStartOf = (tracker: Tracker, dayStart: number): number => (isOvernight(tracker) ? NOON : dayStart);

/** The time that settles whether a bare "11:30" is in the morning or the evening, if anything does. */
export function usualTime(
  tracker: Tracker,
  { last, locale }: Pick<ParseContext, 'last' | 'locale'>,
  written: number,
): number | undefined {
  if (!locale.hour12 && !isOvernight(tracker)) return written;
  return last ?? (isOvernight(tracker) ? USUAL_BEDTIME : undefined);
}

export const time: Kind = {
  ...DEFAULTS,
  styles: ['clock'],
  icon: 'time',

  // With no value, the time of logging is meant.
  check: ({ value }) => (value === null || value === onDial(Math.round(value)) ? undefined : NOT_A_TIME),
  oneTap: () => ({}),
  place(given, logged, { tracker, isDayChosen, dayStart }) {
    const value = given ?? timeOfDay(logged);
    const begins = dayStartOf(tracker, dayStart);
    const minutesAgo = onDial(timeOfDay(logged) + SOON - value) - SOON;
    const day = given !== null && isDayChosen ? dayOf(logged, dayStart) : dayOf(logged, begins + minutesAgo);
    // A time past the day's end is stored at its last minute.
    const minutes = Math.min(begins + onDial(value - begins), DAY_MINUTES + dayStart - 1);
    return { value, wall: day * DAY + minutes * MINUTE + (logged.at % MINUTE) };
  },

  read(text, { parsers }) {
    const [value] = parsers.readTimes(text);
    return value === undefined ? NOT_A_TIME : { value };
  },
  readWords(words, context, tracker) {
    const { bareWord, inFigures, readTimes, closestTime } = context.parsers;
    if (['now', 'ahora'].includes(bareWord(words))) return [{}];
    const times = [words, inFigures(words, context.locale)].map(readTimes).find(({ length }) => length > 0) ?? [];
    const usual = times.length > 1 ? usualTime(tracker, context, times[0]) : undefined;
    return (usual === undefined ? times : [closestTime(times, usual)]).map((value) => ({ value }));
  },
  badCell: 'importing.row.notATime',

  numberParts({ locale }, _, value) {
    const [figure, ...half] = formatTimeOfDay(value, locale).split(/\s/);
    return { figure, unit: half.join(' ') };
  },
  input: ({ value }) => isoTimeOfDay(value),
  exported: isoTimeOfDay,

  measure: 'average',
  circular: true,
  figures: () => ['average', 'earliest', 'latestTime', 'entries'],
  axis: { steps: [5, 10, 15, 30, 60, 120, 180, 360, 720], label: shortTimeOfDay },
  wording: 'clock',
};
