import type { Tracker } from './catalog';
import {
  aggregateParts,
  describeDay,
  describeEntry,
  describeWhen,
  entryParts,
  NO_NUMBER,
  unsaved,
  type Wording,
} from './describe';
import { oneTapValue } from './entry-rules';
import { resultNumber } from './formulas/calculation';
import { describeState } from './formulas/describe';
import type { Headline } from './formulas/headline';
import { clamp } from './numbers/clamp';
import type { Entry, Goal } from './records';
import { holdsWholeDays } from './sources/connected';
import { meetsGoal } from './stats/goals';
import { measureOf, type Bucket } from './stats/totals';
import type { Theme } from './theme/palette';
import { dayOf } from './time/days';
import type { Calendar } from './time/periods';
import { isClockUnit, joinParts, type ValueParts } from './units/format';

/** How a goal stands in the present day, week or month. */
export interface Progress {
  goal: Goal;
  value: number | null;
  /** From 0 to 1. */
  share: number;
  met: boolean;
}

/** A tracker at a glance. */
export interface Overview {
  latest: Entry | null;
  /** A calculated tracker has this in place of a latest entry. */
  headline?: Headline;
  /** Where entries add up and the latest shares its day with others, that day's total. */
  dayTotal: number | null;
  /** One for each recent day, ending today. */
  buckets: Bucket[];
  progress: Progress | null;
}

export function progressToward(goal: Goal, value: number | null): Progress {
  const met = meetsGoal(goal, value);
  const reached = value !== null && value >= goal.value;
  const share = goal.value > 0 ? clamp((value ?? 0) / goal.value, 0, 1) : Number(reached);
  return { goal, value, share, met };
}

/** An "at most" that has been passed. */
export const isOverLimit = ({ goal, value, met }: Progress): boolean =>
  goal.direction === 'atMost' && value !== null && !met;

export const progressColor = (theme: Theme, tracker: Tracker, progress: Progress): string =>
  (isOverLimit(progress) ? theme.danger : theme.accent(tracker.color)).graphic;

/** A tracker's current value and when it is from: "6 cups" and "Today", or "72.4 kg" and "7:10 AM". */
export function describeOverview(
  wording: Wording,
  tracker: Tracker,
  { latest, headline, dayTotal }: Overview,
  calendar: Calendar,
): { value: ValueParts; when: string } {
  if (headline) {
    const value = aggregateParts(wording, tracker, resultNumber(headline.result));
    return { value, when: describeState(wording, headline, calendar) };
  }
  if (!latest) return { value: NO_NUMBER, when: wording.t('trackers.noEntries') };
  const isWholeDay = dayTotal !== null || holdsWholeDays(wording.catalog, tracker.id);
  return {
    value: dayTotal === null ? entryParts(wording, tracker, latest) : aggregateParts(wording, tracker, dayTotal),
    when: isWholeDay
      ? describeDay(wording, dayOf(latest, calendar.dayStart), calendar.today)
      : describeWhen(wording, latest, calendar),
  };
}

/** "6" and "of 8 cups". */
export function progressParts(wording: Wording, tracker: Tracker, { goal, value }: Progress): ValueParts {
  const done = aggregateParts(wording, tracker, value ?? (measureOf(tracker) === 'average' ? null : 0));
  const target = aggregateParts(wording, tracker, goal.value);
  // "45 min of 2 h" needs both units, where "1 cup of 8 cups" needs one.
  const keepsUnit = isClockUnit(wording.catalog.units.get(tracker.unitId));
  return {
    figure: keepsUnit ? joinParts(done) : done.figure,
    unit: wording.t('common.ofMax', { max: tracker.kind === 'rating' ? target.figure : joinParts(target) }),
  };
}

/** What one tap would log, such as "1 cup", where the tracker has such a value. */
export function describeOneTap(wording: Wording, tracker: Tracker): string | undefined {
  const value = oneTapValue(tracker);
  return value ? describeEntry(wording, tracker, unsaved(tracker, value)) : undefined;
}

export const capturesAnything = ({ captureLocation, captureWeather, captureCalendar }: Tracker): boolean =>
  captureLocation || captureWeather || captureCalendar;
