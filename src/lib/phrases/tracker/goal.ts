import { converted } from '@/lib/catalog/values';
import { mapGoal } from '@/lib/goals/amounts';
import { withoutNoise } from '@/lib/numbers/precision';
import type { Goal } from '@/lib/records';
import { GOAL_PERIODS } from '@/lib/records/goals';
import type { Language } from '@/lib/text/locale';
import { categoryOf, TIMES } from '@/lib/topics/metrics';
import { unitsWith, type UnitChoice } from '@/lib/units/custom';

import { closing, OPENING, type Line, type Understood } from './line';
import { findQuantity, type Quantity } from './quantity';
import { findAnnouncedUnit, isWeakName } from './units';
import {
  AT_LEAST,
  AT_LEAST_AFTER,
  AT_MOST,
  AT_MOST_AFTER,
  CURBING,
  GOAL_WORDS,
  GOING_WITHOUT,
  LABELLED,
  PERIODS,
  SPELT_NUMBER,
  TIMES_WORDS,
} from './words';

const BOUND_AFTER = `(?:${AT_MOST_AFTER}|${AT_LEAST_AFTER})`;
const PERIOD = GOAL_PERIODS.map((period) => `(${PERIODS[period]})`).join('|');
const ENDING = closing(`(?:${BOUND_AFTER} )?(?:${PERIOD})(?:,? ${BOUND_AFTER})?|${BOUND_AFTER}`, '(?:(?<= )|(?=/))');
// At the very start, "Budget" is the name and not a bound.
const BOUND = new RegExp(
  `${OPENING}(?!^(?:budget|presupuesto))(?:(?:${AT_MOST}|${AT_LEAST}|${GOAL_WORDS})(?: of| de|:)? ?)+$`,
  'u',
);
export const LINK = /\b(?:for|durante|to) $/;
const CEILING = new RegExp(`(?:^| )(?<!al |lo )(?:${AT_MOST}|${AT_MOST_AFTER})`);
const FLOOR = new RegExp(`${AT_LEAST}|${AT_LEAST_AFTER}`);
const COUNT = String.raw`(?:\d+ ?|(?:${SPELT_NUMBER}) )`;
const REPEATS = closing(
  `(?:(?:${AT_MOST}|${AT_LEAST}) )?(?:${COUNT}(?:times|veces|vez|x)|${[...TIMES_WORDS.keys()].join('|')})`,
);
const LOWER_END = /\b(?:between|entre) (\d+(?:[.,]\d)?) (?:and|y) $/;
const UPPER_END = /\d(?: ?[-–] ?| to | a )(\d+)$/;
/** The categories and units that people aim at a day's worth of. */
const DAILY = new Set('count custom volume energy h min km mi g'.split(' '));
const SPANISH = /\b(?:dias?|ano|anual|noche|diari|semana|mes|mensual|meta|objetivo|m..imo|menos|mas)/;

/** "Eat 3 apples a day" is named "Eat apples", and "10000 steps a day" is named "Steps". */
export function takeUnit(line: Line, { unit, end }: Quantity): void {
  if (!unit) return;
  const before = line.wordsBefore(unit.span.start);
  const isThing = ['count', 'health', 'custom', 'energy', undefined].includes(
    line.context.catalog.units.get(unit.choice.unitId)?.category,
  );
  const stays = !/\p{L}/u.test(line.rest.slice(end)) && isWeakName(before) && (isThing || before.length === 0);
  line.take('unit', unit.choice, ...(stays ? [] : [unit.span]));
}

/** In "Water in ml, 2 L a day" the tracker is in millilitres, and so is its goal. */
function preferAnnouncedUnit(line: Line): void {
  const { goal, unit } = line.understood;
  const announced = findAnnouncedUnit(line);
  if (!goal || !unit || !announced) return;
  const units = unitsWith(line.context.catalog, announced.unit.newUnit);
  const conversion = units.conversion(unit.unitId, announced.unit.unitId);
  if (!conversion) return;
  const { unitId, ...inAnnounced } = mapGoal({ ...goal, unitId: null }, ({ value }) => ({
    value: withoutNoise(converted(value, conversion)),
    unitId: null,
  }));
  line.take('unit', announced.unit, announced.span);
  line.take('goal', inAnnounced);
}

/** Whether an amount with no "at least" or "at most" is a limit: of what people cut down on, or of money spent. */
export function isCurbed(line: Line, unit?: UnitChoice): boolean {
  const { catalog } = line.context;
  const { traits, metrics } = line.guess();
  if (CURBING.test(line.rest)) return true;
  if (traits.has('wanted') || traits.has('dose') || GOING_WITHOUT.test(line.rest)) return false;
  const isMoney = (choice: UnitChoice): boolean => categoryOf(choice, catalog) === 'money';
  return traits.has('curbed') || (!!unit && isMoney(unit) && metrics.some((metric) => isMoney(metric.unit)));
}

/** Of something that people cut down on, less than the range is no failure. */
const rangeGoal = (
  { min, max }: { min: number; max: number },
  per: Goal['per'],
  curbed: boolean,
): Understood['goal'] =>
  curbed ? { value: max, direction: 'atMost', per } : { value: min, upTo: max, direction: 'between', per };

/** Whether its unit is one of measure, as "mg" is and "pills" is not. */
export const isMeasured = ({ context }: Line, { unit }: Quantity): boolean =>
  Boolean(context.catalog.units.get(unit?.choice.unitId ?? null)?.symbol);

/** "5 km 3 times": an amount, and how often it is meant. */
function findRepeated(line: Line, end: number, language: Language): [amount: Quantity, repeats: Quantity] | null {
  const found = line.find(REPEATS, end);
  if (!found) return null;
  const amount = findQuantity(line, found.start, language);
  const repeats = amount?.unit && findQuantity(line, end, language, found.start);
  return repeats ? [amount, { ...repeats, number: found }] : null;
}

/** "8 cups a day", "20 km por semana", "under $50 a week", "twice daily". With no period it is a daily goal. */
export function readGoal(line: Line): void {
  const ending = line.find(ENDING);
  const endingWords = ending ? line.rest.slice(ending.start, ending.end) : '';
  const language = ending ? (SPANISH.test(endingWords) ? 'es' : 'en') : line.context.locale.language;
  const end = ending?.start ?? line.rest.length;
  const [quantity, repeats] = findRepeated(line, end, language) ?? [findQuantity(line, end, language)];
  if (!quantity || /\?/.test(line.rest.slice(quantity.end))) return;

  const start = Math.min(quantity.number.start, quantity.unit?.span.start ?? Infinity);
  const bound = line.find(BOUND, start);
  if (!ending && (!bound || LABELLED.has(line.wordsBefore(bound.start).at(-1) ?? ''))) return;
  const lowerEnd = line.find(LOWER_END, start);
  const upperEnd = UPPER_END.exec(line.rest.slice(quantity.number.start, quantity.number.end));
  const link = lowerEnd ?? line.find(upperEnd ? /\b(?:for|from|de) $/ : LINK, bound?.start ?? start);
  const boundWords = [bound, repeats?.number, ending]
    .map((span) => span && line.rest.slice(span.start, span.end))
    .join(' ');
  const atMost = CEILING.test(boundWords) || (!FLOOR.test(boundWords) && isCurbed(line, quantity.unit?.choice));
  const per = GOAL_PERIODS.find((_, index) => ending?.groups[index]) ?? 'day';
  const ends = [Number((lowerEnd?.groups[0] ?? upperEnd?.[1])?.replace(',', '.')), quantity.value];
  const [min, max] = lowerEnd ? ends : ends.reverse();
  // A fourth swim doesn't spoil "2 to 3 times a week".
  const isFloor = FLOOR.test(boundWords) || (!lowerEnd && !atMost && quantity.unit?.choice.unitId === TIMES.unitId);
  const { traits } = line.guess();
  // "Amlodipine 5 mg daily" is one pill, so one tap logs it.
  const isOneDose =
    traits.has('dose') && !traits.has('batched') && !atMost && !(min < max) && isMeasured(line, quantity);
  if (repeats || isOneDose) line.take('usual', quantity.value, quantity.number);
  line.take(
    'goal',
    min < max && !repeats && !isFloor
      ? rangeGoal({ min, max }, per, atMost && !lowerEnd)
      : { value: withoutNoise(quantity.value * (repeats?.value ?? 1)), direction: atMost ? 'atMost' : 'atLeast', per },
    ...[link, bound, (repeats ?? quantity).number, ending].filter((span) => span !== null),
  );
  takeUnit(line, quantity);
  preferAnnouncedUnit(line);
}

/** "Sleep 7-9 hours" is a daily goal. As limits it would refuse a night of 6. Scales start at 0 or 1. */
export function readRangeAsGoal(line: Line): void {
  const { range, unit: choice, goal } = line.understood;
  const unit = choice && unitsWith(line.context.catalog, choice.newUnit).get(choice.unitId);
  const isDaily = unit && unit.id !== 'point' && (DAILY.has(unit.category) || DAILY.has(unit.id));
  if (goal || !range || range.min <= 1 || !isDaily) return;
  line.take('goal', rangeGoal(range, 'day', isCurbed(line)));
  line.handOver('range', 'goal');
}
