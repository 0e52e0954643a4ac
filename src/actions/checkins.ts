import { loadSessionIds } from '@/db/repos/sessions';
import type { Transaction } from '@/db/transaction';
import { deletedCheckins, findCheckin, trackersOf, type Checkin } from '@/lib/checkins/checkins';
import { checkinNameProblem, freeCheckinName, itemsProblem } from '@/lib/checkins/rules';
import { cleanName } from '@/lib/text/names';
import { Problem, refuseInvalid } from '@/lib/text/problem';

import { eraseSessions } from './sessions';
import { createTracker, type TrackerDraft } from './trackers';

/** A tracker's id, or a tracker to make along with the check-in. */
export type CheckinItem = string | TrackerDraft;

export interface CheckinDraft {
  name: string;
  icon: string;
  items: readonly CheckinItem[];
  pair?: Checkin['pair'];
  fromTemplate?: string;
}

async function trackerIdsFor(tx: Transaction, items: readonly CheckinItem[]): Promise<string[]> {
  const trackerIds: string[] = [];
  for (const item of items) trackerIds.push(typeof item === 'string' ? item : (await createTracker(tx, item)).id);
  refuseInvalid({ items: itemsProblem(trackersOf(tx.catalog, { trackerIds })) });
  return trackerIds;
}

export async function createCheckin(tx: Transaction, { items, name, ...fields }: CheckinDraft): Promise<Checkin> {
  refuseInvalid({ name: checkinNameProblem(tx.catalog, name) });
  return tx.create('checkin', { ...fields, name: cleanName(name), trackerIds: await trackerIdsFor(tx, items) });
}

/** Changes only what `edit` names. Trackers that are deleted or not here yet stay in the check-in. */
export async function editCheckin(tx: Transaction, id: string, edit: Partial<CheckinDraft>): Promise<Checkin> {
  const { name, icon, items, pair } = edit;
  const saved = findCheckin(tx.catalog, id);
  if (!saved) throw new Problem('checkins.problem.gone');
  if (name !== undefined) refuseInvalid({ name: checkinNameProblem(tx.catalog, name, id) });
  const waiting = saved.trackerIds.filter((trackerId) => tx.catalog.trackerById.get(trackerId)?.deletedAt !== null);
  const trackerIds = items && (await trackerIdsFor(tx, [...new Set([...items, ...waiting])]));
  return tx.update('checkin', id, { name: name && cleanName(name), icon, trackerIds, pair });
}

/** If another check-in has taken the name, the restored one gets a numeric suffix. */
export async function restoreCheckin(tx: Transaction, id: string): Promise<void> {
  await tx.updateMany('checkin', [id], ({ name, deletedAt }) =>
    deletedAt === null ? {} : { deletedAt: null, name: freeCheckinName(tx.catalog, name) },
  );
}

/** Also erases the check-in's notes and attachments. Its entries belong to the trackers and are kept. */
export async function eraseCheckin(tx: Transaction, id: string): Promise<void> {
  if (findCheckin(tx.catalog, id)) return;
  await tx.erase('session', await loadSessionIds(tx, id));
  await tx.erase('checkin', [id]);
}

export async function eraseDeletedCheckins(tx: Transaction): Promise<void> {
  await eraseSessions(tx, await loadSessionIds(tx, null));
  for (const { id } of deletedCheckins(tx.catalog)) await eraseCheckin(tx, id);
}

export const deleteCheckin = (tx: Transaction, id: string): Promise<void> => tx.remove('checkin', [id]);
