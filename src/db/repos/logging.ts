import type { Reader } from '@/db/reader';
import type { Tracker } from '@/lib/catalog';
import type { Entry } from '@/lib/records';
import type { Moment } from '@/lib/time/days';

import { convertedValue, fromEntries } from './entry-sql';
import { readRecords } from './versions';

/** A meter's last reading up to an instant, in the tracker's unit. `exceptId` leaves out the one being edited. */
export async function loadReadingBefore(
  reader: Reader,
  tracker: Tracker,
  at: number = reader.clock.now(),
  exceptId = '',
): Promise<number | null> {
  const entries = fromEntries(reader, tracker);
  const value = await convertedValue(reader, tracker);
  const [found] = await reader.sql.all<{ reading: number }>(
    `SELECT ${value.sql} AS reading ${entries.sql} AND at <= ? AND id != ? AND reading IS NOT NULL
     ORDER BY at DESC, id DESC LIMIT 1`,
    [...value.params, ...entries.params, at, exceptId],
  );
  return found?.reading ?? null;
}

/** A meter's first reading after an instant. */
export async function loadReadingAfter(
  reader: Reader,
  tracker: Tracker,
  at: number,
  exceptId = '',
): Promise<(Moment & { reading: number }) | undefined> {
  const entries = fromEntries(reader, tracker);
  const value = await convertedValue(reader, tracker);
  const found = await reader.sql.all<Moment & { reading: number }>(
    `SELECT at, utc_offset AS utcOffset, ${value.sql} AS reading ${entries.sql}
     AND at > ? AND id != ? AND reading IS NOT NULL ORDER BY at, id LIMIT 1`,
    [...value.params, ...entries.params, at, exceptId],
  );
  return found.at(0);
}

/** An entry of any tracker, deleted or not. Null once it is erased. */
export async function loadEntry({ sql }: Reader, id: string): Promise<Entry | null> {
  const [own] = await readRecords(sql, 'entry', [id]);
  return own ?? (await readRecords(sql, 'connectedEntry', [id])).at(0) ?? null;
}
