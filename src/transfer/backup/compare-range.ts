import { bisector } from 'd3-array';

import type { Reader } from '@/db/reader';
import { readVersionsWithin, type IdRange } from '@/db/repos/backup';
import type { Version } from '@/lib/records/version';

import { planRecords, type Pair, type RecordPlan, type PlanScope } from './record-plans';

interface Compared {
  range: IdRange;
  plans: RecordPlan[];
  /** The ids that are still to be compared. */
  rest: IdRange | null;
}

const byId = bisector(({ id }: Version) => id);

/** The first `limit` in a range, of versions that are in order of id. */
function versionsWithin(versions: readonly Version[], { afterId, lastId }: IdRange, limit = Infinity): Version[] {
  const start = byId.right(versions, afterId);
  return versions.slice(start, Math.min(start + limit, lastId === null ? Infinity : byId.right(versions, lastId)));
}

/** Ends a range at the last of these versions, if they are as many as were asked for. */
const endedBy = (range: IdRange, versions: readonly Version[], size: number): IdRange =>
  versions.length < size ? range : { afterId: range.afterId, lastId: versions[size - 1].id };

/**
 * Compares the start of a range: up to `size` records of the backup, and as many of this device. `inBackup` includes
 * every version that the backup has in that range.
 */
export async function compareRange(
  reader: Reader,
  scope: PlanScope,
  whole: IdRange,
  inBackup: readonly Version[],
  size: number,
): Promise<Compared> {
  const wanted = endedBy(whole, versionsWithin(inBackup, whole, size), size);
  const here = await readVersionsWithin(reader.sql, scope.type, wanted, size);
  const range = endedBy(wanted, here, size);

  const pairs = new Map<string, Pair>(here.map((ours) => [ours.id, { ours }]));
  for (const theirs of versionsWithin(inBackup, range)) pairs.set(theirs.id, { ...pairs.get(theirs.id), theirs });
  const plans = await planRecords(reader, scope, [...pairs.values()]);
  return {
    range,
    plans,
    rest: range.lastId === whole.lastId ? null : { afterId: range.lastId!, lastId: whole.lastId },
  };
}
