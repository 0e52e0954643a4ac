import type { Reader } from '@/db/reader';
import type { CheckinSession } from '@/lib/checkins/checkins';
import { endOfPresent } from '@/lib/time/future';

import { livingIds, OWN_ENTRIES, readSessions } from './session-sql';

/** How many of a check-in's last saved sessions are searched for the latest, to keep start-up quick. */
const LAST_SAVED = 20;

/** Each check-in's latest session that has an entry and is not in the future, by check-in id. */
export async function loadLastSessions(reader: Reader): Promise<Map<string, CheckinSession>> {
  const now = endOfPresent(reader.clock);
  const oldestFirst = await readSessions(reader, {
    sql: `id IN (SELECT recent.id FROM json_each(?) checkin CROSS JOIN sessions recent WHERE recent.rowid IN (
        SELECT rowid FROM sessions WHERE checkin_id = checkin.value AND deleted_at IS NULL
          AND EXISTS (SELECT 1 ${OWN_ENTRIES} AND at <= ?) ORDER BY at DESC LIMIT ${LAST_SAVED}
      )) AND at <= ? ORDER BY at, id`,
    params: [livingIds(reader), now, now],
  });
  return new Map(oldestFirst.map((session) => [session.checkinId, session]));
}
