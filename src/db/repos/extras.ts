import { IN_LIST, type Sql } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { EXTRA_TYPES, NO_EXTRAS, type ExtraKind, type ExtraType, type StoredExtras } from '@/lib/attachments/extras';
import { groupBy, idsOf } from '@/lib/collections';
import type { Entry, Stamp } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';

import { tableOf, VERSION_COLUMNS } from './versions';

/** Reads these owners' non-deleted rows from all the extras tables in one query. */
function readLiving<Row>(sql: Sql, columns: (type: ExtraType) => string, ownerIds: readonly string[]): Promise<Row[]> {
  const selects = EXTRA_TYPES.map(
    (type) => `SELECT ${columns(type)} FROM ${tableOf(type)} WHERE owner_id ${IN_LIST} AND deleted_at IS NULL`,
  );
  return sql.all<Row>(
    selects.join(' UNION ALL '),
    selects.map(() => JSON.stringify(ownerIds)),
  );
}

/** Oldest first. Something that isn't saved yet has no id, and no extras. */
export async function loadExtras({ sql }: Reader, ownerId: string | undefined): Promise<StoredExtras> {
  if (!ownerId) return NO_EXTRAS;
  const rows = await readLiving<Version & { type: ExtraType }>(sql, (type) => `'${type}' AS type, ${VERSION_COLUMNS}`, [
    ownerId,
  ]);
  rows.sort((a, b) => (a.id < b.id ? -1 : 1));
  return Object.fromEntries(
    EXTRA_TYPES.map((type) => [type, rows.filter((row) => row.type === type).map((row) => toRecord(type, row))]),
  ) as StoredExtras;
}

/** An entry shows its own extras and those of its check-in. */
export const ownersOf = ({ id, sessionId }: Entry): string[] => (sessionId ? [id, sessionId] : [id]);

/** For each entry, the kinds of extras that it or its check-in holds. */
export async function loadExtraKinds({ sql }: Reader, entries: readonly Entry[]): Promise<ExtraKind[][]> {
  if (entries.length === 0) return [];
  const rows = await readLiving<{ ownerId: string; kind: ExtraKind }>(
    sql,
    (type) => `owner_id AS ownerId, ${type === 'attachment' ? `body ->> '$.kind'` : `'${type}'`} AS kind`,
    entries.flatMap(ownersOf),
  );
  const byOwner = groupBy(rows, (row) => row.ownerId);
  return entries.map((entry) => [
    ...new Set(ownersOf(entry).flatMap((id) => byOwner.get(id)?.map(({ kind }) => kind) ?? [])),
  ]);
}

/** The extras of one type that were deleted in the same write as their owner. */
export async function readIdsDeletedWith(sql: Sql, type: ExtraType, owner: Stamp): Promise<string[]> {
  const select = `SELECT id FROM ${tableOf(type)} WHERE owner_id = ? AND deleted_at = ?`;
  return idsOf(await sql.all<{ id: string }>(select, [owner.id, owner.deletedAt]));
}

/** Whether weather or a calendar note was ever attached here, even one that has been removed since. */
export async function hasHeldPaidExtra(sql: Sql, ownerId: string): Promise<boolean> {
  const found = await sql.all(
    'SELECT 1 FROM weather WHERE owner_id = ? UNION ALL SELECT 1 FROM calendar_notes WHERE owner_id = ?',
    [ownerId, ownerId],
  );
  return found.length > 0;
}
