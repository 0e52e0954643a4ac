import { living, type Catalog, type Tracker } from '@/lib/catalog';
import { meantUnitId } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { unitReadBy } from '@/lib/formulas/references';
import { referencesOf, type Reference } from '@/lib/formulas/stored';
import type { Entry } from '@/lib/records';

import { allSizesOf } from './custom';
import { settingUnitIds } from './shown';
import { twinKey } from './table';
import type { Unit, UnitTable } from './types';

/** A unit that some of a tracker's entries were logged in. */
export type LoggedUnit = Pick<Entry, 'trackerId' | 'unitId' | 'writtenAt'>;

export interface UnitUsage {
  /** The trackers, those in Recently Deleted too, and the other units that depend on it. */
  names: string[];
  hasHistory: boolean;
}

export const everyTracker = (catalog: Catalog): Tracker[] => [...catalog.trackers, ...catalog.deletedTrackers];

const historyOf = (tracker: Tracker, logged: readonly LoggedUnit[]): LoggedUnit[] =>
  logged.filter(({ trackerId }) => tracker.memberIds.includes(trackerId));

const referencesTo = (catalog: Catalog, { memberIds }: Tracker): Reference[] =>
  everyTracker(catalog)
    .flatMap(({ formula }) => (formula ? referencesOf(formula) : []))
    .filter(({ trackerId }) => memberIds.includes(trackerId));

/** The units that a tracker's settings, entries, automations and readers are in. */
export function unitIdsOf(catalog: Catalog, tracker: Tracker, logged: readonly LoggedUnit[]): string[] {
  return [
    tracker.unitId,
    ...settingUnitIds(tracker),
    ...living(catalog.records, 'automation')
      .filter(({ targetTrackerId }) => tracker.memberIds.includes(targetTrackerId))
      .map(({ amount }) => amount?.unitId),
    ...referencesTo(catalog, tracker).map((reference) => unitReadBy(catalog, reference, tracker)),
    ...historyOf(tracker, logged).map((written) => meantUnitId(catalog, written)),
  ].filter((id) => typeof id === 'string');
}

export function usageOf(catalog: Catalog, logged: readonly LoggedUnit[], unitId: string): UnitUsage {
  const ids = new Set(allSizesOf(catalog, unitId));
  const sizedInIt: string[] = [];
  // Iterating a Set also visits ids added during the loop, so this finds indirect dependents too.
  for (const id of ids) {
    for (const unit of living(catalog.records, 'unit').filter(({ size }) => size?.unitId === id)) {
      ids.add(unit.id);
      if (unit.replacedBy === null) sizedInIt.push(unit.plural);
    }
  }
  const trackers = everyTracker(catalog).filter((tracker) =>
    unitIdsOf(catalog, tracker, logged).some((id) => ids.has(id)),
  );
  return {
    names: [...new Set([...trackers.map(({ name }) => name), ...sizedInIt])],
    hasHistory: trackers.some((tracker) => historyOf(tracker, logged).length > 0),
  };
}

/** A tracker with entries or settings that convert to its unit today, and would not under `units`. */
export function findUnconvertibleTracker(
  catalog: Catalog,
  logged: readonly LoggedUnit[],
  units: UnitTable,
): Tracker | undefined {
  return everyTracker(catalog).find((tracker) =>
    unitIdsOf(catalog, tracker, logged).some(
      (id) => catalog.units.conversion(id, tracker.unitId) && !units.conversion(id, tracker.unitId),
    ),
  );
}

/** The custom units sorted by name, including any that another device deleted but a tracker still uses. */
export function managedUnits({ units, trackers }: Catalog): Unit[] {
  const own = [...units.offered, ...trackers.flatMap(({ unitId }) => units.get(unitId) ?? [])].filter(
    (unit) => unit.custom,
  );
  return [...groupBy(own, twinKey).values()]
    .map(([first]) => first)
    .sort((a, b) => a.names.en.plural.localeCompare(b.names.en.plural));
}
