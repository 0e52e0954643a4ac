import { loadLastWritten, loadLoggedUnits } from '@/db/repos/unit-history';
import type { Transaction } from '@/db/transaction';
import type { Catalog, Tracker } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import { idsOf } from '@/lib/collections';
import { referenceTo, unitReadBy } from '@/lib/formulas/references';
import { rescaleFormula, type Rescaling } from '@/lib/formulas/rescale';
import { MOST_TOKENS, storedTokens, type Reference } from '@/lib/formulas/stored';
import { hasFormula } from '@/lib/kinds';
import type { Amount } from '@/lib/records/fields';
import { Problem } from '@/lib/text/problem';
import { shownSetting } from '@/lib/units/change';
import { relabelledUnits, type RelabelledUnit } from '@/lib/units/relabel';
import { SAME } from '@/lib/units/table';

import { livingTracker } from './entries';

/** Changes the amounts that automations log to a tracker. */
export async function changeRuleAmounts(
  tx: Transaction,
  { memberIds }: Tracker,
  change: (amount: Amount) => Amount,
): Promise<void> {
  const rules = [...tx.catalog.records.automation.values()].filter((rule) => memberIds.includes(rule.targetTrackerId));
  await tx.updateMany('automation', idsOf(rules), ({ amount }) => ({ amount: amount && change(amount) }));
}

async function relabelEntries(
  tx: Transaction,
  tracker: Tracker,
  toUnitId: string | null,
  others: RelabelledUnit[],
): Promise<void> {
  const { memberIds: trackerIds, unitId: fromUnitId } = tracker;
  const lastWritten = await loadLastWritten(tx, trackerIds);
  if (lastWritten === null) return;
  // The cutoff must be later than every entry and relabel so far, even those from a device with a fast clock.
  const before = Math.max(tx.now, lastWritten, ...tx.catalog.relabels.map((relabel) => relabel.before)) + 1;
  const { id } = await tx.create('relabel', { trackerIds, fromUnitId, toUnitId, before, others });
  await tx.update('tracker', tracker.id, { relabelIds: [...(tracker.relabelIds ?? []), id] });
}

async function changeReferences(
  tx: Transaction,
  { memberIds }: Tracker,
  rescale: (reference: Reference) => Rescaling | undefined,
): Promise<void> {
  const calculated = [...tx.catalog.records.tracker.values()].filter(hasFormula);
  await tx.updateMany('tracker', idsOf(calculated), ({ formula }) => {
    if (formula === null) return {};
    const changed = rescaleFormula(formula, (one) => (memberIds.includes(one.trackerId) ? rescale(one) : undefined));
    if (changed !== formula && storedTokens(changed).length === 0)
      throw new Problem('formulas.problem.tooLong', { most: MOST_TOKENS });
    return { formula: changed };
  });
}

/** Values carry their units, so all that Convert has to move is a formula that had no usable unit to remember. */
export function followConversion(tx: Transaction, before: Catalog, was: Tracker): Promise<void> {
  const tracker = livingTracker(tx, was.id);
  return changeReferences(tx, was, (reference) => {
    const readIn = unitReadBy(before, reference, was);
    if (hasFormula(was) || unitReadBy(tx.catalog, reference, tracker) === readIn) return undefined;
    return { reference: referenceTo(tx.catalog, tracker, readIn), conversion: SAME };
  });
}

/** Once a tracker has its new unit, makes its entries, automations and formulas keep the numbers they had in `before`. */
export async function keepNumbers(tx: Transaction, before: Catalog, was: Tracker): Promise<void> {
  // A formula's unit is only a label.
  if (hasFormula(was)) return;
  const { unitId } = livingTracker(tx, was.id);
  const logged = await loadLoggedUnits(tx, was.memberIds);
  const others = relabelledUnits(tx.catalog, was, logged, unitId);
  await relabelEntries(tx, was, unitId, others);
  await changeRuleAmounts(tx, was, (amount) =>
    amount.unitId === was.unitId || others.some((other) => other.unitId === amount.unitId)
      ? { value: shownSetting(before.units, amount, 'defaultValue', was.unitId), unitId }
      : amount,
  );
  // Most formulas follow the relabel. One that still read a former unit has that conversion written into it.
  await changeReferences(tx, was, (reference) => {
    const readIn = unitReadBy(before, reference, was);
    if (readIn === was.unitId && meantUnitId(tx.catalog, reference) === unitId) return undefined;
    return {
      reference: referenceTo(tx.catalog, was, unitId),
      conversion: before.units.conversion(was.unitId, readIn)!,
    };
  });
}
