import { restoreEntry, restoreTracker } from '@/actions/deleted';
import { readRecords } from '@/db/repos/versions';
import { entryValue } from '@/lib/catalog/values';
import { idsOf } from '@/lib/collections';
import { RECORD_TYPES, RECORDS } from '@/lib/records';
import { conflictsIn } from '@/lib/records/conflicts';
import { REVIEW_MARK } from '@/lib/records/history-format';

import type { Device } from './device';
import type { Reading } from './model/meanings';
import type { Row } from './model/rows';

// What the app shows its user, for the model to judge.

export function offersFor({ table, id, updated_at, device_id, deleted_at, body }: Row) {
  if (!body.includes(REVIEW_MARK)) return [];
  const type = RECORD_TYPES.find((one) => RECORDS[one].table === table)!;
  const version = { id, updatedAt: updated_at, deviceId: device_id, deletedAt: deleted_at, erasure: null, body };
  return conflictsIn(type, version).map(({ lost }) => lost);
}

export function placeOn({ store }: Device, trackerId: string) {
  const tracker = store.catalog.trackerById.get(trackerId);
  return tracker && (tracker.deletedAt === null ? 'list' : 'deleted');
}

/** Empties Recently Deleted by restoring all of it, and then reads every entry. */
export async function readEveryEntry({ store }: Device, rows: Row[]): Promise<Reading[]> {
  const entries = rows.filter(({ table, erasure }) => table === 'entries' && !erasure);
  const { result } = await store.write(
    async (tx) => {
      for (const { id } of tx.catalog.deletedTrackers) await restoreTracker(tx, id);
      for (const { id, deleted_at } of entries) if (deleted_at !== null) await restoreEntry(tx, id);
      return readRecords(tx.sql, 'entry', idsOf(entries));
    },
    { beyondLimit: true },
  );
  return result.map((entry) => {
    const tracker = store.catalog.trackerById.get(entry.trackerId)!;
    const value = entryValue(store.catalog, tracker, entry) ?? NaN;
    return { entryId: entry.id, kind: tracker.kind, unitId: tracker.unitId, value };
  });
}
