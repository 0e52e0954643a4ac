import { loadStarts } from '@/db/repos/day-history';
import { hasEntries, loadHighestValue } from '@/db/repos/unit-history';
import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { starsOf } from '@/lib/catalog/values';
import { aggregationFor } from '@/lib/formulas/rules';
import { isSamePlan, usuallyApplies, withPlanEnded, type PlanApplies } from '@/lib/goals/plans';
import { hasFormula, hasSetting } from '@/lib/kinds';
import type { Fields } from '@/lib/records';
import { trackerFields } from '@/lib/records/trackers';
import { trackerTypeOf } from '@/lib/sources/connected';
import { nameKey } from '@/lib/text/names';
import { refuseInvalid } from '@/lib/text/problem';
import { todayOf } from '@/lib/time/calendar';
import { trackerFieldsOf, trackerProblems, type TrackerDraft } from '@/lib/trackers/rules';
import { amountsAfter, unitsLeftBehind, withUnitsReplaced, type UnitChange } from '@/lib/units/change';
import { NEW_UNIT_ID, unitsWith } from '@/lib/units/custom';

import { livingTracker } from './entries';
import { moveToGroup } from './organize-trackers';
import { claimKind } from './purchases';
import { saveOptions } from './tracker-options';
import { followConversion, keepNumbers } from './unit-change';
import { ensureUnit } from './units';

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
    ...(draft.newUnit && withUnitsReplaced(fields, new Map([[NEW_UNIT_ID, await ensureUnit(tx, draft.newUnit)]]))),
    ...(hasFormula(fields) ? { aggregation: aggregationFor(tx.catalog, fields.formula) } : { formula: null }),
    group: groupMate?.group ?? fields.group,
  };
}

/** A calculated tracker needs its purchase or free try, unless it comes `free` with a Library template. */
export async function createTracker(tx: Transaction, draft: TrackerDraft, { free = false } = {}): Promise<Tracker> {
  const { id } = await tx.create(
    'tracker',
    await checkedTracker(tx, { formerUnitIds: [], ...draft, createdOffset: tx.clock.offsetAt(tx.now) }),
  );
  if (!free) await claimKind(tx, draft);
  if (draft.options) await saveOptions(tx, id, draft.options);
  return livingTracker(tx, id);
}

/** A rating of 4 has no place on a scale of 3, and scaling it down would change what the user said. */
async function refuseFewerStars(tx: Transaction, tracker: Tracker, stars: number): Promise<void> {
  if (stars >= starsOf(tracker)) return;
  const highest = await loadHighestValue(tx, tracker.memberIds);
  if (highest > stars) refuseInvalid({ max: { key: 'units.problem.fewerStars', params: { highest, stars } } });
}

/** Past days keep the goal and schedule that they had, unless there are no such days or the user says otherwise. */
async function pastPlansAfterChange(
  tx: Transaction,
  tracker: Tracker,
  applies: PlanApplies = usuallyApplies(tracker),
): Promise<Tracker['pastPlans']> {
  const today = todayOf(tx);
  const [start] = await loadStarts(tx, [tracker]);
  return applies === 'always' || start >= today ? null : withPlanEnded(tracker, today);
}

const FIELD_NAMES = Object.keys(trackerFields) as (keyof Fields<'tracker'>)[];

/** Changes only what `edit` names. A new unit on a tracker that has entries needs the user's answer in `change`. */
export async function editTracker(
  tx: Transaction,
  id: string,
  edit: Partial<TrackerDraft>,
  change?: UnitChange,
): Promise<Tracker> {
  const before = tx.catalog;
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

  const keeps = change === 'keep' || !converts;
  // Keeping the numbers leaves nothing in the units that converted.
  const formerUnitIds = unitsLeftBehind(tracker).filter((old) => !keeps || !units.conversion(old, tracker.unitId));
  const unedited = {
    ...(Object.fromEntries(FIELD_NAMES.map((name) => [name, tracker[name]])) as Fields<'tracker'>),
    ...(unitChanges && amountsAfter(units, tracker, unitId, change ?? 'convert')),
    ...(unitChanges && { formerUnitIds }),
  };
  const draft: TrackerDraft = { ...unedited, ...edit };
  if (edit.pastPlans === undefined && !isSamePlan(unedited, { ...unedited, ...edit }))
    draft.pastPlans = await pastPlansAfterChange(tx, { ...tracker, ...unedited }, edit.planApplies);
  const { name, ...fields } = await checkedTracker(tx, draft, tracker);
  if (kind !== tracker.kind) await claimKind(tx, { kind });
  if (kind === tracker.kind && hasSetting(tracker, 'stars')) await refuseFewerStars(tx, tracker, starsOf(fields));
  if (fields.group !== tracker.group) await moveToGroup(tx, tracker.id, fields.group);
  // Write the name only if it was edited, so that a duplicate's displayed "(2)" isn't stored.
  await tx.update(trackerTypeOf(tracker), tracker.id, { ...fields, name: edit.name === undefined ? undefined : name });
  if (fields.unitId !== tracker.unitId) await (keeps ? keepNumbers : followConversion)(tx, before, tracker);
  if (edit.options) await saveOptions(tx, tracker.id, edit.options);
  return livingTracker(tx, tracker.id);
}
