import type { Pair } from '@/lib/catalog';

import { valueAxis } from './axis';
import { stopsOf, valuesIn } from './bucket-series';
import { drawColumns } from './column-plot';
import { comparisonModel } from './comparison';
import type { ChartContext, ChartModel } from './model';
import type { Series } from './series-marks';
import { colorApartFrom } from './shades';
import { timeTicks } from './timeline';
import type { TrendData } from './trend';
import { axisNotes, bucketName, bucketValue, entriesOf, extremesOf, leftOutNotes, measureNote } from './words';

/** Both numbers of a pair in one chart: a bar between two pressures, or weights above their reps. */
export function pairModel(context: ChartContext, pair: Pair, { timeline, buckets }: TrendData): ChartModel | null {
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
  const values = valuesIn(...series);
  if (values.length === 0) return null;
  const axis = valueAxis(values, { mayOmitZero: true, floats: true }, locale);
  const stops = stopsOf(calendar.today, sides);

  return {
    gist: trackers.map((tracker, side) => `${tracker.name}: ${extremesOf(context, tracker, sides[side])}`).join('. '),
    notes: [
      measureNote(context, pair.first, span),
      ...axisNotes(context, pair.first, axis),
      ...leftOutNotes(context, sides.flat()),
    ],
    legend: series.map(({ color }, side) => ({ label: trackers[side].name, paint: { fill: color }, round: true })),
    columns: [t(`charts.spans.${span}`), pair.name],
    readingCount: stops,
    reading: (index) => ({
      label: bucketName(context, span, ranges[index]),
      values: [bucketValue(context, pair.first, buckets[index])],
      range: entriesOf(buckets[index]),
    }),
    draw: (size) =>
      drawColumns(
        theme,
        { panels: [{ axis, series }], slots: ranges.length, stops, ticks: timeTicks(ranges, locale) },
        size,
      ),
  };
}
