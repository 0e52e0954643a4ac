import type { Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { decimalsFor, plainNumber } from '@/lib/numbers/format';
import { compareValues, withoutCancellation, withoutNoise } from '@/lib/numbers/precision';
import type { Amount } from '@/lib/records/fields';
import { isClockUnit } from '@/lib/units/format';
import { readAmount, type AmountContext } from '@/lib/units/read-amount';

import { amountInput } from './amount-input';

const isTidy = (value: number, { unit }: AmountContext): boolean =>
  isClockUnit(unit) || decimalsFor(value, 'typed') === decimalsFor(value, 'exact');

/** The tracker's step in the unit it was given in, or one of the tracker's unit. */
function stepAmount(tracker: Tracker, context: AmountContext): Amount {
  const { step, unitId } = tracker;
  return step && step.value > 0 && amountIn(context, step, unitId) !== null ? step : { value: 1, unitId };
}

/** The step in the tracker's unit. A step is a difference, so it only scales; 0.1 kg becomes a round 0.2 lb. */
export function stepSize(tracker: Tracker, context: AmountContext): number {
  const { value, unitId } = stepAmount(tracker, context);
  const size = value * (context.units.conversion(unitId, tracker.unitId)?.scale ?? 1);
  return unitId === tracker.unitId || isTidy(size, context) ? size : Number(size.toPrecision(1));
}

/** The input after some steps up or down, or null at the end of the range. A blank steps from `origin`. */
export function stepped(
  tracker: Tracker,
  input: string,
  steps: number,
  context: AmountContext,
  origin = 0,
): string | null {
  const reading = readAmount(input, context);
  const current = reading.status === 'read' ? reading.value : origin;
  const asTyped = reading.status === 'read' && reading.amount.unitId === tracker.unitId;
  const from = asTyped || isTidy(current, context) ? current : Number(plainNumber(current, 'typed'));

  const goesBelowZero = from < 0 || context.unit?.category === 'temperature';
  const min = amountIn(context, tracker.min, tracker.unitId) ?? (goesBelowZero ? -Infinity : 0);
  const max = amountIn(context, tracker.max, tracker.unitId) ?? Infinity;
  const sum = from + steps * stepSize(tracker, context);
  // Sixtieths are repeating decimals, so clock units are multiplied by 60 before rounding.
  const moved = isClockUnit(context.unit)
    ? withoutCancellation(sum * 60, from * 60) / 60
    : withoutCancellation(sum, Math.abs(from));
  const value = Math.min(max, Math.max(min, moved));
  if (reading.status === 'read' && compareValues(value, from) * steps <= 0) return null;
  return amountInput({ value, unitId: tracker.unitId }, context);
}

/** A tally pad's keys: 1, 2, 5 and 10 steps, or 1 to 4 of a measure such as 250 ml. */
export function tallyKeys(tracker: Tracker, context: AmountContext): Amount[] {
  const { value, unitId } = stepAmount(tracker, context);
  const multiples = Number.isInteger(withoutNoise(Math.log10(value))) ? [1, 2, 5, 10] : [1, 2, 3, 4];
  return multiples.map((times) => ({ value: value * times, unitId }));
}

/** The input after a key is tapped, in the key's unit, or null where it passes the max. */
export function tallied(tracker: Tracker, input: string, key: Amount, context: AmountContext): string | null {
  const reading = readAmount(input, context);
  const sofar = reading.status === 'read' ? reading.amount : { value: 0, unitId: key.unitId };
  const inKeyUnit = amountIn(context, sofar, key.unitId) ?? 0;
  const total = { value: inKeyUnit + key.value, unitId: key.unitId };
  if (compareValues(total.value, amountIn(context, tracker.max, key.unitId) ?? total.value) > 0) return null;
  // If mixed units don't add up to a round number, keep them as a sum, such as "1 cup + 250 ml".
  const addsUp = sofar.unitId === key.unitId || isTidy(inKeyUnit, context);
  return addsUp ? amountInput(total, context) : `${input.trim()} + ${amountInput(key, context)}`;
}
