import type { Catalog, Tracker } from '@/lib/catalog';
import { idsOf } from '@/lib/collections';
import { nameKey } from '@/lib/text/names';

import { unitsLeftBehind } from './change';
import { allSizesOf } from './custom';
import type { Conversion } from './types';
import { unitIdsOf, type LoggedUnit } from './usage';

/** A unit, with the conversion from it to the one that its tracker has before the change. */
export interface RelabelledUnit extends Conversion {
  unitId: string;
}

/** Every unit that the tracker or its settings have had, in each of its sizes. */
export function labelsOf(catalog: Catalog, tracker: Tracker): string[] {
  const customUnits = [...catalog.records.unit.values()];
  return unitsLeftBehind(tracker).flatMap((id) => {
    const custom = catalog.records.unit.get(id);
    if (!custom) return id;
    // Restoring a backup from before a resize leaves a scoop's sizes with only their name in common.
    const namesakes = customUnits.filter(({ plural }) => nameKey(plural) === nameKey(custom.plural));
    return [...allSizesOf(catalog, id), ...idsOf(namesakes)];
  });
}

/**
 * The units, besides the tracker's own, whose values keep the number that they now show when it takes `toUnitId` with
 * "Keep the numbers". A value that was typed with a unit of its own had no wrong label, so it stays what it is for as
 * long as it can still be counted.
 */
export function relabelledUnits(
  catalog: Catalog,
  tracker: Tracker,
  logged: readonly LoggedUnit[],
  toUnitId: string | null,
): RelabelledUnit[] {
  const { units } = catalog;
  const stranded = unitIdsOf(catalog, tracker, logged).filter((id) => !units.conversion(id, toUnitId));
  return [...new Set([...labelsOf(catalog, tracker), ...stranded])].flatMap((unitId) => {
    const conversion = unitId === tracker.unitId ? null : units.conversion(unitId, tracker.unitId);
    return conversion ? { unitId, ...conversion } : [];
  });
}
