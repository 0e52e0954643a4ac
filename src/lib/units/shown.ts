import { least } from 'd3-array';

import type { Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { shownNumber } from '@/lib/numbers/format';
import { compareValues, withoutNoise } from '@/lib/numbers/precision';
import type { Amount } from '@/lib/records/fields';
import { AMOUNT_FIELDS, type AmountField } from '@/lib/records/trackers';

import { isClockUnit, shownAmount } from './format';
import type { UnitTable } from './types';

// A tracker's settings stay in the units they were given in, so that converting back and forth loses nothing. These are
// the numbers that the user sees and works with in the tracker's present unit.

export type MeasuredTracker = Pick<Tracker, AmountField | 'unitId' | 'formerUnitIds'>;

export const settingUnitIds = (tracker: Pick<Tracker, AmountField>): string[] =>
  AMOUNT_FIELDS.flatMap((field) => tracker[field]?.unitId ?? []);

/** The units that a tracker was converted from. Version 1.0 kept no list, but left all of the settings in the old unit. */
export function formerUnitIdsOf(tracker: MeasuredTracker): string[] {
  if (tracker.formerUnitIds) return tracker.formerUnitIds;
  const unitIds = settingUnitIds(tracker);
  return unitIds.length > 1 && unitIds.every((id) => id !== tracker.unitId) ? [...new Set(unitIds)] : [];
}

/** An amount in a former unit is a leftover. One in any other unit was typed that way, like "250 ml" among cups. */
export const isFormerUnit = (tracker: MeasuredTracker, unitId: string | null): boolean =>
  unitId !== null && unitId !== tracker.unitId && formerUnitIdsOf(tracker).includes(unitId);

/** An amount as the app shows it in a unit: rounded only if it had to be converted. */
function shownIn(units: UnitTable, amount: Amount | null, unitId: string | null): number | null {
  const value = amountIn({ units }, amount, unitId);
  return value === null || value === amount?.value ? value : shownAmount(value, units.get(unitId));
}

/** The amount that a control opens on: 72 kg is 158.7 lb once the tracker has been converted. */
export function inPresentUnit(units: UnitTable, tracker: MeasuredTracker, amount: Amount): Amount {
  const value = isFormerUnit(tracker, amount.unitId) ? shownIn(units, amount, tracker.unitId) : null;
  return value === null ? amount : { value, unitId: tracker.unitId };
}

/** A limit in a unit: exactly, and as each number that it is shown as. None where it doesn't convert. */
function numbersFor(units: UnitTable, amount: Amount | null, unitId: string | null): number[] {
  const value = amountIn({ units }, amount, unitId);
  if (value === null) return [];
  if (value === amount?.value) return [value];
  // The editor's field has 1.67 hours where a sentence has 1 h 40 min.
  return [value, shownNumber(value), shownAmount(value, units.get(unitId))];
}

export interface Limits {
  min: number | null;
  max: number | null;
}

/** The range that a tracker accepts, in its unit. A maximum of 150 kg shows as 330.7 lb, so it takes both. */
export function limitsOf(units: UnitTable, tracker: Pick<Tracker, 'min' | 'max' | 'unitId'>): Limits {
  const [lows, highs] = [tracker.min, tracker.max].map((limit) => numbersFor(units, limit, tracker.unitId));
  return { min: lows.length > 0 ? Math.min(...lows) : null, max: highs.length > 0 ? Math.max(...highs) : null };
}

/** The range as it is shown, which is where stepping stops. */
export const shownLimits = (
  units: UnitTable,
  { min, max, unitId }: Pick<Tracker, 'min' | 'max' | 'unitId'>,
): Limits => ({
  min: shownIn(units, min, unitId),
  max: shownIn(units, max, unitId),
});

const ROUND_STEPS = [1, 2, 2.5, 5, 10];

export const isPowerOfTen = (value: number): boolean => Number.isInteger(withoutNoise(Math.log10(value)));

/**
 * A step in another unit, or null where it doesn't convert. It is a difference, so it only scales. One that comes out
 * even stays exact, as a cup is 8 fl oz, and any other is rounded: 0.1 kg is 0.2 lb and a cup is 250 ml.
 */
export function stepIn(units: UnitTable, step: Amount, unitId: string | null): number | null {
  const scale = units.conversion(step.unitId, unitId)?.scale;
  if (scale === undefined || step.value <= 0) return null;
  const [size, unit] = [step.value * scale, units.get(unitId)];
  const isEven =
    isPowerOfTen(scale) ||
    Number.isInteger(withoutNoise(unit && isClockUnit(unit) ? size * unit.scale : size)) ||
    (units.get(step.unitId)?.custom && compareValues(shownNumber(size), size) === 0);
  if (isEven) return size;
  const candidates = ROUND_STEPS.map((times) => withoutNoise(times * 10 ** Math.floor(Math.log10(size))));
  return least(candidates, (candidate) => Math.abs(Math.log(candidate / size)))!;
}
