import type { Catalog, Tracker } from '@/lib/catalog';
import { lastRelabelled } from '@/lib/catalog/relabels';
import { meantUnitId } from '@/lib/catalog/values';
import { hasFormula, isLocalOnly } from '@/lib/kinds';

import { referencesOf, type Reference } from './stored';

/** A calculated tracker, which need not be saved yet. */
export type Calculated = Pick<Tracker, 'id' | 'name' | 'formula'>;

/** A reference that reads the tracker in `unitId`, whatever it is converted to later. */
export function referenceTo(catalog: Catalog, tracker: Tracker, unitId: string | null = tracker.unitId): Reference {
  return {
    trackerId: tracker.id,
    unitId,
    writtenAt: lastRelabelled(catalog, tracker),
    connected: isLocalOnly(tracker),
  };
}

/** The unit in which a reference reads its tracker today. A formula's own unit is a label, and converts nothing. */
export function unitReadBy(catalog: Catalog, reference: Reference, tracker: Tracker): string | null {
  const meant = meantUnitId(catalog, reference);
  return !hasFormula(tracker) && catalog.units.conversion(tracker.unitId, meant) ? meant : tracker.unitId;
}

/** The trackers that a formula names, each once, with merges followed. Deleted ones are among them. */
export const inputsOf = (catalog: Catalog, formula: string | null): Tracker[] => [
  ...new Set(referencesOf(formula).flatMap(({ trackerId }) => catalog.trackerById.get(trackerId) ?? [])),
];

/** The shortest way from a formula back to itself, as "A → B → A". */
export function cycleThrough(catalog: Catalog, start: Calculated): string | undefined {
  const paths = new Map<Calculated, string>([[start, start.name]]);
  // This is a breadth-first search, since iterating a Map also visits entries added during the loop.
  for (const [{ formula }, path] of paths) {
    for (const input of inputsOf(catalog, formula)) {
      if (input.id === start.id) return `${path} → ${start.name}`;
      if (hasFormula(input) && !paths.has(input)) paths.set(input, `${path} → ${input.name}`);
    }
  }
  return undefined;
}
