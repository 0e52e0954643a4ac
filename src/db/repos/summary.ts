import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { timelineOf } from '@/lib/charts/timeline';
import type { CardPeriod } from '@/lib/records/cards';
import type { Bucket } from '@/lib/stats/totals';
import { rangeOf, splitRange, type Calendar } from '@/lib/time/periods';
import { asShifted } from '@/lib/time/shift';

import { loadHistoryRange } from './history-range';
import { loadSeries } from './series';

export interface Summary {
  whole: Bucket;
  /** For a sparkline: the buckets of the period's trend, or for a single day the days that led up to it. */
  parts: Bucket[];
}

const DAYS_LEADING_UP = 13;

export async function loadSummary(
  reader: Reader,
  tracker: Tracker,
  span: CardPeriod,
  calendar: Calendar,
): Promise<Summary> {
  const { today, weekStart } = calendar;
  if (span === 'day') {
    const days = splitRange({ from: today - DAYS_LEADING_UP, to: today }, 'day', weekStart);
    const parts = await loadSeries(reader, tracker, days);
    return { whole: parts[DAYS_LEADING_UP], parts };
  }
  const range = span === 'all' ? await loadHistoryRange(reader, [tracker], today) : rangeOf(span, today, weekStart);
  const { ranges } = timelineOf({ ...asShifted(span, calendar), calendar }, [tracker], range);
  const [[whole], parts] = await Promise.all([[range], ranges].map((days) => loadSeries(reader, tracker, days)));
  return { whole, parts };
}
