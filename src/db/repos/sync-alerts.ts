import { IN_LIST, type Sql } from '@/db/driver';
import { idsOf } from '@/lib/collections';
import type { SyncAlert } from '@/lib/review/types';

import { readLocal, writeLocal } from './local-state';
import { WRITTEN_BY } from './versions';

const ALERTS = 'sync.alerts';
const MOST_ALERTS = 100;

export const readAlerts = async (sql: Sql): Promise<SyncAlert[]> => (await readLocal<SyncAlert[]>(sql, ALERTS)) ?? [];

const alertsExcept = async (sql: Sql, ids: readonly string[]): Promise<SyncAlert[]> =>
  (await readAlerts(sql)).filter(({ id }) => !ids.includes(id));

/** A record has one alert, the latest. */
export async function addAlerts(sql: Sql, added: readonly SyncAlert[]): Promise<void> {
  if (added.length === 0) return;
  const latest = [...new Map(added.map((alert) => [alert.id, alert])).values()].slice(-MOST_ALERTS);
  await writeLocal(sql, ALERTS, [...latest, ...(await alertsExcept(sql, idsOf(latest)))].slice(0, MOST_ALERTS));
}

export async function removeAlerts(sql: Sql, recordIds: readonly string[]): Promise<void> {
  await writeLocal(sql, ALERTS, await alertsExcept(sql, recordIds));
}

/** Whether these trackers have an entry that a device wrote since some time, or has yet to publish. */
export async function hasFreshEntries(
  sql: Sql,
  trackerIds: readonly string[],
  deviceId: string,
  since: number,
): Promise<boolean> {
  const fresh = await sql.all(
    `SELECT 1 FROM entries WHERE tracker_id ${IN_LIST} AND deleted_at IS NULL AND ${WRITTEN_BY}
       AND (updated_at > ? OR EXISTS (SELECT 1 FROM outbox WHERE type = 'entry' AND outbox.id = entries.id)) LIMIT 1`,
    [JSON.stringify(trackerIds), deviceId, since],
  );
  return fresh.length > 0;
}
