import { livingTracker } from '@/actions/entries';
import { addImportedOptions, correctEntries } from '@/actions/imports';
import { createTracker } from '@/actions/trackers';
import { ensureUnit } from '@/actions/units';
import type { Patch, Transaction } from '@/db/transaction';
import { kindToLog } from '@/lib/entries/logged-kind';
import { cleanText } from '@/lib/entries/rules';
import { kindOf } from '@/lib/kinds';
import type { NewFields } from '@/lib/records';
import { Problem } from '@/lib/text/problem';
import type { UnitChoice } from '@/lib/units/custom';

import { importKey, type FileEntry } from './entries';
import type { Plan } from './outcome';
import { isBare, type Target } from './targets';

/** The ids that a target's entries are written with. */
interface TargetIds {
  trackerId: string;
  optionIds: Map<string, string>;
  unitIds: Map<UnitChoice, string | null>;
}

export type IdsByTarget = Map<Target, TargetIds>;

/** Makes the trackers, options and units that a plan's entries need. */
export async function createTargets(tx: Transaction, { outcomes, corrections }: Plan): Promise<IdsByTarget> {
  const idsByTarget: IdsByTarget = new Map();
  for (const [target, { added, labels, newUnits }] of outcomes) {
    if (added === 0 && !corrections.some(({ row }) => row.target === target)) continue;
    const tracker = target.isNew ? await createTracker(tx, target.draft) : livingTracker(tx, target.tracker.id);
    if (tracker.kind !== target.tracker.kind) throw new Problem('entries.problem.trackerGone');
    const unitIds: TargetIds['unitIds'] = new Map();
    for (const unit of newUnits) unitIds.set(unit, await ensureUnit(tx, unit.newUnit!));
    const mostUsedFirst = [...labels].sort(([, a], [, b]) => b - a).map(([label]) => label);
    idsByTarget.set(target, {
      trackerId: tracker.id,
      unitIds,
      optionIds: await addImportedOptions(tx, tracker, mostUsedFirst),
    });
  }
  return idsByTarget;
}

export function entryFields(tx: Transaction, row: FileEntry, idsByTarget: IdsByTarget): NewFields<'entry'> {
  const { at, utcOffset, target, value, unit, note } = row;
  const { trackerId, optionIds, unitIds } = idsByTarget.get(target)!;
  const { field } = kindOf(target.tracker);
  return {
    trackerId,
    at,
    utcOffset,
    value: null,
    unitId: unitIds.get(unit) ?? unit.unitId,
    // This is later than every relabel, even one from a clock that runs ahead, so none applies to the file's units.
    writtenAt: Math.max(tx.now, ...tx.catalog.relabels.map(({ before }) => before)),
    kind: kindToLog(target.tracker),
    [field]: field === 'optionId' ? optionIds.get(String(value)) : value,
    note: (note && cleanText(note)) || null,
    origin: 'import',
    importKey: importKey(row),
  };
}

/** Only what changed in the file is written, so that the user's other edits stay. */
export async function writeCorrections(tx: Transaction, plan: Plan, idsByTarget: IdsByTarget): Promise<void> {
  const patchFor = ({ row, of }: Plan['corrections'][number]): Patch<'entry'> => {
    const fields = entryFields(tx, row, idsByTarget);
    const { at, utcOffset, writtenAt, unitId } = fields;
    const { field } = kindOf(row.target.tracker);
    if (of !== 'value') return { importKey: fields.importKey, at, utcOffset };
    return { importKey: fields.importKey, [field]: fields[field], ...(!isBare(row) && { unitId, writtenAt }) };
  };
  await correctEntries(tx, new Map(plan.corrections.map((one) => [one.entry.id, patchFor(one)])));
}
