import { IN_LIST, type Sql } from '@/db/driver';
import { RECORDS, type RecordType } from '@/lib/records';
import type { Version } from '@/lib/records/version';

import { selectReleased, tableOf, type Shelf } from './versions';

/** The ids after one, up to and including another. Null has no end. */
export interface IdRange {
  afterId: string;
  lastId: string | null;
}

export async function countVersions(sql: Sql, shelves: readonly Shelf[]): Promise<number> {
  const counts = shelves.map((shelf) => `(SELECT count(*) FROM ${tableOf(shelf)})`);
  const [{ total }] = await sql.all<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  return total;
}

export function pageVersionsWithin(sql: Sql, shelf: Shelf, range: IdRange, limit: number): Promise<Version[]> {
  const ends = range.lastId === null ? [] : [range.lastId];
  return sql.all(`${selectReleased(shelf)} AND id > ? ${ends.length > 0 ? 'AND id <= ?' : ''} ORDER BY id LIMIT ?`, [
    range.afterId,
    ...ends,
    limit,
  ]);
}

export type Fate = 'erased' | 'deleted';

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
