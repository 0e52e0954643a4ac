import type { Reader } from '@/db/reader';
import type { Entry } from '@/lib/records';

import { readRecords } from './versions';

/** An entry of any tracker, deleted or not. Null once it is erased. */
export async function loadEntry({ sql }: Reader, id: string): Promise<Entry | null> {
  const [own] = await readRecords(sql, 'entry', [id]);
  return own ?? (await readRecords(sql, 'connectedEntry', [id])).at(0) ?? null;
}
