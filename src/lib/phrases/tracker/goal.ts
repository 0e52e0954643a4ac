import { converted } from '@/lib/catalog/values';
import { mapGoal } from '@/lib/goals/amounts';
import { withoutNoise } from '@/lib/numbers/precision';
import type { Goal } from '@/lib/records';
import type { Language } from '@/lib/text/locale';
import { TIMES } from '@/lib/topics/metrics';
import { unitsWith } from '@/lib/units/custom';

import { impliesLimit } from './limit';
import { closing, OPENING, type Line, type Span, type Understood } from './line';
import { findQuantity, isMeasured, startOf, type Quantity } from './quantity';
import { findAnnouncedUnit, takeUnitOf } from './units';
import {
  ANY_PERIOD,
  AT_LEAST,
  AT_LEAST_AFTER,
  AT_MOST,
  AT_MOST_AFTER,
  BEFORE_AMOUNT,
  BEFORE_PERIOD,
  GOAL_WORDS,
  periodMatched,
  SPELT_NUMBER,
  TIMES_WORDS,
} from './words';

const BOUND_AFTER = `(?:${AT_MOST_AFTER}|${AT_LEAST_AFTER})`;
const ENDING = closing(`(?:${BOUND_AFTER} )?(?:${ANY_PERIOD})(?:,? ${BOUND_AFTER})?|${BOUND_AFTER}`, BEFORE_PERIOD);
// At the very start, "Budget" is the name and not a bound.
const BOUND = new RegExp(
  `${OPENING}(?!^(?:budget|presupuesto))(?:(?:${AT_MOST}|${AT_LEAST}|${GOAL_WORDS})(?: of| de|:)? ?)+$`,
  'u',
);
const CEILING = new RegExp(`(?:^| )(?<!al |lo )(?:${AT_MOST}|${AT_MOST_AFTER})`);
const FLOOR = new RegExp(`${AT_LEAST}|${AT_LEAST_AFTER}`);
const COUNT = String.raw`(?:\d+ ?|(?:${SPELT_NUMBER}) )`;
const REPEATS = closing(
  `(?:(?:${AT_MOST}|${AT_LEAST}) )?(?:${COUNT}(?:times|veces|vez|x)|${[...TIMES_WORDS.keys()].join('|')})`,
);
const LOWER_END = /\b(?:between|entre) (\d+(?:[.,]\d)?) (?:and|y) $/;
const BEFORE_ENDS = /\b(?:for|from|de) $/;
const UPPER_END = /\d(?: ?[-–] ?| to | a )(\d+)$/;
/** The categories and units that people aim at a day's worth of. */
const AIMED_AT_DAILY = new Set('count custom volume energy h min km mi g'.split(' '));
const SPANISH = /\b(?:dias?|ano|anual|noche|diari|semana|mes|mensual|meta|objetivo|m..imo|menos|mas)/;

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

/** Of something that people cut down on, less than the range is no failure. */
const rangeGoal = (
  { min, max }: { min: number; max: number },
  per: Goal['per'],
  isLimit: boolean,
): Understood['goal'] =>
  isLimit ? { value: max, direction: 'atMost', per } : { value: min, upTo: max, direction: 'between', per };

/** "5 km 3 times": an amount, and how often it is meant. */
function findRepeated(line: Line, end: number, language: Language): [amount: Quantity, repeats: Quantity] | null {
  const found = line.find(REPEATS, end);
  if (!found) return null;
  const amount = findQuantity(line, found.start, language);
  const repeats = amount?.unit && findQuantity(line, end, language, found.start);
  return repeats ? [amount, { ...repeats, number: found }] : null;
}

interface Ends {
  min: number;
  max: number;
  /** The words "between 6 and", where it is said that way. */
  between: Span | null;
}

/** "between 6 and 8 glasses", "7-9 hours". */
function findEnds(line: Line, quantity: Quantity): Ends | null {
  const between = line.find(LOWER_END, startOf(quantity));
  if (between) return { min: Number(between.groups[0]!.replace(',', '.')), max: quantity.value, between };
  const [, upper] = UPPER_END.exec(line.wordsOf(quantity.number)) ?? [];
  return upper ? { min: quantity.value, max: Number(upper), between: null } : null;
}

/** "8 cups a day", "20 km por semana", "under $50 a week", "twice daily". With no period it is a daily goal. */
export function readGoal(line: Line): void {
  const ending = line.find(ENDING);
  const language = ending ? (SPANISH.test(line.wordsOf(ending)) ? 'es' : 'en') : line.context.locale.language;
  const end = ending?.start ?? line.rest.length;
  const [quantity, repeats] = findRepeated(line, end, language) ?? [findQuantity(line, end, language)];
  if (!quantity || /\?/.test(line.rest.slice(quantity.end))) return;
  const bound = line.find(BOUND, startOf(quantity));
  if (!ending && (!bound || line.isLabelAt(bound.start))) return;

  const boundWords = [bound, repeats?.number, ending].map((span) => span && line.wordsOf(span)).join(' ');
  const saysAtLeast = FLOOR.test(boundWords);
  const atMost = CEILING.test(boundWords) || (!saysAtLeast && impliesLimit(line, quantity.unit?.choice));
  const per = periodMatched(ending?.groups ?? []);
  const ends = findEnds(line, quantity);
  const hasEnds = ends !== null && ends.min < ends.max;
  // A fourth swim doesn't spoil "2 to 3 times a week".
  const isOpenEnded = saysAtLeast || (!ends?.between && !atMost && quantity.unit?.choice.unitId === TIMES.unitId);
  const goal: Understood['goal'] =
    hasEnds && !repeats && !isOpenEnded
      ? rangeGoal(ends, per, atMost && !ends.between)
      : { value: withoutNoise(quantity.value * (repeats?.value ?? 1)), direction: atMost ? 'atMost' : 'atLeast', per };

  const link = ends?.between ?? line.find(ends ? BEFORE_ENDS : BEFORE_AMOUNT, bound?.start ?? startOf(quantity));
  const { traits } = line.guess();
  // "Amlodipine 5 mg daily" is one pill, so one tap logs it.
  const isOneDose = traits.has('dose') && !traits.has('batched') && !atMost && !hasEnds && isMeasured(line, quantity);
  if (repeats || isOneDose) line.take('usual', quantity.value, quantity.number);
  line.take('goal', goal, ...[link, bound, (repeats ?? quantity).number, ending].filter((span) => span !== null));
  takeUnitOf(line, quantity);
  preferAnnouncedUnit(line);
}

/** "Sleep 7-9 hours" is a daily goal. As limits it would refuse a night of 6. Scales start at 0 or 1. */
export function readRangeAsGoal(line: Line): void {
  const { range, unit: choice, goal } = line.understood;
  const unit = choice && unitsWith(line.context.catalog, choice.newUnit).get(choice.unitId);
  const isDaily = unit && unit.id !== 'point' && (AIMED_AT_DAILY.has(unit.category) || AIMED_AT_DAILY.has(unit.id));
  if (goal || !range || range.min <= 1 || !isDaily) return;
  line.take('goal', rangeGoal(range, 'day', impliesLimit(line)));
  line.reassign('range', 'goal');
}
