import type { Catalog, Tracker } from '@/lib/catalog';
import { converted } from '@/lib/catalog/values';
import { hasSetting, kindOf, measureOf, scaleTopOf } from '@/lib/kinds';
import type { Bucket } from '@/lib/stats/totals';
import { isolated } from '@/lib/text/direction';
import type { Conversion } from '@/lib/units/types';

import { valueAxis } from './axis';
import { axisRulesFor, bucketSeries, partialLegend, stopsOf, valuesIn } from './bucket-series';
import { drawTimeline, type Panel } from './column-plot';
import { gistOfEach } from './gist';
import type { ChartContext, ChartModel } from './model';
import { colorApartFrom } from './shades';
import type { Timeline } from './timeline';
import {
  axisNotes,
  bucketName,
  bucketValue,
  entriesOf,
  leftOutNotes,
  measureNote,
  nameWithUnit,
  partialRemark,
} from './words';

export interface ComparisonData {
  timeline: Timeline;
  /** The buckets of each of the two trackers. */
  pair: Bucket[][];
}

/** What a tracker's numbers count, apart from any unit. */
const scaleOf = (tracker: Tracker): unknown =>
  hasSetting(tracker, 'unit') ? 'amount' : (kindOf(tracker).axis ?? scaleTopOf(tracker) ?? measureOf(tracker));

/** From the second tracker's numbers to the first's, or null where they can't share an axis. */
const sharedScale = (catalog: Catalog, first: Tracker, second: Tracker): Conversion | null =>
  scaleOf(first) === scaleOf(second) ? catalog.units.conversion(second.unitId, first.unitId) : null;

function convertedBuckets(tracker: Tracker, buckets: readonly Bucket[], { scale, offset }: Conversion): Bucket[] {
  return buckets.map((bucket) => {
    const terms = measureOf(tracker) === 'sum' ? bucket.totals.count || 1 : 1;
    return {
      ...bucket,
      value: bucket.value === null ? null : converted(bucket.value, { scale, offset: offset * terms }),
    };
  });
}

/** Uses one axis if the units convert, and otherwise two panels, because dual axes are misleading. */
export function comparisonModel(context: ChartContext, { timeline, pair }: ComparisonData): ChartModel | null {
  if (pair.flat().every(({ value }) => value === null)) return null;
  const { t, theme, catalog, locale, calendar, trackers } = context;
  const [first, second] = trackers;
  const { span, ranges } = timeline;

  const conversion = sharedScale(catalog, first, second);
  const drawnAs = [
    first,
    { ...second, color: colorApartFrom(first.color, second.color), unitId: (conversion ? first : second).unitId },
  ];
  const drawn = [pair[0], conversion ? convertedBuckets(second, pair[1], conversion) : pair[1]];
  const series = drawnAs.map((tracker, side) => bucketSeries(context, tracker, timeline, drawn[side]));
  const measures = drawnAs.map((tracker) => measureNote(context, tracker, span));
  const rules = trackers.map(axisRulesFor);

  const panels: Panel[] = conversion
    ? [{ series, axis: valueAxis(valuesIn(...series), rules.find((rule) => !rule.mayOmitZero) ?? rules[0], locale) }]
    : series.map((one, side) => ({
        series: [one],
        axis: valueAxis(valuesIn(one), rules[side], locale),
        title: nameWithUnit(context, trackers[side]),
      }));
  const stops = stopsOf(calendar.today, pair);

  return {
    gist: gistOfEach(context, trackers, pair, span),
    notes: [
      ...(measures[0] === measures[1]
        ? [measures[0]]
        : measures.map((note, side) => `${isolated(trackers[side].name)}: ${note}`)),
      ...trackers.flatMap(({ name }, side) =>
        valuesIn(series[side]).length === 0 ? t('charts.noneFor', { name }) : [],
      ),
      ...panels.flatMap(({ axis }, side) => axisNotes(context, trackers[side], axis, !conversion)),
      ...leftOutNotes(context, pair.flat()),
    ],
    legend: [
      ...(conversion ? series.map(({ color }, side) => ({ label: trackers[side].name, paint: { fill: color } })) : []),
      ...partialLegend(context, timeline, series, theme.faint),
    ],
    columns: [t(`charts.spans.${span}`), first.name, second.name],
    readingCount: stops,
    reading(index) {
      const opened = entriesOf(pair[0][index]) ? 0 : 1;
      return {
        label: bucketName(context, span, ranges[index]),
        values: trackers.map((tracker, side) => bucketValue(context, tracker, pair[side][index])),
        remark: partialRemark(context, span, ranges[index]),
        range: entriesOf(pair[opened][index]),
        trackerId: trackers[opened].id,
      };
    },
    draw: (size) => drawTimeline(context, timeline, { panels, stops }, size),
  };
}
