import { IN_LIST, type Sql, type SqlValue } from '@/db/driver';
import { groupBy } from '@/lib/collections';
import { RECORDS, RESIDENT_TYPES, SYNCED_TYPES, type RecordType, type ResidentType, type Stored } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';

/** Selects a `Version` from any record table. */
export const VERSION_COLUMNS =
  'id, updated_at AS updatedAt, device_id AS deviceId, deleted_at AS deletedAt, erasure, body';

/** True of the rows that were last written by the device whose id is bound. Its signers start with that id. */
export const WRITTEN_BY = 'instr(device_id, ?) = 1';

/** Where versions are kept: their type's table, or `foreign` for those that this release cannot read. */
export type StoredType = RecordType | 'foreign';

/** Parents come before their children. */
export const SYNCED_STORED_TYPES: readonly StoredType[] = [...SYNCED_TYPES, 'foreign'];

export const tableOf = (storedType: StoredType): string =>
  storedType === 'foreign' ? 'foreign_records' : RECORDS[storedType].table;

/** Runs a select of `VERSION_COLUMNS`. The rows come as one text, since each value is a call into SQLite. */
export async function readManyVersions(sql: Sql, select: string, params: readonly SqlValue[]): Promise<Version[]> {
  // JSON holds no line break, so the bodies can come as lines and needn't be escaped.
  const [{ stamps, bodies }] = await sql.all<{ stamps: string; bodies: string | null }>(
    `SELECT json_group_array(json_array(id, updatedAt, deviceId, deletedAt, erasure)) AS stamps,
       group_concat(body, char(10)) AS bodies FROM (${select})`,
    params,
  );
  const rows: [string, number, string, number | null, Version['erasure']][] = JSON.parse(stamps);
  const lines = bodies?.split('\n') ?? [];
  return rows.map(([id, updatedAt, deviceId, deletedAt, erasure], index) => ({
    id,
    updatedAt,
    deviceId,
    deletedAt,
    erasure,
    body: lines[index],
  }));
}

export async function readVersions(sql: Sql, storedType: StoredType, ids: readonly string[]): Promise<Version[]> {
  if (ids.length === 0) return [];
  return readManyVersions(sql, `SELECT ${VERSION_COLUMNS} FROM ${tableOf(storedType)} WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
}

export async function readVersionsById(
  sql: Sql,
  storedType: StoredType,
  ids: readonly string[],
): Promise<Map<string, Version>> {
  return new Map((await readVersions(sql, storedType, ids)).map((version) => [version.id, version]));
}

/** Selects the versions that may leave this device: all but those that an unfinished job holds back. */
export const selectReleased = (storedType: StoredType): string =>
  `SELECT ${VERSION_COLUMNS} FROM ${tableOf(storedType)} record WHERE NOT EXISTS
     (SELECT 1 FROM outbox WHERE type = '${storedType}' AND outbox.id = record.id AND held_by IS NOT NULL)`;

export function readReleasedVersions(sql: Sql, storedType: StoredType, ids: readonly string[]): Promise<Version[]> {
  return sql.all(`${selectReleased(storedType)} AND id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** Versions in order of id, tombstones included and held ones left out. The first page comes after ''. */
export function pageVersions(sql: Sql, storedType: StoredType, afterId: string, limit: number): Promise<Version[]> {
  return readManyVersions(sql, `${selectReleased(storedType)} AND id > ? ORDER BY id LIMIT ?`, [afterId, limit]);
}

export async function isAnyErased(sql: Sql, storedType: StoredType, ids: readonly string[]): Promise<boolean> {
  const erased = await sql.all(
    `SELECT 1 FROM ${tableOf(storedType)} WHERE erasure IS NOT NULL AND id ${IN_LIST} LIMIT 1`,
    [JSON.stringify(ids)],
  );
  return erased.length > 0;
}

/** Those of these types that have any record. */
export async function readTypesInUse(sql: Sql, types: readonly RecordType[]): Promise<RecordType[]> {
  const selects = types.map((type) => `SELECT '${type}' AS type WHERE EXISTS (SELECT 1 FROM ${tableOf(type)})`);
  return (await sql.all<{ type: RecordType }>(selects.join(' UNION ALL '))).map(({ type }) => type);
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
    (type) => `SELECT '${type}' AS type, ${VERSION_COLUMNS} FROM ${RECORDS[type].table}
       WHERE ${RECORDS[type].fleeting ? 'deleted_at' : 'erasure'} IS NULL`,
  );
  return groupBy(await sql.all<Version & { type: ResidentType }>(selects.join(' UNION ALL ')), (row) => row.type);
}

export function dropVersions(sql: Sql, storedType: StoredType, ids: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM ${tableOf(storedType)} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** Narrows a search for orphans to those with these ids, or with these parents. */
export type OrphanFilter = { by: 'id' | 'parent'; ids: readonly string[] };

/** Versions that still hold content although their parent was erased. */
export async function readOrphans(sql: Sql, type: RecordType, limit: number, only?: OrphanFilter): Promise<Version[]> {
  const { table, parent } = RECORDS[type];
  if (!parent || only?.ids.length === 0) return [];
  const erased = parent.tables.map((parents) => `SELECT id FROM ${parents} WHERE erasure IS NOT NULL`);
  const chosen = only ? `AND ${only.by === 'id' ? 'id' : parent.column} ${IN_LIST}` : '';
  return sql.all(
    `SELECT ${VERSION_COLUMNS} FROM ${table}
     WHERE erasure IS NULL AND ${parent.column} IN (${erased.join(' UNION ALL ')}) ${chosen} LIMIT ?`,
    only ? [JSON.stringify(only.ids), limit] : [limit],
  );
}

/** Filters `ids` to the records whose parent is an entry that hasn't been erased. */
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
