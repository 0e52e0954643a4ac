import { dequal } from 'dequal';

import type { Reader } from '@/db/reader';
import {
  isAnyParentErased,
  readParentStates,
  readVersionsWithin,
  type IdRange,
  type ParentState,
} from '@/db/repos/backup';
import type { Catalog } from '@/lib/catalog';
import type { RecordType } from '@/lib/records';
import { compareVersions, fieldsOf, nextStamp, type Version } from '@/lib/records/version';

/** `newer` records are not in the backup, and only "Replace everything" deletes them. `erased` ones stay erased. */
export const OUTCOMES = ['added', 'changed', 'deleted', 'newer', 'erased'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** What restoring does about one record. */
export interface RecordPlan {
  /** Null where the user would see no difference. */
  outcome: Outcome | null;
  /** The version that the preview names. */
  shownAs: Version;
  write?: Version;
  /** Missing where this device has no version of the record. */
  ours?: Version;
  /** The record is already in Recently Deleted with its parent, so the preview leaves it out. */
  unlisted?: boolean;
}

/** A range of one type's ids. `theirs` includes every version that the backup has in that range. */
export interface BackupRange extends IdRange {
  type: RecordType;
  theirs: readonly Version[];
  /** The backup's trackers that are not deleted. "Replace everything" deletes all others. */
  trackerIds: readonly string[];
}

type Pair = { ours: Version; theirs?: Version } | { ours?: undefined; theirs: Version };

interface CompareContext {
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

const editOf = ({ now, deviceId }: CompareContext, ours: Version, content: Version): Version => ({
  ...content,
  updatedAt: nextStamp(now, ours),
  deviceId,
});

const deletionOf = (context: CompareContext, ours: Version): Version =>
  editOf(context, ours, { ...ours, deletedAt: context.now });

/** Whether a connected or deleted tracker needs this record for its numbers to keep their meaning. */
function isStillNeeded({ type, catalog }: CompareContext, ours: Version): boolean {
  if (type === 'unit') return [...catalog.records.connectedTracker.values()].some(({ unitId }) => unitId === ours.id);
  return type === 'relabel' && fieldsOf(type, ours).trackerIds.every((id) => catalog.trackerById.get(id)?.deletedAt);
}

function planFor(context: CompareContext, { ours, theirs }: Pair, parent: ParentState | undefined): RecordPlan {
  if (!ours) {
    const waitsInView = !theirs.erasure && (context.type === 'tracker' || context.type === 'entry');
    const outcome = isLiving(theirs) ? 'added' : waitsInView ? 'deleted' : null;
    // The child of an erased parent is written only to be stripped, which strips its own children too.
    return { outcome: parent === 'erased' ? 'erased' : outcome, shownAs: theirs, write: theirs };
  }
  if (!theirs) {
    const stays = parent !== undefined || isStillNeeded(context, ours);
    const write = stays ? undefined : deletionOf(context, ours);
    return { outcome: 'newer', shownAs: ours, write, unlisted: parent === 'deleted' };
  }
  if (ours.erasure) return { outcome: 'erased', shownAs: theirs };
  // A restore must be reversible, so it deletes where the backup erased, and moves nothing under an erased parent.
  if (!isLiving(theirs)) return { outcome: 'deleted', shownAs: ours, write: deletionOf(context, ours) };
  if (parent === 'erased') return { outcome: null, shownAs: ours };
  const write = compareVersions(theirs, ours) > 0 ? theirs : editOf(context, ours, theirs);
  return { outcome: isLiving(ours) ? 'changed' : 'added', shownAs: theirs, write };
}

function parentIdOf({ ours, theirs }: Pair): string {
  const fields = JSON.parse((theirs ?? ours)!.body);
  return fields.ownerId ?? fields.trackerId ?? '';
}

const versionsWithin = (versions: readonly Version[], { afterId, lastId }: IdRange): Version[] =>
  versions.filter(({ id }) => id > afterId && (lastId === null || id <= lastId));

/** Compares a range of the backup with this device's records, and returns a plan for each record that differs. */
export async function compareRange(reader: Reader, deviceId: string, range: BackupRange): Promise<RecordPlan[]> {
  const { sql, catalog, clock } = reader;
  const { type, trackerIds } = range;
  const byId = new Map<string, Pair>();
  for (const ours of await readVersionsWithin(sql, type, range)) byId.set(ours.id, { ours });
  for (const theirs of versionsWithin(range.theirs, range))
    byId.set(theirs.id, { ours: byId.get(theirs.id)?.ours, theirs });
  const pairs = [...byId.values()].filter((pair) => differs(type, pair));

  const parentsMatter = pairs.some(({ theirs }) => !theirs) || (await isAnyParentErased(sql, type));
  const parentIds = parentsMatter ? pairs.map(parentIdOf) : [];
  const parents = await readParentStates(sql, type, [...new Set(parentIds)], trackerIds);
  const context = { type, catalog, now: clock.now(), deviceId };
  return pairs.map((pair, index) => ({ ours: pair.ours, ...planFor(context, pair, parents.get(parentIds[index])) }));
}
