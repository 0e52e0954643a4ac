import { IN_LIST } from '@/db/driver';
import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import { groupBy } from '@/lib/collections';
import type { Entry } from '@/lib/records';
import type { DayRange } from '@/lib/time/days';

import { convertedValue, fromEntries } from './entry-sql';
import { ownersOf } from './extras';

/** The first few different amounts above zero, in the order that they came into use. */
export async function loadAmountCounts(
  reader: Reader,
  tracker: Tracker,
  range: DayRange,
  most: number,
): Promise<{ amount: number; count: number }[]> {
  const [value, entries] = [await convertedValue(reader, tracker), fromEntries(reader, tracker, range)];
  return reader.sql.all(
    `SELECT ${value.sql} AS amount, count(*) AS count ${entries.sql} AND amount > 0 GROUP BY 1 ORDER BY min(at) LIMIT ?`,
    [...value.params, ...entries.params, most],
  );
}

/** For each entry, the texts attached to it and then those attached to its check-in. */
export async function loadAttachedTexts({ sql }: Reader, entries: readonly Entry[]): Promise<string[][]> {
  const rows = await sql.all<{ owner: string; text: string | null }>(
    `SELECT owner_id AS owner, body ->> '$.text' AS text FROM attachments
     WHERE owner_id ${IN_LIST} AND deleted_at IS NULL AND body ->> '$.kind' = 'text' ORDER BY id`,
    [JSON.stringify(entries.flatMap(ownersOf))],
  );
  const byOwner = groupBy(rows, ({ owner }) => owner);
  return entries.map((entry) =>
    ownersOf(entry).flatMap((id) => byOwner.get(id)?.flatMap(({ text }) => text ?? []) ?? []),
  );
}
