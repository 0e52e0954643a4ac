import { dequal } from 'dequal';

import type { Reader } from '@/db/reader';
import { isAnyParentErased, readParentFates, type Fate } from '@/db/repos/backup';
import { pageVersions, type IdRange } from '@/db/repos/versions';
import type { Store } from '@/db/store';
import type { Catalog } from '@/lib/catalog';
import type { RecordType } from '@/lib/records';
import { compareVersions, fieldsOf, nextStamp, type Version } from '@/lib/records/version';
import { RECORDS_PER_BATCH } from '@/sync/limits';

/** `newer` is on this device alone, and goes only when everything is replaced. `erased` stays so. */
export const OUTCOMES = ['added', 'changed', 'deleted', 'newer', 'erased'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** What restoring does about one record. */
export interface RecordPlan {
  /** Null where the user would see no difference. */
  outcome: Outcome | null;
  /** The version by which the user knows the record. */
  shownAs: Version;
  write?: Version;
  /** Missing where this device has no version of the record. */
  ours?: Version;
  /** It waits in Recently Deleted with its parent already, so the preview leaves it out. */
  unlisted?: boolean;
}

/** A stretch of one type's ids, of which the backup holds exactly `theirs`. */
export interface Stretch extends IdRange {
  type: RecordType;
  theirs: readonly Version[];
  /** The backup's living trackers. Replacing everything deletes the others, and their entries wait with them. */
  trackerIds: readonly string[];
}

type Pair = { ours: Version; theirs?: Version } | { ours?: undefined; theirs: Version };

interface Judge {
  type: RecordType;
  catalog: Catalog;
  now: number;
  deviceId: string;
}

const isLiving = (version: Version): boolean => version.deletedAt === null;

function differs(type: RecordType, { ours, theirs }: Pair): boolean {
  if (!ours) return true;
  // Setting back when a rule last fired would make it fire again.
  if (type === 'firing') return false;
  if (!theirs) return isLiving(ours) && type !== 'position';
  if (ours.erasure) return !theirs.erasure;
  if (!isLiving(ours) || !isLiving(theirs)) return isLiving(ours) !== isLiving(theirs);
  return ours.body !== theirs.body && !dequal(fieldsOf(type, ours), fieldsOf(type, theirs));
}

const editOf = ({ now, deviceId }: Judge, ours: Version, content: Version): Version => ({
  ...content,
  updatedAt: nextStamp(now, ours),
  deviceId,
});

const deletionOf = (judge: Judge, ours: Version): Version => editOf(judge, ours, { ...ours, deletedAt: judge.now });

/** Whether a connected or deleted tracker needs this record for its numbers to keep their meaning. */
function isStillNeeded({ type, catalog }: Judge, ours: Version): boolean {
  if (type === 'unit') return [...catalog.records.connectedTracker.values()].some(({ unitId }) => unitId === ours.id);
  return type === 'relabel' && fieldsOf(type, ours).trackerIds.every((id) => catalog.trackerById.get(id)?.deletedAt);
}

function stepFor(judge: Judge, { ours, theirs }: Pair, parent: Fate | undefined): RecordPlan {
  if (!ours) {
    const waitsInView = !theirs.erasure && (judge.type === 'tracker' || judge.type === 'entry');
    const outcome = isLiving(theirs) ? 'added' : waitsInView ? 'deleted' : null;
    // The child of an erased parent is written only to be stripped, which strips its own children too.
    return { outcome: parent === 'erased' ? 'erased' : outcome, shownAs: theirs, write: theirs };
  }
  if (!theirs) {
    const stays = parent !== undefined || isStillNeeded(judge, ours);
    const write = stays ? undefined : deletionOf(judge, ours);
    return { outcome: 'newer', shownAs: ours, write, unlisted: parent === 'deleted' };
  }
  if (ours.erasure) return { outcome: 'erased', shownAs: theirs };
  // A restore can be taken back, so it never erases what this device holds, nor moves it under what was erased.
  if (!isLiving(theirs)) return { outcome: 'deleted', shownAs: ours, write: deletionOf(judge, ours) };
  if (parent === 'erased') return { outcome: null, shownAs: ours };
  const write = compareVersions(theirs, ours) > 0 ? theirs : editOf(judge, ours, theirs);
  return { outcome: isLiving(ours) ? 'changed' : 'added', shownAs: theirs, write };
}

function parentIdOf({ ours, theirs }: Pair): string {
  const fields = JSON.parse((theirs ?? ours)!.body);
  return fields.ownerId ?? fields.trackerId ?? '';
}

async function stepsFor(
  reader: Reader,
  deviceId: string,
  stretch: Stretch,
  pairs: readonly Pair[],
): Promise<RecordPlan[]> {
  const { type, trackerIds } = stretch;
  const fatesMatter = pairs.some(({ theirs }) => !theirs) || (await isAnyParentErased(reader.sql, type));
  const parentIds = fatesMatter ? pairs.map(parentIdOf) : [];
  const fates = await readParentFates(reader.sql, type, [...new Set(parentIds)], trackerIds);
  const judge = { type, catalog: reader.catalog, now: reader.clock.now(), deviceId };
  return pairs.map((pair, index) => ({ ours: pair.ours, ...stepFor(judge, pair, fates.get(parentIds[index])) }));
}

export const versionsWithin = (versions: readonly Version[], { afterId, lastId }: IdRange): Version[] =>
  versions.filter(({ id }) => id > afterId && (lastId === null || id <= lastId));

/** Holds a stretch of the backup against this device's records. It gives the steps of each page of ours, with its ids. */
export async function* compareStretch(
  store: Pick<Store, 'read' | 'deviceId'>,
  stretch: Stretch,
): AsyncGenerator<{ range: IdRange; plans: RecordPlan[] }> {
  const { type, lastId } = stretch;
  for (let { afterId } = stretch; ;) {
    const range: IdRange = { afterId, lastId };
    const page: Version[] = await store.read(({ sql }) =>
      pageVersions(sql, type, range.afterId, RECORDS_PER_BATCH, lastId),
    );
    if (page.length === RECORDS_PER_BATCH) range.lastId = page[page.length - 1].id;
    const byId = new Map<string, Pair>(page.map((ours) => [ours.id, { ours }]));
    for (const theirs of versionsWithin(stretch.theirs, range))
      byId.set(theirs.id, { ours: byId.get(theirs.id)?.ours, theirs });

    const differing = [...byId.values()].filter((pair) => differs(type, pair));
    if (differing.length > 0)
      yield { range, plans: await store.read((reader) => stepsFor(reader, store.deviceId, stretch, differing)) };
    if (range.lastId === null || range.lastId === lastId) return;
    afterId = range.lastId;
  }
}
