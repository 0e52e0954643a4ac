import type { Entry, Stored } from '@/lib/records';
import { followedBy, SAME } from '@/lib/units/table';
import type { Conversion } from '@/lib/units/types';

import { living } from './order';
import type { Catalog, ResidentRecords, Tracker } from './types';

export type Written = Pick<Entry, 'trackerId' | 'unitId' | 'writtenAt'>;

/**
 * The relabels that apply, oldest first. One applies only while its tracker lists it, so that it goes wherever the
 * tracker's unit goes in sync, restore and undo. Those of version 1.0, which have no `others`, were never listed.
 */
export function relabelsInForce(records: ResidentRecords): Stored<'relabel'>[] {
  const isListed = ({ id, trackerIds }: Stored<'relabel'>): boolean =>
    trackerIds.some((trackerId) => records.tracker.get(trackerId)?.relabelIds?.includes(id));
  return living(records, 'relabel')
    .filter((relabel) => relabel.others === null || isListed(relabel))
    .sort((a, b) => a.before - b.before);
}

/** The earliest `writtenAt` to which none of a tracker's relabels applies. */
export const lastRelabelled = ({ relabels }: Catalog, { memberIds }: Tracker): number =>
  Math.max(
    0,
    ...relabels.filter(({ trackerIds }) => trackerIds.some((id) => memberIds.includes(id))).map(({ before }) => before),
  );

export interface Meaning {
  unitId: string | null;
  /** From the stored number to the number of `unitId`. */
  conversion: Conversion;
}

/** What a stored value means after every "Keep the numbers" since it was written. */
export function meaningOf({ relabels }: Catalog, written: Written): Meaning {
  let { unitId } = written;
  let conversion = SAME;
  for (const { trackerIds, before, fromUnitId, toUnitId, others } of relabels) {
    if (written.writtenAt >= before || !trackerIds.includes(written.trackerId)) continue;
    const shown = fromUnitId === unitId ? SAME : others?.find((other) => other.unitId === unitId);
    if (shown) [unitId, conversion] = [toUnitId, followedBy(conversion, shown)];
  }
  return { unitId, conversion };
}
