import type { Sql } from '@/db/driver';
import type { Stored } from '@/lib/records';

import { writeLocal } from './local-state';

// A tracker or option as it was just before another device erased it or changed its kind. It is kept only until every
// waiting file has been merged, in case some entries turn out to need it.

type FormerType = 'tracker' | 'option';

export const keepFormer = <T extends FormerType>(sql: Sql, type: T, record: Stored<T>): Promise<void> =>
  writeLocal(sql, `former.${type}.${record.id}`, record);

/** Removes them and returns them by id. */
export async function takeFormer<T extends FormerType>(sql: Sql, type: T): Promise<Map<string, Stored<T>>> {
  const rows = await sql.all<{ value: string }>(
    `DELETE FROM local_state WHERE key GLOB 'former.${type}.*' RETURNING value`,
  );
  const records = rows.map(({ value }): Stored<T> => JSON.parse(value));
  return new Map(records.map((record) => [record.id, record]));
}
