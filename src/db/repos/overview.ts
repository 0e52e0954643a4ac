import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { groupBy } from '@/lib/collections';
import { hasFormula, measureOf } from '@/lib/kinds';
import type { Bucket } from '@/lib/stats/totals';
import { dayOf, inRange, type Day, type DayRange } from '@/lib/time/days';
import { splitRange, type Calendar } from '@/lib/time/periods';
import type { Overview } from '@/lib/trackers/overview';

import { loadJudgements } from './day-history';
import { loadHeadlines } from './formulas';
import { loadLatest } from './latest';
import { loadPartners } from './partners';
import { loadManySeries } from './series';

const RECENT_DAYS = 14;

const addsUpByDay = (tracker: Tracker): boolean => measureOf(tracker) === 'sum' && !tracker.meter;

/** One bucket for each tracker that is given a range, with one query for all that share it. */
async function loadOwnBuckets(
  reader: Reader,
  trackers: readonly Tracker[],
  rangeFor: (tracker: Tracker) => DayRange | null,
): Promise<Map<Tracker, Bucket>> {
  const groups = [...groupBy(trackers, (tracker) => JSON.stringify(rangeFor(tracker))).values()];
  const loading = groups.map(async (sharing) => {
    const range = rangeFor(sharing[0]);
    const series = range ? await loadManySeries(reader, sharing, [range]) : [];
    return series.map(([bucket], index) => [sharing[index], bucket] as const);
  });
  return new Map((await Promise.all(loading)).flat());
}

/** An overview for each tracker, in the same order. */
export async function loadOverviews(
  reader: Reader,
  trackers: readonly Tracker[],
  { today, weekStart }: Pick<Calendar, 'today' | 'weekStart'>,
): Promise<Overview[]> {
  const recent = { from: today - RECENT_DAYS + 1, to: today };
  const formulas = trackers.filter(hasFormula);
  const [latest, headlines, series, judgements] = await Promise.all([
    loadLatest(reader, trackers),
    loadHeadlines(reader, formulas),
    loadManySeries(reader, trackers, splitRange(recent, 'day', weekStart)),
    loadJudgements(reader, trackers, today, { today, weekStart }),
  ]);
  const partners = await loadPartners(reader, latest);
  const totalledDay = (tracker: Tracker): Day | null => {
    const entry = latest.get(tracker.id);
    return entry && addsUpByDay(tracker) ? dayOf(entry, reader.catalog.dayStart) : null;
  };

  const earlierDays = await loadOwnBuckets(reader, trackers, (tracker) => {
    const day = totalledDay(tracker);
    return day === null || inRange(day, recent) ? null : { from: day, to: day };
  });

  return trackers.map((tracker, index) => {
    const buckets = series[index];
    const day = totalledDay(tracker);
    const lastDay = earlierDays.get(tracker) ?? buckets.find(({ from }) => from === day);
    return {
      latest: latest.get(tracker.id) ?? null,
      partner: partners.get(tracker.id),
      headline: headlines[formulas.indexOf(tracker)],
      dayTotal: lastDay && lastDay.totals.count > 1 ? lastDay.value : null,
      buckets,
      today: judgements[index],
    };
  });
}
