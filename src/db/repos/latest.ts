import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { groupBy } from '@/lib/collections';
import type { Entry } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';

import { entryTableOf } from './entry-sql';
import { VERSION_COLUMNS } from './versions';

/** Each tracker's latest entry by entry time, by tracker id. */
export async function loadLatest({ sql, catalog }: Reader, trackers: readonly Tracker[]): Promise<Map<string, Entry>> {
  const latest = new Map<string, Entry>();
  for (const [table, sharing] of groupBy(trackers, entryTableOf)) {
    const oldestFirst = await sql.all<Version>(
      `SELECT ${VERSION_COLUMNS} FROM ${table} WHERE rowid IN (
         SELECT (SELECT rowid FROM ${table} WHERE tracker_id = member.value AND deleted_at IS NULL
                 ORDER BY at DESC, id DESC LIMIT 1)
         FROM json_each(?) member
       ) ORDER BY at, id`,
      [JSON.stringify(sharing.flatMap((tracker) => tracker.memberIds))],
    );
    for (const version of oldestFirst) {
      const entry = toRecord('entry', version);
      latest.set(catalog.trackerById.get(entry.trackerId)?.id ?? entry.trackerId, entry);
    }
  }
  return latest;
}
