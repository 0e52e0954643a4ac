import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { optionOf } from '@/lib/catalog/values';
import { deletedCheckins, type Checkin, type CheckinSession, type PastCheckin } from '@/lib/checkins/checkins';
import { UNANSWERED, type Split } from '@/lib/checkins/splits';
import { groupBy, idsOf } from '@/lib/collections';
import type { Entry } from '@/lib/records';
import { isUndone, toRecord, UNDONE, type Version } from '@/lib/records/version';
import type { Found } from '@/lib/text/search';
import type { DayRange } from '@/lib/time/days';

import { withinDays, type Clause } from './entry-sql';
import { loadLastSessions } from './last-sessions';
import { attachedWords, holdingWords } from './search';
import { livingIds, OWN_ENTRIES, readSessions, timedSessions } from './session-sql';
import { PICK } from './splits';
import { VERSION_COLUMNS } from './versions';

/** The last session of the page before. */
export type SessionCursor = [at: number, id: string];

export interface SessionPage {
  pastCheckins: (PastCheckin & { attachments: number })[];
  total: number;
  next: SessionCursor | null;
}

/** Once its entries are all deleted, a session is listed only for the sake of its note or attachments. */
const HAS_CONTENT = `(EXISTS (SELECT 1 ${OWN_ENTRIES}) OR body ->> '$.note' IS NOT NULL
  OR EXISTS (SELECT 1 FROM attachments WHERE owner_id = sessions.id AND attachments.deleted_at IS NULL))`;

async function countSessions(reader: Reader, where: Clause): Promise<number> {
  const from = timedSessions(reader);
  const [{ count }] = await reader.sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM ${from.sql} WHERE ${where.sql}`,
    [...from.params, ...where.params],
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
async function withEntries(reader: Reader, sessions: readonly CheckinSession[]): Promise<PastCheckin[]> {
  const bySession = groupBy(await loadSessionEntries(reader, idsOf(sessions)), ({ sessionId }) => sessionId);
  return sessions.map((session) => ({
    session,
    entries: (bySession.get(session.id) ?? []).filter(({ deletedAt }) => deletedAt === session.deletedAt),
  }));
}

/** Null once it is erased. */
export async function loadPastCheckin(reader: Reader, id: string): Promise<PastCheckin | null> {
  const [pastCheckin = null] = await withEntries(
    reader,
    await readSessions(reader, { sql: 'id = ? AND erasure IS NULL', params: [id] }),
  );
  return pastCheckin;
}

/** Matches deleted sessions, except those that were undone and those whose check-in is deleted too. */
const deleted = (reader: Reader): Clause => ({
  sql: `checkin_id ${IN_LIST} AND deleted_at <> ${UNDONE}`,
  params: [livingIds(reader)],
});

/** Keeps the sessions of some days, or those with one pick. */
export interface SessionFilter {
  days?: DayRange;
  split?: Split;
}

function withPick({ by, only }: Split): Clause {
  const choices = `SELECT 1 FROM entries choice
    WHERE session_id = sessions.id AND choice.deleted_at IS NULL AND +tracker_id ${IN_LIST}`;
  const params = [JSON.stringify(by.memberIds)];
  if (only === UNANSWERED) return { sql: `NOT EXISTS (${choices})`, params };
  const picks = optionOf(by, only ?? null)?.memberIds ?? [only];
  return { sql: `EXISTS (${choices} AND ${PICK} ${IN_LIST})`, params: [...params, JSON.stringify(picks)] };
}

function listed({ catalog }: Reader, checkinId: string, { days, split }: SessionFilter): Clause {
  const pick = split?.only === undefined ? { sql: '1', params: [] } : withPick(split);
  return {
    sql: `checkin_id = ? AND deleted_at IS NULL AND ${HAS_CONTENT} AND ${pick.sql}
      ${days ? `AND ${withinDays(days.from, days.to, catalog.dayStart)}` : ''}`,
    params: [checkinId, ...pick.params],
  };
}

/** A check-in's sessions, newest first. With no check-in, the deleted sessions of all of them. */
export async function loadSessionPage(
  reader: Reader,
  checkinId: string | null,
  size: number,
  after?: SessionCursor,
  filter: SessionFilter = {},
): Promise<SessionPage> {
  const all = checkinId ? listed(reader, checkinId, filter) : deleted(reader);
  const [total, found] = await Promise.all([
    countSessions(reader, all),
    readSessions(reader, {
      sql: `${all.sql} ${after ? 'AND (at, id) < (?, ?)' : ''} ORDER BY at DESC, id DESC LIMIT ?`,
      params: [...all.params, ...(after ?? []), size + 1],
    }),
  ]);
  const sessions = found.slice(0, size);
  const [pastCheckins, attached] = await Promise.all([
    withEntries(reader, sessions),
    reader.sql.all<{ id: string; count: number }>(
      `SELECT owner_id AS id, count(*) AS count FROM attachments
     WHERE owner_id ${IN_LIST} AND deleted_at IS NULL GROUP BY owner_id`,
      [JSON.stringify(idsOf(sessions))],
    ),
  ]);
  return {
    pastCheckins: pastCheckins.map((pastCheckin) => ({
      ...pastCheckin,
      attachments: attached.find(({ id }) => id === pastCheckin.session.id)?.count ?? 0,
    })),
    total,
    next: found.length > size ? [found[size - 1].at, found[size - 1].id] : null,
  };
}

export async function loadLastCheckin(reader: Reader, checkinId: string): Promise<PastCheckin | null> {
  const session = (await loadLastSessions(reader)).get(checkinId);
  return session ? (await withEntries(reader, [session]))[0] : null;
}

export async function searchSessions(reader: Reader, query: string, limit: number): Promise<Found<CheckinSession>[]> {
  const holding = holdingWords("(body ->> '$.note')", query);
  if (!holding) return [];
  const attached = await attachedWords(reader, query);
  const sessions = await readSessions(reader, {
    sql: `checkin_id ${IN_LIST} AND deleted_at IS NULL AND (id ${IN_LIST} OR ${holding.sql}) ORDER BY at DESC LIMIT ?`,
    params: [livingIds(reader), JSON.stringify([...attached.keys()]), ...holding.params, limit],
  });
  return sessions.map((session) => ({ ...session, attached: attached.get(session.id) }));
}

/** `undone` are those whose creation was undone before they were ever used, which leaves nothing to bring back. */
export async function loadDeletedCheckins(reader: Reader): Promise<Record<'listed' | 'undone', Checkin[]>> {
  const all = deletedCheckins(reader.catalog);
  const unused = await reader.sql.all<{ id: string }>(
    'SELECT value AS id FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM sessions WHERE checkin_id = value AND deleted_at IS NOT ?)',
    [JSON.stringify(idsOf(all.filter(isUndone))), UNDONE],
  );
  const undone = all.filter(({ id }) => idsOf(unused).includes(id));
  return { listed: all.filter((checkin) => !undone.includes(checkin)), undone };
}

/** Deleted check-ins and deleted past ones together. */
export async function countDeletedCheckins(reader: Reader): Promise<number> {
  return (await loadDeletedCheckins(reader)).listed.length + (await countSessions(reader, deleted(reader)));
}

/** All of a check-in's sessions, deleted or not. With no check-in, the deleted sessions of all of them. */
export async function loadSessionIds(reader: Reader, checkinId: string | null): Promise<string[]> {
  const where = checkinId ? { sql: 'checkin_id = ?', params: [checkinId] } : deleted(reader);
  return idsOf(await reader.sql.all<{ id: string }>(`SELECT id FROM sessions WHERE ${where.sql}`, where.params));
}
