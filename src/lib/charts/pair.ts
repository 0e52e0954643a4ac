import type { Pair } from '@/lib/catalog';
import { describeGoal, describePairLimit } from '@/lib/goals/words';
import { capitalised } from '@/lib/text/letters';

import { valueAxis } from './axis';
import { stopsOf, valuesIn } from './bucket-series';
import { drawTimeline, goalPaint } from './column-plot';
import { comparisonModel } from './comparison';
import { gistOfEach } from './gist';
import { goalLines } from './goal-lines';
import type { ChartContext, ChartModel } from './model';
import { smoothingOf } from './moving-average';
import type { Series } from './series-marks';
import { colorApartFrom } from './shades';
import type { TrendData } from './trend';
import { axisNotes, bucketName, bucketValue, entriesOf, leftOutNotes } from './words';

/** Both numbers of a pair in one chart: a bar between two pressures, or weights above their reps. */
export function pairModel(context: ChartContext, pair: Pair, data: TrendData): ChartModel | null {
  const { timeline, buckets } = data;
  const trackers = [pair.first, pair.second];
  const sides = [buckets, buckets.map(({ partner }) => partner!)];
  if (!buckets[0].partner?.sharesAxis) return comparisonModel({ ...context, trackers }, { timeline, pair: sides });

  const { t, theme, locale, calendar } = context;
  const { span, ranges } = timeline;
  const colors = [pair.first.color, colorApartFrom(pair.first.color, pair.second.color)];
  const series = sides.map((side, place): Series => ({
    shape: 'ranges',
    color: theme.accent(colors[place]).graphic,
    columns: side.map(({ value, partner }) => (value === null ? null : { value, other: partner?.value ?? undefined })),
  }));
  const smoothing = smoothingOf(context, data);
  const drawn = [...series, ...smoothing.series];
  const values = valuesIn(...drawn);
  if (values.length === 0) return null;
  const lines = trackers.map(
    (tracker, side) => tracker.goal && goalLines(context.catalog, tracker, timeline, sides[side]),
  );
  const goals = lines.some(Boolean) ? ranges.map((_, slot) => lines.flatMap((own) => own?.[slot] ?? [])) : undefined;
  const goal =
    describePairLimit(context, pair) ?? trackers.flatMap((tracker) => describeGoal(context, tracker) ?? []).join(', ');
  const axis = valueAxis([...values, ...(goals?.flat() ?? [])], { mayOmitZero: true, floats: true }, locale);
  const stops = stopsOf(calendar.today, sides);

  return {
    gist: gistOfEach(context, trackers, sides, span),
    notes: [
      t(`charts.average.${span}`),
      ...axisNotes(context, pair.first, axis),
      ...leftOutNotes(context, sides.flat()),
    ],
    legend: [
      ...series.map(({ color }, side) => ({ label: trackers[side].name, paint: { fill: color }, round: true })),
      ...(goals ? [{ label: capitalised(t('charts.goal.line', { goal })), paint: goalPaint(theme) }] : []),
      ...smoothing.legend,
    ],
    columns: [t(`charts.spans.${span}`), pair.name, ...smoothing.columns],
    readingCount: stops,
    reading: (index) => ({
      label: bucketName(context, span, ranges[index]),
      values: [bucketValue(context, pair.first, buckets[index]), ...smoothing.valuesAt(index)],
      range: entriesOf(buckets[index]),
    }),
    draw: (size) => drawTimeline(context, timeline, { panels: [{ axis, series: drawn, goals }], stops }, size),
  };
}
