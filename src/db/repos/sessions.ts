import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { checkinsOf, deletedCheckins, type Session, type Visit } from '@/lib/checkins/checkins';
import { groupBy } from '@/lib/collections';
import type { Entry } from '@/lib/records';
import { idsOf, toRecord, type Version } from '@/lib/records/version';
import { endOfPresent } from '@/lib/time/future';

import type { Clause } from './entry-sql';
import { holdingWords } from './search';
import { readRecords, VERSION_COLUMNS } from './versions';

/** The last session of the page before. */
export type SessionCursor = [at: number, id: string];

export interface SessionPage {
  visits: (Visit & { attachments: number })[];
  total: number;
  next: SessionCursor | null;
}

const livingIds = ({ catalog }: Reader): string => JSON.stringify(idsOf(checkinsOf(catalog)));

async function readSessions({ sql }: Reader, where: Clause): Promise<Session[]> {
  const rows = await sql.all<Version>(`SELECT ${VERSION_COLUMNS} FROM sessions WHERE ${where.sql}`, where.params);
  return rows.map((row) => toRecord('session', row));
}

async function countSessions({ sql }: Reader, where: Clause): Promise<number> {
  const [{ count }] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM sessions WHERE ${where.sql}`,
    where.params,
  );
  return count;
}

/** Deleted ones included. */
export async function loadSessionEntries({ sql }: Reader, sessionIds: readonly string[]): Promise<Entry[]> {
  const rows = await sql.all<Version>(
    `SELECT ${VERSION_COLUMNS} FROM entries WHERE session_id ${IN_LIST} ORDER BY id`,
    [JSON.stringify(sessionIds)],
  );
  return rows.map((row) => toRecord('entry', row));
}

/** Adds each session's current entries or, for a deleted session, the entries deleted with it. */
async function withEntries(reader: Reader, sessions: readonly Session[]): Promise<Visit[]> {
  const bySession = groupBy(await loadSessionEntries(reader, idsOf(sessions)), ({ sessionId }) => sessionId);
  return sessions.map((session) => ({
    session,
    entries: (bySession.get(session.id) ?? []).filter(({ deletedAt }) => deletedAt === session.deletedAt),
  }));
}

/** Null once it is erased. */
export async function loadVisit(reader: Reader, id: string): Promise<Visit | null> {
  const [visit = null] = await withEntries(reader, await readRecords(reader.sql, 'session', [id]));
  return visit;
}

/** Matches deleted sessions, except those whose check-in is deleted too. */
const deleted = (reader: Reader): Clause => ({
  sql: `checkin_id ${IN_LIST} AND deleted_at IS NOT NULL`,
  params: [livingIds(reader)],
});

/** A check-in's sessions, newest first. With no check-in, the deleted sessions of all of them. */
export async function loadSessionPage(
  reader: Reader,
  checkinId: string | null,
  size: number,
  after?: SessionCursor,
): Promise<SessionPage> {
  const all = checkinId ? { sql: 'checkin_id = ? AND deleted_at IS NULL', params: [checkinId] } : deleted(reader);
  const [total, found] = await Promise.all([
    countSessions(reader, all),
    readSessions(reader, {
      sql: `${all.sql} ${after ? 'AND (at, id) < (?, ?)' : ''} ORDER BY at DESC, id DESC LIMIT ?`,
      params: [...all.params, ...(after ?? []), size + 1],
    }),
  ]);
  const sessions = found.slice(0, size);
  const [visits, attached] = await Promise.all([
    withEntries(reader, sessions),
    reader.sql.all<{ id: string; count: number }>(
      `SELECT owner_id AS id, count(*) AS count FROM attachments
     WHERE owner_id ${IN_LIST} AND deleted_at IS NULL GROUP BY owner_id`,
      [JSON.stringify(idsOf(sessions))],
    ),
  ]);
  return {
    visits: visits.map((visit) => ({
      ...visit,
      attachments: attached.find(({ id }) => id === visit.session.id)?.count ?? 0,
    })),
    total,
    next: found.length > size ? [found[size - 1].at, found[size - 1].id] : null,
  };
}

/** Each check-in's latest session that is not in the future, by check-in id. */
export async function loadLastSessions(reader: Reader): Promise<Map<string, Session>> {
  const sessions = await readSessions(reader, {
    sql: `rowid IN (SELECT (SELECT rowid FROM sessions WHERE checkin_id = checkin.value AND deleted_at IS NULL
                            AND at <= ? ORDER BY at DESC LIMIT 1) FROM json_each(?) checkin)`,
    params: [endOfPresent(reader.clock), livingIds(reader)],
  });
  return new Map(sessions.map((session) => [session.checkinId, session]));
}

export async function searchSessions(reader: Reader, query: string, limit: number): Promise<Session[]> {
  const holding = holdingWords("(body ->> '$.note')", query);
  if (!holding) return [];
  return readSessions(reader, {
    sql: `checkin_id ${IN_LIST} AND deleted_at IS NULL AND ${holding.sql} ORDER BY at DESC LIMIT ?`,
    params: [livingIds(reader), ...holding.params, limit],
  });
}

/** Deleted check-ins and deleted past ones together. */
export async function countDeletedCheckins(reader: Reader): Promise<number> {
  return deletedCheckins(reader.catalog).length + (await countSessions(reader, deleted(reader)));
}

/** All of a check-in's sessions, deleted or not. With no check-in, the deleted sessions of all of them. */
export async function loadSessionIds(reader: Reader, checkinId: string | null): Promise<string[]> {
  const where = checkinId ? { sql: 'checkin_id = ?', params: [checkinId] } : deleted(reader);
  return idsOf(await reader.sql.all<{ id: string }>(`SELECT id FROM sessions WHERE ${where.sql}`, where.params));
}
