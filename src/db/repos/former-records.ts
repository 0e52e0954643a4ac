import type { Sql } from '@/db/driver';
import type { Stored } from '@/lib/records';

// A tracker or option as it was just before another device erased it or changed its kind, or an attachment before its
// entry was erased. It is kept only until every waiting file has been merged, in case some entries turn out to need it.

export type FormerType = 'tracker' | 'option' | 'attachment';

export async function keepFormer<T extends FormerType>(
  sql: Sql,
  type: T,
  records: readonly Stored<T>[],
): Promise<void> {
  if (records.length === 0) return;
  await sql.run(
    `REPLACE INTO local_state (key, value) SELECT 'former.${type}.' || (value ->> 'id'), value FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}

export const hasFormer = async (sql: Sql, type: FormerType): Promise<boolean> =>
  (await sql.all(`SELECT 1 FROM local_state WHERE key GLOB 'former.${type}.*' LIMIT 1`)).length > 0;

/** Removes them and returns them by id. */
export async function takeFormer<T extends FormerType>(sql: Sql, type: T): Promise<Map<string, Stored<T>>> {
  const rows = await sql.all<{ value: string }>(
    `DELETE FROM local_state WHERE key GLOB 'former.${type}.*' RETURNING value`,
  );
  const records = rows.map(({ value }): Stored<T> => JSON.parse(value));
  return new Map(records.map((record) => [record.id, record]));
}
