import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { memberIdsOf } from '@/lib/catalog/values';
import { dosesOf, looksLikeMedicine } from '@/lib/goals/doses';
import type { DayHistory } from '@/lib/goals/history';
import { isQuitting } from '@/lib/goals/kinds';
import { daysOfPause, pausesOf } from '@/lib/goals/plans';
import { isLoggable, measureOf } from '@/lib/kinds';
import { streakBasesFor, streakOf, tallyOf, type Streak, type StreakBasis, type Tally } from '@/lib/stats/streaks';
import { ALL_DAYS, type Day, type DayRange } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';

import { loadHistories } from './day-history';
import { loadHistoryRange } from './history-range';

/** All trackers as one. It takes one EXISTS check per day, so the cost doesn't grow with their number. */
async function loadJointHistory(reader: Reader, today: Day): Promise<DayHistory> {
  const trackers = reader.catalog.trackers.filter(isLoggable);
  const { from: start } = await loadHistoryRange(reader, trackers, today);
  const [{ days }] = await reader.sql.all<{ days: string }>(
    `WITH RECURSIVE calendar (date) AS (SELECT ? UNION ALL SELECT date + 1 FROM calendar WHERE date < ?)
     SELECT json_group_array(date) AS days FROM calendar
     WHERE EXISTS (SELECT 1 FROM day_totals WHERE tracker_id ${IN_LIST} AND day = date)`,
    [start, today, JSON.stringify(memberIdsOf(trackers))],
  );
  return {
    measure: 'count',
    blank: 'unknown',
    start,
    plans: [{ ...ALL_DAYS, goal: null, schedule: null }],
    pauses: pausesOf(reader.catalog, null).map(daysOfPause),
    days: (JSON.parse(days) as Day[]).map((day) => ({ day, entries: 1, count: 0, sum: 0 })),
  };
}

/** A tracker's streak, or with null the streak of logging anything at all. */
export async function loadStreak(
  reader: Reader,
  tracker: Tracker | null,
  calendar: Calendar,
  basis: StreakBasis = streakBasesFor(reader.catalog, tracker)[0],
): Promise<Streak> {
  const { today, weekStart } = calendar;
  const [history] = tracker
    ? await loadHistories(reader, [tracker], { from: ALL_DAYS.from, to: today }, weekStart)
    : [await loadJointHistory(reader, today)];
  return streakOf(history, basis, calendar);
}

/** A yes/no's due days with a yes or with no slip, or a medicine's due doses that were taken. Otherwise null. */
export async function loadKeptDays(
  reader: Reader,
  tracker: Tracker,
  range: DayRange,
  calendar: Calendar,
): Promise<Tally | null> {
  if (measureOf(tracker) === 'sum' && looksLikeMedicine(tracker)) {
    const days = { from: range.from, to: Math.min(range.to, calendar.today) };
    const [history] = await loadHistories(reader, [tracker], days, calendar.weekStart);
    const { taken, due } = dosesOf(history, range, calendar.today);
    return due ? { kept: taken, of: due } : null;
  }
  if (measureOf(tracker) !== 'yes') return null;
  const streak = await loadStreak(reader, tracker, calendar, isQuitting(tracker) ? 'goal' : 'yes');
  return tallyOf(streak, range, calendar.weekStart);
}
