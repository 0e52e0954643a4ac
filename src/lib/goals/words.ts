import type { Pair, Tracker } from '@/lib/catalog';
import { weekStartOf } from '@/lib/catalog/settings';
import { joinPair, pairLedBy } from '@/lib/checkins/pairs';
import { aggregateParts } from '@/lib/entries/describe';
import { measureOf, scaleTopOf } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import { withoutNoise } from '@/lib/numbers/precision';
import type { TrackerSchedule } from '@/lib/records';
import type { Streak } from '@/lib/stats/streaks';
import type { FormatContext } from '@/lib/text/format-context';
import { capitalised } from '@/lib/text/letters';
import type { Translate } from '@/lib/text/problem';
import { inRange, type Day, type DayRange } from '@/lib/time/days';
import { formatDay, formatDayNear, formatRange, formatWeekday } from '@/lib/time/format';
import { isClockUnit, joinParts, type ValueParts } from '@/lib/units/format';

import { goalKindOf, goalOf, isLimit, periodOf, type Progress } from '.';
import { TIMES_UNIT_ID } from './kinds/recurring';
import type { GoalWriter, Standing } from './kinds/types';
import type { Pause } from './plans';
import { isAsNeeded, isChore, isDaily, timesADay, weekFrom } from './schedule';

/** Dates name their year unless it is known to be this one. */
function writerFor(format: FormatContext, tracker: Tracker, today?: Day, namesPeriod = false): GoalWriter {
  const { t, locale, catalog } = format;
  const measure = measureOf(tracker);
  const isTimes = measure === 'yes' || (namesPeriod && tracker.unitId === TIMES_UNIT_ID);
  const whole = (value: number | null): ValueParts => aggregateParts(format, tracker, value && withoutNoise(value));
  // "45 min of 2 h" needs both units, where "1 cup of 8 cups" needs one.
  const isDuration = isClockUnit(catalog.units.get(tracker.unitId));
  return {
    t,
    measure,
    parts: (value) => (isTimes || scaleTopOf(tracker) ? { ...whole(value), unit: '' } : whole(value)),
    amount: (value) => (measure === 'yes' ? t('editor.facts.times', { count: value }) : joinParts(whole(value))),
    figure: (value) => (isDuration ? joinParts(whole(value)) : whole(value).figure),
    per: (period) => (period === 'day' && measure === 'average' && !isDuration ? '' : t(`goals.per.${period}`)),
    date: (day) =>
      today === undefined ? formatDay(day, 'shortWithYear', locale) : formatDayNear(day, today, 'short', locale),
  };
}

/** "8 cups a day" or "at most $50.00 a week", to stand inside a line. Null where there is no goal. */
export function describeGoal(format: FormatContext, tracker: Tracker): string | null {
  const goal = goalOf(format.catalog, tracker);
  return goal && goalKindOf(goal).describe(writerFor(format, tracker), goal).trim();
}

/** "at most 130/80 mmHg", where both numbers have a daily limit. */
export function describePairLimit(
  format: FormatContext,
  pair: Pick<Pair, 'first' | 'second' | 'notation'>,
): string | null {
  const [first, second] = [pair.first, pair.second].map((tracker) => {
    const goal = goalOf(format.catalog, tracker);
    return goal && isLimit(goal) && periodOf(goal) === 'day' && aggregateParts(format, tracker, goal.value);
  });
  if (!first || !second || pair.notation !== 'over') return null;
  return format.t('goals.atMost.phrase', { amount: joinParts(joinPair(pair, first, second)), per: '' }).trim();
}

/** How a goal stands in a period, in words. */
export function standingOf(
  format: FormatContext,
  tracker: Tracker,
  { progress, period }: { progress: Progress; period: DayRange },
  today: Day,
): Standing {
  const per = periodOf(progress.goal) ?? 'day';
  const inPeriod = (text: string): string =>
    per === 'day' ? text : format.t(`goals.${inRange(today, period) ? 'present' : 'past'}.${per}`, { text });
  return goalKindOf(progress.goal).standing(
    { ...writerFor(format, tracker, today, per !== 'day'), inPeriod },
    progress,
  );
}

/** "6" and "of 8 cups". */
export const progressParts = (format: FormatContext, tracker: Tracker, progress: Progress): ValueParts =>
  goalKindOf(progress.goal).standing({ ...writerFor(format, tracker), inPeriod: String }, progress).headline;

function describeDays({ t, locale, catalog }: FormatContext, schedule: TrackerSchedule): string {
  if ('every' in schedule) return t(`goals.schedule.every.${schedule.unit}`, { count: schedule.every });
  if (isAsNeeded(schedule)) return t('goals.schedule.asNeeded');
  if (isDaily(schedule)) return t('goals.schedule.every.day', { count: 1 });
  const week = weekFrom(weekStartOf(catalog.records, locale));
  const days = week.filter((weekday) => schedule.weekdays.includes(weekday));
  if (days.length === 1) return t('goals.schedule.oneDay', { day: formatWeekday(days[0], 'weekday', locale) });
  const names = days.map((weekday) => formatWeekday(weekday, 'weekdayShort', locale));
  const isRun = days.length > 2 && week.indexOf(days[days.length - 1]) - week.indexOf(days[0]) === days.length - 1;
  return isRun ? t('goals.schedule.run', { first: names[0], last: names[names.length - 1] }) : names.join(', ');
}

/** "every 3 days", "Mon to Fri" or "twice a day", to stand inside a line. */
export function describeSchedule(format: FormatContext, schedule: TrackerSchedule): string {
  const [days, count] = [describeDays(format, schedule), timesADay(schedule)];
  if (count === 1) return days;
  const often = format.t(count === 2 ? 'goals.schedule.twice' : 'goals.schedule.times', { count });
  return isDaily(schedule) ? often : `${days}, ${often}`;
}

/** "20 min a day" and "Mon to Fri", as far as the user has set them. */
export function planFacts(format: FormatContext, tracker: Tracker): string[] {
  const { schedule } = tracker;
  const pair = pairLedBy(format.catalog, tracker);
  const goal = (pair && describePairLimit(format, pair)) ?? describeGoal(format, tracker);
  const isTelling = schedule && !(goal ? isDaily(schedule) && timesADay(schedule) === 1 : isAsNeeded(schedule));
  return [...(goal ? [goal] : []), ...(isTelling ? [describeSchedule(format, schedule)] : [])];
}

export const describePlan = (format: FormatContext, tracker: Tracker): string | undefined =>
  capitalised(planFacts(format, tracker).join(' · ')) || undefined;

/** "41" and "days in a row". */
export const streakParts = ({ t, locale }: FormatContext, { unit, current }: Streak): ValueParts => ({
  figure: formatNumber(current, locale),
  unit: t(`charts.streak.inARow.${unit}`, { count: current }),
});

/** What a streak's tally is out of: "24 days", or "4 times" for a chore, which needn't be done on any one day. */
export const describeAsked = (
  t: Translate,
  tracker: Tracker | undefined,
  span: Streak['span'],
  count: number,
): string =>
  t(span === 'day' && tracker && isChore(tracker.schedule) ? 'goals.times' : `charts.streak.length.${span}`, { count });

/** "Oct 21 – Oct 27" or "From Oct 21". */
export const describePause = (
  { t, locale }: FormatContext,
  { from, to }: Pick<Pause, 'from' | 'to'>,
  today: Day,
): string =>
  to === null
    ? t('goals.pause.onward', { date: formatDayNear(from, today, 'short', locale) })
    : formatRange('day', { from, to }, today, locale);
