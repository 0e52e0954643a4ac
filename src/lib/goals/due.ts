// When a tracker's schedule makes it due.

import type { TrackerSchedule } from '@/lib/records';
import { ALL_DAYS, inRange, weekdayOf, type Day } from '@/lib/time/days';
import { dayAfter } from '@/lib/time/periods';

import { isWithin } from './compare';
import { aggregateDays, lastBefore, planOn, type DayHistory, type LoggedDay } from './history';
import { goalKindOf, isLimit, periodOf } from './kinds';
import { isAsNeeded } from './schedule';

/** It goes by entries, since a meter also has amounts on days when nobody read it. */
export const isDoneOn = ({ measure }: DayHistory, logged: LoggedDay): boolean =>
  (measure === 'yes' ? logged.sum : logged.entries) > 0;

/** Whether a day was "the last time" for an interval: it met the daily goal, or had an entry where there is none. */
export function resetsInterval(history: DayHistory, logged: LoggedDay): boolean {
  const { goal } = planOn(history, logged.day);
  if (!goal || periodOf(goal) !== 'day' || isLimit(goal)) return isDoneOn(history, logged);
  return isWithin(goalKindOf(goal).bounds!(goal), aggregateDays(history, [logged]));
}

/**
 * The due day as seen from the start of `day`. One that falls on a day off moves to the first day after it. A chore
 * that was never done is due from `since`.
 */
export function dueFrom(history: DayHistory, schedule: TrackerSchedule, day: Day, since = day): Day | null {
  if (isAsNeeded(schedule)) return null;
  let due = since;
  if ('every' in schedule) {
    const last = lastBefore(history, day, (logged) => resetsInterval(history, logged));
    if (last) due = dayAfter(last.day, schedule.every, schedule.unit);
  }
  while (due <= ALL_DAYS.to) {
    const pause = history.pauses.find((days) => inRange(due, days));
    if (pause) due = pause.to + 1;
    else if ('weekdays' in schedule && !schedule.weekdays.includes(weekdayOf(due))) due++;
    else return due;
  }
  return null;
}

/** A chore that is left undone falls due again after each whole interval, and not on every day. */
export function lastFellDue(schedule: TrackerSchedule, firstDue: Day, day: Day): Day {
  if (!('every' in schedule) || day <= firstDue) return day;
  return day - ((day - firstDue) % (dayAfter(firstDue, schedule.every, schedule.unit) - firstDue));
}
