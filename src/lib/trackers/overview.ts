import type { Tracker } from '@/lib/catalog';
import { pairLedBy, pairParts } from '@/lib/checkins/pairs';
import { aggregateParts, describeEntry, entryParts, NO_NUMBER, unsaved } from '@/lib/entries/describe';
import { oneTapValue } from '@/lib/entries/rules';
import { resultNumber } from '@/lib/formulas/calculation';
import { describeState } from '@/lib/formulas/describe';
import type { Headline } from '@/lib/formulas/headline';
import { periodOf, type Progress } from '@/lib/goals';
import type { Judgement } from '@/lib/goals/judge';
import { standingOf } from '@/lib/goals/words';
import { isRunningTotal, measureOf, setsOwnTime } from '@/lib/kinds';
import type { Entry } from '@/lib/records';
import { holdsWholeDays } from '@/lib/sources/connected';
import type { Bucket } from '@/lib/stats/totals';
import type { FormatContext } from '@/lib/text/format-context';
import type { Theme } from '@/lib/theme/palette';
import { DAY, dayOf, MINUTE } from '@/lib/time/days';
import { describeDay, describeTimeAgo, describeWhen } from '@/lib/time/describe';
import type { Calendar } from '@/lib/time/periods';
import { joinParts, type ValueParts } from '@/lib/units/format';

export interface Overview {
  latest: Entry | null;
  /** For the first tracker of a pair, the entry that was logged with the latest. */
  partner?: Entry;
  /** A calculated tracker has this in place of a latest entry. */
  headline?: Headline;
  /** Where entries add up and the latest shares its day with others, that day's total. */
  dayTotal: number | null;
  /** One for each recent day, ending today. */
  buckets: Bucket[];
  today: Judgement;
}

export const progressColor = (theme: Theme, tracker: Tracker, { over }: Progress): string =>
  (over ? theme.danger : theme.accent(tracker.color)).graphic;

/** "9 h 50 min ago" for anything in the last day. Without `now`, as in a widget that is drawn once, it is a time or day. */
export function describeLastTime(
  format: FormatContext,
  tracker: Tracker,
  { latest, dayTotal }: Overview,
  calendar: Calendar,
  now?: number,
): string | undefined {
  if (!latest) return undefined;
  const day = describeDay(format, dayOf(latest, calendar.dayStart), calendar.today);
  if (setsOwnTime(tracker) || holdsWholeDays(format.catalog, tracker.id)) return day;
  const elapsed = (now ?? Infinity) - Math.floor(latest.at / MINUTE) * MINUTE;
  if (elapsed < DAY) return describeTimeAgo(format.t, elapsed);
  return dayTotal === null ? describeWhen(format, latest, calendar) : day;
}

interface OverviewWords {
  value: ValueParts;
  when: string;
  /** The value only says that there is none. */
  isBlank?: boolean;
}

/** A tracker's latest value and when it is from: "6 cups" and "Today", or "72.4 kg" and "7:10 AM". */
export function describeLatestValue(
  format: FormatContext,
  tracker: Tracker,
  overview: Overview,
  calendar: Calendar,
  now?: number,
): OverviewWords {
  const { latest, headline, dayTotal, today } = overview;
  const { progress } = today;
  if (headline) {
    const value = aggregateParts(format, tracker, resultNumber(headline.result));
    return { value, when: describeState(format, headline, calendar) };
  }
  if (progress?.free) {
    const standing = standingOf(format, tracker, { ...today, progress }, calendar.today);
    return { value: standing.headline, when: standing.note ?? '' };
  }
  const when = describeLastTime(format, tracker, overview, calendar, now);
  if (!latest || !when) return { value: NO_NUMBER, when: format.t('trackers.noEntries'), isBlank: true };
  const pair = pairLedBy(format.catalog, tracker);
  if (pair) return { value: pairParts(format, pair, latest, overview.partner), when };
  return {
    value: dayTotal === null ? entryParts(format, tracker, latest) : aggregateParts(format, tracker, dayTotal),
    when,
  };
}

/** What a row shows: the latest value, or "Not yet" and "Last: Monday". */
export function describeOverview(
  format: FormatContext,
  tracker: Tracker,
  overview: Overview,
  calendar: Calendar,
  now?: number,
): OverviewWords {
  const { t } = format;
  const { latest, today } = overview;
  const { progress } = today;
  const words = describeLatestValue(format, tracker, overview, calendar, now);
  if (!latest || progress?.free) return words;
  const { value, when } = words;

  // What starts afresh each day must not look done because of an earlier day.
  const isYesNo = measureOf(tracker) === 'yes';
  const startsAfresh =
    isYesNo || (progress ? periodOf(progress.goal) === 'day' && isRunningTotal(tracker) : today.isLeft);
  if (!startsAfresh || dayOf(latest, calendar.dayStart) >= calendar.today) return { value, when };
  return {
    value: today.isLeft ? { figure: t('goals.status.notYet'), unit: '' } : NO_NUMBER,
    when: (isYesNo ? latest.value : progress)
      ? t('goals.status.last', { when })
      : t('goals.status.answered', { answer: joinParts(value), when }),
    isBlank: true,
  };
}

/** What one tap would log, such as "1 cup", where the tracker has such a value. */
export function describeOneTap(format: FormatContext, tracker: Tracker): string | undefined {
  const value = oneTapValue(tracker);
  return value ? describeEntry(format, tracker, unsaved(tracker, value)) : undefined;
}

export const capturesAnything = ({ captureLocation, captureWeather, captureCalendar }: Tracker): boolean =>
  captureLocation || captureWeather || captureCalendar;
