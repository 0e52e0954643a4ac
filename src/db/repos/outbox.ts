import { IN_LIST, type Sql } from '@/db/driver';
import { idsOf } from '@/lib/collections';
import type { RecordType } from '@/lib/records';

import { tableOf, type StoredType } from './versions';

export interface Queued {
  seq: number;
  storedType: StoredType;
  id: string;
}

export interface Held {
  seq: number;
  type: RecordType;
  id: string;
}

/**
 * Each write gives a record a new sequence number, so that a publish already under way cannot dequeue the newer version.
 * A record that a job holds stays held, whoever writes it next.
 */
export function enqueue(
  sql: Sql,
  storedType: StoredType,
  ids: readonly string[],
  heldBy: string | null,
): Promise<void> {
  return sql.run(
    `REPLACE INTO outbox (type, id, held_by)
     SELECT ?, value, coalesce(?, (SELECT held_by FROM outbox WHERE type = ? AND id = value)) FROM json_each(?)`,
    [storedType, heldBy, storedType, JSON.stringify(ids)],
  );
}

export function dequeue(sql: Sql, storedType: StoredType, ids: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM outbox WHERE type = ? AND id ${IN_LIST}`, [storedType, JSON.stringify(ids)]);
}

/** Queues a page of a table, except records already queued or held. Returns its last id, or null past the end. */
export async function enqueuePage(
  sql: Sql,
  storedType: StoredType,
  afterId: string,
  limit: number,
): Promise<string | null> {
  const page = `(SELECT id FROM ${tableOf(storedType)} WHERE id > ? ORDER BY id LIMIT ?)`;
  const [{ lastId, size }] = await sql.all<{ lastId: string; size: number }>(
    `SELECT max(id) AS lastId, count(*) AS size FROM ${page}`,
    [afterId, limit],
  );
  if (size > 0)
    await sql.run(`INSERT OR IGNORE INTO outbox (type, id) SELECT ?, id FROM ${page}`, [storedType, afterId, limit]);
  return size === limit ? lastId : null;
}

export function pageOutbox(sql: Sql, afterSeq: number, limit: number): Promise<Queued[]> {
  return sql.all(
    'SELECT seq, type AS storedType, id FROM outbox WHERE seq > ? AND held_by IS NULL ORDER BY seq LIMIT ?',
    [afterSeq, limit],
  );
}

export function dequeueBySeq(sql: Sql, seqs: readonly number[]): Promise<void> {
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

/** Lets sync have a page of a job's records. Returns its last sequence number, or null when none were left. */
export async function releasePage(sql: Sql, job: string, afterSeq: number, limit: number): Promise<number | null> {
  const page = 'SELECT seq FROM outbox WHERE seq > ? AND held_by = ? ORDER BY seq LIMIT ?';
  const params = [afterSeq, job, limit];
  const [{ last }] = await sql.all<{ last: number | null }>(`SELECT max(seq) AS last FROM (${page})`, params);
  await sql.run(`UPDATE outbox SET held_by = NULL WHERE seq IN (${page})`, params);
  return last;
}

/** Releases these records so that they can sync, and returns the ids of those that were held. */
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
