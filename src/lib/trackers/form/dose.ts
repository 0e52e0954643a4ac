import type { Tracker } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { goalOf, isLimit, periodOf } from '@/lib/goals';
import { takesAmounts } from '@/lib/kinds';
import { editableNumber } from '@/lib/numbers/format';
import { withoutNoise } from '@/lib/numbers/precision';
import type { FormatContext } from '@/lib/text/format-context';
import { readAmount } from '@/lib/units/read-amount';

import type { ByHand } from './values';

/** A medicine's default value is its dose. */
export const hasDose = (tracker: Pick<Tracker, 'kind' | 'icon' | 'meter'>): boolean =>
  takesAmounts(tracker) && tracker.icon === 'medkit' && !tracker.meter;

/** A goal of so many doses follows the dose. Otherwise one pill of double the strength would finish the day. */
export function withGoalOfDose(saved: Tracker, changes: ByHand, { catalog, locale }: FormatContext): ByHand {
  const goal = goalOf(catalog, saved);
  const dose = amountIn(catalog, saved.defaultValue, saved.unitId);
  if (changes.defaultValue === undefined || !hasDose(saved) || !dose || !goal) return changes;
  const doses = withoutNoise(goal.value / dose);
  const isInDoses = Number.isInteger(doses) && periodOf(goal) && !isLimit(goal) && goal.upTo === undefined;
  const typed = readAmount(changes.defaultValue, {
    units: catalog.units,
    locale,
    unit: catalog.units.get(saved.unitId),
  });
  const next = typed.status === 'read' && amountIn(catalog, typed.amount, saved.unitId);
  return isInDoses && next ? { ...changes, goal: editableNumber(withoutNoise(next * doses), locale) } : changes;
}
