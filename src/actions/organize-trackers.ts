import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { idsOf } from '@/lib/collections';
import { movedTo } from '@/lib/collections/ordering';
import { trackerTypeOf } from '@/lib/sources/connected';
import { cleanName, nameKey, nameProblem } from '@/lib/text/names';
import { refuseInvalid } from '@/lib/text/problem';
import { findGroup, groupsOf, pinIdOf, pinnedTrackers, type ListSection } from '@/lib/trackers/groups';

import { livingTracker } from './entries';
import { reorder } from './reorder';

export async function flagTracker(
  tx: Transaction,
  id: string,
  flags: { pinned?: boolean; hidden?: boolean },
): Promise<void> {
  const tracker = livingTracker(tx, id);
  await tx.update(trackerTypeOf(tracker), tracker.id, flags);
}

/** The new order of one section of the list. */
export interface Arrangement extends Pick<ListSection, 'kind'> {
  ids: readonly string[];
  movedId: string;
}

/** Moves one id of a list to just before a neighbour, or just after it. */
async function placeBeside(
  tx: Transaction,
  all: readonly string[],
  id: string,
  neighbourId: string,
  side: 'before' | 'after',
): Promise<void> {
  const index = all.filter((other) => other !== id).indexOf(neighbourId);
  if (index >= 0) await reorder(tx, movedTo(all, id, side === 'after' ? index + 1 : index), id);
}

export const placeAfter = (tx: Transaction, id: string, neighbourId: string): Promise<void> =>
  placeBeside(tx, idsOf(tx.catalog.trackers), id, neighbourId, 'after');

export async function arrangeTrackers(tx: Transaction, { kind, ids, movedId }: Arrangement): Promise<void> {
  const listed = (): Tracker[] => (kind === 'pinned' ? pinnedTrackers(tx.catalog) : tx.catalog.trackers);
  const positionId = (id: string): string => (kind === 'pinned' ? pinIdOf(id) : id);
  const moved = listed().find(({ id }) => id === movedId);
  const section = ids.filter((id) => idsOf(listed()).includes(id)).map(positionId);
  if (!moved) return;
  const follows = section[section.indexOf(positionId(movedId)) - 1];
  if (follows && kind !== 'pinned') await keepGroupPosition(tx, moved);
  const all = idsOf(listed()).map(positionId);
  await placeBeside(tx, all, positionId(movedId), follows ?? section[1], follows ? 'after' : 'before');
}

/** A group sorts by its first tracker, so move the second one up before the first leaves. */
export async function keepGroupPosition(tx: Transaction, leaving: Tracker): Promise<void> {
  const { trackers } = tx.catalog;
  const [first, next] = findGroup(trackers, leaving.group ?? '')?.trackers ?? [];
  if (first?.id === leaving.id && next && trackers[trackers.indexOf(first) + 1] !== next)
    await placeAfter(tx, next.id, first.id);
}

/** Puts a tracker last in a group, which is made if it is new. Null takes it out of its group. */
export async function moveToGroup(tx: Transaction, trackerId: string, name: string | null): Promise<void> {
  const tracker = livingTracker(tx, trackerId);
  if (name !== null) refuseInvalid({ name: nameProblem(name, []) });
  const group = findGroup(tx.catalog.trackers, name ?? '');
  if (nameKey(tracker.group ?? '') === nameKey(name ?? '')) return;
  await keepGroupPosition(tx, tracker);
  await placeAfter(tx, tracker.id, (group ?? tx.catalog).trackers.at(-1)!.id);
  await tx.update(trackerTypeOf(tracker), tracker.id, { group: group?.name ?? (name && cleanName(name)) });
}

/** Null dissolves the group and keeps its trackers. */
export async function renameGroup(tx: Transaction, name: string, newName: string | null): Promise<void> {
  const group = findGroup(tx.catalog.trackers, name);
  const otherNames = groupsOf(tx.catalog.trackers).flatMap((other) => (other.name === group?.name ? [] : other.name));
  if (newName !== null) refuseInvalid({ name: nameProblem(newName, otherNames) });
  const ids = idsOf(group?.trackers ?? []);
  for (const type of new Set(group?.trackers.map(trackerTypeOf)))
    await tx.updateMany(type, ids, () => ({ group: newName && cleanName(newName) }));
}

export async function moveGroup(tx: Transaction, name: string, step: -1 | 1): Promise<void> {
  const groups = groupsOf(tx.catalog.trackers);
  const index = groups.findIndex((group) => group.name === name);
  if (index < 0 || !groups[index + step]) return;
  const [upper, lower] = groups.slice(Math.min(index, index + step)).map(({ trackers }) => trackers[0].id);
  await placeBeside(tx, idsOf(tx.catalog.trackers), lower, upper, 'before');
}
