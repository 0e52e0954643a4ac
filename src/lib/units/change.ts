import type { Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { mapGoal } from '@/lib/goals/amounts';
import { shownNumber } from '@/lib/numbers/format';
import type { Goal } from '@/lib/records';
import type { Amount } from '@/lib/records/fields';
import type { AmountField } from '@/lib/records/trackers';

import { formerUnitIdsOf, settingUnitIds, stepIn, type MeasuredTracker } from './shown';
import type { UnitTable } from './types';

/** What a new unit means for a tracker's history: 72 kg reads 158.7 lb, or the label was wrong and it reads 72 lb. */
export type UnitChange = 'convert' | 'keep';

type Amounts = Pick<Tracker, AmountField | 'pastPlans'>;

function mapAmounts(amounts: Amounts, change: (amount: Amount, field: AmountField) => Amount): Amounts {
  const { min, max, step, defaultValue, goal, pastPlans } = amounts;
  const changeGoal = (one: Goal | null): Goal | null => one && mapGoal(one, (amount) => change(amount, 'goal'));
  return {
    min: min && change(min, 'min'),
    max: max && change(max, 'max'),
    step: step && change(step, 'step'),
    defaultValue: defaultValue && change(defaultValue, 'defaultValue'),
    goal: changeGoal(goal),
    pastPlans: pastPlans && pastPlans.map((plan) => ({ ...plan, goal: changeGoal(plan.goal) })),
  };
}

/** An amount with the same number of the unit that replaces its own, if one does. */
export const inReplacement = (amount: Amount, replacements: ReadonlyMap<string | null, string>): Amount => ({
  ...amount,
  unitId: replacements.get(amount.unitId) ?? amount.unitId,
});

/** The tracker with each mention of a replaced unit naming its replacement. */
export function withUnitsReplaced(
  tracker: Amounts & Pick<Tracker, 'unitId'>,
  replacements: ReadonlyMap<string | null, string>,
): Amounts & Pick<Tracker, 'unitId'> {
  return {
    unitId: replacements.get(tracker.unitId) ?? tracker.unitId,
    ...mapAmounts(tracker, (amount) => inReplacement(amount, replacements)),
  };
}

/** A tracker's former units once it has been converted from its present one. */
export function unitsLeftBehind(tracker: MeasuredTracker): string[] {
  const unitIds = [...formerUnitIdsOf(tracker), ...settingUnitIds(tracker), tracker.unitId];
  return [...new Set(unitIds)].filter((id) => id !== null);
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
function settingIn(units: UnitTable, amount: Amount, field: AmountField, unitId: string | null): number {
  return (field === 'step' ? stepIn(units, amount, unitId) : amountIn({ units }, amount, unitId)) ?? amount.value;
}

/** The number that a setting's field holds in a unit, which is rounded only where it was converted. */
export function shownSetting(units: UnitTable, amount: Amount, field: AmountField, unitId: string | null): number {
  const value = settingIn(units, amount, field, unitId);
  return value === amount.value ? value : shownNumber(value);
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
    keep ? { value: shownSetting(units, amount, field, tracker.unitId), unitId } : amount,
  );
}
