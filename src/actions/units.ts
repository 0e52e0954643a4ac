import { dequal } from 'dequal';

import { loadLoggedUnits } from '@/db/repos/unit-history';
import type { Transaction } from '@/db/transaction';
import { isLocalOnly } from '@/lib/kinds';
import { Problem, refuseInvalid } from '@/lib/text/problem';
import { inReplacement, withUnitsReplaced } from '@/lib/units/change';
import {
  allSizesOf,
  cleanUnit,
  isResized,
  savedTwinOf,
  twinIdsOf,
  unitProblems,
  type UnitDraft,
} from '@/lib/units/custom';
import { formerUnitIdsOf, isFormerUnit } from '@/lib/units/shown';
import { twinKey } from '@/lib/units/table';
import { everyTracker, findUnconvertibleTracker, usageOf } from '@/lib/units/usage';

import { changeRuleAmounts } from './unit-change';

/** Whether a new size applies to what was already logged. */
export type Resize = 'always' | 'fromNow';

function refuseInvalidUnit(tx: Transaction, draft: UnitDraft, ownIds: readonly string[]): void {
  refuseInvalid(unitProblems(tx.catalog, draft, ownIds));
  const twin = savedTwinOf(tx.catalog, draft);
  if (twin && !ownIds.includes(twin.id))
    refuseInvalid({ plural: { key: 'common.name.taken', params: { name: twin.names.en.plural } } });
}

export async function createUnit(tx: Transaction, draft: UnitDraft): Promise<string> {
  refuseInvalidUnit(tx, draft, []);
  return (await tx.create('unit', cleanUnit(draft))).id;
}

/** The id of the custom unit of this name and size, which is made if there is none. */
export async function ensureUnit(tx: Transaction, draft: UnitDraft): Promise<string> {
  return savedTwinOf(tx.catalog, draft)?.id ?? createUnit(tx, draft);
}

/** Gives the unit a successor of the new size, and does the same for every unit measured in it: a tub stays 10 scoops. */
async function createSuccessors(
  tx: Transaction,
  id: string,
  draft: UnitDraft,
  successors = new Map<string | null, string>(),
): Promise<Map<string | null, string>> {
  const [oldIds, sizes] = [twinIdsOf(tx.catalog, id), allSizesOf(tx.catalog, id)];
  const dependents = tx.catalog.units.offered.filter(({ size }) => sizes.includes(size?.unitId ?? ''));
  const successor = await tx.create('unit', draft);
  if (!tx.catalog.units.conversion(id, successor.id)) refuseInvalid({ size: { key: 'units.problem.otherMeasure' } });
  await tx.updateMany('unit', oldIds, () => ({ replacedBy: successor.id }));
  for (const oldId of oldIds) successors.set(oldId, successor.id);
  for (const dependent of dependents) {
    // Units that were sized in each other on two devices would go round for ever.
    if (successors.has(dependent.id) || [...successors.values()].includes(dependent.id)) continue;
    const saved = cleanUnit(tx.catalog.records.unit.get(dependent.id)!);
    const size = saved.size && { ...saved.size, unitId: successor.id };
    await createSuccessors(tx, dependent.id, { ...saved, size }, successors);
  }
  return successors;
}

/** Old entries keep the old unit. Trackers move to the new one, where "2 scoops a day" is still 2 scoops. */
async function replaceUnit(tx: Transaction, id: string, draft: UnitDraft): Promise<void> {
  const successors = await createSuccessors(tx, id, draft);
  for (const tracker of everyTracker(tx.catalog).filter((one) => !isLocalOnly(one))) {
    const moves = successors.has(tracker.unitId);
    // A goal of 2 scoops that has read 60 g since the tracker was converted to grams stays 60 g.
    const replacements = new Map([...successors].filter(([oldId]) => moves || !isFormerUnit(tracker, oldId)));
    const former = formerUnitIdsOf(tracker).flatMap((oldId) => [oldId, successors.get(oldId) ?? oldId]);
    await tx.update('tracker', tracker.id, {
      ...withUnitsReplaced(tracker, replacements),
      formerUnitIds: moves ? [...new Set([...former, tracker.unitId!])] : undefined,
    });
    await changeRuleAmounts(tx, tracker, (amount) => inReplacement(amount, replacements));
  }
}

/** Updates only the fields in `edit`: on the unit, on its earlier sizes and on any duplicates that sync has brought. */
export async function editUnit(
  tx: Transaction,
  id: string,
  edit: Partial<UnitDraft>,
  resize: Resize = 'always',
): Promise<void> {
  const before = tx.catalog;
  const saved = before.records.unit.get(id);
  if (!saved) throw new Problem('storage.recordGone');
  const ids = allSizesOf(before, id);
  const { size, ...format } = cleanUnit({ ...saved, ...edit });
  refuseInvalidUnit(tx, { ...format, size }, ids);
  await tx.updateMany('unit', ids, () => format);
  await tx.restore('unit', [id]);
  if (dequal(size, saved.size)) return;
  if (resize === 'fromNow') return replaceUnit(tx, id, { ...format, size });

  // Only a real resize was asked about, so 30 g written as 0.03 kg leaves the other sizes that it has had alone.
  const isAlike = (other: string): boolean => twinKey(before.units.get(other)!) === twinKey(before.units.get(id)!);
  await tx.updateMany('unit', isResized(before, saved.size, size) ? ids : ids.filter(isAlike), () => ({ size }));
  const stranded = findUnconvertibleTracker(before, await loadLoggedUnits(tx), tx.catalog.units);
  if (stranded) refuseInvalid({ size: { key: 'units.problem.strands', params: { tracker: stranded.name } } });
}

export async function deleteUnit(tx: Transaction, id: string): Promise<void> {
  const { names } = usageOf(tx.catalog, await loadLoggedUnits(tx), id);
  if (names.length > 0) throw new Problem('units.problem.inUse', { names: names.join(', ') });
  await tx.remove('unit', twinIdsOf(tx.catalog, id));
}
