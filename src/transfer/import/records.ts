import { livingTracker } from '@/actions/entries';
import { addImportedOptions, correctEntries } from '@/actions/imports';
import { createTracker } from '@/actions/trackers';
import { ensureUnit } from '@/actions/units';
import type { Patch, Transaction } from '@/db/transaction';
import { cleanText } from '@/lib/entries/rules';
import type { NewFields } from '@/lib/records';
import type { Version } from '@/lib/records/version';
import { Problem } from '@/lib/text/problem';
import type { UnitChoice } from '@/lib/units/custom';

import type { ListedEntry } from './entry-list';
import type { Plan } from './outcome';
import { isBare, type Target } from './targets';

/** The ids that a target's entries are written with. */
interface Home {
  trackerId: string;
  optionIds: Map<string, string>;
  unitIds: Map<UnitChoice, string | null>;
}

export type Homes = Map<Target, Home>;

/** Makes the trackers, options and units that a plan's entries need. */
export async function makeHomes(tx: Transaction, { outcomes, corrections }: Plan): Promise<Homes> {
  const homes: Homes = new Map();
  for (const [target, { added, labels, newUnits }] of outcomes) {
    if (added === 0 && !corrections.some(({ row }) => row.target === target)) continue;
    const tracker = target.isNew ? await createTracker(tx, target.draft) : livingTracker(tx, target.tracker.id);
    if (tracker.kind !== target.tracker.kind) throw new Problem('entries.problem.trackerGone');
    const unitIds: Home['unitIds'] = new Map();
    for (const unit of newUnits) unitIds.set(unit, await ensureUnit(tx, unit.newUnit!));
    const mostUsedFirst = [...labels].sort(([, a], [, b]) => b - a).map(([label]) => label);
    homes.set(target, {
      trackerId: tracker.id,
      unitIds,
      optionIds: await addImportedOptions(tx, tracker, mostUsedFirst),
    });
  }
  return homes;
}

/** Fields that hold their default are undefined, which leaves them out of the body. */
function entryFields(row: ListedEntry, homes: Homes, writtenAt: number): NewFields<'entry'> {
  const { at, utcOffset, target, value, unit, note, key } = row;
  const { trackerId, optionIds, unitIds } = homes.get(target)!;
  const { kind } = target.tracker;
  return {
    trackerId,
    at,
    utcOffset,
    value: typeof value === 'number' ? value : undefined,
    unitId: unitIds.get(unit) ?? unit.unitId ?? undefined,
    writtenAt,
    optionId: kind === 'choice' ? optionIds.get(String(value)) : undefined,
    color: kind === 'color' ? String(value) : undefined,
    text: kind === 'note' ? String(value) : undefined,
    note: (note && cleanText(note)) || undefined,
    origin: 'import',
    importKey: key,
  };
}

/** Later than every relabel, even one from a clock that runs ahead: the file's units are meant as they are. */
const afterRelabels = (tx: Transaction): number => Math.max(tx.now, ...tx.catalog.relabels.map(({ before }) => before));

/** Only what changed in the file is written, so that the user's other edits stay. */
export async function writeCorrections(tx: Transaction, plan: Plan, homes: Homes): Promise<void> {
  const patchFor = ({ row, of }: Plan['corrections'][number]): Patch<'entry'> => {
    const fields = entryFields(row, homes, afterRelabels(tx));
    const {
      at,
      utcOffset,
      importKey,
      writtenAt,
      value = null,
      unitId = null,
      optionId = null,
      color = null,
      text = null,
    } = fields;
    if (of === 'time') return { importKey, at, utcOffset };
    return { importKey, value, optionId, color, text, ...(!isBare(row) && { unitId, writtenAt }) };
  };
  await correctEntries(tx, new Map(plan.corrections.map((one) => [one.entry.id, patchFor(one)])));
}

/** Each row takes the id at its place. The plan has checked them, so no schema runs again. */
export function entryVersions(tx: Transaction, rows: ListedEntry[], homes: Homes, ids: string[]): Version[] {
  const writtenAt = afterRelabels(tx);
  return ids.map((id, index) => {
    const body = JSON.stringify(entryFields(rows[index], homes, writtenAt));
    return { id, updatedAt: tx.now, deviceId: tx.deviceId, deletedAt: null, erasure: null, body };
  });
}
