import type { Tracker } from '@/lib/catalog';
import { aggregateParts, describeEntry, entryParts, NO_NUMBER, unsaved } from '@/lib/entries/describe';
import { oneTapValue } from '@/lib/entries/rules';
import { resultNumber } from '@/lib/formulas/calculation';
import { describeState } from '@/lib/formulas/describe';
import type { Headline } from '@/lib/formulas/headline';
import { compareToGoal, exceedsGoal, meetsGoal } from '@/lib/goals';
import { measureOf, scaleTopOf, setsOwnTime } from '@/lib/kinds';
import { clamp } from '@/lib/numbers/clamp';
import type { Entry, Goal } from '@/lib/records';
import { holdsWholeDays } from '@/lib/sources/connected';
import type { Bucket } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import type { Theme } from '@/lib/theme/palette';
import { dayOf } from '@/lib/time/days';
import { describeDay, describeWhen } from '@/lib/time/describe';
import type { Calendar } from '@/lib/time/periods';
import { isClockUnit, joinParts, type ValueParts } from '@/lib/units/format';

/** How a goal stands in the present day, week or month. */
export interface Progress {
  goal: Goal;
  value: number | null;
  /** From 0 to 1. */
  share: number;
  met: boolean;
}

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
  const reached = value !== null && compareToGoal(value, goal.value) >= 0;
  const share = goal.value > 0 && !reached ? clamp((value ?? 0) / goal.value, 0, 1) : Number(reached);
  return { goal, value, share, met };
}

export const progressColor = (theme: Theme, tracker: Tracker, { goal, value }: Progress): string =>
  (exceedsGoal(goal, value) ? theme.danger : theme.accent(tracker.color)).graphic;

/** A tracker's current value and when it is from: "6 cups" and "Today", or "72.4 kg" and "7:10 AM". */
export function describeOverview(
  format: FormatContext,
  tracker: Tracker,
  { latest, headline, dayTotal }: Overview,
  calendar: Calendar,
): { value: ValueParts; when: string } {
  if (headline) {
    const value = aggregateParts(format, tracker, resultNumber(headline.result));
    return { value, when: describeState(format, headline, calendar) };
  }
  if (!latest) return { value: NO_NUMBER, when: format.t('trackers.noEntries') };
  const isWholeDay = dayTotal !== null || setsOwnTime(tracker) || holdsWholeDays(format.catalog, tracker.id);
  return {
    value: dayTotal === null ? entryParts(format, tracker, latest) : aggregateParts(format, tracker, dayTotal),
    when: isWholeDay
      ? describeDay(format, dayOf(latest, calendar.dayStart), calendar.today)
      : describeWhen(format, latest, calendar),
  };
}

/** "6" and "of 8 cups". */
export function progressParts(format: FormatContext, tracker: Tracker, { goal, value }: Progress): ValueParts {
  const done = aggregateParts(format, tracker, value ?? (measureOf(tracker) === 'average' ? null : 0));
  const target = aggregateParts(format, tracker, goal.value);
  // "45 min of 2 h" needs both units, where "1 cup of 8 cups" needs one.
  const keepsUnit = isClockUnit(format.catalog.units.get(tracker.unitId));
  return {
    figure: keepsUnit ? joinParts(done) : done.figure,
    unit: format.t('common.ofMax', { max: scaleTopOf(tracker) ? target.figure : joinParts(target) }),
  };
}

/** What one tap would log, such as "1 cup", where the tracker has such a value. */
export function describeOneTap(format: FormatContext, tracker: Tracker): string | undefined {
  const value = oneTapValue(tracker);
  return value ? describeEntry(format, tracker, unsaved(tracker, value)) : undefined;
}

export const capturesAnything = ({ captureLocation, captureWeather, captureCalendar }: Tracker): boolean =>
  captureLocation || captureWeather || captureCalendar;
