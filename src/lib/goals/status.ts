import type { Tracker } from '@/lib/catalog';
import { measureOf } from '@/lib/kinds';
import type { FormatContext } from '@/lib/text/format-context';
import type { Day } from '@/lib/time/days';
import { formatDay, formatDayNear } from '@/lib/time/format';

import { isLimit, periodOf, type Progress } from '.';
import type { Judgement } from './judge';
import { isDaily, timesADay } from './schedule';
import { standingOf } from './words';

export interface Status {
  text: string;
  /** "On pace", "Previous best: 11 days". */
  note?: string;
  tone: 'faint' | 'good' | 'warning' | 'danger';
}

/** A day's progress, unless it is toward a daily goal that asks nothing of that day. */
export function progressInPlay({ progress, verdict, dayOff }: Judgement): Progress | null {
  return periodOf(progress?.goal) === 'day' && (verdict === 'off' || dayOff) ? null : progress;
}

/** Whether a yes/no has its yes for the day. Under a daily goal for several, or a daily limit, each yes counts. */
export function isTicked(tracker: Tracker, { isDone, progress }: Judgement): boolean {
  const countsEach = progress && periodOf(progress.goal) === 'day' && (isLimit(progress.goal) || progress.share < 1);
  return measureOf(tracker) === 'yes' && isDone && !countsEach;
}

function describeDue({ t, locale }: FormatContext, dueOn: Day, today: Day): string {
  if (dueOn <= today + 1) return t(dueOn > today ? 'goals.status.dueTomorrow' : 'goals.status.dueToday');
  const day = dueOn < today + 7 ? formatDay(dueOn, 'weekday', locale) : formatDayNear(dueOn, today, 'short', locale);
  return t('goals.status.dueOn', { day });
}

/** Where a tracker stands on a day: "2 of 3 this week", "Paused" or "Due Friday". Undefined where nothing is asked. */
export function statusOf(
  format: FormatContext,
  tracker: Tracker,
  judgement: Judgement,
  today: Day,
): Status | undefined {
  const { t } = format;
  const { day, verdict, dayOff, dueOn, schedule, isLeft } = judgement;
  const progress = progressInPlay(judgement);
  if (dayOff && !progress?.free) return { text: t(`goals.status.${dayOff}`), tone: 'faint' };
  if (verdict === 'overdue') return { text: t('goals.status.overdue', { count: day - dueOn! }), tone: 'warning' };

  const times = timesADay(schedule);
  if (times > 1 && judgement.isScheduled && judgement.entries < times && (isLeft || judgement.isDone))
    return { text: t('goals.status.readings', { taken: judgement.entries, count: times }), tone: 'faint' };

  // A goal of one yes a day is shown by its tick alone.
  const isOneTick = measureOf(tracker) === 'yes' && periodOf(progress?.goal) === 'day' && progress?.goal.value === 1;
  if (progress && (!isOneTick || progress.over)) {
    const { text, note } = standingOf(format, tracker, { ...judgement, progress }, today);
    const tone = progress.over ? 'danger' : progress.met && !isLimit(progress.goal) ? 'good' : 'faint';
    if (text) return { text, note, tone };
  }
  const isWorthSaying = day === today && dueOn !== null && !isDaily(schedule) && (isLeft || dueOn > today);
  return isWorthSaying ? { text: describeDue(format, dueOn, today), tone: 'faint' } : undefined;
}
