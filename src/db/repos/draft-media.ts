import type { Sql } from '@/db/driver';

import { readLocal, writeLocal } from './local-state';

const KEY = 'draftMedia';

/** The hashes of media that forms have stored and not yet let go of. */
export async function readDraftMedia(sql: Sql): Promise<string[]> {
  return (await readLocal<string[]>(sql, KEY)) ?? [];
}

export const writeDraftMedia = (sql: Sql, hashes: readonly string[]): Promise<void> => writeLocal(sql, KEY, hashes);
