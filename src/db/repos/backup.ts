import { IN_LIST, type Sql } from '@/db/driver';
import { RECORDS, type RecordType } from '@/lib/records';
import type { Version } from '@/lib/records/version';

import type { Clause } from './entry-sql';
import { readManyVersions, selectReleased, tableOf, type StoredType } from './versions';

export async function countVersions(sql: Sql, storedTypes: readonly StoredType[]): Promise<number> {
  const counts = storedTypes.map((storedType) => `(SELECT count(*) FROM ${tableOf(storedType)})`);
  const [{ total }] = await sql.all<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  return total;
}

/** The ids after `afterId`, up to and including `lastId`. A null `lastId` leaves the range open. */
export interface IdRange {
  afterId: string;
  lastId: string | null;
}

const idsWithin = ({ afterId, lastId }: IdRange): Clause =>
  lastId === null ? { sql: 'id > ?', params: [afterId] } : { sql: 'id > ? AND id <= ?', params: [afterId, lastId] };

/** The first `limit` versions in a range, in order of id. */
export function readVersionsWithin(sql: Sql, type: RecordType, range: IdRange, limit: number): Promise<Version[]> {
  const within = idsWithin(range);
  const select = `${selectReleased(type)} AND ${within.sql} ORDER BY id LIMIT CAST(? AS INTEGER)`;
  return readManyVersions(sql, select, [...within.params, limit]);
}

/** `leaving` means that the record exists now, but is deleted if the restore replaces everything. */
export type ParentState = 'erased' | 'deleted' | 'leaving';

export async function isAnyParentErased(sql: Sql, type: RecordType): Promise<boolean> {
  const selects = RECORDS[type].parent?.tables.map((table) => `SELECT 1 FROM ${table} WHERE erasure IS NOT NULL`);
  return selects !== undefined && (await sql.all(`${selects.join(' UNION ALL ')} LIMIT 1`)).length > 0;
}

/** The state of each of these parents that will not remain. An entry has the same state as its tracker. */
export async function readParentStates(
  sql: Sql,
  type: RecordType,
  ids: readonly string[],
  keptTrackerIds: readonly string[],
): Promise<Map<string, ParentState>> {
  const tables = RECORDS[type].parent?.tables ?? [];
  if (ids.length === 0 || tables.length === 0) return new Map();
  const selects = tables.map((table) => {
    const trackerId = { [RECORDS.tracker.table]: 'id', [RECORDS.entry.table]: 'tracker_id' }[table] ?? 'NULL';
    return `SELECT id, CASE WHEN erasure IS NOT NULL THEN 'erased'
              WHEN deleted_at IS NOT NULL OR ${trackerId} IN deleted THEN 'deleted'
              WHEN ${trackerId} IN leaving THEN 'leaving' END AS state
            FROM ${table} WHERE id IN wanted AND state IS NOT NULL`;
  });
  const rows = await sql.all<{ id: string; state: ParentState }>(
    `WITH wanted AS (SELECT value FROM json_each(?)), deleted AS (SELECT id FROM trackers WHERE deleted_at IS NOT NULL),
       leaving AS (SELECT id FROM trackers WHERE id NOT ${IN_LIST})
     ${selects.join(' UNION ALL ')}`,
    [JSON.stringify(ids), JSON.stringify(keptTrackerIds)],
  );
  return new Map(rows.map(({ id, state }) => [id, state]));
}

/** The ids of erased records that came back under the same id with `mark` after it. */
export async function readReturnedIds(sql: Sql, type: RecordType, mark: string): Promise<string[]> {
  const [{ ids }] = await sql.all<{ ids: string }>(
    `SELECT json_group_array(erased.id) AS ids FROM ${tableOf(type)} erased
     WHERE erasure IS NOT NULL AND EXISTS (SELECT 1 FROM ${tableOf(type)} WHERE id = erased.id || ?)`,
    [mark],
  );
  return JSON.parse(ids);
}
