import { hasEntries, loadLastWritten } from '@/db/repos/unit-history';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { aggregationFor } from '@/lib/formulas/rules';
import { hasFormula } from '@/lib/kinds';
import type { Fields } from '@/lib/records';
import { trackerFields } from '@/lib/records/trackers';
import { trackerTypeOf } from '@/lib/sources/connected';
import { nameKey } from '@/lib/text/names';
import { refuseInvalid } from '@/lib/text/problem';
import { trackerFieldsOf, trackerProblems, type TrackerDraft } from '@/lib/trackers/rules';
import { amountsAfter, withUnitSwapped, type UnitChange } from '@/lib/units/change';
import { NEW_UNIT_ID, twinIdsOf, unitsWith } from '@/lib/units/custom';

import { livingTracker } from './entries';
import { moveToGroup } from './organize-trackers';
import { claimKind } from './purchases';
import { saveOptions } from './tracker-options';
import { ensureUnit, relabelAutomations } from './units';

export type { TrackerDraft };

/** Validates a draft, creates its new unit if it has one, and returns the record's fields. */
async function checkedTracker(tx: Transaction, draft: TrackerDraft, saved?: Tracker): Promise<Fields<'tracker'>> {
  refuseInvalid(trackerProblems(tx.catalog, draft, saved?.id));
  const fields = trackerFieldsOf(draft, saved?.createdAt ?? tx.now);
  const groupMate = tx.catalog.trackers.find(
    ({ id, group }) => id !== saved?.id && nameKey(group ?? '') === nameKey(fields.group ?? ''),
  );
  return {
    ...fields,
    ...(draft.newUnit && withUnitSwapped(fields, [NEW_UNIT_ID], await ensureUnit(tx, draft.newUnit))),
    ...(hasFormula(fields) ? { aggregation: aggregationFor(tx.catalog, fields.formula) } : { formula: null }),
    group: groupMate?.group ?? fields.group,
  };
}

/** A calculated tracker needs its purchase or free try, unless it comes `free` with a Library template. */
export async function createTracker(tx: Transaction, draft: TrackerDraft, { free = false } = {}): Promise<Tracker> {
  const { id } = await tx.create('tracker', await checkedTracker(tx, draft));
  if (!free) await claimKind(tx, draft);
  if (draft.options) await saveOptions(tx, id, draft.options);
  return livingTracker(tx, id);
}

async function keepNumbers(tx: Transaction, tracker: Tracker, toUnitId: string | null): Promise<void> {
  const from = tx.catalog.units.get(tracker.unitId);
  const fromIds = from?.custom ? twinIdsOf(tx.catalog, from.id) : [tracker.unitId];
  await relabelAutomations(tx, tracker.memberIds, fromIds, toUnitId);
  const lastWritten = await loadLastWritten(tx, tracker.memberIds);
  if (lastWritten === null) return;
  // The cutoff must be later than every entry and relabel so far, even those from a device with a fast clock.
  const before = Math.max(tx.now, lastWritten, ...tx.catalog.relabels.map((relabel) => relabel.before)) + 1;
  await tx.createMany(
    'relabel',
    fromIds.map((fromUnitId) => ({ trackerIds: tracker.memberIds, fromUnitId, toUnitId, before })),
  );
}

const FIELD_NAMES = Object.keys(trackerFields) as (keyof Fields<'tracker'>)[];

/** Changes only what `edit` names. A new unit on a tracker that has entries needs the user's answer in `change`. */
export async function editTracker(
  tx: Transaction,
  id: string,
  edit: Partial<TrackerDraft>,
  change?: UnitChange,
): Promise<Tracker> {
  const tracker = livingTracker(tx, id);
  const { kind = tracker.kind, unitId = tracker.unitId } = edit;
  const units = unitsWith(tx.catalog, edit.newUnit);
  const unitChanges = unitId !== tracker.unitId;
  const converts = units.conversion(tracker.unitId, unitId) !== null;
  if ((kind !== tracker.kind || unitChanges) && (await hasEntries(tx, tracker.memberIds))) {
    const answered = change === 'keep' || (change === 'convert' && converts);
    refuseInvalid({
      kind: kind === tracker.kind ? undefined : { key: 'editor.kindFixed' },
      unit: unitChanges && !answered ? { key: 'editor.problem.unitChangeUnanswered' } : undefined,
    });
  }

  const draft: TrackerDraft = {
    ...(Object.fromEntries(FIELD_NAMES.map((name) => [name, tracker[name]])) as Fields<'tracker'>),
    ...(unitChanges && amountsAfter(units, tracker, unitId, change ?? 'convert')),
    ...edit,
  };
  const { name, ...fields } = await checkedTracker(tx, draft, tracker);
  if (kind !== tracker.kind) await claimKind(tx, { kind });
  if ((change === 'keep' || !converts) && fields.unitId !== tracker.unitId)
    await keepNumbers(tx, tracker, fields.unitId);
  if (fields.group !== tracker.group) await moveToGroup(tx, tracker.id, fields.group);
  // Write the name only if it was edited, so that a duplicate's displayed "(2)" isn't stored.
  await tx.update(trackerTypeOf(tracker), tracker.id, { ...fields, name: edit.name === undefined ? undefined : name });
  if (edit.options) await saveOptions(tx, tracker.id, edit.options);
  return livingTracker(tx, tracker.id);
}
