import type { Tracker } from '@/lib/catalog';
import { dayStartOf } from '@/lib/kinds/time';
import { withoutCancellation } from '@/lib/numbers/precision';
import type { Entry } from '@/lib/records';
import { dayOf, MINUTE, wallTime } from '@/lib/time/days';
import { DAY_MINUTES, onDial, timeOfDay } from '@/lib/time/time-of-day';

/** Minutes from the midnight that opens the tracker's day, so that a 00:30 bedtime is 24:30. */
function intoDay(tracker: Tracker, time: number, dayStart: number): number {
  const begins = dayStartOf(tracker, dayStart);
  return begins + onDial(time - begins);
}

/** A formula reads a time of day as hours. */
export const hoursOf = (tracker: Tracker, time: number): number => intoDay(tracker, time, 0) / 60;

/** From the second time on to the first, round the clock. */
export const hoursBetween = (end: number, start: number): number =>
  onDial(withoutCancellation((end - start) * 60, DAY_MINUTES)) / 60;

export type LoggedTime = Pick<Entry, 'at' | 'utcOffset'> & {
  value: number;
  /** Shared by the entries of one check-in, or of one imported row. */
  occasion: string | null;
};

/** The minute that an entry names, by the wall clock since 1970. */
function minuteOf(tracker: Tracker, entry: LoggedTime, dayStart: number): number {
  if (timeOfDay(entry) === entry.value) return Math.floor(wallTime(entry) / MINUTE);
  return dayOf(entry, dayStart) * DAY_MINUTES + intoDay(tracker, entry.value, dayStart);
}

export interface LoggedTimes {
  tracker: Tracker;
  entries: readonly LoggedTime[];
}

export interface TimePair {
  start: LoggedTime;
  end: LoggedTime;
}

/**
 * Gives each end the start that was logged with it, or else the last one in the 24 hours before it. So this morning's
 * waking goes with last night's bedtime, and not with tonight's.
 */
export function pairTimes(starts: LoggedTimes, ends: LoggedTimes, dayStart: number): TimePair[] {
  const [earlier, later] = [starts, ends].map(({ tracker, entries }) =>
    entries.map((entry) => ({ entry, minute: minuteOf(tracker, entry, dayStart) })).sort((a, b) => a.minute - b.minute),
  );
  const byOccasion = new Map(starts.entries.map((entry) => [entry.occasion, entry]));
  let passed = 0;
  return later.flatMap(({ entry: end, minute }) => {
    while (passed < earlier.length && earlier[passed].minute <= minute) passed++;
    const last = passed > 0 && minute - earlier[passed - 1].minute < DAY_MINUTES && earlier[passed - 1].entry;
    const start = (end.occasion !== null && byOccasion.get(end.occasion)) || last;
    return start ? { start, end } : [];
  });
}
