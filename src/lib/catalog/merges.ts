import type { Stored } from '@/lib/records';

import { compareText, living } from './order';
import type { ResidentRecords, Tracker } from './types';

/** Finds the ids that are merged with an id, least first, in whatever order and direction the merges were made. */
function setFinder(merges: readonly Stored<'merge'>[]): (id: string) => string[] {
  const sets = new Map<string, string[]>();
  const setOf = (id: string): string[] => sets.get(id) ?? [id];
  for (const { fromId, intoId } of merges) {
    const joined = [...new Set([...setOf(fromId), ...setOf(intoId)])].sort(compareText);
    for (const id of joined) sets.set(id, joined);
  }
  return setOf;
}

/**
 * Finds the tracker that an id is read as: the least of those merged with it that this device has. Its members may be
 * erased or still on their way. It is deleted only once all of them are, since one may have been deleted as a spare twin.
 */
export function survivorFinder(
  records: ResidentRecords,
): (id: string) => Pick<Tracker, 'id' | 'memberIds' | 'deletedAt'> {
  const merges = living(records, 'merge');
  const [mergedWith, deletedWith] = [merges, merges.filter(({ joint }) => !joint)].map(setFinder);
  const held = (ids: string[]): Stored<'tracker'>[] =>
    ids.flatMap((id) => records.tracker.get(id) ?? records.connectedTracker.get(id) ?? []);
  return (id) => {
    const memberIds = mergedWith(id);
    const members = held(memberIds);
    const deletions = members.map((member) => held(deletedWith(member.id))[0].deletedAt);
    const deletedAt = deletions.every((at) => at !== null) ? Math.max(...deletions) : null;
    return { id: members[0]?.id ?? id, memberIds, deletedAt };
  };
}
