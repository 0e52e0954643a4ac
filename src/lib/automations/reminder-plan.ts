import { groupBy } from '@/lib/collections';
import { EVERY_DAY } from '@/lib/goals/schedule';
import type { FormatContext } from '@/lib/text/format-context';
import { DAY, dayOf, MINUTE, wallTime, weekdayOf } from '@/lib/time/days';
import type { PlannedReminder, Timing } from '@/platform/reminders/types';

import { reminderFor, repeatingIdOf, ringsAt, type Occurrence } from './reminders';
import type { Cycle } from './schedule';

/** The next occurrences of one of a rule's times of day. */
export interface Series {
  /** Null where a phone can't repeat it. */
  cycle: Cycle | null;
  occurrences: Occurrence[];
}

export interface UpcomingReminders {
  series: Series[];
  /** The occurrences that should ring. All others are exceptions. */
  wanted: ReadonlySet<Occurrence>;
}

interface Alarm {
  first: Occurrence;
  timing: Timing;
}

/**
 * Neither system can leave one occurrence out of a repeating alarm. So a daily time with an exception splits into its
 * weekdays, and only the weekday that has the exception is planned date by date.
 */
function alarmsFor({ cycle, occurrences }: Series, wanted: UpcomingReminders['wanted']): Alarm[] {
  const isWanted = (one: Occurrence): boolean => wanted.has(one);
  const byDate = (run: Occurrence[]): Alarm[] =>
    run.filter(isWanted).map((first) => ({ first, timing: { repeat: 'never', wall: wallTime(ringsAt(first)) } }));
  const repeating = (run: Occurrence[], timing: Timing): Alarm[] =>
    run.every(isWanted) ? [{ first: run[0], timing }] : byDate(run);

  if (cycle === null || occurrences.length === 0) return byDate(occurrences);
  const wall = wallTime(occurrences[0].moment);
  const minute = (wall % DAY) / MINUTE;
  if (cycle === 'month')
    return repeating(occurrences, { repeat: 'monthly', date: new Date(wall).getUTCDate(), minute });
  const weekdays = groupBy(occurrences, ({ moment }) => weekdayOf(dayOf(moment, 0)));
  if (weekdays.size === EVERY_DAY.length && occurrences.every(isWanted))
    return repeating(occurrences, { repeat: 'daily', minute });
  return [...weekdays].flatMap(([weekday, run]) => repeating(run, { repeat: 'weekly', weekday, minute }));
}

/** What to hand to a phone that holds `limit` alarms. Past that, the ones that ring soonest are kept. */
export function planReminders(
  format: FormatContext,
  { series, wanted }: UpcomingReminders,
  limit: number,
): PlannedReminder[] {
  return series
    .flatMap((one) => alarmsFor(one, wanted))
    .sort((a, b) => ringsAt(a.first).at - ringsAt(b.first).at)
    .slice(0, limit)
    .map(({ first, timing }) => ({
      ...reminderFor(format, first),
      ...(timing.repeat !== 'never' && { id: repeatingIdOf(first.rule, timing) }),
      timing,
    }));
}
