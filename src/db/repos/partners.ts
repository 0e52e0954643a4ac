import { SAME_OCCASION } from '@/lib/checkins/occasions';
import { pairLedBy } from '@/lib/checkins/pairs';
import type { Entry } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';

import type { Reader } from '../reader';
import { fromEntries } from './entry-sql';
import { VERSION_COLUMNS } from './versions';

/** For each entry of a pair's first tracker, the second number that was logged with it. Both maps are by that tracker's id. */
export async function loadPartners(reader: Reader, entries: ReadonlyMap<string, Entry>): Promise<Map<string, Entry>> {
  const partners = new Map<string, Entry>();
  for (const [id, { at, sessionId }] of entries) {
    const pair = pairLedBy(reader.catalog, { id });
    if (!pair) continue;
    const { sql, params } = fromEntries(reader, pair.second);
    const [found] = await reader.sql.all<Version>(
      `SELECT ${VERSION_COLUMNS} ${sql} AND at BETWEEN ? AND ? AND session_id IS ? ORDER BY abs(at - ?), id DESC LIMIT 1`,
      [...params, at - SAME_OCCASION, at + SAME_OCCASION, sessionId, at],
    );
    if (found) partners.set(id, toRecord('entry', found));
  }
  return partners;
}
