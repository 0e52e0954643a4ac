import { IN_LIST, type Sql } from '@/db/driver';
import { groupBy } from '@/lib/collections';
import { RECORDS, RESIDENT_TYPES, type RecordType, type ResidentType, type Stored } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';

/** Selects a `Version` from any record table. */
export const VERSION_COLUMNS =
  'id, updated_at AS updatedAt, device_id AS deviceId, deleted_at AS deletedAt, erasure, body';

export function readVersions(sql: Sql, type: RecordType, ids: readonly string[]): Promise<Version[]> {
  return sql.all(`SELECT ${VERSION_COLUMNS} FROM ${RECORDS[type].table} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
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

export function writeVersions(sql: Sql, type: RecordType, versions: readonly Version[]): Promise<void> {
  const rows = versions.map((row) => [row.id, row.updatedAt, row.deviceId, row.deletedAt, row.erasure, row.body]);
  return sql.run(
    `REPLACE INTO ${RECORDS[type].table} (id, updated_at, device_id, deleted_at, erasure, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export function dropVersions(sql: Sql, type: RecordType, ids: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM ${RECORDS[type].table} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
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
