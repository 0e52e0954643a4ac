import type { Tracker } from '@/lib/catalog/types';
import { pairLedBy, pairParts } from '@/lib/checkins/pairs';
import { aggregateParts, entryParts } from '@/lib/entries/describe';
import { isLoggable, isRunningTotal, kindOf, measureOf, setsOwnTime } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import type { FormatContext } from '@/lib/text/format-context';
import { clipped } from '@/lib/text/letters';
import type { Day } from '@/lib/time/days';
import { joinParts, type ValueParts } from '@/lib/units/format';

import { periodOf } from '.';
import type { AgendaItem } from './agenda';
import { isLimit } from './kinds';
import { TIMES_UNIT_ID } from './kinds/recurring';
import { progressInPlay, statusOf, type Status } from './status';
import { progressParts } from './words';

const LONGEST_VALUE = 40;

interface Described extends Omit<AgendaItem, 'section'> {
  /** All of the day's entries, latest first. */
  entries: readonly Entry[];
  /** "9 h 50 min ago". */
  lastTime: string | undefined;
}

interface AgendaWords {
  status: Status | undefined;
  /** What follows the status under the name. */
  facts: string[];
  /** Shown in place of the button, once there is nothing more to log. */
  figure?: ValueParts;
}

function dayValueOf(format: FormatContext, { tracker, judgement, entries }: Described): ValueParts | undefined {
  const entriesOf = ({ memberIds }: Tracker): Entry[] =>
    entries.filter(({ trackerId }) => memberIds.includes(trackerId));
  const [entry, pair] = [entriesOf(tracker).at(0), pairLedBy(format.catalog, tracker)];
  if (entry && pair)
    return pairParts(
      format,
      pair,
      entry,
      entriesOf(pair.second).find(({ sessionId }) => sessionId && sessionId === entry.sessionId),
    );
  if (measureOf(tracker) === 'yes' && judgement.isDone) return undefined;
  if (entry && isLoggable(tracker) && !isRunningTotal(tracker)) return entryParts(format, tracker, entry);
  return judgement.value === null ? undefined : aggregateParts(format, tracker, judgement.value);
}

/** What a tracker's row says of a day: "1 of 2 doses · Last: 9 h 50 min ago". */
export function describeAgendaItem(format: FormatContext, item: Described, today: Day): AgendaWords {
  const { tracker, judgement, lastTime } = item;
  const { isDone, isLeft, dayOff } = judgement;
  const progress = progressInPlay(judgement);
  const status = statusOf(format, tracker, judgement, today);
  if (progress?.free) {
    if (judgement.verdict === 'off') return { status: undefined, facts: [] };
    const figure = progressParts(format, tracker, progress);
    return { status: progress.over ? status : undefined, facts: status?.note ? [status.note] : [], figure };
  }

  const value = dayValueOf(format, item);
  const per = periodOf(progress?.goal);
  const isReading = isDone && !isLeft && kindOf(tracker).field === 'value' && !isRunningTotal(tracker);
  const isOutOf = per === 'day' && !progress?.over && !isLimit(progress!.goal) && !setsOwnTime(tracker);
  const figure = isReading && !isOutOf ? value : undefined;
  // The day's value is left out where the status has it, as "1 of 3 this week" does.
  const isInStatus =
    status !== undefined &&
    ((per === 'day' && measureOf(tracker) !== 'yes') || (tracker.unitId === TIMES_UNIT_ID && judgement.value === 1));
  const isRecent = isDone && (!isLeft || (value !== undefined && !isInStatus));
  const facts = [
    // A week is too short for a note on its pace.
    per !== 'week' && status?.note,
    value && !figure && !isInStatus && clipped(joinParts(value), LONGEST_VALUE),
    lastTime &&
      (isRecent ? lastTime : !dayOff && (isLeft || !status) && format.t('goals.status.last', { when: lastTime })),
  ];
  return { status, facts: facts.filter((fact): fact is string => Boolean(fact)), figure };
}
