import { mean, range, sum } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { pickName, topPick } from '@/lib/charts/picks';
import { NO_NUMBER, numberParts } from '@/lib/entries/describe';
import { looksLikeMedicine } from '@/lib/goals/doses';
import { dayOffOn, daysWithin, type DayHistory } from '@/lib/goals/history';
import { isAsNeeded, scheduleOf } from '@/lib/goals/schedule';
import { hasPicks, measureOf } from '@/lib/kinds';
import { bucketParts } from '@/lib/stats/bucket-parts';
import type { Bucket } from '@/lib/stats/totals';
import { isAllOrNothing, typicalDayParts } from '@/lib/stats/typical';
import type { FormatContext } from '@/lib/text/format-context';
import type { ValueParts } from '@/lib/units/format';

/** The days before a marker, or those after it. */
export interface Side extends Bucket {
  /** Those that count: the logged ones, and the blank ones where a blank means none. */
  days: number;
  dailyAverage: number | null;
}

/** Counting a missed day would turn a regular dose into one that nobody took. */
const isDosed = (tracker: Tracker): boolean =>
  measureOf(tracker) === 'sum' && looksLikeMedicine(tracker) && !isAsNeeded(scheduleOf(tracker, 'sum'));

export function sideOf(tracker: Tracker, history: DayHistory, whole: Bucket): Side {
  const bucket = { ...whole, from: Math.max(whole.from, history.start) };
  const logged = daysWithin(history, bucket).filter(({ count }) => count > 0 || history.measure === 'count');
  const values = logged.map((day) =>
    isAllOrNothing(tracker) ? Number(history.measure === 'count' || day.sum > 0) : day.sum,
  );
  if (history.blank === 'unknown' || history.measure === 'average' || isDosed(tracker))
    return { ...bucket, days: logged.length, dailyAverage: mean(values) ?? null };
  const active = range(bucket.from, bucket.to + 1).filter((day) => dayOffOn(history, day) !== 'paused');
  const days = new Set([...active, ...logged.map(({ day }) => day)]).size;
  return { ...bucket, days, dailyAverage: days > 0 ? sum(values) / days : null };
}

/** The two sides differ in length, so a total is told by the day: "141/89 mmHg", "6.2 cups a day" or "71% of days". */
export function sideParts(format: FormatContext, tracker: Tracker, side: Side): ValueParts {
  const { t } = format;
  const { totals, dailyAverage } = side;
  if (dailyAverage === null) return NO_NUMBER;
  const pick = hasPicks(tracker) && topPick(totals);
  if (pick)
    return {
      figure: pickName(t, tracker, pick),
      unit: t('markers.timesOf', { times: totals.picks[pick], all: totals.entries }),
    };
  if (measureOf(tracker) === 'average') return bucketParts(format, tracker, side);
  const parts = isDosed(tracker)
    ? numberParts(format, tracker, dailyAverage, 'rounded')
    : typicalDayParts(format, tracker, dailyAverage);
  return isAllOrNothing(tracker) ? parts : { ...parts, unit: t('charts.per.day', { what: parts.unit }).trim() };
}
