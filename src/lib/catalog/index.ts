import { dequal } from 'dequal';

import { RESIDENT_TYPES, type ResidentType, type Stamp } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';
import { createUnitTable } from '@/lib/units/table';

import { living } from './order';
import { resolvePairs } from './pairs';
import { relabelsInForce } from './relabels';
import { DAY_START, settingValue } from './settings';
import { resolveTrackers } from './trackers';
import type { Catalog, ResidentRecords } from './types';

export { inOrder, living } from './order';
export type { Catalog, Option, Pair, ResidentRecords, Tracker } from './types';

export const EMPTY_CATALOG: Catalog = {
  records: Object.fromEntries(RESIDENT_TYPES.map((type) => [type, new Map()])) as unknown as ResidentRecords,
  units: createUnitTable([]),
  trackers: [],
  deletedTrackers: [],
  trackerById: new Map(),
  checkins: [],
  pairs: [],
  relabels: [],
  dayStart: 0,
};

function trackerLists(
  records: ResidentRecords,
  previous: Catalog,
): Pick<Catalog, 'trackers' | 'deletedTrackers' | 'trackerById'> {
  // Reuse unchanged tracker objects, so that their consumers don't re-render.
  const all = resolveTrackers(records).map((tracker) => {
    const before = previous.trackerById.get(tracker.id);
    return before && dequal(before, tracker) ? before : tracker;
  });
  const trackers = all.filter((tracker) => tracker.deletedAt === null);
  const deletedTrackers = all.filter((tracker) => tracker.deletedAt !== null);
  if (dequal([trackers, deletedTrackers], [previous.trackers, previous.deletedTrackers])) return previous;
  const trackerById = new Map(all.flatMap((tracker) => tracker.memberIds.map((id) => [id, tracker] as const)));
  return { trackers, deletedTrackers, trackerById };
}

const unlessSame = <Value>(next: Value, previous: Value): Value => (dequal(next, previous) ? previous : next);

/** The catalog after these versions were written. */
export function catalogWith(catalog: Catalog, written: ReadonlyMap<ResidentType, readonly Version[]>): Catalog {
  let records = catalog.records;
  for (const [type, versions] of written) {
    const byId = new Map<string, Stamp>(records[type]);
    for (const version of versions) {
      if (version.erasure) byId.delete(version.id);
      else byId.set(version.id, toRecord(type, version));
    }
    records = { ...records, [type]: byId };
  }
  const next: Catalog = {
    ...catalog,
    ...trackerLists(records, catalog),
    ...(written.has('unit') && { units: createUnitTable([...records.unit.values()]) }),
    checkins: unlessSame(living(records, 'checkin'), catalog.checkins),
    relabels: unlessSame(relabelsInForce(records), catalog.relabels),
    records,
    dayStart: settingValue(records, DAY_START),
  };
  return { ...next, pairs: unlessSame(resolvePairs(next), catalog.pairs) };
}
