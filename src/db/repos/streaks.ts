import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { isLoggable } from '@/lib/kinds';
import { streakBasesFor, streakOf, streakRule, type Streak, type StreakBasis } from '@/lib/stats/streaks';
import type { Bucket } from '@/lib/stats/totals';
import type { Day, DayRange } from '@/lib/time/days';
import { rangeOf, splitRange, type Calendar } from '@/lib/time/periods';

import { loadHistoryRange } from './history-range';
import { loadSeries } from './series';

/** Uses one EXISTS check per day, so the cost doesn't grow with the number of trackers. */
async function loadLoggedDays({ sql }: Reader, trackers: readonly Tracker[], range: DayRange): Promise<Day[]> {
  const [{ days }] = await sql.all<{ days: string }>(
    `WITH RECURSIVE calendar (date) AS (SELECT ? UNION ALL SELECT date + 1 FROM calendar WHERE date < ?)
     SELECT json_group_array(date) AS days FROM calendar
     WHERE EXISTS (SELECT 1 FROM day_totals WHERE tracker_id ${IN_LIST} AND day = date)`,
    [range.from, range.to, JSON.stringify(trackers.flatMap((tracker) => tracker.memberIds))],
  );
  return JSON.parse(days) as Day[];
}

/** Returns the days as one JSON array, which is much faster than loading years of totals. */
async function loadYesDays({ sql }: Reader, tracker: Tracker, before: Day): Promise<Day[]> {
  const [{ days }] = await sql.all<{ days: string }>(
    `SELECT json_group_array(day) AS days FROM (
       SELECT DISTINCT day FROM day_totals WHERE tracker_id ${IN_LIST} AND day < ? AND sum > 0 ORDER BY day
     )`,
    [JSON.stringify(tracker.memberIds), before],
  );
  return JSON.parse(days) as Day[];
}

const keptOn = (day: Day): Omit<Bucket, 'totals'> => ({ from: day, to: day, value: 1 });

/** A tracker's streak, or with null the streak of logging anything at all. */
export async function loadStreak(
  reader: Reader,
  tracker: Tracker | null,
  { today, weekStart }: Calendar,
  basis: StreakBasis = streakBasesFor(reader.catalog, tracker)[0],
): Promise<Streak> {
  const rule = streakRule(reader.catalog, tracker, basis);
  const present = rangeOf(rule.span, today, weekStart);
  if (tracker && rule.basis === 'yes') {
    const [earlier, [now]] = await Promise.all([
      loadYesDays(reader, tracker, today),
      loadSeries(reader, tracker, [present]),
    ]);
    return streakOf(rule, [...earlier.map(keptOn), now], present);
  }
  const trackers = tracker ? [tracker] : reader.catalog.trackers.filter(isLoggable);
  const history = await loadHistoryRange(reader, trackers, today);
  const range = { from: rangeOf(rule.span, history.from, weekStart).from, to: present.to };
  // Any entry counts as logging, even one that gives no amount, such as a meter's first reading.
  const goesByValue = tracker && (rule.basis !== 'logged' || !isLoggable(tracker));
  const buckets = goesByValue
    ? await loadSeries(reader, tracker, splitRange(range, rule.span, weekStart))
    : (await loadLoggedDays(reader, trackers, range)).map(keptOn);
  return streakOf(rule, buckets, present);
}
