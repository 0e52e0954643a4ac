import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { memberIdsOf } from '@/lib/catalog/values';
import { checkinsOf } from '@/lib/checkins/checkins';
import { groupBy, idsOf } from '@/lib/collections';
import type { Entry, Stored } from '@/lib/records';
import { toRecord, type Version } from '@/lib/records/version';
import { DAY, dayOf, wallTime, type Day } from '@/lib/time/days';
import { trackersOnShow } from '@/lib/trackers/groups';

import { entryTableOf, withinDays } from './entry-sql';
import { loadSessionEntries } from './sessions';
import { VERSION_COLUMNS } from './versions';

/** An entry by itself, or a check-in with its entries. */
export interface LogItem {
  owner: Entry | Stored<'session'>;
  entries: Entry[];
  attachments: Stored<'attachment'>[];
}

/** These trackers' entries on a day, oldest first within each table. */
export async function loadDayEntries(
  { sql, catalog }: Reader,
  trackers: readonly Tracker[],
  day: Day,
): Promise<Entry[]> {
  const tables = [...groupBy(trackers, entryTableOf)].map(([table, sharing]) =>
    sql.all<Version>(
      `SELECT ${VERSION_COLUMNS} FROM ${table} WHERE tracker_id ${IN_LIST} AND deleted_at IS NULL
         AND ${withinDays(day, day, catalog.dayStart)} ORDER BY at, id`,
      [JSON.stringify(memberIdsOf(sharing))],
    ),
  );
  return (await Promise.all(tables)).flat().map((row) => toRecord('entry', row));
}

async function loadDaySessions({ sql, catalog }: Reader, day: Day): Promise<Stored<'session'>[]> {
  const rows = await sql.all<Version>(
    `SELECT ${VERSION_COLUMNS} FROM sessions WHERE checkin_id ${IN_LIST} AND deleted_at IS NULL AND at BETWEEN ? AND ?`,
    [JSON.stringify(idsOf(checkinsOf(catalog))), (day - 1) * DAY, (day + 2) * DAY],
  );
  return rows.map((row) => toRecord('session', row)).filter((session) => dayOf(session, catalog.dayStart) === day);
}

/** Everything that was logged on a day, latest first. A check-in of only hidden trackers is hidden with them. */
export async function loadDayLog(reader: Reader, day: Day, showHidden: boolean): Promise<LogItem[]> {
  const trackers = trackersOnShow(reader.catalog, showHidden);
  const shownIds = new Set(memberIdsOf(trackers));
  const [entries, sessions] = await Promise.all([loadDayEntries(reader, trackers, day), loadDaySessions(reader, day)]);
  const [answers, attached] = await Promise.all([
    loadSessionEntries(reader, idsOf(sessions)),
    reader.sql.all<Version>(
      `SELECT ${VERSION_COLUMNS} FROM attachments WHERE owner_id ${IN_LIST} AND deleted_at IS NULL ORDER BY id`,
      [JSON.stringify(idsOf([...entries, ...sessions]))],
    ),
  ]);
  const answersOf = groupBy(
    answers.filter(({ deletedAt }) => deletedAt === null),
    ({ sessionId }) => sessionId,
  );
  const attachmentsOf = groupBy(
    attached.map((row) => toRecord('attachment', row)),
    ({ ownerId }) => ownerId,
  );

  const pastCheckins = sessions.flatMap((owner) => {
    const all = answersOf.get(owner.id) ?? [];
    const shown = all.filter(({ trackerId }) => shownIds.has(trackerId));
    return shown.length > 0 || all.length === 0 ? { owner, entries: shown } : [];
  });
  const single = entries.flatMap((owner) => (answersOf.has(owner.sessionId) ? [] : { owner, entries: [owner] }));
  return [...pastCheckins, ...single]
    .map((item) => ({ ...item, attachments: attachmentsOf.get(item.owner.id) ?? [] }))
    .reverse()
    .sort((a, b) => wallTime(b.owner) - wallTime(a.owner));
}
