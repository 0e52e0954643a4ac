import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Entry } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';

import type { Clause } from './entry-sql';
import { VERSION_COLUMNS } from './versions';

/** Where a page of deleted entries ends: the time of its last deletion, and that row. */
export type DeletedCursor = [deletedAt: number, row: number];

export interface DeletedPage {
  entries: Entry[];
  next: DeletedCursor | null;
}

/** Omits the entries of deleted trackers, and entries deleted with a session, since the session is listed instead. */
const fromDeleted = ({ catalog }: Reader): Clause => ({
  sql: `FROM entries INDEXED BY entries_deleted
        WHERE deleted_at IS NOT NULL AND erasure IS NULL AND tracker_id ${IN_LIST} AND NOT EXISTS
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
