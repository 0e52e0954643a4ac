import { dequal } from 'dequal';

import { addAlerts, hasFreshEntries } from '@/db/repos/sync-alerts';
import { readVersions } from '@/db/repos/versions';
import type { Transaction } from '@/db/transaction';
import type { Merged } from '@/db/version-writer';
import type { Catalog } from '@/lib/catalog';
import type { RecordType } from '@/lib/records';
import { deviceOf } from '@/lib/records/signers';
import { fieldsOf, type Replacement, type Version } from '@/lib/records/version';
import type { SyncAlert } from '@/lib/review/types';
import { DAY } from '@/lib/time/days';
import { standInId } from '@/lib/trackers/stand-ins';

/** An entry counts as just logged for this long. */
const FRESH_TIME = DAY;

/** Whether one of two devices deleted a record while the other changed it. */
function isDeletedUnderEdit(type: RecordType, { before, after }: Replacement): boolean {
  if (!before || after.deletedAt === null) return false;
  return before.deletedAt === null || !dequal(fieldsOf(type, before), fieldsOf(type, after));
}

/** The trackers that this device deleted or erased, and for which these entries have only now arrived. */
async function trackersWithLateEntries(tx: Transaction, entries: readonly Replacement[]): Promise<Version[]> {
  const goneIds = [...tx.changedTrackerIds].filter((id) => tx.catalog.trackerById.get(id)?.deletedAt !== null);
  const gone = goneIds.length > 0 ? await readVersions(tx.sql, 'tracker', goneIds) : [];
  const isNewIn = (id: string, { before, after }: Replacement): boolean =>
    !before && after.deletedAt === null && fieldsOf('entry', after).trackerId === id;
  return gone.filter(
    ({ id, deviceId }) => deviceOf(deviceId) === tx.deviceId && entries.some((entry) => isNewIn(id, entry)),
  );
}

/** Notes the deletions that crossed with an edit or a new entry, where this device made one of the two. */
export async function alertOfRecords(tx: Transaction, type: RecordType, merged: Merged): Promise<void> {
  const { replacements, combinedIds } = merged;
  const alerts = replacements
    .filter(({ before, after }) => before && combinedIds.has(after.id) && deviceOf(before.deviceId) === tx.deviceId)
    .filter((replacement) => isDeletedUnderEdit(type, replacement))
    .map(({ after: { id, deletedAt } }): SyncAlert => ({ reason: 'edited', type, id, deletedAt }));
  for (const { id, erasure, deletedAt } of type === 'entry' ? await trackersWithLateEntries(tx, replacements) : [])
    alerts.push({ reason: erasure ? 'erased' : 'arrived', type: 'tracker', id, deletedAt });
  await addAlerts(tx.sql, alerts);
}

/** Notes the trackers that sync deleted with entries just logged here, and those that it brought for moved entries. */
export async function alertOfTrackers({ sql, catalog, deviceId }: Transaction, before: Catalog): Promise<void> {
  if (catalog.trackerById === before.trackerById) return;
  const alerts: SyncAlert[] = [];
  for (const { id, memberIds, deletedAt } of catalog.deletedTrackers) {
    const wasLiving = before.trackerById.get(id)?.deletedAt === null;
    if (wasLiving && (await hasFreshEntries(sql, memberIds, deviceId, deletedAt! - FRESH_TIME)))
      alerts.push({ reason: 'logged', type: 'tracker', id, deletedAt });
  }
  for (const { id, kind, createdAt } of catalog.trackers.filter((tracker) => !before.trackerById.has(tracker.id))) {
    const isStandIn = before.trackers.some(
      (other) => other.createdAt === createdAt - 1 && standInId(other.id, kind) === id,
    );
    if (isStandIn) alerts.push({ reason: 'moved', type: 'tracker', id, deletedAt: null });
  }
  await addAlerts(sql, alerts);
}
