// An amount with no period: a day's goal in "8 glasses of water", and the usual dose in "Aspirin 100 mg".

import { DAILY } from '@/lib/goals/schedule';
import { kindOf } from '@/lib/kinds';
import { categoryOf, isLevelUnit, isYesNo } from '@/lib/topics/metrics';
import { parseName } from '@/lib/topics/parse';
import type { UnitChoice } from '@/lib/units/custom';

import { impliesLimit } from './limit';
import type { Line } from './line';
import { findQuantity, isMeasured, metricBeforeFigures, startOf, type Quantity } from './quantity';
import { measureWordLanguage } from './unit-words';
import { takeUnitOf } from './units';
import { BEFORE_AMOUNT, FUNCTION_WORDS, LABELLED } from './words';

/** After a noun, less than this is one serving: "Water 250 ml". */
const DAYS_WORTH: Record<string, number | undefined> = {
  ml: 1000,
  l: 1,
  floz_us: 32,
  floz_uk: 32,
  cup: 4,
  cup_us: 4,
  glass: 4,
};
/** Nobody aims at a day's worth of these. */
const NEVER_DAILY = ['day', 'week', 'kg', 'lb', 'cm', 'mm', 'in', 'mcg', 'iu'];
/** A smaller number with no unit is more likely a label: "Bedroom 2". */
const LEAST_BARE_GOAL = 10;

/** "No phone 30 minutes before bed", "3 good things". */
const NO_GOAL = /^[\s¿]*(?:no|sin|\S+ (?:good )?(?:things|cosas))\b/;

const SAVING = /^\s*(?:save|earn|invest|ahorrar|ganar|invertir)\b/;

/** Whether the words before an amount lead up to it as part of a name: "Couch to 5 km", "Top 10 movies". */
function isInName(line: Line, quantity: Quantity): boolean {
  const [last = '', earlier = ''] = line.wordsBefore(startOf(quantity)).reverse();
  return last === 'top' || (FUNCTION_WORDS.has(last) && last !== 'for' && !LABELLED.has(earlier));
}

function isDaysWorth(line: Line, value: number, unit: UnitChoice | undefined): boolean {
  const { catalog } = line.context;
  const { traits, isAction } = line.guess();
  if (!unit) return value >= LEAST_BARE_GOAL && !traits.has('dose') && (traits.has('daily') || traits.has('batched'));
  if (traits.has('dose') || isLevelUnit(unit, catalog) || NEVER_DAILY.includes(unit.unitId ?? '')) return false;
  const category = categoryOf(unit, catalog);
  if (category === 'mass') return traits.has('daily');
  if (category === 'money') return line.find(SAVING) !== null;
  return isAction || line.find(/^ *\d/) !== null || value >= (DAYS_WORTH[unit.unitId ?? ''] ?? 0);
}

/** "5 fruit and veg" names what is counted, and no unit. */
function readCountOfThings(line: Line): void {
  const number = line.find(/^[2-9](?= \p{L}+ (?:and|&|y) \p{L}+ *$)/u);
  if (number && line.guess().traits.has('daily'))
    line.take(
      'goal',
      { value: Number(line.rest[0]), direction: impliesLimit(line) ? 'atMost' : 'atLeast', per: 'day' },
      number,
    );
}

/** "10k steps", "Drink 2 L of water", "Leer 20 páginas". "7 minute workout" is a name. */
export function readDailyAmount(line: Line): void {
  const { locale } = line.context;
  if (line.find(NO_GOAL) || kindOf(metricBeforeFigures(line)).circular) return;
  const quantity = findQuantity(line, line.rest.length, parseName(line.text, locale.language).language);
  if (!quantity) return readCountOfThings(line);
  if (quantity.value <= 0) return;
  const isObject = isInName(line, quantity);
  if (isObject && !(line.guess().isAction && quantity.unit?.choice.newUnit)) return;
  const { value, number, unit } = quantity;
  const written = line.rest.slice(number.start, quantity.end);
  const isAdjective = value > 1 && /^\S+[ -](?:second|minute|hour|mile|step|page|word|time)$/.test(written);
  const isRange = /\d ?(?:[-–]|to|a) ?\d/.test(written);
  const { traits } = line.guess();
  // "Call one friend" is a thing to do, with no amount to add up.
  const isOneThing = value === 1 && !isMeasured(line, quantity);
  if (isAdjective || isRange || isOneThing || !isDaysWorth(line, value, unit?.choice)) return;

  const isLimit = impliesLimit(line, unit?.choice);
  const link = !isObject && line.find(BEFORE_AMOUNT, startOf(quantity));
  // A run or a sitting is done in one go, so one tap logs all of it.
  const isOneGo = !traits.has('daily') && (isMeasured(line, quantity) || traits.has('batched'));
  if (!isLimit && isOneGo && line.wordsBefore(number.start).length > 0) line.take('usual', value);
  line.take(
    'goal',
    { value, direction: isLimit ? 'atMost' : 'atLeast', per: 'day' },
    ...(link ? [link, number] : [number]),
  );
  // "Apply to 3 jobs" is named "Apply to jobs".
  if (isObject) line.take('unit', unit?.choice);
  else takeUnitOf(line, quantity);
}

/** "Aspirin 100 mg", "Bus fare $2.75". */
export function readUsualAmount(line: Line): void {
  const quantity = findQuantity(line, line.rest.length, line.context.locale.language);
  if (!quantity?.unit || /[\p{L}\p{N}]/u.test(line.rest.slice(quantity.end))) return;
  const { choice, span } = quantity.unit;
  const isFigure = /^[\d½¼¾.,/ k]+$/.test(line.rest.slice(quantity.number.start, quantity.number.end));
  const { newUnit } = choice;
  if (isInName(line, quantity) || !isFigure || (newUnit && !newUnit.size && !measureWordLanguage(newUnit.plural)))
    return;
  line.take('usual', quantity.value, quantity.number);
  line.take('unit', choice, span);
  // A medicine that would be ticked off each day is as much due with its dose.
  const { traits, metrics } = line.guess(quantity.number.start);
  if (traits.has('dose') && isYesNo(metrics[0]) && !line.understood.schedule) line.take('schedule', DAILY);
}
