import type { Tracker } from '@/lib/catalog';
import { hasFormula, hasPicks, measureOf } from '@/lib/kinds';
import { withoutNoise } from '@/lib/numbers/precision';
import type { Bucket } from '@/lib/stats/totals';
import { oneDay } from '@/lib/time/days';

import { bareFigure, categoriesOf, categoryLegend, stopsOf } from './bucket-series';
import { drawCalendar, type Cell } from './calendar-plot';
import { gistOf } from './gist';
import type { ChartContext, ChartModel, LegendItem, Paint } from './model';
import { pickColor, topPick } from './picks';
import { shadesOf, solidPaint } from './shades';
import { blankOf, bucketName, bucketValue, entriesOf, leftOutNotes, measureNote, partialRemark } from './words';

export interface HeatmapData {
  days: Bucket[];
  /** Whether earlier days were left out to fit a card. */
  isCut: boolean;
}

interface Colouring {
  legend: LegendItem[];
  paintOf(day: Bucket, value: number): Paint;
}

function colouringOf(context: ChartContext, tracker: Tracker, days: readonly Bucket[]): Colouring {
  const { t, theme } = context;
  if (hasPicks(tracker)) {
    const colorOf = ({ totals }: Bucket): string => pickColor(theme, tracker, topPick(totals));
    const painted = new Set(days.filter(({ value }) => value !== null).map(colorOf));
    const categories = categoriesOf(context, tracker, days).filter(({ color }) => painted.has(color));
    return { legend: categoryLegend(context, categories), paintOf: (day) => solidPaint(theme, colorOf(day)) };
  }
  const isYesNo = measureOf(tracker) === 'yes';
  const values = days.flatMap(({ value }) => value ?? []);
  const shades = shadesOf(theme, tracker.color, isYesNo ? values.map(Math.sign) : values);
  const zero = { fill: theme.card, stroke: theme.accent(tracker.color).graphic, strokeWidth: 1.25 };
  const legend = shades.map(({ low, high, fill }): LegendItem => {
    const ends = new Set([low, high].map((end) => bareFigure(context, tracker, end)));
    return { label: isYesNo ? t('common.yes') : [...ends].join(low < 0 ? ' … ' : '–'), paint: { fill } };
  });
  if (values.includes(0)) {
    legend.splice(shades.filter(({ high }) => high < 0).length, 0, {
      label: isYesNo ? t('common.no') : '0',
      paint: zero,
    });
  }
  const shadeOf = (value: number): string => (shades.find(({ high }) => value <= high) ?? shades[0]).fill;
  return { legend, paintOf: (_, value) => (value === 0 ? zero : { fill: shadeOf(withoutNoise(value)) }) };
}

/** A calendar in which a blank day is grey, a zero is an empty ring and a day still to come is a faint outline. */
export function heatmapModel(context: ChartContext, { days, isCut }: HeatmapData): ChartModel | null {
  const logged = days.filter(({ value }) => value !== null).length;
  if (logged === 0) return null;
  const { t, theme, calendar } = context;
  const [tracker] = context.trackers;
  const { legend, paintOf } = colouringOf(context, tracker, days);
  const [blank, toCome] = [{ fill: theme.inset }, { stroke: theme.line, strokeWidth: 1, opacity: 0.7 }];
  const cells = days.map((bucket): Cell => {
    const { from: day, value } = bucket;
    if (value === null) return { day, paint: day > calendar.today ? toCome : blank };
    return { day, paint: paintOf(bucket, value), text: () => bucketValue(context, tracker, bucket) };
  });
  const todayRing = { stroke: theme.text, strokeWidth: 1.5 };
  const todayCell = cells.find(({ day }) => day === calendar.today);
  if (todayCell) todayCell.paint = { ...todayCell.paint, ...todayRing };
  const stops = stopsOf(calendar.today, [days]);
  const contents = hasPicks(tracker)
    ? t('charts.mostOften', { label: legend[0]?.label ?? '' })
    : measureOf(tracker) === 'yes'
      ? t('charts.heatmap.withYes', { days: days.filter(({ value }) => value).length })
      : gistOf(context, tracker, days, 'day');

  return {
    gist: `${t(hasFormula(tracker) ? 'formulas.chart.days' : 'charts.heatmap.loggedOn', { logged, count: stops })}. ${contents}`,
    notes: [
      hasPicks(tracker)
        ? t('charts.heatmap.mostLogged')
        : measureOf(tracker) === 'yes'
          ? t('charts.heatmap.answer')
          : measureNote(context, tracker, 'day'),
      ...(isCut ? [t('charts.heatmap.lastYear')] : []),
      ...leftOutNotes(context, days),
    ],
    legend: [
      { label: blankOf(context, tracker), paint: blank },
      ...legend,
      ...(todayCell ? [{ label: t('common.today'), paint: todayRing }] : []),
    ],
    columns: [t('charts.spans.day'), tracker.name],
    readingCount: stops,
    reading: (index) => ({
      label: bucketName(context, 'day', days[index]),
      values: [bucketValue(context, tracker, days[index])],
      remark: partialRemark(context, 'day', days[index]),
      range: days[index].from <= calendar.today ? oneDay(days[index].from) : entriesOf(days[index]),
      opensDay: days[index].from <= calendar.today,
    }),
    draw: (size) => drawCalendar(context, cells, stops, size),
  };
}
