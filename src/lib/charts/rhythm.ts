import { greatest, least, mean, range, sum } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { describeAggregate } from '@/lib/entries/describe';
import { kindOf, measureOf } from '@/lib/kinds';
import { aggregateOf, averageOf, type Bucket, type Totals } from '@/lib/stats/totals';
import { capitalised } from '@/lib/text/letters';
import { weekdayOf } from '@/lib/time/days';
import { formatWeekday } from '@/lib/time/format';
import { formatTimeOfDay, shortTimeOfDay } from '@/lib/time/time-of-day';

import { valueAxis, type AxisRules } from './axis';
import { axisRulesFor, bareFigure, totalsOver, valuesIn } from './bucket-series';
import { drawColumns } from './column-plot';
import type { Tick } from './labels';
import type { ChartContext, ChartModel, Reading } from './model';
import type { Series } from './series-marks';
import { axisNotes, blankOf, bucketValue, leftOutNotes, percentOf, withUnit } from './words';

interface Slot extends Reading {
  value: number | null;
  partial?: boolean;
}

interface Rhythm extends Pick<ChartModel, 'columns' | 'notes'> {
  slots: Slot[];
  ticks: Tick[];
  rules: AxisRules;
}

function rhythmModel(context: ChartContext, { slots, ticks, rules, columns, notes }: Rhythm): ChartModel | null {
  const filled = slots.filter(({ value }) => value !== null);
  const [highest, lowest] = [greatest(filled, ({ value }) => value), least(filled, ({ value }) => value)];
  if (!highest || !lowest) return null;
  const { t, theme, locale } = context;
  const [tracker] = context.trackers;
  const series: Series = {
    shape: measureOf(tracker) === 'average' ? 'dots' : 'bars',
    color: theme.accent(tracker.color).graphic,
    columns: slots.map(({ value, partial }) => (value === null ? null : { value, partial })),
    write: (value) => bareFigure(context, tracker, value),
  };
  const axis = valueAxis(valuesIn(series), rules, locale);
  const named = ({ label, values }: Slot): string => `${label}, ${values[0]}`;
  return {
    gist: t('charts.rhythm.gist', { highest: named(highest), lowest: named(lowest), context: kindOf(tracker).wording }),
    notes: [...notes, ...axisNotes(context, tracker, axis)],
    legend: [],
    columns,
    readingCount: slots.length,
    reading: (index) => slots[index],
    draw: (size) => drawColumns(theme, { panels: [{ axis, series: [series] }], slots: slots.length, ticks }, size),
  };
}

/** Averages over logged days, since a month's five Mondays would outweigh its four Tuesdays in a total. */
function weekdayValue(context: ChartContext, tracker: Tracker, days: readonly Bucket[]): [number, string] {
  const measure = measureOf(tracker);
  if (measure === 'yes') {
    const share = days.filter(({ value }) => value).length / days.length;
    return [share * 100, percentOf(context, share)];
  }
  const perEntry = measure === 'average' ? averageOf(totalsOver(days)) : null;
  const value = measure === 'count' ? sum(days, (day) => day.value) : (perEntry ?? mean(days, (day) => day.value) ?? 0);
  return [value, describeAggregate(context, { ...tracker, aggregation: 'avg' }, value)];
}

export function weekdayModel(context: ChartContext, { days }: { days: Bucket[] }): ChartModel | null {
  const { t, locale, calendar } = context;
  const [tracker] = context.trackers;
  const measure = measureOf(tracker);
  const weekdays = range(7).map((place) => (calendar.weekStart + place) % 7);
  const slots = weekdays.map((weekday): Slot => {
    const label = capitalised(formatWeekday(weekday, 'weekday', locale));
    const logged = days.filter(({ from, value }) => value !== null && weekdayOf(from) === weekday);
    if (logged.length === 0) return { label, value: null, values: [blankOf(context, tracker)] };
    // Today's total is still growing, and would drag its weekday down.
    const finished = logged.filter(({ from }) => measure !== 'sum' || from !== calendar.today);
    const partial = finished.length === 0;
    const counted = partial ? logged : finished;
    const [value, text] = weekdayValue(context, tracker, counted);
    const values = [text, t('charts.streak.length.day', { count: counted.length })];
    return { label, value, values, partial, remark: partial ? t('charts.soFar') : undefined };
  });
  return rhythmModel(context, {
    slots,
    ticks: weekdays.map((weekday, place) => ({
      at: (place + 0.5) / 7,
      text: formatWeekday(weekday, 'weekdayShort', locale),
    })),
    rules: measure === 'yes' ? { mayOmitZero: false, top: 100 } : axisRulesFor(tracker),
    columns: [t('charts.views.weekday'), tracker.name, t('charts.days')],
    notes: [withUnit(context, tracker, t(`charts.rhythm.weekday.${measure}`)), ...leftOutNotes(context, days)],
  });
}

/** `hours` holds the totals of each hour of the clock, from midnight. */
export function hourModel(context: ChartContext, { hours }: { hours: Totals[] }): ChartModel | null {
  const { t, locale } = context;
  const [tracker] = context.trackers;
  const clockAt = (hour: number): string => formatTimeOfDay(hour * 60, locale);
  const slots = hours.map((totals, hour): Slot => {
    const value = aggregateOf(tracker, totals);
    const text =
      value !== null && measureOf(tracker) === 'count'
        ? describeAggregate(context, tracker, value)
        : bucketValue(context, tracker, { value, totals });
    return { label: `${clockAt(hour)} – ${clockAt(hour + 1)}`, value, values: [text] };
  });
  const measure = measureOf(tracker);
  return rhythmModel(context, {
    slots,
    ticks: range(0, 24, 3).map((hour) => ({
      at: (hour + 0.5) / 24,
      text: shortTimeOfDay(hour * 60, locale),
    })),
    rules: axisRulesFor(tracker),
    columns: [t('charts.views.hour'), tracker.name],
    notes: [
      withUnit(context, tracker, t(`charts.rhythm.hour.${measure}`)),
      ...leftOutNotes(
        context,
        hours.map((totals) => ({ totals })),
      ),
    ],
  });
}
