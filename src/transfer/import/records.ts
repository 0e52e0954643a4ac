import { livingTracker } from '@/actions/entries';
import { addImportedOptions } from '@/actions/imports';
import { createTracker } from '@/actions/trackers';
import { ensureUnit } from '@/actions/units';
import type { Transaction } from '@/db/transaction';
import { cleanText } from '@/lib/entry-rules';
import { Problem } from '@/lib/problem';
import type { NewFields } from '@/lib/records';
import type { Version } from '@/lib/records/version';
import type { UnitChoice } from '@/lib/units/custom';

import type { Plan } from './plan';
import { isBare, type Target } from './targets';

/** The ids that a target's entries are written with. */
interface Home {
  trackerId: string;
  optionIds: Map<string, string>;
  unitIds: Map<UnitChoice, string | null>;
}

export type Homes = Map<Target, Home>;

function needsOf({
  list,
  places,
  corrections,
  outcomes,
}: Plan): Map<Target, { labels: Map<string, number>; units: Set<UnitChoice> }> {
  const needs: ReturnType<typeof needsOf> = new Map();
  const corrected = corrections.map(({ row }) => row);
  for (const [target, { added }] of outcomes)
    if (added > 0 || corrected.some(({ reading }) => reading.target === target))
      needs.set(target, { labels: new Map(), units: new Set() });
  for (const place of places.concat(corrected.map((row) => row.place))) {
    const { target, value, unit } = list.at(place).reading;
    const { labels, units } = needs.get(target)!;
    if (target.tracker.kind === 'choice') labels.set(String(value), (labels.get(String(value)) ?? 0) + 1);
    if (unit.newUnit) units.add(unit);
  }
  return needs;
}

/** Makes the trackers, options and units that a plan's entries need. */
export async function makeHomes(tx: Transaction, plan: Plan): Promise<Homes> {
  const homes: Homes = new Map();
  for (const [target, { labels, units }] of needsOf(plan)) {
    const tracker = target.isNew ? await createTracker(tx, target.draft) : livingTracker(tx, target.tracker.id);
    if (tracker.kind !== target.tracker.kind) throw new Problem('entries.problem.trackerGone');
    const unitIds: Home['unitIds'] = new Map();
    for (const unit of units) unitIds.set(unit, await ensureUnit(tx, unit.newUnit!));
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
function entryFields({ list }: Plan, homes: Homes, place: number, writtenAt: number): NewFields<'entry'> {
  const { at, utcOffset, reading, note } = list.at(place);
  const { target, value, unit } = reading;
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
    importKey: list.keyOf(place),
  };
}

/** Later than every relabel, even one from a clock that runs ahead: the file's units are meant as they are. */
const afterRelabels = (tx: Transaction): number => Math.max(tx.now, ...tx.catalog.relabels.map(({ before }) => before));

/** Only what changed in the file is written, so that the user's other edits stay. */
export async function writeCorrections(tx: Transaction, plan: Plan, homes: Homes): Promise<void> {
  const byId = new Map(plan.corrections.map((correction) => [correction.entry.id, correction]));
  await tx.updateMany('entry', [...byId.keys()], ({ id }) => {
    const { row, of } = byId.get(id)!;
    const fields = entryFields(plan, homes, row.place, afterRelabels(tx));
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
    return { importKey, value, optionId, color, text, ...(!isBare(row.reading) && { unitId, writtenAt }) };
  });
}

/** The plan's entries from `start` on, one for each id. The plan has checked them, so no schema runs again. */
export function entryVersions(tx: Transaction, plan: Plan, homes: Homes, ids: string[], start: number): Version[] {
  const writtenAt = afterRelabels(tx);
  return ids.map((id, index) => {
    const body = JSON.stringify(entryFields(plan, homes, plan.places[start + index], writtenAt));
    return { id, updatedAt: tx.now, deviceId: tx.deviceId, deletedAt: null, erasure: null, body };
  });
}
