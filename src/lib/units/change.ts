import type { Tracker } from '@/lib/catalog';
import { withoutNoise } from '@/lib/precision';
import type { Amount } from '@/lib/records/fields';
import type { AmountField } from '@/lib/records/trackers';

import type { UnitTable } from './types';

/** What a new unit means for a tracker's history: 72 kg reads 158.7 lb, or the label was wrong and it reads 72 lb. */
export type UnitChange = 'convert' | 'keep';

type Amounts = Pick<Tracker, AmountField>;

export function mapAmounts(amounts: Amounts, change: (amount: Amount) => Amount): Amounts {
  const { min, max, step, defaultValue, goal } = amounts;
  return {
    min: min && change(min),
    max: max && change(max),
    step: step && change(step),
    defaultValue: defaultValue && change(defaultValue),
    goal: goal && { ...goal, ...change(goal) },
  };
}

/** The tracker with each mention of these units naming `unitId` instead. */
export function withUnitSwapped(
  tracker: Amounts & Pick<Tracker, 'unitId'>,
  oldIds: readonly (string | null)[],
  unitId: string,
): Amounts & Pick<Tracker, 'unitId'> {
  const swapped = (id: string | null): string | null => (oldIds.includes(id) ? unitId : id);
  return {
    unitId: swapped(tracker.unitId),
    ...mapAmounts(tracker, (amount) => ({ value: amount.value, unitId: swapped(amount.unitId) })),
  };
}

function roundStep(step: number): number {
  const power = 10 ** Math.floor(Math.log10(step));
  const distance = (round: number): number => Math.abs(Math.log(round / step));
  return withoutNoise([1, 2, 2.5, 5, 10].map((round) => round * power).sort((a, b) => distance(a) - distance(b))[0]);
}

/**
 * Min, max, step, default and goal once the tracker is in `unitId`. Converting leaves them in the units they carry,
 * apart from the step: nobody wants to dial by 0.2205 lb, so it becomes the nearest round one.
 */
export function amountsAfter(
  units: UnitTable,
  tracker: Amounts & Pick<Tracker, 'unitId'>,
  unitId: string | null,
  change: UnitChange,
): Amounts {
  const keep = change === 'keep' || !units.conversion(tracker.unitId, unitId);
  const amounts = mapAmounts(tracker, (amount) => {
    const { scale = 1, offset = 0 } = units.conversion(amount.unitId, tracker.unitId) ?? {};
    return keep ? { value: withoutNoise(amount.value * scale + offset), unitId } : amount;
  });
  if (!tracker.step) return amounts;
  // A step is a difference, so the offset between two temperature scales plays no part.
  const scale = units.conversion(tracker.step.unitId, keep ? tracker.unitId : unitId)?.scale ?? 1;
  const value = withoutNoise(tracker.step.value * scale);
  const exact = keep || scale === 1 || unitId === tracker.unitId;
  return { ...amounts, step: { value: exact ? value : roundStep(value), unitId } };
}
