import { IN_LIST, type Sql } from '@/db/driver';
import { groupBy } from '@/lib/collections';
import { RECORDS, RESIDENT_TYPES, SYNCED_TYPES, type RecordType, type ResidentType, type Stored } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';

/** Selects a `Version` from any record table. */
export const VERSION_COLUMNS =
  'id, updated_at AS updatedAt, device_id AS deviceId, deleted_at AS deletedAt, erasure, body';

/** Where versions are kept: their type's table, or `foreign` for those that this release cannot read. */
export type Shelf = RecordType | 'foreign';

/** Parents come before their children. */
export const SYNCED_SHELVES: readonly Shelf[] = [...SYNCED_TYPES, 'foreign'];

export const tableOf = (shelf: Shelf): string => (shelf === 'foreign' ? 'foreign_records' : RECORDS[shelf].table);

export function readVersions(sql: Sql, shelf: Shelf, ids: readonly string[]): Promise<Version[]> {
  return sql.all(`SELECT ${VERSION_COLUMNS} FROM ${tableOf(shelf)} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

export async function readVersionsById(sql: Sql, shelf: Shelf, ids: readonly string[]): Promise<Map<string, Version>> {
  return new Map((await readVersions(sql, shelf, ids)).map((version) => [version.id, version]));
}

/** Selects the versions that may leave this device: all but those that an unfinished job holds back. */
export const selectReleased = (shelf: Shelf): string =>
  `SELECT ${VERSION_COLUMNS} FROM ${tableOf(shelf)} record WHERE NOT EXISTS
     (SELECT 1 FROM outbox WHERE type = '${shelf}' AND outbox.id = record.id AND held_by IS NOT NULL)`;

export function readReleasedVersions(sql: Sql, shelf: Shelf, ids: readonly string[]): Promise<Version[]> {
  return sql.all(`${selectReleased(shelf)} AND id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** Versions in order of id, tombstones included and held ones left out. The first page comes after ''. */
export function pageVersions(sql: Sql, shelf: Shelf, afterId: string, limit: number): Promise<Version[]> {
  return sql.all(`${selectReleased(shelf)} AND id > ? ORDER BY id LIMIT ?`, [afterId, limit]);
}

export async function isAnyErased(sql: Sql, shelf: Shelf, ids: readonly string[]): Promise<boolean> {
  const erased = await sql.all(`SELECT 1 FROM ${tableOf(shelf)} WHERE erasure IS NOT NULL AND id ${IN_LIST} LIMIT 1`, [
    JSON.stringify(ids),
  ]);
  return erased.length > 0;
}

/** The records with these ids, deleted ones included and erased ones left out. */
export async function readRecords<T extends RecordType>(
  sql: Sql,
  type: T,
  ids: readonly string[],
): Promise<Stored<T>[]> {
  const versions = await readVersions(sql, type, ids);
  return versions.filter((version) => !version.erasure).map((version) => toRecord(type, version));
}

export async function readResident(sql: Sql): Promise<Map<ResidentType, Version[]>> {
  const selects = RESIDENT_TYPES.map(
    (type) => `SELECT '${type}' AS type, ${VERSION_COLUMNS} FROM ${RECORDS[type].table} WHERE erasure IS NULL`,
  );
  return groupBy(await sql.all<Version & { type: ResidentType }>(selects.join(' UNION ALL ')), (row) => row.type);
}

export function writeVersions(sql: Sql, shelf: Shelf, versions: readonly Version[]): Promise<void> {
  const rows = versions.map((row) => [row.id, row.updatedAt, row.deviceId, row.deletedAt, row.erasure, row.body]);
  // OFFSET keeps the subquery from being flattened, which would parse each row again for every column.
  return sql.run(
    `REPLACE INTO ${tableOf(shelf)} (id, updated_at, device_id, deleted_at, erasure, body)
     SELECT v ->> '$[0]', v ->> '$[1]', v ->> '$[2]', v ->> '$[3]', v ->> '$[4]', v ->> '$[5]'
     FROM (SELECT jsonb(value) AS v FROM json_each(?) LIMIT -1 OFFSET 0)`,
    [JSON.stringify(rows)],
  );
}

export function dropVersions(sql: Sql, shelf: Shelf, ids: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM ${tableOf(shelf)} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** Versions that still hold content although their parent was erased. */
export async function readOrphans(sql: Sql, type: RecordType, limit: number): Promise<Version[]> {
  const { table, parent } = RECORDS[type];
  if (!parent) return [];
  const erased = parent.tables.map((parents) => `SELECT id FROM ${parents} WHERE erasure IS NOT NULL`);
  return sql.all(
    `SELECT ${VERSION_COLUMNS} FROM ${table}
     WHERE erasure IS NULL AND ${parent.column} IN (${erased.join(' UNION ALL ')}) LIMIT ?`,
    [limit],
  );
}

/** Those of these records that still hold content and belong to an entry that does too. */
export async function readIdsOnWholeEntries(sql: Sql, type: RecordType, ids: readonly string[]): Promise<Set<string>> {
  const { table, parent } = RECORDS[type];
  if (ids.length === 0 || !parent?.tables.includes(RECORDS.entry.table)) return new Set();
  const rows = await sql.all<{ id: string }>(
    `SELECT child.id FROM ${table} child CROSS JOIN entries ON entries.id = child.${parent.column}
     WHERE child.id ${IN_LIST} AND entries.erasure IS NULL`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
}
