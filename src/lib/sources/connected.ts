import type { Catalog, Tracker } from '@/lib/catalog';
import { isLocalOnly } from '@/lib/kinds';
import type { SourceConfig } from '@/lib/records/sources';

/** Connected trackers are records of a type that never leaves the device. */
export const trackerTypeOf = (tracker: Pick<Tracker, 'kind'>): 'tracker' | 'connectedTracker' =>
  isLocalOnly(tracker) ? 'connectedTracker' : 'tracker';

export const entryTypeOf = (tracker: Pick<Tracker, 'kind'>): 'entry' | 'connectedEntry' =>
  isLocalOnly(tracker) ? 'connectedEntry' : 'entry';

/** What a connected tracker reads. Undefined for any other tracker, and once it is deleted. */
export function configOf({ records }: Catalog, trackerId: string): SourceConfig | undefined {
  const record = records.connectedTracker.get(trackerId);
  return record?.deletedAt === null ? record.sourceConfig : undefined;
}

/** Its entries each stand for a whole day, so their time of day means nothing. */
export const holdsWholeDays = (catalog: Catalog, trackerId: string): boolean =>
  (configOf(catalog, trackerId)?.measure ?? 'web') !== 'web';
