import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import { checkinsOf, type CheckinSession } from '@/lib/checkins/checkins';
import { idsOf } from '@/lib/collections';
import { setsOwnTime } from '@/lib/kinds';
import { toRecord, type Version } from '@/lib/records/version';
import type { Moment } from '@/lib/time/days';

import type { Clause } from './entry-sql';
import { VERSION_COLUMNS } from './versions';

export const livingIds = ({ catalog }: Reader): string => JSON.stringify(idsOf(checkinsOf(catalog)));

export const OWN_ENTRIES = 'FROM entries WHERE session_id = sessions.id AND entries.deleted_at IS NULL';

/** Sessions at the time of their latest entry, since entries can be moved one by one. A bedtime has a time of its own. */
export function timedSessions({ catalog }: Reader): Clause {
  return {
    sql: `(SELECT sessions.id, sessions.updated_at, sessions.device_id, sessions.deleted_at, sessions.erasure, sessions.body,
        checkin_id, coalesce(latest.at, sessions.at) AS at,
        coalesce(latest.utc_offset, sessions.body ->> '$.utcOffset') AS utc_offset
      FROM sessions LEFT JOIN entries latest
        ON latest.rowid = (SELECT rowid ${OWN_ENTRIES} AND tracker_id NOT ${IN_LIST} ORDER BY at DESC LIMIT 1)) sessions`,
    params: [JSON.stringify(catalog.trackers.filter(setsOwnTime).flatMap(({ memberIds }) => memberIds))],
  };
}

export async function readSessions(reader: Reader, where: Clause): Promise<CheckinSession[]> {
  const from = timedSessions(reader);
  const rows = await reader.sql.all<Version & Moment>(
    `SELECT ${VERSION_COLUMNS}, at, utc_offset AS utcOffset FROM ${from.sql} WHERE ${where.sql}`,
    [...from.params, ...where.params],
  );
  return rows.map(({ at, utcOffset, ...version }) => ({ ...toRecord('session', version), at, utcOffset }));
}
