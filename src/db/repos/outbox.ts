import { IN_LIST, type Sql } from '@/db/driver';

/** Each write gives a record a new place, so a publish that is under way cannot take the newer version out with it. */
export function enqueue(sql: Sql, type: string, ids: readonly string[], heldBy: string | null): Promise<void> {
  return sql.run('REPLACE INTO outbox (type, id, held_by) SELECT ?, value, ? FROM json_each(?)', [
    type,
    heldBy,
    JSON.stringify(ids),
  ]);
}

export function dequeue(sql: Sql, type: string, ids: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM outbox WHERE type = ? AND id ${IN_LIST}`, [type, JSON.stringify(ids)]);
}
