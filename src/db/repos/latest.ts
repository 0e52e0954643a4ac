import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { pairLedBy } from '@/lib/checkins/pairs';
import { groupBy } from '@/lib/collections';
import type { Entry } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';
import { holdsWholeDays } from '@/lib/sources/connected';
import type { Bucket } from '@/lib/stats/totals';
import { DAY, dayOf, inRange, spanning, type DayRange } from '@/lib/time/days';
import { endOfPresent } from '@/lib/time/future';

import { entryTableOf, fromEntries } from './entry-sql';
import { VERSION_COLUMNS } from './versions';

/** Entries after this are in the future. A source's figure for a whole day is stored at noon, but counts from midnight. */
export const latestUpTo = ({ catalog, clock }: Reader, tracker: Tracker): number =>
  holdsWholeDays(catalog, tracker.id) ? clock.now() + DAY : endOfPresent(clock);

/** Each tracker's latest entry that is not in the future, by tracker id. */
export async function loadLatest(reader: Reader, trackers: readonly Tracker[]): Promise<Map<string, Entry>> {
  const { sql, catalog } = reader;
  const latest = new Map<string, Entry>();
  for (const [table, sharing] of groupBy(trackers, entryTableOf)) {
    const oldestFirst = await sql.all<Version>(
      `SELECT ${VERSION_COLUMNS} FROM ${table} WHERE rowid IN (
         SELECT (SELECT rowid FROM ${table} WHERE tracker_id = member.value ->> 0 AND deleted_at IS NULL
                   AND at <= member.value ->> 1
                 ORDER BY at DESC, id DESC LIMIT 1)
         FROM json_each(?) member
       ) ORDER BY at, id`,
      [JSON.stringify(sharing.flatMap((tracker) => tracker.memberIds.map((id) => [id, latestUpTo(reader, tracker)])))],
    );
    for (const version of oldestFirst) {
      const entry = toRecord('entry', version);
      latest.set(catalog.trackerById.get(entry.trackerId)?.id ?? entry.trackerId, entry);
    }
  }
  return latest;
}

/** The time of the first entry after an instant, or Infinity if there is none. */
export async function loadNextEntryTime({ sql, catalog }: Reader, after: number): Promise<number> {
  const [{ next }] = await sql.all<{ next: number | null }>(
    `SELECT min((SELECT min(at) FROM entries WHERE tracker_id = member.value AND deleted_at IS NULL AND at > ?)) AS next
     FROM json_each(?) member`,
    [after, JSON.stringify([...catalog.trackerById.keys()])],
  );
  return next ?? Infinity;
}

async function loadLatestIn(reader: Reader, tracker: Tracker, range: DayRange): Promise<Entry | undefined> {
  const { sql, params } = fromEntries(reader, tracker, range);
  const [found] = await reader.sql.all<Version>(
    `SELECT ${VERSION_COLUMNS} ${sql} AND at <= ? ORDER BY at DESC, id DESC LIMIT 1`,
    [...params, latestUpTo(reader, tracker)],
  );
  return found && toRecord('entry', found);
}

/** Puts the last entry of some buckets on the one that holds it, and likewise for the second tracker of a pair. */
export async function withLatest(reader: Reader, tracker: Tracker, buckets: Bucket[]): Promise<Bucket[]> {
  const latest = await loadLatestIn(reader, tracker, spanning(buckets));
  const holder = latest && buckets.find((bucket) => inRange(dayOf(latest, reader.catalog.dayStart), bucket));
  if (holder) holder.latest = latest;
  const pair = pairLedBy(reader.catalog, tracker);
  if (pair && buckets[0].partner)
    await withLatest(
      reader,
      pair.second,
      buckets.map(({ partner }) => partner!),
    );
  return buckets;
}
