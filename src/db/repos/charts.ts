import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import type { ChartData } from '@/lib/charts';
import type { ChartRequest } from '@/lib/charts/model';
import { comparableSpans, daysIn, timelineOf } from '@/lib/charts/timeline';
import { hasFormula, isLoggable, kindOf, measureOf, scaleTopOf } from '@/lib/kinds';
import { binningFor, histogramOf, type Binning, type Histogram } from '@/lib/stats/histogram';
import { streakBasesFor } from '@/lib/stats/streaks';
import type { Bucket } from '@/lib/stats/totals';
import type { DayRange } from '@/lib/time/days';
import { lastYearOfWeeks, rangeOf, splitRange } from '@/lib/time/periods';

import { loadVerdicts } from './day-history';
import { loadBins, loadHours } from './distributions';
import { loadHistoryRange } from './history-range';
import { loadManySeries, loadSeries } from './series';
import { loadSplit } from './splits';
import { loadStreak } from './streaks';

type Loader = (reader: Reader, request: ChartRequest, range: DayRange) => Promise<ChartData>;

const YEAR_OF_WEEKS = 52 * 7;
const ONE_BIN_PER_STAR: Binning = { start: 0, step: 1, count: 100 };

const loadEachDay = (reader: Reader, tracker: Tracker, range: DayRange): Promise<Bucket[]> =>
  loadSeries(reader, tracker, splitRange(range, 'day', 0));

async function loadHistogram(
  reader: Reader,
  tracker: Tracker,
  range: DayRange,
  days: Bucket[],
): Promise<Histogram | null> {
  if (hasFormula(tracker) || tracker.meter) return histogramOf(days.flatMap(({ value }) => value ?? []));
  if (['count', 'yes'].includes(measureOf(tracker))) return null;
  // Choose the bins from each day's min and max, to avoid loading every entry.
  const sample = days.flatMap(({ totals: { min, max } }) => (min === null || max === null ? [] : [min, max]));
  const binning = scaleTopOf(tracker) ? ONE_BIN_PER_STAR : binningFor(sample, kindOf(tracker).axis?.steps);
  return { binning, bins: await loadBins(reader, tracker, range, binning) };
}

const LOADERS: Record<ChartRequest['type'], Loader> = {
  async trend(reader, request, range) {
    const [tracker] = request.trackers;
    const timeline = timelineOf(request, [tracker], range);
    const [buckets, compared, verdicts] = await Promise.all([
      loadSeries(reader, tracker, timeline.ranges),
      loadSeries(reader, tracker, request.compact ? [] : comparableSpans(request)),
      loadVerdicts(reader, tracker, timeline, request.calendar),
    ]);
    return { form: 'trend', timeline, buckets, compared, verdicts };
  },

  async streak(reader, { trackers: [tracker = null], calendar, view }, range) {
    const basis = streakBasesFor(reader.catalog, tracker).find((offered) => offered === view);
    return { form: 'streak', range, streak: await loadStreak(reader, tracker, calendar, basis) };
  },

  async comparison(reader, request, range) {
    const { trackers, view } = request;
    if (view === 'sameDay' || view === 'nextDay') {
      const lag = view === 'nextDay' ? 1 : 0;
      const days = splitRange({ from: range.from, to: range.to + lag }, 'day', 0);
      const [first, second] = await loadManySeries(reader, trackers, days);
      return { form: 'scatter', pair: [first.slice(0, days.length - lag), second.slice(lag)] };
    }
    const timeline = timelineOf(request, trackers, range);
    return { form: 'comparison', timeline, pair: await loadManySeries(reader, trackers, timeline.ranges) };
  },

  async distribution(reader, { trackers: [tracker], view }, range) {
    if (view === 'hour') return { form: 'hour', hours: await loadHours(reader, tracker, range) };
    const days = await loadEachDay(reader, tracker, range);
    if (view === 'weekday') return { form: 'weekday', days };
    return { form: 'values', days, histogram: await loadHistogram(reader, tracker, range, days) };
  },

  async heatmap(reader, { trackers: [tracker], period, calendar, compact }, range) {
    const isLong = period === 'all' && daysIn(range) > YEAR_OF_WEEKS;
    if (!isLong || compact) {
      const shown = isLong ? lastYearOfWeeks(calendar) : range;
      return { form: 'heatmap', isCut: isLong, days: await loadEachDay(reader, tracker, shown) };
    }
    const [{ from }, { to }] = [range.from, range.to].map((day) => rangeOf('year', day, 0));
    const days = await loadEachDay(reader, tracker, { from, to });
    const years = splitRange({ from, to }, 'year', 0).map((year) => days.slice(year.from - from, year.to - from + 1));
    return {
      form: 'heatmap',
      isCut: false,
      days: years.filter((year) => year.some(({ value }) => value !== null)).flat(),
    };
  },
};

const loadSplitChart: Loader = async (reader, request, range) => {
  const split = request.split!;
  const timeline = timelineOf(request, [split.amount], range);
  return { form: 'split', split, timeline, parts: await loadSplit(reader, split, timeline.ranges) };
};

/** All the numbers of one chart. All time runs from the first entry, and is at least a week. */
export async function loadChart(reader: Reader, request: ChartRequest): Promise<ChartData> {
  const { type, trackers, period, shift, calendar } = request;
  const load = request.split ? loadSplitChart : LOADERS[type];
  if (period !== 'all') return load(reader, request, rangeOf(period, calendar.today, calendar.weekStart, shift));
  const { from, to } = await loadHistoryRange(
    reader,
    trackers.length > 0 ? trackers : reader.catalog.trackers.filter(isLoggable),
    calendar.today,
  );
  return load(reader, request, { from: Math.min(from, to - 6), to });
}
