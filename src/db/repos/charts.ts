import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import type { ChartData } from '@/lib/charts';
import type { ChartRequest } from '@/lib/charts/model';
import { leadInOf } from '@/lib/charts/moving-average';
import { comparableSpans, timelineOf } from '@/lib/charts/timeline';
import { hasFormula, isLoggable, kindOf, measureOf, scaleTopOf } from '@/lib/kinds';
import { binningFor, histogramOf, type Binning, type Histogram } from '@/lib/stats/histogram';
import { streakBasesFor } from '@/lib/stats/streaks';
import type { Bucket } from '@/lib/stats/totals';
import { daysIn, type DayRange } from '@/lib/time/days';
import { lastYearOfWeeks, rangeOf, splitRange } from '@/lib/time/periods';

import { loadVerdicts } from './day-history';
import { loadBins, loadHours } from './distributions';
import { loadHistoryRange } from './history-range';
import { withLatest } from './latest';
import { loadManySeries, loadSeries } from './series';
import { loadSplit } from './splits';
import { loadStreak } from './streaks';

type Loader = (reader: Reader, request: ChartRequest, range: DayRange) => Promise<ChartData>;

const YEAR_OF_WEEKS = 52 * 7;
const LEAP_YEAR = 366;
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
    const before = request.smoothed ? leadInOf(timeline, request.calendar.weekStart) : [];
    const [buckets, compared, verdicts] = await Promise.all([
      loadSeries(reader, tracker, [...before, ...timeline.ranges]),
      loadSeries(reader, tracker, request.compact ? [] : comparableSpans(request)),
      loadVerdicts(reader, tracker, timeline, request.calendar),
    ]);
    const leadIn = request.smoothed ? buckets.splice(0, before.length) : undefined;
    return { form: 'trend', timeline, buckets: await withLatest(reader, tracker, buckets), compared, verdicts, leadIn };
  },

  async streak(reader, { trackers: [tracker = null], calendar, view }, range) {
    const basis = streakBasesFor(reader.catalog, tracker).find((offered) => offered === view);
    return { form: 'streak', range, streak: await loadStreak(reader, tracker, calendar, basis) };
  },

  async comparison(reader, request, range) {
    const { trackers } = request;
    const timeline = timelineOf(request, trackers, range);
    const series = await loadManySeries(reader, trackers, timeline.ranges);
    const pair = await Promise.all(trackers.map((tracker, side) => withLatest(reader, tracker, series[side])));
    return { form: 'comparison', timeline, pair };
  },

  async distribution(reader, { trackers: [tracker], view }, range) {
    if (view === 'hour') return { form: 'hour', hours: await loadHours(reader, tracker, range) };
    const days = await loadEachDay(reader, tracker, range);
    if (view === 'weekday') return { form: 'weekday', days };
    return { form: 'values', days, histogram: await loadHistogram(reader, tracker, range, days) };
  },

  async heatmap(reader, { trackers: [tracker], period, calendar, compact }, range) {
    const isLong = daysIn(range) > (period === 'all' ? YEAR_OF_WEEKS : LEAP_YEAR);
    const isCut = isLong && compact;
    const wholeYears = { from: rangeOf('year', range.from, 0).from, to: rangeOf('year', range.to, 0).to };
    const shown = isCut ? lastYearOfWeeks(range, calendar) : isLong && period === 'all' ? wholeYears : range;
    const days = await withLatest(reader, tracker, await loadEachDay(reader, tracker, shown));
    if (!isLong || compact) return { form: 'heatmap', isCut, days };
    const years = splitRange(shown, 'year', 0).map(({ from, to }) =>
      days.slice(from - shown.from, to - shown.from + 1),
    );
    return { form: 'heatmap', isCut, days: years.filter((year) => year.some(({ value }) => value !== null)).flat() };
  },
};

const loadSplitChart: Loader = async (reader, request, range) => {
  const split = request.split!;
  const timeline = timelineOf(request, [split.amount], range);
  return { form: 'split', split, timeline, parts: await loadSplit(reader, split, timeline.ranges) };
};

/** All time runs from the first entry, and is at least a week. */
export async function loadChartRange(reader: Reader, request: ChartRequest): Promise<DayRange> {
  const { trackers, period, shift, calendar } = request;
  if (period !== 'all') return rangeOf(period, calendar.today, calendar.weekStart, shift);
  const { from, to } = await loadHistoryRange(
    reader,
    trackers.length > 0 ? trackers : reader.catalog.trackers.filter(isLoggable),
    calendar.today,
  );
  return { from: Math.min(from, to - 6), to };
}

/** All the numbers of one chart. */
export async function loadChart(reader: Reader, request: ChartRequest): Promise<ChartData> {
  const load = request.split ? loadSplitChart : LOADERS[request.type];
  return load(reader, request, await loadChartRange(reader, request));
}
