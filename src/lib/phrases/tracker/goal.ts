import { amountIn } from '@/lib/catalog/values';
import { withoutNoise } from '@/lib/precision';
import { GOAL_PERIODS } from '@/lib/records/trackers';
import { unitsWith } from '@/lib/units/custom';

import { closing, OPENING, type Line } from './line';
import { findQuantity, type Quantity } from './quantity';
import { measureWordLanguage } from './unit-words';
import { findAnnouncedUnit, isWeakName } from './units';
import {
  AT_LEAST,
  AT_LEAST_AFTER,
  AT_MOST,
  AT_MOST_AFTER,
  CURBED,
  FUNCTION_WORDS,
  GOAL_WORDS,
  GOING_WITHOUT,
  LABELLED,
  PERIODS,
} from './words';

const BOUND_AFTER = `(?:${AT_MOST_AFTER}|${AT_LEAST_AFTER})`;
const PERIOD = GOAL_PERIODS.map((period) => `(${PERIODS[period]})`).join('|');
const ENDING = closing(`(?:${BOUND_AFTER} )?(?:${PERIOD})(?:,? ${BOUND_AFTER})?|${BOUND_AFTER}`, '(?:(?<= )|(?=/))');
// At the very start, "Budget" is the name and not a bound.
const BOUND = new RegExp(
  `${OPENING}(?!^(?:budget|presupuesto))(?:(?:${AT_MOST}|${AT_LEAST}|${GOAL_WORDS})(?: of| de|:)? ?)+$`,
  'u',
);
const LINK = /\b(?:for|durante|to) $/;
const CEILING = new RegExp(`(?:^| )(?<!al |lo )(?:${AT_MOST}|${AT_MOST_AFTER})`);
const FLOOR_AFTER = new RegExp(AT_LEAST_AFTER);
const SPANISH = /\b(?:dias?|noche|diari|semana|mes|mensual|meta|objetivo|m..imo|menos|mas)/;

/** "Eat 3 apples a day" is named "Eat apples", and "10000 steps a day" is named "Steps". */
function takeUnit(line: Line, { unit, end }: Quantity): void {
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
  const value = amountIn({ units }, { value: goal.value, unitId: unit.unitId }, announced.unit.unitId);
  if (value === null) return;
  line.take('unit', announced.unit, announced.span);
  line.take('goal', { ...goal, value: withoutNoise(value) });
}

/** "8 cups a day", "20 km por semana", "under $50 a week", "twice daily". With no period it is a daily goal. */
export function readGoal(line: Line): void {
  const ending = line.find(ENDING);
  const endingWords = ending ? line.rest.slice(ending.start, ending.end) : '';
  const language = ending ? (SPANISH.test(endingWords) ? 'es' : 'en') : line.context.locale.language;
  const quantity = findQuantity(line, ending?.start ?? line.rest.length, language);
  if (!quantity || /\?/.test(line.rest.slice(quantity.end))) return;

  const start = Math.min(quantity.number.start, quantity.unit?.span.start ?? Infinity);
  const bound = line.find(BOUND, start);
  if (!ending && (!bound || LABELLED.has(line.wordsBefore(bound.start).at(-1) ?? ''))) return;
  const link = line.find(LINK, bound?.start ?? start);
  const atMost = CEILING.test(`${bound ? line.rest.slice(bound.start, bound.end) : ''} ${endingWords}`);
  const per = GOAL_PERIODS.find((_, index) => ending?.groups[index]) ?? 'day';
  const curbed = !bound && !FLOOR_AFTER.test(endingWords) && CURBED.test(line.rest) && !GOING_WITHOUT.test(line.rest);
  line.take(
    'goal',
    { value: quantity.value, direction: atMost || curbed ? 'atMost' : 'atLeast', per },
    ...[link, bound, quantity.number, ending].filter((span) => span !== null),
  );
  takeUnit(line, quantity);
  preferAnnouncedUnit(line);
}

/** "Aspirin 100 mg": an amount with no period is the usual one. "Couch to 5 km" and "Top 10 movies" are names. */
export function readUsualAmount(line: Line): void {
  const quantity = findQuantity(line, line.rest.length, line.context.locale.language);
  if (!quantity?.unit || /[\p{L}\p{N}]/u.test(line.rest.slice(quantity.end))) return;
  const { choice, span } = quantity.unit;
  const before = line.wordsBefore(Math.min(quantity.number.start, span.start));
  const dangles = FUNCTION_WORDS.has(before.at(-1) ?? 'the') && !LABELLED.has(before.at(-2) ?? '');
  const isFigure = /^[\d½¼¾.,/ k]+$/.test(line.rest.slice(quantity.number.start, quantity.number.end));
  const { newUnit } = choice;
  if (dangles || !isFigure || (newUnit && !newUnit.size && !measureWordLanguage(newUnit.plural))) return;
  line.take('usual', quantity.value, quantity.number);
  line.take('unit', choice, span);
}
