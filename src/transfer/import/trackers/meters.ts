import { pairs } from 'd3-array';

import { categoryOf, type Metric } from '@/lib/topics/metrics';

import { numberIn, type Conventions } from '../cells/conventions';
import { readDate } from '../cells/dates';
import { directionOf } from '../cells/years';
import type { ImportContext } from '../types';
import type { NamedSeries } from './guess';

/** Not every step has to rise, because a typo or a replaced meter gives a lower reading. */
const STEADY_SHARE = 0.93;
/** With more falls than this, a column is no meter whatever its name. */
const ERRATIC_SHARE = 0.3;
/** Amounts can rise by chance or by a training plan, so we ask only after this many rises that reach at least `top`. */
const DOUBT = { ifNameFits: { steps: 2, top: 100 }, otherwise: { steps: 7, top: 1000 } };
/** A meter's rises are small beside its reading. */
const CREEPING_SHARE = 0.05;
const METERED_UNITS = ['km', 'mi', 'kwh', 'm3'];

/** Whether a column holds running totals, as an odometer does. Where its name and its numbers leave doubt, it asks. */
export function askMeter(
  named: NamedSeries,
  metric: Metric,
  { mark, order }: Conventions,
  context: ImportContext,
): boolean {
  const { t, catalog, questions } = context;
  const { profile, guess, metrics, line } = named;
  // A growing child or wage is no meter.
  if (!metric.meter && (metric.aggregation !== 'sum' || categoryOf(metric.unit, catalog) === 'money')) return false;

  const dates = profile.numbers.flatMap(({ date }) => readDate(date) ?? []);
  const isNewestFirst =
    directionOf(
      dates.flatMap((date) => date[order] ?? []),
      dates.at(0)?.yearless ?? false,
    ) < 0;
  const cells = isNewestFirst ? [...profile.numbers].reverse() : profile.numbers;
  const numbers = cells.flatMap(({ digits }) => numberIn(digits, mark) ?? []);
  const steps = pairs(numbers, (from, to) => to - from).filter(Boolean);
  const risingShare = steps.filter((step) => step > 0).length / steps.length;
  const top = numbers.at(-1) ?? 0;

  const nameFits = metrics.some(({ meter }) => meter) || METERED_UNITS.includes(metric.unit.unitId ?? '');
  const doubt = nameFits ? DOUBT.ifNameFits : DOUBT.otherwise;
  const isSteady = steps.length >= doubt.steps && top >= doubt.top && risingShare >= STEADY_SHARE;
  const isErratic = steps.length > 3 && 1 - risingShare > ERRATIC_SHARE;
  if (metric.meter ? !isErratic : !isSteady) return metric.meter;

  const creeps = (top - numbers[0]) / steps.length < top * CREEPING_SHARE;
  const isLikely = isSteady && (nameFits ? creeps || top >= DOUBT.otherwise.top : creeps && !guess.look);
  const answer = questions.ask({
    id: `meter ${named.id}`,
    text: t('importing.ask.meter.text', { name: line.name }),
    hint: t('importing.ask.meter.hint', {
      numbers: cells
        .slice(0, 3)
        .map(({ digits }) => digits)
        .join(' · '),
    }),
    answers: (['amounts', 'readings'] as const).map((value) => ({
      value,
      label: t(`importing.ask.meter.${value}`),
      detail: t(`importing.ask.meter.${value}Detail`),
    })),
    assumed: isLikely ? 'readings' : 'amounts',
  });
  return answer === 'readings';
}
