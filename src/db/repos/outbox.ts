import { IN_LIST, type Sql } from '@/db/driver';
import type { RecordType } from '@/lib/records';
import { idsOf } from '@/lib/records/version';

import { tableOf, type StoredType } from './versions';
import { lastWritten } from './write-versions';

export interface Queued {
  seq: number;
  storedType: StoredType;
  id: string;
}

interface Held {
  seq: number;
  type: RecordType;
  id: string;
}

/**
 * Each write gives a record a new place, so a publish that is under way cannot take the newer version out with it.
 * A record that a job holds back stays held, whoever writes it next.
 */
export function enqueueLastWritten(
  sql: Sql,
  storedType: StoredType,
  count: number,
  heldBy: string | null,
): Promise<void> {
  return sql.run(
    `REPLACE INTO outbox (type, id, held_by)
     SELECT ?, id, coalesce(?, (SELECT held_by FROM outbox WHERE type = ? AND id = written.id))
     FROM ${tableOf(storedType)} written WHERE ${lastWritten(storedType)}`,
    [storedType, heldBy, storedType, count],
  );
}

export function dequeue(sql: Sql, storedType: StoredType, ids: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM outbox WHERE type = ? AND id ${IN_LIST}`, [storedType, JSON.stringify(ids)]);
}

/** Queues a page of a shelf, leaving what is queued or held as it is. Returns its last id, or null past the end. */
export async function enqueuePage(
  sql: Sql,
  storedType: StoredType,
  afterId: string,
  limit: number,
): Promise<string | null> {
  const page = `(SELECT id FROM ${tableOf(storedType)} WHERE id > ? ORDER BY id LIMIT ?)`;
  await sql.run(`INSERT OR IGNORE INTO outbox (type, id) SELECT ?, id FROM ${page}`, [storedType, afterId, limit]);
  const [{ lastId, size }] = await sql.all<{ lastId: string; size: number }>(
    `SELECT max(id) AS lastId, count(*) AS size FROM ${page}`,
    [afterId, limit],
  );
  return size === limit ? lastId : null;
}

export function pageOutbox(sql: Sql, afterSeq: number, limit: number): Promise<Queued[]> {
  return sql.all(
    'SELECT seq, type AS storedType, id FROM outbox WHERE seq > ? AND held_by IS NULL ORDER BY seq LIMIT ?',
    [afterSeq, limit],
  );
}

export function dequeuePlaces(sql: Sql, seqs: readonly number[]): Promise<void> {
  return sql.run(`DELETE FROM outbox WHERE seq ${IN_LIST}`, [JSON.stringify(seqs)]);
}

export async function countOutbox(sql: Sql): Promise<number> {
  const [{ size }] = await sql.all<{ size: number }>('SELECT count(*) AS size FROM outbox WHERE held_by IS NULL');
  return size;
}

export async function countHeld(sql: Sql, job: string): Promise<number> {
  const [{ size }] = await sql.all<{ size: number }>('SELECT count(*) AS size FROM outbox WHERE held_by = ?', [job]);
  return size;
}

export function pageHeld(sql: Sql, job: string, afterSeq: number, limit: number): Promise<Held[]> {
  return sql.all('SELECT seq, type, id FROM outbox WHERE seq > ? AND held_by = ? ORDER BY seq LIMIT ?', [
    afterSeq,
    job,
    limit,
  ]);
}

/** The first place in the outbox, and the one after its last. */
export async function readOutboxSpan(sql: Sql): Promise<{ start: number; end: number }> {
  const [span] = await sql.all<{ start: number; end: number }>(
    'SELECT coalesce((SELECT min(seq) FROM outbox), 0) AS start, coalesce((SELECT max(seq) FROM outbox) + 1, 0) AS end',
  );
  return span;
}

/** Lets sync have the records that a job holds in these places. */
export function releaseHeld(sql: Sql, job: string, start: number, end: number): Promise<void> {
  return sql.run('UPDATE outbox SET held_by = NULL WHERE seq >= ? AND seq < ? AND held_by = ?', [start, end, job]);
}

/** Lets sync have these records. Returns the ids of those that were held. */
export async function releaseRecords(sql: Sql, storedType: StoredType, ids: readonly string[]): Promise<string[]> {
  return idsOf(
    await sql.all(
      `UPDATE outbox SET held_by = NULL WHERE type = ? AND id ${IN_LIST} AND held_by IS NOT NULL RETURNING id`,
      [storedType, JSON.stringify(ids)],
    ),
  );
}

export async function isAnyHeld(sql: Sql, storedType: StoredType, ids: readonly string[]): Promise<boolean> {
  const held = await sql.all(`SELECT 1 FROM outbox WHERE type = ? AND id ${IN_LIST} AND held_by IS NOT NULL LIMIT 1`, [
    storedType,
    JSON.stringify(ids),
  ]);
  return held.length > 0;
}
