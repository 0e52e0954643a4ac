import type { Goal, TrackerSchedule } from '@/lib/records';
import type { Day, DayRange } from '@/lib/time/days';
import { rangeOf, type Calendar } from '@/lib/time/periods';

import { dueFrom, isDoneOn, lastFellDue, resetsInterval } from './due';
import { aggregateDays, dayOffOn, loggedOn, planOn, type DayHistory, type DayOff } from './history';
import { goalKindOf, isLimit, periodOf } from './kinds';
import { activeDays, isExcused } from './kinds/recurring';
import type { GoalQuery, Progress } from './kinds/types';
import { isAsNeeded, isDaily, scheduleOf, timesADay } from './schedule';

export type Verdict =
  | 'met'
  | 'missed'
  /** It can still be met. */
  | 'due'
  | 'overdue'
  /** A limit that has been kept so far. */
  | 'holding'
  | DayOff
  /** Nothing was asked: the day is not scheduled, before the start or still to come. */
  | 'off';

/** Whether nothing was asked of the period. */
export const isNeutral = (verdict: Verdict): boolean =>
  verdict === 'off' || verdict === 'paused' || verdict === 'skipped';

export interface Judgement {
  day: Day;
  /** The day, week, month or year that the verdict is about. */
  period: DayRange;
  verdict: Verdict;
  /** Whether the period adds one to a streak. Only `missed` ends one. */
  counts: boolean;
  /** How the goal that held on that day stood. */
  progress: Progress | null;
  schedule: TrackerSchedule;
  /** The day's own aggregate. Null where nothing was logged, whatever a blank means. */
  value: number | null;
  entries: number;
  /** Something was logged that day, and not just a no. */
  isDone: boolean;
  /** The schedule names the day. */
  isScheduled: boolean;
  /** There is, or was, something left to do on the day itself. */
  isLeft: boolean;
  dayOff: DayOff | null;
  /** When it is due: the day itself, an earlier one if it is overdue, or the next. Null if it never is. */
  dueOn: Day | null;
  /** The day itself or, while a chore is overdue, the day on which it last fell due. */
  fellDue: Day;
}

/** Both numbers of a pair must keep to their goals, so the second's progress stands where only it doesn't. */
function progressOf(query: GoalQuery): Progress {
  const own = goalKindOf(query.goal).progress(query);
  const { partner } = query.history;
  const goal = partner && planOn(partner, query.day).goal;
  if (!own.met || !goal || !periodOf(goal) || periodOf(goal) !== periodOf(query.goal)) return own;
  const second = goalKindOf(goal).progress({ ...query, history: partner, goal });
  return second.met || second.value === null ? own : second;
}

/** The verdict on a period that has to keep within a goal's bounds. */
function periodVerdict(query: GoalQuery, { met, over, value }: Progress): Verdict {
  const { history, goal, period, today } = query;
  // An average can come back down.
  const isDecided = period.to < today || (over && history.measure !== 'average');
  if (period.from < period.to) {
    const pause = history.pauses.find(({ from, to }) => from <= period.to && to >= period.from);
    if (pause && activeDays(history, period).length === 0) return pause.reason;
    if (!met && isDecided && isExcused(query, goalKindOf(goal).bounds!(goal), value)) return pause?.reason ?? 'off';
  }
  if (met) return isLimit(goal) && !isDecided ? 'holding' : 'met';
  return isDecided ? 'missed' : 'due';
}

/** Whether a goal for a week or longer calls for something on a day. A monthly or yearly one does only on set days. */
const isPressing = (goal: Goal, schedule: TrackerSchedule, isToday: boolean): boolean =>
  !isLimit(goal) && (!isDaily(schedule) || (goal.per === 'week' && isToday));

/** Judges one day of a tracker by the goal and schedule that held on it. Every screen, widget and reminder asks this. */
export function judgeDay(history: DayHistory, day: Day, calendar: Pick<Calendar, 'today' | 'weekStart'>): Judgement {
  const { today, weekStart } = calendar;
  const plan = planOn(history, day);
  const { goal } = plan;
  const kind = goal && goalKindOf(goal);
  const schedule = scheduleOf(plan, history.measure);
  const period = rangeOf(periodOf(goal) ?? 'day', day, weekStart);
  const isOneDay = period.from === period.to;
  const planStart = Math.max(plan.from, history.start);
  const from = goal?.since ?? planStart;
  const query = goal && { history, goal, day, period, from, today };
  const progress = query && progressOf(query);

  const logged = loggedOn(history, day);
  const isDone = logged !== undefined && isDoneOn(history, logged);
  const dayOff = dayOffOn(history, day);
  const dueOn = dueFrom(history, schedule, day);
  const isScheduled = dueOn !== null && dueOn <= day;
  // A chore that is done early counts, as does anything that is done as needed.
  const resets = 'every' in schedule && logged !== undefined && resetsInterval(history, logged);
  const isAsked = isScheduled || resets || (isDone && isAsNeeded(schedule));

  const verdictOf = (): Verdict => {
    if (kind?.countsDaysFree) return day < from || day > today ? 'off' : periodVerdict(query!, progress!);
    if (period.to < history.start || period.from > today) return dayOff ?? 'off';
    if (isOneDay && (dayOff || !isAsked)) return dayOff ?? 'off';
    if (kind?.bounds) return periodVerdict(query!, progress!);
    return isDone ? 'met' : logged || day < today ? 'missed' : 'due';
  };
  const plain = verdictOf();
  const verdict = plain === 'due' && isOneDay && dueOn !== null && dueOn < day ? 'overdue' : plain;

  const isUnmet = (plain === 'due' || plain === 'missed') && !progress?.over && day >= history.start && day <= today;
  // A measurement or a no finishes the day, while a total can still grow.
  const isAnswered = logged !== undefined && (!isOneDay || !isDone || history.measure === 'average');
  const isWanted = isScheduled && !dayOff && (isOneDay || isPressing(goal!, schedule, day === today));
  // Of several readings a day, one keeps the streak, and the rest are asked for only today.
  const wantsMore = day === today && logged !== undefined && logged.entries < timesADay(schedule);
  const firstDue = isScheduled && 'every' in schedule ? dueFrom(history, schedule, day, planStart)! : day;
  return {
    day,
    period,
    verdict,
    counts: kind?.countsDaysFree ? day > from && day <= today && verdict !== 'missed' : verdict === 'met',
    progress,
    schedule,
    value: logged && (logged.count > 0 || history.measure === 'count') ? aggregateDays(history, [logged]) : null,
    entries: logged?.entries ?? 0,
    isDone,
    isScheduled,
    isLeft: (isUnmet && isWanted && !isAnswered) || (wantsMore && isScheduled && !dayOff),
    dayOff,
    dueOn: resets ? dueFrom(history, schedule, day + 1) : dueOn,
    fellDue: lastFellDue(schedule, Math.max(firstDue, planStart), day),
  };
}

export interface AskedDay extends Pick<Judgement, 'fellDue'> {
  isKept: boolean;
}

/**
 * How many times something was due on the days that asked for it, from `from` on. The days that a chore stays overdue
 * are one time, which counts where it fell due and where it was done.
 */
export const timesDue = (asked: readonly AskedDay[], from: Day): number =>
  new Set(asked.flatMap(({ fellDue, isKept }) => (isKept || fellDue >= from ? fellDue : []))).size;
