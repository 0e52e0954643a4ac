import type { Transaction } from '@/db/transaction';
import { cleanName, nameProblem } from '@/lib/names';
import { movedTo, withOrder } from '@/lib/ordering';
import { refuseInvalid } from '@/lib/problem';
import { findGroup, groupsOf } from '@/lib/tracker-groups';

import { livingTracker } from './entries';
import { reorder } from './reorder';

const trackerIds = (tx: Transaction): string[] => tx.catalog.trackers.map(({ id }) => id);

export async function flagTracker(
  tx: Transaction,
  id: string,
  flags: { pinned?: boolean; hidden?: boolean },
): Promise<void> {
  await tx.update('tracker', livingTracker(tx, id).id, flags);
}

/** Gives the trackers of one section of the list the order of `ids`. */
export async function arrangeTrackers(tx: Transaction, ids: readonly string[], movedId: string): Promise<void> {
  await reorder(tx, withOrder(trackerIds(tx), ids), livingTracker(tx, movedId).id);
}

export async function placeAfter(tx: Transaction, id: string, neighbourId: string): Promise<void> {
  const others = trackerIds(tx).filter((other) => other !== id);
  if (id !== neighbourId) await reorder(tx, movedTo(others, id, others.indexOf(neighbourId) + 1), id);
}

/** Puts a tracker last in a group, which is made if it is new. Null takes it out of its group. */
export async function moveToGroup(tx: Transaction, trackerId: string, name: string | null): Promise<void> {
  const { id } = livingTracker(tx, trackerId);
  if (name === null) return void (await tx.update('tracker', id, { group: null }));
  refuseInvalid({ name: nameProblem(name, []) });
  const group = findGroup(tx.catalog.trackers, name);
  if (group?.trackers.some((member) => member.id === id)) return;
  await tx.update('tracker', id, { group: group?.name ?? cleanName(name) });
  await placeAfter(tx, id, (group ?? tx.catalog).trackers.at(-1)!.id);
}

/** Null dissolves the group and keeps its trackers. */
export async function renameGroup(tx: Transaction, name: string, newName: string | null): Promise<void> {
  const group = findGroup(tx.catalog.trackers, name);
  const otherNames = groupsOf(tx.catalog.trackers).flatMap((other) => (other.name === group?.name ? [] : other.name));
  if (newName !== null) refuseInvalid({ name: nameProblem(newName, otherNames) });
  const ids = group?.trackers.map(({ id }) => id) ?? [];
  await tx.updateMany('tracker', ids, () => ({ group: newName && cleanName(newName) }));
}

export async function moveGroup(tx: Transaction, name: string, step: -1 | 1): Promise<void> {
  const groups = groupsOf(tx.catalog.trackers);
  const index = groups.findIndex((group) => group.name === name);
  if (index < 0 || !groups[index + step]) return;
  const [upper, lower] = step < 0 ? [groups[index - 1], groups[index]] : [groups[index], groups[index + 1]];
  // A group stands where its first tracker does, so the upper one need only start after the lower one starts.
  for (const { id } of [...upper.trackers].reverse()) await placeAfter(tx, id, lower.trackers[0].id);
}
