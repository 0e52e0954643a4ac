import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { idsOf } from '@/lib/collections';
import type { Entry } from '@/lib/records';
import { toRecord, UNDONE, type Version } from '@/lib/records/version';

import type { Clause } from './entry-sql';
import { tableOf, VERSION_COLUMNS } from './versions';

/** Where a page of deleted entries ends: the time of its last deletion, and that row. */
export type DeletedCursor = [deletedAt: number, row: number];

interface DeletedPage {
  entries: Entry[];
  next: DeletedCursor | null;
}

/** Omits undone entries, those of deleted trackers, and those deleted with a session, which is listed instead. */
const fromDeleted = ({ catalog }: Reader): Clause => ({
  sql: `FROM entries INDEXED BY entries_deleted
        WHERE deleted_at <> ${UNDONE} AND erasure IS NULL AND tracker_id ${IN_LIST} AND NOT EXISTS
          (SELECT 1 FROM sessions WHERE sessions.id = session_id AND sessions.deleted_at = entries.deleted_at)`,
  params: [JSON.stringify(catalog.trackers.flatMap((tracker) => tracker.memberIds))],
});

/** Most recently deleted first. */
export async function loadDeletedPage(reader: Reader, size: number, after?: DeletedCursor): Promise<DeletedPage> {
  const deleted = fromDeleted(reader);
  const rows = await reader.sql.all<Version & { deletedAt: number; place: number }>(
    `SELECT ${VERSION_COLUMNS}, rowid AS place ${deleted.sql} ${after ? 'AND (deleted_at, rowid) < (?, ?)' : ''}
     ORDER BY deleted_at DESC, rowid DESC LIMIT ?`,
    [...deleted.params, ...(after ?? []), size + 1],
  );
  const last = rows[size - 1];
  return {
    entries: rows.slice(0, size).map((row) => toRecord('entry', row)),
    next: rows.length > size ? [last.deletedAt, last.place] : null,
  };
}

export async function countDeletedEntries(reader: Reader): Promise<number> {
  const deleted = fromDeleted(reader);
  const [{ count }] = await reader.sql.all<{ count: number }>(
    `SELECT count(*) AS count ${deleted.sql}`,
    deleted.params,
  );
  return count;
}

export async function loadUndoneIds({ sql }: Reader, type: 'entry' | 'session'): Promise<string[]> {
  const select = `SELECT id FROM ${tableOf(type)} WHERE deleted_at = ${UNDONE} AND erasure IS NULL`;
  return idsOf(await sql.all<{ id: string }>(select));
}
