import { loadUndoneIds } from '@/db/repos/deleted';
import { loadEntryCounts } from '@/db/repos/entry-counts';
import { loadDeletedCheckins } from '@/db/repos/sessions';
import type { Transaction } from '@/db/transaction';
import { idsOf } from '@/lib/collections';
import { sortDeletedTrackers } from '@/lib/trackers/deleted';

import { eraseCheckin } from './checkins';
import { eraseTrackers } from './deleted';

/** What was undone is listed nowhere, and may be a copy of what the user is erasing, so every erasure takes it too. */
export async function eraseUndone(tx: Transaction): Promise<void> {
  const { deletedTrackers } = tx.catalog;
  const { undone } = sortDeletedTrackers(deletedTrackers, await loadEntryCounts(tx, deletedTrackers));
  await eraseTrackers(tx, idsOf(undone));
  for (const { id } of (await loadDeletedCheckins(tx)).undone) await eraseCheckin(tx, id);
  for (const type of ['entry', 'session'] as const) await tx.erase(type, await loadUndoneIds(tx, type));
}
