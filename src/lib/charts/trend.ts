import type { Tracker } from '@/lib/catalog';
import { describeAggregate } from '@/lib/entries/describe';
import type { Verdict } from '@/lib/goals/judge';
import { describeGoal } from '@/lib/goals/words';
import { hasFormula, hasPicks, kindOf, measureOf } from '@/lib/kinds';
import { formatNumber } from '@/lib/numbers/format';
import { asDailyRates } from '@/lib/stats/spread';
import type { Bucket } from '@/lib/stats/totals';
import { capitalised } from '@/lib/text/letters';
import { daysIn } from '@/lib/time/days';
import { isCalendarPeriod, rangeOf } from '@/lib/time/periods';

import { valueAxis } from './axis';
import {
  axisRulesFor,
  bucketSeries,
  categoriesOf,
  categoryLegend,
  partialLegend,
  stacked,
  stopsOf,
  valuesIn,
} from './bucket-series';
import { drawTimeline, goalPaint } from './column-plot';
import { gistOf } from './gist';
import { goalLines } from './goal-lines';
import type { ChartContext, ChartModel, LegendItem } from './model';
import { smoothingOf } from './moving-average';
import { daysName } from './period-words';
import { fadedPaint } from './shades';
import type { BucketSpan, Timeline } from './timeline';
import { axisNotes, bucketName, bucketValue, entriesOf, leftOutNotes, measureNote, partialRemark } from './words';

export interface TrendData {
  timeline: Timeline;
  buckets: Bucket[];
  /** The period before and this one, over comparable spans. Empty for all time and for cards. */
  compared: Bucket[];
  /** One for each bucket, where the buckets are the goal's periods. */
  verdicts?: Verdict[];
  /** The buckets before the first, where a moving average is wanted. */
  leadIn?: Bucket[];
}

function changeFinding(context: ChartContext, tracker: Tracker, compared: Bucket[]): string | undefined {
  const rates = asDailyRates(tracker, compared);
  const [before, present] = rates ?? compared;
  const { t, period, shift, calendar } = context;
  if (period === 'all' || !before || before.value === null || present.value === null) return undefined;
  const [was, now] = [before, present].map(({ value }) => describeAggregate(context, tracker, value));
  const isAverage = measureOf(tracker) === 'average' && !hasFormula(tracker);
  const change = t(`charts.change.${was === now ? 'same' : present.value > before.value ? 'up' : 'down'}`, {
    now: rates ? t('charts.per.day', { what: now }) : isAverage ? t('charts.change.onAverage', { value: now }) : now,
    was,
    context: kindOf(tracker).wording,
    before: t(`charts.change.before.${isCalendarPeriod(period) ? period : 'days'}`),
  });
  const isUnfinished = rangeOf(period, calendar.today, calendar.weekStart, shift).to >= calendar.today;
  if (!isUnfinished || rates) return change;
  return isCalendarPeriod(period)
    ? t('charts.change.firstDays', { count: daysIn(present), change })
    : t('charts.change.untilYesterday', { change });
}

/** Says why a line is broken. */
function gapNotes(context: ChartContext, span: BucketSpan, buckets: readonly Bucket[]): string[] {
  const filled = buckets.map(({ value }) => value !== null);
  const gaps = buckets.slice(filled.indexOf(true), filled.lastIndexOf(true)).filter(({ value }) => value === null);
  if (gaps.length === 0) return [];
  const { t } = context;
  const words = hasFormula(context.trackers[0]) ? 'formulas.chart' : 'charts';
  const isOneGap = gaps.every((gap, index) => index === 0 || gaps[index - 1].to + 1 === gap.from);
  if (!isOneGap) return [t(`${words}.gaps`, { length: t(`charts.streak.length.${span}`, { count: gaps.length }) })];
  return [t(`${words}.gap`, { days: daysName(context, { from: gaps[0].from, to: gaps[gaps.length - 1].to }) })];
}

export function trendModel(context: ChartContext, data: TrendData): ChartModel | null {
  const { timeline, buckets, compared, verdicts, leadIn } = data;
  if (buckets.every(({ value }) => value === null)) return null;
  const { t, theme, catalog, locale, calendar } = context;
  const [tracker] = context.trackers;
  const { span, ranges } = timeline;

  const goal = describeGoal(context, tracker);
  const goals = goal ? goalLines(catalog, tracker, timeline, buckets) : undefined;
  const goalText = goal && t('charts.goal.line', { goal });
  const met = verdicts?.map((verdict) => verdict === 'met' || verdict === 'holding');

  const categories = hasPicks(tracker) ? categoriesOf(context, tracker, buckets) : [];
  const series = stacked(bucketSeries(context, tracker, timeline, buckets), buckets, categories);
  const showsMet = met !== undefined && series.shape === 'bars' && categories.length === 0;
  if (showsMet) series.columns = series.columns.map((column, index) => column && { ...column, faded: !met[index] });
  if (series.shape === 'bars' && !goals) series.write = (value) => formatNumber(value, locale, 'rounded');
  const smoothing = smoothingOf(context, data);
  const drawn = [leadIn ? { ...series, color: fadedPaint(theme, series.color).fill! } : series, ...smoothing.series];
  const axis = valueAxis([...valuesIn(...drawn), ...(goals?.flat() ?? [])], axisRulesFor(tracker), locale);
  const stops = stopsOf(calendar.today, [buckets]);

  const legend: LegendItem[] = categoryLegend(context, categories);
  if (goalText && goals) legend.push({ label: capitalised(goalText), paint: goalPaint(theme) });
  if (showsMet) legend.push({ label: t('charts.goal.met'), paint: { fill: series.color } });

  legend.push(...smoothing.legend);

  function remarkOn(index: number): string | undefined {
    const partial = partialRemark(context, span, ranges[index]);
    // A limit that holds so far may still be passed.
    const isMet = verdicts?.[index] === 'met';
    return [isMet && t('charts.goal.wasMet'), partial].filter(Boolean).join(' · ') || undefined;
  }

  return {
    gist: gistOf(context, tracker, buckets, span),
    finding: changeFinding(context, tracker, compared),
    notes: [
      measureNote(context, tracker, span),
      ...axisNotes(context, tracker, axis),
      ...(goalText && !goals ? [goalText] : []),
      ...(series.shape === 'line' ? gapNotes(context, span, buckets) : []),
      ...leftOutNotes(context, buckets),
    ],
    legend: [...legend, ...partialLegend(context, timeline, [series], drawn[0].color)],
    columns: [t(`charts.spans.${span}`), tracker.name, ...smoothing.columns],
    readingCount: stops,
    reading: (index) => ({
      label: bucketName(context, span, ranges[index]),
      values: [bucketValue(context, tracker, buckets[index]), ...smoothing.valuesAt(index)],
      remark: remarkOn(index),
      range: entriesOf(buckets[index]),
    }),
    draw: (size) => drawTimeline(context, timeline, { panels: [{ axis, series: drawn, goals }], stops }, size),
  };
}
