import type { Sql } from '@/db/driver';
import type { RecordType } from '@/lib/records';

import { readLocal, writeLocal } from './local-state';

// A record has escaped if one device erased it with its parent while another edited it. The edit beats the tombstone,
// so only this list remembers that the erasing device had the record.

type Escaped = Partial<Record<RecordType, string[]>>;

const ESCAPED = 'sync.escaped';

export const readEscaped = async (sql: Sql): Promise<Escaped> => (await readLocal<Escaped>(sql, ESCAPED)) ?? {};

export async function addEscaped(sql: Sql, type: RecordType, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const escaped = await readEscaped(sql);
  await writeLocal(sql, ESCAPED, { ...escaped, [type]: [...new Set([...(escaped[type] ?? []), ...ids])] });
}
