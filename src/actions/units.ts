import { dequal } from 'dequal';

import { loadLoggedUnits } from '@/db/repos/unit-history';
import type { Transaction } from '@/db/transaction';
import { Problem, refuseInvalid } from '@/lib/text/problem';
import { withUnitSwapped } from '@/lib/units/change';
import { cleanUnit, savedTwinOf, twinIdsOf, unitProblems, type UnitDraft } from '@/lib/units/custom';
import { findUnconvertibleTracker, usageOf } from '@/lib/units/usage';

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

/** Makes the automations that log to these trackers in one of `oldIds` log the same number in `unitId`. */
export async function relabelAutomations(
  tx: Transaction,
  trackerIds: readonly string[],
  oldIds: readonly (string | null)[],
  unitId: string | null,
): Promise<void> {
  await tx.updateMany('automation', [...tx.catalog.records.automation.keys()], ({ targetTrackerId, amount }) =>
    amount && oldIds.includes(amount.unitId) && trackerIds.includes(targetTrackerId)
      ? { amount: { ...amount, unitId } }
      : {},
  );
}

/** Old entries keep the old unit. Trackers move to the new one, where "2 scoops a day" is still 2 scoops. */
async function replaceUnit(tx: Transaction, oldIds: string[], draft: UnitDraft): Promise<void> {
  const { id } = await tx.create('unit', draft);
  if (!tx.catalog.units.conversion(oldIds[0], id)) refuseInvalid({ size: { key: 'units.problem.otherMeasure' } });
  await tx.updateMany('unit', oldIds, () => ({ replacedBy: id }));
  const trackerIds = [...tx.catalog.records.tracker.keys()];
  await tx.updateMany('tracker', trackerIds, (tracker) => withUnitSwapped(tracker, oldIds, id));
  await relabelAutomations(tx, trackerIds, oldIds, id);
}

/** Updates only the fields in `edit`, on the unit and on any duplicates that sync has brought. */
export async function editUnit(
  tx: Transaction,
  id: string,
  edit: Partial<UnitDraft>,
  resize: Resize = 'always',
): Promise<void> {
  const before = tx.catalog;
  const saved = before.records.unit.get(id);
  if (!saved) throw new Problem('storage.recordGone');
  const ids = twinIdsOf(before, id);
  const { size, ...format } = cleanUnit({ ...saved, ...edit });
  refuseInvalidUnit(tx, { ...format, size }, ids);
  await tx.updateMany('unit', ids, () => format);
  await tx.restore('unit', [id]);
  if (dequal(size, saved.size)) return;
  if (resize === 'fromNow') return replaceUnit(tx, ids, { ...format, size });

  await tx.updateMany('unit', ids, () => ({ size }));
  const stranded = findUnconvertibleTracker(before, await loadLoggedUnits(tx), tx.catalog.units);
  if (stranded) refuseInvalid({ size: { key: 'units.problem.strands', params: { tracker: stranded.name } } });
}

export async function deleteUnit(tx: Transaction, id: string): Promise<void> {
  const { names } = usageOf(tx.catalog, await loadLoggedUnits(tx), id);
  if (names.length > 0) throw new Problem('units.problem.inUse', { names: names.join(', ') });
  await tx.remove('unit', twinIdsOf(tx.catalog, id));
}
