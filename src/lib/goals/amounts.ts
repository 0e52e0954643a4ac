import type { Goal } from '@/lib/records';
import type { Amount } from '@/lib/records/fields';

/** A goal with each of its amounts changed. A relative one is a difference, so an offset between scales cancels out. */
export function mapGoal<Mapped extends Goal>(goal: Mapped, change: (amount: Amount) => Amount): Mapped {
  const changed = (value: number): Amount => change({ value, unitId: goal.unitId });
  const { value, unitId } = changed(goal.value);
  return {
    ...goal,
    unitId,
    value: goal.relative ? value - changed(0).value : value,
    ...(goal.upTo !== undefined && { upTo: changed(goal.upTo).value }),
  };
}
