import { livingTracker } from '@/actions/entries';
import { addImportedOptions } from '@/actions/imports';
import { createTracker } from '@/actions/trackers';
import { ensureUnit } from '@/actions/units';
import type { Transaction } from '@/db/transaction';
import { cleanText } from '@/lib/entry-rules';
import { Problem } from '@/lib/problem';
import type { NewFields } from '@/lib/records';
import type { UnitChoice } from '@/lib/units/custom';

import type { Plan } from './plan';
import type { Target } from './targets';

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
  outcomes,
}: Plan): Map<Target, { labels: Map<string, number>; units: Set<UnitChoice> }> {
  const needs: ReturnType<typeof needsOf> = new Map();
  for (const [target, { added }] of outcomes) if (added > 0) needs.set(target, { labels: new Map(), units: new Set() });
  for (const place of places) {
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

export function entryFields({ list }: Plan, homes: Homes, place: number, writtenAt: number): NewFields<'entry'> {
  const { at, utcOffset, reading, note } = list.at(place);
  const { target, value, unit } = reading;
  const { trackerId, optionIds, unitIds } = homes.get(target)!;
  const { kind } = target.tracker;
  return {
    trackerId,
    at,
    utcOffset,
    value: typeof value === 'number' ? value : null,
    unitId: unitIds.get(unit) ?? unit.unitId,
    writtenAt,
    optionId: kind === 'choice' ? optionIds.get(String(value)) : null,
    color: kind === 'color' ? String(value) : null,
    text: kind === 'note' ? String(value) : null,
    note: note ? cleanText(note) : null,
    origin: 'import',
    importKey: list.keyOf(place),
  };
}
