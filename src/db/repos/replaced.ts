import type { Sql } from '@/db/driver';
import type { RecordType } from '@/lib/records';
import type { Version } from '@/lib/records/version';

import { writeLocal } from './local-state';

// The versions that an unfinished restore has written over, a page for each of its turns.

export interface Replaced {
  before: Version;
  /** The stamp of the version that took its place. */
  replacedAt: number;
}

export interface ReplacedPage {
  type: RecordType;
  replaced: Replaced[];
}

const PREFIX = 'restore.replaced.';
const ANY_PAGE = `SELECT key FROM local_state WHERE key GLOB '${PREFIX}*' LIMIT 1`;

export const keepReplaced = (sql: Sql, page: ReplacedPage): Promise<void> =>
  writeLocal(sql, `${PREFIX}${page.type}.${page.replaced[0].before.id}`, page);

export const isAnyReplaced = async (sql: Sql): Promise<boolean> => (await sql.all(ANY_PAGE)).length > 0;

/** Removes a page and returns it. */
export async function takeReplaced(sql: Sql): Promise<ReplacedPage | undefined> {
  const [row] = await sql.all<{ value: string }>(`DELETE FROM local_state WHERE key = (${ANY_PAGE}) RETURNING value`);
  return row && JSON.parse(row.value);
}
