import { dequal } from 'dequal';

import type { Reader } from '@/db/reader';
import { isAnyParentErased, readParentStates, type ParentState } from '@/db/repos/backup';
import type { Catalog } from '@/lib/catalog';
import type { RecordType } from '@/lib/records';
import { editedVersion, restoredVersion } from '@/lib/records/edits';
import { fieldsOf, type Version } from '@/lib/records/version';
import { recoveredId } from '@/lib/trackers/stand-ins';

/** `newer` records are not in the backup, and only "Replace everything" deletes them. `erased` ones need new ids. */
export const OUTCOMES = ['added', 'changed', 'deleted', 'newer', 'erased'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** What restoring does about one record. */
export interface RecordPlan {
  /** Null where the user would see no difference. */
  outcome: Outcome | null;
  /** The version that the preview names. */
  shownAs: Version;
  /** Gives the version to write. A preview never needs it, and an edit is slow to work out. */
  write?(): Version;
  /** Missing where this device has no version of the record. */
  ours?: Version;
  /** The record is already in Recently Deleted with its parent, so the preview leaves it out. */
  unlisted?: boolean;
  /** The tracker, entry or session that the record belongs to. */
  parentId?: string;
}

/** What a record's plan depends on, beside its own two versions. */
export interface PlanScope {
  type: RecordType;
  signer: string;
  /** The backup's trackers that are not deleted. "Replace everything" deletes all others. */
  trackerIds: readonly string[];
  /** Records that the backup has deleted, but that hold newer ones. They count as newer themselves. */
  inUseIds: ReadonlySet<string>;
}

/** A record's version on this device and in the backup. */
export type Pair = { ours: Version; theirs?: Version } | { ours?: undefined; theirs: Version };

interface CompareContext extends PlanScope {
  catalog: Catalog;
  now: number;
}

/** Setting these back would make a rule fire again, or a stopped timer run again. */
const NEVER_SET_BACK: readonly RecordType[] = ['firing', 'timer'];

const isLiving = (version: Version): boolean => version.deletedAt === null;

/** A tracker's `kindHistory` only grows, even in a restore. */
const contentOf = (type: RecordType, version: Version): object =>
  Object.assign(fieldsOf(type, version), { kindHistory: null });

function differs(type: RecordType, { ours, theirs }: Pair): boolean {
  if (!ours) return true;
  if (NEVER_SET_BACK.includes(type)) return false;
  if (!theirs) return isLiving(ours) && type !== 'position';
  if (ours.erasure) return !theirs.erasure;
  if (!isLiving(ours) || !isLiving(theirs)) return isLiving(ours) !== isLiving(theirs);
  return ours.body !== theirs.body && !dequal(contentOf(type, ours), contentOf(type, theirs));
}

const deletionOf = (context: CompareContext, ours: Version): Version =>
  editedVersion(context.type, ours, { deletedAt: context.now }, context);

function mergedIds(merge: Version): string[] {
  const { fromId, intoId } = fieldsOf('merge', merge);
  return [fromId, intoId];
}

/** Whether the entries of a connected, deleted or erased tracker depend on this unit, merge or relabel. */
function isStillNeeded({ type, catalog }: CompareContext, ours: Version): boolean {
  if (type === 'unit') return [...catalog.records.connectedTracker.values()].some(({ unitId }) => unitId === ours.id);
  if (type === 'merge') {
    const [fromId, intoId] = mergedIds(ours);
    // A stand-in can arrive before the erasure that it was made for.
    return fromId === recoveredId(intoId) || [fromId, intoId].some((id) => !catalog.records.tracker.has(id));
  }
  return type === 'relabel' && fieldsOf(type, ours).trackerIds.every((id) => catalog.trackerById.get(id)?.deletedAt);
}

/**
 * A merge or relabel that the backup lacks is undone along with the name and unit that it gave the backup's trackers.
 */
function undoneWithTrackers(context: CompareContext, ours: Version): Version | undefined {
  const { type } = context;
  const isRestored = (id: string): boolean =>
    context.trackerIds.includes(id) && context.catalog.records.tracker.has(id);
  if (type === 'merge' && mergedIds(ours).some(isRestored) && !isStillNeeded(context, ours))
    return deletionOf(context, ours);
  if (type !== 'relabel') return undefined;
  const { trackerIds, others } = fieldsOf(type, ours);
  // Only 1.0's relabels, which have no `others`, apply without their tracker listing them.
  if (others !== null || !trackerIds.some(isRestored)) return undefined;
  const rest = trackerIds.filter((id) => !isRestored(id));
  const [survivorId] = [...trackerIds].sort();
  return isRestored(survivorId) ? deletionOf(context, ours) : editedVersion(type, ours, { trackerIds: rest }, context);
}

function planFor(context: CompareContext, { ours, theirs }: Pair, parent: ParentState | undefined): RecordPlan {
  if (!ours) {
    const waitsInView = !theirs.erasure && (context.type === 'tracker' || context.type === 'entry');
    const outcome = isLiving(theirs) ? 'added' : waitsInView ? 'deleted' : null;
    // The child of an erased parent is written only to be stripped, which strips its own children too.
    return { outcome: parent === 'erased' ? 'erased' : outcome, shownAs: theirs, write: () => theirs };
  }
  if (!theirs) {
    const undone = undoneWithTrackers(context, ours);
    if (undone) return { outcome: 'changed', shownAs: ours, write: () => undone };
    const stays = parent !== undefined || isStillNeeded(context, ours);
    const write = stays ? undefined : (): Version => deletionOf(context, ours);
    return { outcome: 'newer', shownAs: ours, write, unlisted: parent === 'deleted' };
  }
  if (ours.erasure) return { outcome: 'erased', shownAs: theirs };
  // A restore must be reversible, so it deletes where the backup erased, and moves nothing under an erased parent.
  if (!isLiving(theirs))
    return {
      outcome: context.inUseIds.has(ours.id) ? 'newer' : 'deleted',
      shownAs: ours,
      write: () => deletionOf(context, ours),
    };
  if (parent === 'erased') return { outcome: null, shownAs: ours };
  const write = (): Version => restoredVersion(context.type, ours, theirs, context);
  return { outcome: isLiving(ours) ? 'changed' : 'added', shownAs: theirs, write };
}

function parentIdOf({ ours, theirs }: Pair): string {
  const fields = JSON.parse((theirs ?? ours)!.body);
  return fields.ownerId ?? fields.trackerId ?? '';
}

/** Returns a plan for each record whose two versions differ. */
export async function planRecords(reader: Reader, scope: PlanScope, all: readonly Pair[]): Promise<RecordPlan[]> {
  const { sql, catalog, clock } = reader;
  const { type, trackerIds } = scope;
  const pairs = all.filter((pair) => differs(type, pair));

  const parentsMatter = pairs.some(({ theirs }) => !theirs) || (await isAnyParentErased(sql, type));
  const parentIds = parentsMatter ? pairs.map(parentIdOf) : [];
  const parents = await readParentStates(sql, type, [...new Set(parentIds)], trackerIds);
  // A merged tracker lives on while any of its members does.
  for (const [id, state] of parents)
    if (state !== 'leaving' && catalog.trackerById.get(id)?.deletedAt === null) parents.delete(id);
  const context = { ...scope, catalog, now: clock.now() };
  return pairs.map((pair, index) => ({
    ours: pair.ours,
    parentId: parentIds[index],
    ...planFor(context, pair, parents.get(parentIds[index])),
  }));
}
