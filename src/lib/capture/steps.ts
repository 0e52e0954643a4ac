import type { Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { decimalsFor, shownNumber } from '@/lib/numbers/format';
import { compareValues, withoutCancellation } from '@/lib/numbers/precision';
import type { Amount } from '@/lib/records/fields';
import { isClockUnit } from '@/lib/units/format';
import { readAmount, type AmountContext } from '@/lib/units/read-amount';
import { isFormerUnit, isPowerOfTen, limitsOf, shownLimits, stepIn } from '@/lib/units/shown';

import { amountInput } from './amount-input';

const isTidy = (value: number, { unit }: AmountContext): boolean =>
  isClockUnit(unit) || decimalsFor(value, 'typed') === decimalsFor(value, 'exact');

/** The step in the tracker's unit. */
export const stepSize = ({ step, unitId }: Tracker, { units }: AmountContext): number =>
  (step && stepIn(units, step, unitId)) ?? 1;

/** What a tally pad counts in. A step that was typed in another unit, like 250 ml among cups, keeps it. */
function keyStep(tracker: Tracker, context: AmountContext): Amount {
  const { step, unitId } = tracker;
  const isOwn = step && stepIn(context.units, step, unitId) !== null && !isFormerUnit(tracker, step.unitId);
  return isOwn ? step : { value: stepSize(tracker, context), unitId };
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
  const from = asTyped || isTidy(current, context) ? current : shownNumber(current);

  const goesBelowZero = from < 0 || context.unit?.category === 'temperature';
  const limits = shownLimits(context.units, tracker);
  const [min, max] = [limits.min ?? (goesBelowZero ? -Infinity : 0), limits.max ?? Infinity];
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
  const { value, unitId } = keyStep(tracker, context);
  const multiples = isPowerOfTen(value) ? [1, 2, 5, 10] : [1, 2, 3, 4];
  return multiples.map((times) => ({ value: value * times, unitId }));
}

/** The input after a key is tapped, in the key's unit, or null where it passes the max. */
export function tallied(tracker: Tracker, input: string, key: Amount, context: AmountContext): string | null {
  const reading = readAmount(input, context);
  const sofar = reading.status === 'read' ? reading.amount : { value: 0, unitId: key.unitId };
  const inKeyUnit = amountIn(context, sofar, key.unitId) ?? 0;
  const total = { value: inKeyUnit + key.value, unitId: key.unitId };
  const { max } = limitsOf(context.units, tracker);
  if (max !== null && compareValues(amountIn(context, total, tracker.unitId) ?? max, max) > 0) return null;
  // If mixed units don't add up to a round number, keep them as a sum, such as "1 cup + 250 ml".
  const addsUp = sofar.unitId === key.unitId || isTidy(inKeyUnit, context);
  return addsUp ? amountInput(total, context) : `${input.trim()} + ${amountInput(key, context)}`;
}
