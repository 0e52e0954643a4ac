import type { Tracker } from '@/lib/catalog';
import type { Catalog } from '@/lib/catalog/types';
import { trackersOf } from '@/lib/checkins/checkins';
import { hasOwnRow, pairOf } from '@/lib/checkins/pairs';
import { canSplit } from '@/lib/checkins/splits';
import { isLoggable, measureOf, takesAmounts } from '@/lib/kinds';
import type { Translate } from '@/lib/text/problem';
import type { Day } from '@/lib/time/days';
import { listOrder } from '@/lib/trackers/groups';

import { isLimit, periodOf } from '.';
import { isNeutral, type Judgement } from './judge';
import { goalKindOf } from './kinds';
import { isAsNeeded, scheduleOf } from './schedule';

/** In the order that a day lists them. `rest` holds what asks for nothing but can still be logged. */
export const AGENDA_SECTIONS = ['overdue', 'todo', 'holding', 'missed', 'done', 'off', 'rest'] as const;
export type AgendaSection = (typeof AGENDA_SECTIONS)[number];

export interface AgendaItem {
  tracker: Tracker;
  judgement: Judgement;
  section: AgendaSection;
}

/** Whether a goal gave the day its verdict. A target never does, since no single day meets or misses it. */
export const isJudgedByGoal = ({ progress, verdict }: Judgement): boolean =>
  progress !== null && goalKindOf(progress.goal).bounds !== undefined && !isNeutral(verdict);

function sectionOf(judgement: Judgement, today: Day): AgendaSection {
  const { day, verdict, progress, isLeft, isDone, isScheduled, dayOff } = judgement;
  if (isLeft) return verdict === 'overdue' ? 'overdue' : 'todo';
  if (dayOff && !progress?.free) return isDone ? 'done' : 'off';
  if (progress && isJudgedByGoal(judgement)) {
    // A week's limit that was passed on one day doesn't spoil the days that are over.
    const isDaily = (periodOf(progress.goal) ?? 'day') === 'day';
    if (progress.over) return isDaily || isDone || day === today ? 'missed' : 'rest';
    if (isLimit(progress.goal)) return progress.met ? 'holding' : 'rest';
    if (isDone && isDaily && isScheduled && !progress.met) return 'missed';
  }
  if (isDone) return 'done';
  const isLongTerm = progress && !progress.free && periodOf(progress.goal) !== 'day';
  return isLongTerm && day === today ? 'holding' : 'rest';
}

/** Whether it only says more about another's entry and is never due itself, as a pulse or what money was spent on. */
function isDetail(catalog: Catalog, tracker: Tracker): boolean {
  if (tracker.goal || !isAsNeeded(scheduleOf(tracker, measureOf(tracker))) || pairOf(catalog, tracker)) return false;
  return catalog.checkins.some((checkin) => {
    const members = trackersOf(catalog, checkin);
    const earlier = members.slice(0, Math.max(0, members.indexOf(tracker))).filter(({ hidden }) => !hidden);
    return earlier.some(
      (one) => pairOf(catalog, one)?.checkinId === checkin.id || (canSplit(tracker) && takesAmounts(one)),
    );
  });
}

/** The trackers that a day lists, in order. A formula or a source is there only for its goal. */
export const agendaTrackers = (catalog: Catalog, showHidden: boolean): Tracker[] =>
  listOrder(catalog, showHidden).filter(
    (tracker) => (isLoggable(tracker) || tracker.goal) && hasOwnRow(catalog, tracker) && !isDetail(catalog, tracker),
  );

export const agendaItem = (tracker: Tracker, judgement: Judgement, today: Day): AgendaItem => ({
  tracker,
  judgement,
  section: sectionOf(judgement, today),
});

interface DayTally {
  done: number;
  left: number;
  total: number;
}

export function tallyAgenda(items: readonly AgendaItem[]): DayTally {
  const done = items.filter(({ section }) => section === 'done').length;
  const left = items.filter(({ judgement }) => judgement.isLeft).length;
  return { done, left, total: done + left };
}

export const bySection = (a: AgendaItem, b: AgendaItem): number =>
  AGENDA_SECTIONS.indexOf(a.section) - AGENDA_SECTIONS.indexOf(b.section);

/** "3 of 7 done". */
export const describeDayTally = (t: Translate, { done, left, total }: DayTally): string =>
  t(total === 0 ? 'today.nothingDue' : left === 0 ? 'today.allDone' : 'today.tally', { done, total });
