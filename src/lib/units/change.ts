import type { Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import type { Amount } from '@/lib/records/fields';
import type { AmountField } from '@/lib/records/trackers';

import type { UnitTable } from './types';

/** What a new unit means for a tracker's history: 72 kg reads 158.7 lb, or the label was wrong and it reads 72 lb. */
export type UnitChange = 'convert' | 'keep';

type Amounts = Pick<Tracker, AmountField>;

function mapAmounts(amounts: Amounts, change: (amount: Amount, field: AmountField) => Amount): Amounts {
  const { min, max, step, defaultValue, goal } = amounts;
  return {
    min: min && change(min, 'min'),
    max: max && change(max, 'max'),
    step: step && change(step, 'step'),
    defaultValue: defaultValue && change(defaultValue, 'defaultValue'),
    goal: goal && { ...goal, ...change(goal, 'goal') },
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

/** How a setting converts. A step is a difference, so the offset between two temperature scales plays no part. */
export function unitsFor(field: AmountField, units: UnitTable): UnitTable {
  if (field !== 'step') return units;
  return {
    ...units,
    conversion(fromId, toId) {
      const conversion = units.conversion(fromId, toId);
      return conversion && { ...conversion, offset: 0 };
    },
  };
}

/** One of a tracker's amounts in a unit, or its bare number where it doesn't convert. */
export function settingIn(units: UnitTable, amount: Amount, field: AmountField, unitId: string | null): number {
  return amountIn({ units: unitsFor(field, units) }, amount, unitId) ?? amount.value;
}

/** Min, max, step, default and goal once the tracker is in `unitId`. Converting leaves them in the units they carry. */
export function amountsAfter(
  units: UnitTable,
  tracker: Amounts & Pick<Tracker, 'unitId'>,
  unitId: string | null,
  change: UnitChange,
): Amounts {
  const keep = change === 'keep' || !units.conversion(tracker.unitId, unitId);
  return mapAmounts(tracker, (amount, field) =>
    keep ? { value: settingIn(units, amount, field, tracker.unitId), unitId } : amount,
  );
}
