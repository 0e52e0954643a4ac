import { mode, range, sum } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { measureOf, takesAmounts } from '@/lib/kinds';
import { withoutNoise } from '@/lib/numbers/precision';
import type { TrackerSchedule } from '@/lib/records';
import { daysIn, weekdayOf, type Day, type DayRange } from '@/lib/time/days';
import { dayAfter, overlap } from '@/lib/time/periods';

import { dayOffOn, daysWithin, type DayHistory, type LoggedDay, type Plan } from './history';
import { isLimit, isQuitting, periodOf } from './kinds';
import { isAsNeeded, scheduleOf } from './schedule';

const DOSE_UNITS = ['dose', 'pill', 'puff', 'drop', 'mg', 'mcg', 'iu'];

/** Goes by its icon, which a medicine's name brings, or by its unit. */
export const looksLikeMedicine = (tracker: Tracker): boolean =>
  (measureOf(tracker) === 'yes' || (takesAmounts(tracker) && !tracker.meter)) &&
  !isQuitting(tracker) &&
  (tracker.icon === 'medkit' || DOSE_UNITS.includes(tracker.unitId ?? ''));

interface Doses {
  taken: number;
  /** Null for a medicine that is taken as needed. */
  due: number | null;
  /** When it was due at the end, with the doses of each day. Missing where no set days say so. */
  regimen?: TrackerSchedule;
  daysTaken: number;
  days: number;
}

function dosesUnder(
  history: DayHistory,
  plan: Plan,
  days: DayRange,
  today: Day,
): Pick<Doses, 'taken' | 'due' | 'regimen'> {
  const { goal } = plan;
  const isYesNo = history.measure === 'yes';
  const logged = daysWithin(history, days);
  const dosed = logged.filter((day) => day.sum > 0);
  const size = isYesNo
    ? 1
    : dosed.length > 0
      ? mode(dosed, (day) => withoutNoise(day.sum / day.count))
      : goal?.value || 1;
  const takenOn = (day: LoggedDay): number =>
    isYesNo ? day.sum : Math.max(day.count, goal ? Math.round(day.sum / size) : 0);
  const schedule = scheduleOf(plan, history.measure);
  if (isAsNeeded(schedule) || (goal && isLimit(goal))) return { taken: sum(dosed, takenOn), due: null };

  const per = periodOf(goal);
  const ofGoal = goal && per && Math.ceil(withoutNoise(goal.value / size));
  const usual = logged.length > 0 ? mode(logged, ({ count }) => count) : 1;
  const daily = per === 'day' && history.measure === 'sum' ? ofGoal! : usual;
  // An extra dose on one day doesn't make up for one that was missed on another.
  const taken = sum(dosed, (day) => Math.min(daily, takenOn(day)));
  const takenToday = sum(dosed, (day) => (day.day === today ? Math.min(daily, takenOn(day)) : 0));
  const finished = range(days.from, Math.min(days.to + 1, today)).filter((day) => !dayOffOn(history, day));

  function dueSoFar(): number {
    if (per && per !== 'day')
      return Math.floor((ofGoal! * finished.length) / (dayAfter(days.from, 1, per) - days.from));
    if ('every' in schedule)
      return daily * Math.floor(finished.length / (dayAfter(days.from, schedule.every, schedule.unit) - days.from));
    return daily * finished.filter((day) => schedule.weekdays.includes(weekdayOf(day))).length + takenToday;
  }
  const regimen = per && per !== 'day' ? undefined : { ...schedule, ...('weekdays' in schedule && { times: daily }) };
  return { taken, due: Math.max(taken, dueSoFar()), regimen };
}

/** Doses taken of those due, by the goal and schedule of each day. Today's are due only once they are taken. */
export function dosesOf(history: DayHistory, within: DayRange, today: Day): Doses {
  const days = overlap(within, { from: history.start, to: today });
  const parts = history.plans.flatMap((plan) => {
    const own = overlap(plan, days);
    return own.from <= own.to ? dosesUnder(history, plan, own, today) : [];
  });
  return {
    taken: sum(parts, ({ taken }) => taken),
    due: parts.some(({ due }) => due) ? sum(parts, ({ taken, due }) => due ?? taken) : null,
    regimen: parts.at(-1)?.regimen,
    daysTaken: daysWithin(history, days).filter((day) => day.sum > 0).length,
    days: Math.max(0, daysIn(days)),
  };
}
