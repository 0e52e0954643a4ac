import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog/types';
import { STARS } from '@/lib/kinds/rating';
import { UNDONE } from '@/lib/records/version';
import type { LoggedValue, LoggedValues } from '@/lib/trackers/kind-change';

import { loadUnitHistory } from './unit-history';

/** Fractions and negatives are listed first. Beyond those, one more than there can be stars finds any that is none. */
const MOST_VALUES = STARS.most + 1;

/** Null where the tracker has no entries. */
export async function loadLoggedValues(reader: Reader, tracker: Tracker): Promise<LoggedValues | null> {
  const history = await loadUnitHistory(reader, tracker);
  if (!history) return null;
  const values = await reader.sql.all<LoggedValue>(
    `SELECT e.value, count(*) FILTER (WHERE deleted_at IS NULL) AS entries FROM entries e
     WHERE tracker_id ${IN_LIST} AND e.value IS NOT NULL AND deleted_at IS NOT ${UNDONE}
     GROUP BY e.value ORDER BY e.value <> abs(round(e.value)) DESC, entries DESC, e.value LIMIT ${MOST_VALUES}`,
    [JSON.stringify(tracker.memberIds)],
  );
  return { values, inOtherUnits: history.otherUnitIds.length > 0 };
}
