import type { Reader } from '@/db/reader';
import type { Entry, Stored } from '@/lib/records';

import { readRecords } from './versions';

/** For each entry, the run of a check-in that logged it, unless that is deleted. */
export async function loadSessionsOf(
  { sql }: Reader,
  entries: readonly Entry[],
): Promise<(Stored<'session'> | undefined)[]> {
  const ids = [...new Set(entries.flatMap(({ sessionId }) => sessionId ?? []))];
  const sessions = ids.length > 0 ? await readRecords(sql, 'session', ids) : [];
  const byId = new Map(sessions.filter(({ deletedAt }) => deletedAt === null).map((session) => [session.id, session]));
  return entries.map(({ sessionId }) => byId.get(sessionId ?? ''));
}

/** An entry's own note, followed by that of its check-in. */
export const notesOf = ({ note }: Entry, session: Stored<'session'> | undefined): string[] =>
  [note, session?.note].flatMap((text) => text || []);

export const loadNoteParts = async (reader: Reader, entries: readonly Entry[]): Promise<string[][]> =>
  (await loadSessionsOf(reader, entries)).map((session, index) => notesOf(entries[index], session));
