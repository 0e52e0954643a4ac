import type { Entry, Stored } from '@/lib/records';
import { followedBy, SAME } from '@/lib/units/table';
import type { Conversion } from '@/lib/units/types';

import { compareText } from './order';
import type { Catalog, ResidentRecords, Tracker } from './types';

export type Written = Pick<Entry, 'trackerId' | 'unitId' | 'writtenAt'>;

/** The relabels that a tracker lists. A recovered one, whose id begins with the erased id, keeps those of its original. */
function listedBy(records: ResidentRecords, { id, relabelIds }: Stored<'tracker'>): Stored<'relabel'>[] {
  const listed = (relabelIds ?? []).flatMap((relabelId) => records.relabel.get(relabelId) ?? []);
  return listed.filter(({ trackerIds }) => trackerIds.some((trackerId) => id.startsWith(trackerId)));
}

/** The cutoff of each listed relabel, raised to follow its list, since a device can add one before the last has reached it. */
function cutoffsOfListed(records: ResidentRecords): Map<string, number> {
  const cutoffs = new Map<string, number>();
  for (const tracker of records.tracker.values()) {
    let cutoff = -Infinity;
    for (const { id, before } of listedBy(records, tracker)) {
      cutoff = Math.max(before, cutoff + 1);
      cutoffs.set(id, cutoff);
    }
  }
  return cutoffs;
}

/**
 * The relabels that apply, oldest first. One applies exactly while its tracker lists it, even if deleted, so that it goes
 * wherever the unit goes in sync, restore and undo. Those of version 1.0, which have no `others`, were never listed.
 */
export function relabelsInForce(records: ResidentRecords): Stored<'relabel'>[] {
  const cutoffs = cutoffsOfListed(records);
  return [...records.relabel.values()]
    .filter(({ id, others, deletedAt }) => (others === null ? deletedAt === null : cutoffs.has(id)))
    .map((relabel) => ({ ...relabel, before: cutoffs.get(relabel.id) ?? relabel.before }))
    .sort((a, b) => a.before - b.before || compareText(a.id, b.id));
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
