import { IN_LIST, type Sql } from '@/db/driver';
import { RECORDS, type RecordType } from '@/lib/records';

import { idsWithin, tableOf, type IdRange, type StoredType } from './versions';

export async function countVersions(sql: Sql, storedTypes: readonly StoredType[]): Promise<number> {
  const counts = storedTypes.map((storedType) => `(SELECT count(*) FROM ${tableOf(storedType)})`);
  const [{ total }] = await sql.all<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  return total;
}

export async function holdsAnyWithin(sql: Sql, storedType: StoredType, range: IdRange): Promise<boolean> {
  const within = idsWithin(range);
  return (await sql.all(`SELECT 1 FROM ${tableOf(storedType)} WHERE ${within.sql} LIMIT 1`, within.params)).length > 0;
}

/** `leaving` is alive now, but goes if a restore replaces everything. */
export type Fate = 'erased' | 'deleted' | 'leaving';

export async function isAnyParentErased(sql: Sql, type: RecordType): Promise<boolean> {
  const selects = RECORDS[type].parent?.tables.map((table) => `SELECT 1 FROM ${table} WHERE erasure IS NOT NULL`);
  return selects !== undefined && (await sql.all(`${selects.join(' UNION ALL ')} LIMIT 1`)).length > 0;
}

/** What becomes of those parents of this type's records that don't stay. Entries share their tracker's fate. */
export async function readParentFates(
  sql: Sql,
  type: RecordType,
  ids: readonly string[],
  keptTrackerIds: readonly string[],
): Promise<Map<string, Fate>> {
  const tables = RECORDS[type].parent?.tables ?? [];
  if (ids.length === 0 || tables.length === 0) return new Map();
  const selects = tables.map((table) => {
    const trackerId = { [RECORDS.tracker.table]: 'id', [RECORDS.entry.table]: 'tracker_id' }[table] ?? 'NULL';
    return `SELECT id, CASE WHEN erasure IS NOT NULL THEN 'erased'
              WHEN deleted_at IS NOT NULL OR ${trackerId} IN deleted THEN 'deleted'
              WHEN ${trackerId} IN leaving THEN 'leaving' END AS fate
            FROM ${table} WHERE id IN wanted AND fate IS NOT NULL`;
  });
  const rows = await sql.all<{ id: string; fate: Fate }>(
    `WITH wanted AS (SELECT value FROM json_each(?)), deleted AS (SELECT id FROM trackers WHERE deleted_at IS NOT NULL),
       leaving AS (SELECT id FROM trackers WHERE id NOT ${IN_LIST})
     ${selects.join(' UNION ALL ')}`,
    [JSON.stringify(ids), JSON.stringify(keptTrackerIds)],
  );
  return new Map(rows.map(({ id, fate }) => [id, fate]));
}
