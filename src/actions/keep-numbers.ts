import { loadLastWritten, loadLoggedUnits } from '@/db/repos/unit-history';
import type { Transaction } from '@/db/transaction';
import type { Catalog, Tracker } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import { referenceTo, unitReadBy } from '@/lib/formulas/references';
import { rescaleFormula, type Rescaling } from '@/lib/formulas/rescale';
import { MOST_TOKENS, storedTokens, type Reference } from '@/lib/formulas/stored';
import { hasFormula } from '@/lib/kinds';
import type { Amount } from '@/lib/records/fields';
import { idsOf } from '@/lib/records/version';
import { Problem } from '@/lib/text/problem';
import { shownSetting } from '@/lib/units/change';
import { relabelledUnits, type RelabelledUnit } from '@/lib/units/relabel';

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

/** Most formulas follow the relabel. One that still read a unit from before a conversion has that conversion written in. */
async function keepFormulaResults(tx: Transaction, before: Catalog, was: Tracker): Promise<void> {
  const { catalog } = tx;
  const tracker = livingTracker(tx, was.id);
  const rescale = (reference: Reference): Rescaling | undefined => {
    if (!was.memberIds.includes(reference.trackerId)) return undefined;
    const readIn = unitReadBy(before, reference, was);
    if (readIn === was.unitId && meantUnitId(catalog, reference) === tracker.unitId) return undefined;
    return { reference: referenceTo(catalog, tracker), conversion: before.units.conversion(was.unitId, readIn)! };
  };
  const calculated = [...catalog.records.tracker.values()].filter(hasFormula);
  await tx.updateMany('tracker', idsOf(calculated), ({ formula }) => {
    const rescaled = formula && rescaleFormula(formula, rescale);
    if (rescaled !== formula && storedTokens(rescaled).length === 0)
      throw new Problem('formulas.problem.tooLong', { most: MOST_TOKENS });
    return { formula: rescaled };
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
  await keepFormulaResults(tx, before, was);
}
