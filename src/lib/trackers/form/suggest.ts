import { dequal } from 'dequal';

import { COLOR_NAMES, NAMED_COLORS } from '@/constants/colors';
import type { Catalog } from '@/lib/catalog';
import { kindOf, takesAmounts } from '@/lib/kinds';
import type { LineContext } from '@/lib/phrases/tracker-line';
import type { TrackerReading } from '@/lib/phrases/tracker-readings';
import type { CaptureStyle, TrackerKind } from '@/lib/records/trackers';
import { guessFrom, type Guess } from '@/lib/topics/guess';
import { isYesNo, typeOfMetric, unitsNamed, type Metric } from '@/lib/topics/metrics';
import type { UnitChoice } from '@/lib/units/custom';
import { isClockUnit } from '@/lib/units/format';
import { recentUnits } from '@/lib/units/search';
import type { Unit, UnitCategory } from '@/lib/units/types';

import { metricsOfType } from './metric-types';

/** An unknown topic gets the colour that the user's trackers use least. */
export function suggestLook(catalog: Catalog, { look }: Guess, kind: TrackerKind): { icon: string; color: string } {
  const uses = COLOR_NAMES.map((name) => catalog.trackers.filter(({ color }) => color === NAMED_COLORS[name]).length);
  return {
    icon: look?.[0] ?? kindOf({ kind }).icon,
    color: NAMED_COLORS[look?.[1] ?? COLOR_NAMES[uses.indexOf(Math.min(...uses))]],
  };
}

const TALLIED: UnitCategory[] = ['custom', 'count', 'volume', 'health'];

export function suggestStyle({ traits }: Guess, { aggregation, meter }: Metric, unit: Unit | null): CaptureStyle {
  if (meter) return 'stepper';
  // A day's screen time is read off the phone, and hours of television are rarely timed.
  const isReadOff = traits.has('typed') && (unit?.id === 'h' || traits.has('curbed'));
  if (isClockUnit(unit) && aggregation === 'sum' && !isReadOff) return 'timer';
  if (traits.has('typed') || unit?.id === 'h') return 'stepper';
  if (aggregation === 'avg') return 'dial';
  return !unit || TALLIED.includes(unit.category) || ['min', 'g', 'kcal'].includes(unit.id) ? 'tally' : 'stepper';
}

const STEPS: [step: number, unitIds: string][] = [
  [0.1, 'kg lb st celsius fahrenheit kelvin mmoll bar inhg m3 gal_us gal_uk gb l100km'],
  [0.25, 'h l'],
  [0.5, 'km mi cm in'],
  [5, 'min g s'],
  [10, 'ml'],
  [50, 'kcal mg m word'],
  [100, 'kj JPY KRW CLP COP ARS'],
  [500, 'step'],
];

const GLASS: Record<string, number | undefined> = { ml: 250, cl: 25, l: 0.25, floz_us: 8, floz_uk: 10 };

export function suggestStep(unit: Unit | null, isDrink: boolean, range?: Metric['range']): number {
  const glass = isDrink && GLASS[unit?.id ?? ''];
  if (glass && !range) return glass;
  const usual = STEPS.find(([, ids]) => unit && ids.split(' ').includes(unit.id))?.[0] ?? 1;
  if (!range) return usual;
  const span = range.max - range.min;
  const whole = Number.isInteger(range.min) && Number.isInteger(range.max) && span > 1;
  return Math.min(usual, Math.max(whole ? 1 : 0, 10 ** (Math.floor(Math.log10(span)) - 1)));
}

/** These come many at a time, whatever is counted in them. */
const BATCHED_UNITS = ['step', 'rep', 'page', 'word', 'point', 'lap', 'floor'];

/** What one tap adds: a glass of a drink, or one of what is counted. */
export function suggestOneTap({ traits }: Guess, metric: Metric, catalog: Catalog): number | undefined {
  const unitId = metric.unit.unitId ?? '';
  const type = typeOfMetric(metric, catalog);
  if (type === 'amount' && traits.has('drink')) return GLASS[unitId];
  return type === 'count' && !traits.has('batched') && !BATCHED_UNITS.includes(unitId) ? 1 : undefined;
}

/** Something done or spent didn't happen on a day with no entry. A measurement only went untaken. */
export function suggestBlankDays({ traits }: Guess, metric: Metric, catalog: Catalog): 'unknown' | 'none' {
  if (isYesNo(metric)) return 'none';
  if (!takesAmounts(metric) || metric.meter || metric.aggregation === 'avg') return 'unknown';
  return traits.has('daily') && typeOfMetric(metric, catalog) !== 'money' ? 'unknown' : 'none';
}

const MOST_SUGGESTED_UNITS = 5;
const COMMON_UNITS = 'times min money distance';

function distinctUnits(units: UnitChoice[]): UnitChoice[] {
  const isFirst = (unit: UnitChoice, index: number): boolean =>
    units.findIndex((other) => dequal(other, unit)) === index;
  return units.filter((unit, index) => unit.unitId !== null && isFirst(unit, index)).slice(0, MOST_SUGGESTED_UNITS);
}

/** The units of a name's topic, or else the user's recent ones and a few common ones. */
function unitsOfGuess({ look, metrics }: Guess, context: LineContext): UnitChoice[] {
  if (look) return metrics.map(({ unit }) => unit);
  const recent = recentUnits(context.catalog).map(({ id }) => ({ unitId: id }));
  return [...recent.slice(0, 2), ...unitsNamed(COMMON_UNITS, context)];
}

export const suggestUnits = (name: string, context: LineContext): UnitChoice[] =>
  distinctUnits(unitsOfGuess(guessFrom(name, context), context));

/** One-tap units for a reading: its own, then those of the same type, then the rest of its name's. */
export function likelyUnits({ metric, guess }: TrackerReading, context: LineContext): UnitChoice[] {
  const alike = metricsOfType(typeOfMetric(metric, context.catalog), guess, context);
  return distinctUnits([...[metric, ...alike].map(({ unit }) => unit), ...unitsOfGuess(guess, context)]);
}
