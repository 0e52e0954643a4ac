import type { Reader } from '@/db/reader';
import { readEntriesInSeconds, readKnownKeys, UNDONE_MARK } from '@/db/repos/imports';
import { optionOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { withoutNoise } from '@/lib/precision';

import type { EntryList, ListedEntry } from './entry-list';
import type { Format } from './types';

export const secondOf = ({ at }: { at: number }): number => Math.floor(at / 1000);

const likeness = (trackerId: string, second: number, value: number | string | null): string =>
  `${trackerId} ${second} ${typeof value === 'number' ? withoutNoise(value) : value}`;

/**
 * The rows that the user already has, each with its tracker's id: those imported before, however they were corrected
 * since, and those whose tracker has an entry of that second and value. One entry answers for one row.
 */
export async function findKnown(
  reader: Reader,
  list: EntryList,
  rows: readonly ListedEntry[],
  format: Format,
): Promise<Map<ListedEntry, string>> {
  const keys = rows.map(({ place }) => list.keyOf(place));
  const knownKeys = await readKnownKeys(reader, keys);
  const known = new Map<ListedEntry, string>();
  keys.forEach((key, index) => knownKeys.has(key) && known.set(rows[index], knownKeys.get(key)!));

  const unsure = rows.filter((row) => !row.reading.target.isNew && !known.has(row));
  const seconds = [...groupBy(unsure, ({ reading }) => reading.target.tracker)].flatMap(([tracker, ofTracker]) =>
    tracker.memberIds.map((id): [string, number[]] => [id, [...new Set(ofTracker.map(secondOf))]]),
  );
  const entries = seconds.length > 0 ? await readEntriesInSeconds(reader, Object.fromEntries(seconds)) : [];
  if (entries.length === 0) return known;

  const alike = groupBy(unsure, (row) => likeness(row.reading.target.tracker.id, secondOf(row), row.reading.value));
  for (const entry of entries) {
    const { importKey } = entry;
    // What another row brought is another entry, except in our own export, which holds imported entries too.
    if (importKey && !importKey.startsWith(UNDONE_MARK) && (format !== 'notchbook' || knownKeys.has(importKey)))
      continue;
    const tracker = reader.catalog.trackerById.get(entry.trackerId);
    if (!tracker) continue;
    const value = optionOf(tracker, entry.optionId)?.label ?? entry.value;
    const row = alike.get(likeness(tracker.id, secondOf(entry), value))?.shift();
    if (row) known.set(row, tracker.id);
  }
  return known;
}
