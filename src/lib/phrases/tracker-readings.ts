import { dequal } from 'dequal';

import { groupBy } from '@/lib/collections';
import { isLimit, isQuitting, periodOf } from '@/lib/goals/kinds';
import { takesAmounts } from '@/lib/kinds';
import { withoutNoise } from '@/lib/numbers/precision';
import { deadlineIn } from '@/lib/topics/deadline';
import { guessFrom, type Guess } from '@/lib/topics/guess';
import {
  categoryOf,
  isLevelUnit,
  isYesNo,
  metricIn,
  metricKey,
  PLAIN_NUMBER,
  TIMES,
  typeOfMetric,
  type Metric,
} from '@/lib/topics/metrics';
import type { UnitChoice } from '@/lib/units/custom';

import {
  keepingOnly,
  readTrackerLine,
  scheduleAlone,
  type LineContext,
  type Part,
  type TrackerLine,
  type Understood,
} from './tracker-line';

/** One way to take a line: what it says outright, and the metric that completes it. */
export interface TrackerReading extends TrackerLine {
  metric: Metric;
  guess: Guess;
}

export const MOST_READINGS = 3;
const FEWEST_DAYS = { week: 7, month: 28, year: 365 };
/** These add up even where the name is a level: "Pain pills", "Bench press reps", "Energy kWh". */
const SUMMED = ['count', 'health', 'energy', 'custom', 'volume'];
/** An amount of these can as well be a level, so that both are offered. */
const EITHER = ['money', 'mass', 'length', 'time', undefined];

/** How a name is tracked in a unit that the user gave. */
export function metricFor(unit: UnitChoice, { metrics, look }: Guess, { catalog }: LineContext): Metric {
  const plain = metricIn(unit, catalog);
  if (isLevelUnit(unit, catalog)) return plain;
  const category = categoryOf(unit, catalog);
  const alike =
    metrics.find((metric) => takesAmounts(metric) && dequal(metric.unit, unit)) ??
    metrics.find((metric) => takesAmounts(metric) && categoryOf(metric.unit, catalog) === category);
  const isSummed = SUMMED.includes(category ?? '') && unit.unitId !== 'point';
  const { aggregation, meter } = alike ?? (isSummed || !look ? plain : metrics[0]);
  return { ...plain, aggregation, meter };
}

/** The metrics that fit what a line says outright, best first. None where it says nothing of the kind. */
function statedMetrics(understood: Understood, guess: Guess, context: LineContext): Metric[] {
  const { kind, unit, range, goal, usual: dose, aggregation, meter } = understood;
  if (kind) return [{ ...PLAIN_NUMBER, kind: kind.kind }];
  if (range) return [{ ...PLAIN_NUMBER, ...(unit && { unit }), range, aggregation: aggregation ?? 'avg' }];
  const numbers = guess.metrics.filter((metric) => takesAmounts(metric) && !metric.range);
  if (isQuitting({ goal })) return [{ ...PLAIN_NUMBER, kind: 'yesno' }];
  if (meter) return [{ ...PLAIN_NUMBER, unit: unit ?? (numbers.find((one) => one.meter) ?? PLAIN_NUMBER).unit, meter }];
  if (!unit) return goal ? [...numbers, PLAIN_NUMBER].slice(0, 1) : [];

  const usual = metricFor(unit, guess, context);
  const isLevel = isLevelUnit(unit, context.catalog);
  if (aggregation || goal || isLevel) {
    const addsUp = goal && goal.per !== 'day' && !isLevel;
    return [
      {
        ...usual,
        meter: false,
        aggregation: aggregation ?? (goal?.relative ? 'avg' : addsUp ? 'sum' : usual.aggregation),
      },
    ];
  }
  const other: Metric = {
    ...usual,
    meter: false,
    aggregation: usual.aggregation === 'sum' && !usual.meter ? 'avg' : 'sum',
  };
  const isDose = dose !== undefined && guess.traits.has('dose');
  return !isDose && EITHER.includes(categoryOf(unit, context.catalog)) ? [usual, other] : [usual];
}

/** The readings beyond what the line says. The words that they have no use for go back to the name. */
function otherReadings(text: string, line: TrackerLine, guess: Guess): TrackerReading[] {
  const { kind, unit, goal, usual, schedule } = line.understood;
  if (goal && !periodOf(goal)) return [];
  const done: Metric = { ...PLAIN_NUMBER, kind: 'yesno' };
  // "Gym 3 times a week" keeps its goal as a yes/no.
  if (goal && unit?.unitId === TIMES.unitId) {
    const highlights = line.highlights.map((span) =>
      span.part === 'unit' ? { ...span, part: 'goal' as const } : span,
    );
    return [{ ...line, highlights, understood: { goal, ...(schedule && { schedule }) }, metric: done, guess }];
  }
  // "Metformin 500 mg twice a day" is two ticks a day.
  const times = goal && usual ? withoutNoise(goal.value / usual) : 1;
  if (goal && times > 1 && Number.isInteger(times)) {
    const ticked = keepingOnly(text, line, ['goal', 'schedule']);
    return [{ ...ticked, understood: { ...ticked.understood, goal: { ...goal, value: times } }, metric: done, guess }];
  }
  if (goal || usual !== undefined) return [{ ...scheduleAlone(text, line), metric: done, guess }];
  // A question mark may be only a manner of speaking. Anything else that was typed is meant.
  const isDeliberate = line.highlights.some(({ part }) => part !== 'schedule') && !(kind && isYesNo(kind));
  return isDeliberate ? [] : guess.metrics.map((metric) => ({ ...scheduleAlone(text, line), metric, guess }));
}

/** "Morning pills" and "Days sober" hold a word to count in, and are still ticked off. */
function isTickedOff({ name, highlights }: TrackerLine, stated: Metric, guess: Guess, context: LineContext): boolean {
  const isCount = typeOfMetric(stated, context.catalog) === 'count';
  const hasAmount = /\d/.test(name) && !deadlineIn(name);
  return isCount && highlights.every(({ part }) => part === 'schedule') && !hasAmount && isYesNo(guess.metrics[0]);
}

/** "Gym 3 times a week" asks for days, so it is ticked off rather than counted. */
function asksForDays({ goal, unit }: Understood): boolean {
  if (!goal || unit?.unitId !== TIMES.unitId || isLimit(goal)) return false;
  return goal.per !== 'day' && goal.value <= FEWEST_DAYS[goal.per];
}

/** Up to three whole trackers that a line could mean, best first. A dismissed part is not guessed again. */
export function readingsOf(text: string, context: LineContext, dismissed: readonly Part[] = []): TrackerReading[] {
  const whole = readTrackerLine(text, context);
  const refused: Understood = Object.fromEntries(dismissed.map((part) => [part, whole.understood[part]]));
  const line = dismissed.length > 0 ? readTrackerLine(text, context, dismissed) : whole;
  const guess = guessFrom(line.name, context);
  const said = { ...line.understood, ...(refused.unit && { unit: PLAIN_NUMBER.unit }) };
  const stated = statedMetrics(said, guess, context);
  const ticked = stated.length > 0 && !refused.unit && isTickedOff(line, stated[0], guess, context);

  const asStated = stated.map((metric) => ({ ...line, metric, guess }));
  const others = otherReadings(text, line, guess);
  const readings = [
    ...(ticked ? [{ ...scheduleAlone(text, line), metric: guess.metrics[0], guess }] : []),
    ...(asksForDays(line.understood) ? [...others, ...asStated] : [...asStated, ...others]),
  ].filter(({ metric }) => metric.kind !== refused.kind?.kind && !(metric.meter && refused.meter));
  const distinct = [...groupBy(readings, ({ metric }) => metricKey(metric, context.catalog)).values()].map(
    ([best]) => best,
  );
  return distinct.length > 0 ? distinct.slice(0, MOST_READINGS) : [{ ...line, metric: PLAIN_NUMBER, guess }];
}

/** A line taken in a way that the user picked. What it says outright holds as far as it fits that way. */
export function readingAs(
  text: string,
  best: TrackerReading,
  picked: Metric,
  { catalog }: LineContext,
): TrackerReading {
  const { kind, unit, range, aggregation, meter } = best.understood;
  const metric = { ...picked, unit: unit ?? picked.unit, range: range ?? picked.range };
  const fits =
    takesAmounts(picked) &&
    !kind &&
    !aggregation &&
    !meter &&
    metricKey(metric, catalog) === metricKey(picked, catalog);
  return fits ? { ...best, metric } : { ...scheduleAlone(text, best), guess: best.guess, metric: picked };
}
