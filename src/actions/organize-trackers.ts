import type { Transaction } from '@/db/transaction';
import type { Tracker } from '@/lib/catalog';
import { movedTo, withOrder } from '@/lib/collections/ordering';
import { trackerTypeOf } from '@/lib/sources/connected';
import { cleanName, nameKey, nameProblem } from '@/lib/text/names';
import { refuseInvalid } from '@/lib/text/problem';
import { findGroup, groupsOf, listOrder, pinIdOf, pinnedTrackers, type ListSection } from '@/lib/trackers/groups';

import { livingTracker } from './entries';
import { reorder } from './reorder';

const trackerIds = (tx: Transaction): string[] => listOrder(tx.catalog, true).map(({ id }) => id);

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

export async function arrangeTrackers(tx: Transaction, { kind, ids, movedId }: Arrangement): Promise<void> {
  const all = kind === 'pinned' ? pinnedTrackers(tx.catalog).map(({ id }) => id) : trackerIds(tx);
  const positionId = (id: string): string => (kind === 'pinned' ? pinIdOf(id) : id);
  if (all.includes(movedId)) await reorder(tx, withOrder(all, ids).map(positionId), positionId(movedId));
}

export async function placeAfter(tx: Transaction, id: string, neighbourId: string): Promise<void> {
  const others = trackerIds(tx).filter((other) => other !== id);
  if (id !== neighbourId) await reorder(tx, movedTo(others, id, others.indexOf(neighbourId) + 1), id);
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
  await placeAfter(tx, tracker.id, group?.trackers.at(-1)?.id ?? trackerIds(tx).at(-1)!);
  await tx.update(trackerTypeOf(tracker), tracker.id, { group: group?.name ?? (name && cleanName(name)) });
}

/** Null dissolves the group and keeps its trackers. */
export async function renameGroup(tx: Transaction, name: string, newName: string | null): Promise<void> {
  const group = findGroup(tx.catalog.trackers, name);
  const otherNames = groupsOf(tx.catalog.trackers).flatMap((other) => (other.name === group?.name ? [] : other.name));
  if (newName !== null) refuseInvalid({ name: nameProblem(newName, otherNames) });
  const ids = group?.trackers.map(({ id }) => id) ?? [];
  for (const type of new Set(group?.trackers.map(trackerTypeOf)))
    await tx.updateMany(type, ids, () => ({ group: newName && cleanName(newName) }));
}

export async function moveGroup(tx: Transaction, name: string, step: -1 | 1): Promise<void> {
  const groups = groupsOf(tx.catalog.trackers);
  const index = groups.findIndex((group) => group.name === name);
  if (index < 0 || !groups[index + step]) return;
  const ids = movedTo(groups, groups[index], index + step).flatMap(({ trackers }) => trackers.map(({ id }) => id));
  await arrangeTrackers(tx, { kind: 'group', ids, movedId: groups[index].trackers[0].id });
}
