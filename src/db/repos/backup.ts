import { IN_LIST, type Sql } from '@/db/driver';
import { RECORDS, type RecordType } from '@/lib/records';

import { idsWithin, tableOf, type IdRange, type Shelf } from './versions';

export async function countVersions(sql: Sql, shelves: readonly Shelf[]): Promise<number> {
  const counts = shelves.map((shelf) => `(SELECT count(*) FROM ${tableOf(shelf)})`);
  const [{ total }] = await sql.all<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  return total;
}

export async function holdsAnyWithin(sql: Sql, shelf: Shelf, range: IdRange): Promise<boolean> {
  const within = idsWithin(range);
  return (await sql.all(`SELECT 1 FROM ${tableOf(shelf)} WHERE ${within.sql} LIMIT 1`, within.params)).length > 0;
}

export type Fate = 'erased' | 'deleted';

/** False where `readParentFates` has nothing to tell, whatever the ids. */
export async function isAnyParentGone(sql: Sql, type: RecordType): Promise<boolean> {
  const tables = RECORDS[type].parent?.tables;
  if (!tables) return false;
  // Asked in two halves, each of which has an index of entries.
  const selects = [...new Set([...tables, RECORDS.tracker.table])].flatMap((table) => [
    `SELECT 1 FROM ${table} WHERE deleted_at IS NOT NULL AND erasure IS NULL`,
    `SELECT 1 FROM ${table} WHERE erasure IS NOT NULL`,
  ]);
  return (await sql.all(`${selects.join(' UNION ALL ')} LIMIT 1`)).length > 0;
}

/** What became of those parents of this type's records that are gone. A deleted tracker's entries count as deleted. */
export async function readParentFates(sql: Sql, type: RecordType, ids: readonly string[]): Promise<Map<string, Fate>> {
  const tables = RECORDS[type].parent?.tables ?? [];
  if (ids.length === 0 || tables.length === 0) return new Map();
  const withTracker = 'OR +tracker_id IN (SELECT id FROM trackers WHERE deleted_at IS NOT NULL)';
  const selects = tables.map(
    (table) => `SELECT id, iif(erasure IS NULL, 'deleted', 'erased') AS fate FROM ${table}
                WHERE id ${IN_LIST} AND (deleted_at IS NOT NULL ${table === RECORDS.entry.table ? withTracker : ''})`,
  );
  const list = JSON.stringify(ids);
  const rows = await sql.all<{ id: string; fate: Fate }>(
    selects.join(' UNION ALL '),
    tables.map(() => list),
  );
  return new Map(rows.map(({ id, fate }) => [id, fate]));
}
