import type { Sql } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { idsOf } from '@/lib/collections';
import type { SourceState } from '@/lib/sources/schedule';

import { readLocal, removeLocal, writeLocal } from './local-state';

/** By tracker id. */
export type SourceStates = Partial<Record<string, SourceState>>;

const STATES = 'sourceStates';

export const loadSourceStates = async ({ sql }: Reader): Promise<SourceStates> =>
  (await readLocal<SourceStates>(sql, STATES)) ?? {};

/** Undefined forgets the source. */
export async function saveSourceState(reader: Reader, id: string, state: SourceState | undefined): Promise<void> {
  await writeLocal(reader.sql, STATES, { ...(await loadSourceStates(reader)), [id]: state });
}

export const forgetSourceStates = (sql: Sql): Promise<void> => removeLocal(sql, STATES);

const IDS_A_PAGE = 5000;

/** Hands the ids of a connected tracker's entries to `visit`, a page at a time. */
export async function visitConnectedEntries(
  sql: Sql,
  trackerId: string,
  visit: (ids: string[]) => Promise<unknown>,
): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const ids: string[] = idsOf(
      await sql.all('SELECT id FROM connected_entries WHERE tracker_id = ? AND id > ? ORDER BY id LIMIT ?', [
        trackerId,
        after,
        IDS_A_PAGE,
      ]),
    );
    await visit(ids);
    after = ids.at(IDS_A_PAGE - 1);
  }
}
