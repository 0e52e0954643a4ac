import type { Reader } from '@/db/reader';
import { readEntriesInSeconds, readKeyHolders, UNDONE_MARK } from '@/db/repos/imports';
import { optionOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { withoutNoise } from '@/lib/numbers/precision';

import { importKey, type FileEntry } from './entries';
import type { Format } from './types';

const secondOf = ({ at }: { at: number }): number => Math.floor(at / 1000);

const matchKey = (trackerId: string, second: number, value: number | string | null): string =>
  `${trackerId} ${second} ${typeof value === 'number' ? withoutNoise(value) : value}`;

/**
 * Finds the rows that the user already has, each with its tracker's id. A row is known if an entry has its import key, or
 * if its tracker has an entry of the same second and value. Each entry matches one row, and is added to `matchedIds`.
 */
export async function findKnown(
  reader: Reader,
  rows: readonly FileEntry[],
  format: Format,
  matchedIds: Set<string>,
): Promise<Map<FileEntry, string>> {
  const known = new Map<FileEntry, string>();
  const match = (row: FileEntry, { id }: { id: string }, trackerId: string): void => {
    known.set(row, trackerId);
    matchedIds.add(id);
  };
  const keys = rows.map(importKey);
  for (const entry of await readKeyHolders(reader, keys)) match(rows[entry.keyIndex], entry, entry.trackerId);

  const unsure = rows.filter((row) => !row.target.isNew && !known.has(row));
  const seconds = [...groupBy(unsure, ({ target }) => target.tracker)].flatMap(([tracker, ofTracker]) =>
    tracker.memberIds.map((id): [string, number[]] => [id, [...new Set(ofTracker.map(secondOf))]]),
  );
  const entries = seconds.length > 0 ? await readEntriesInSeconds(reader, Object.fromEntries(seconds)) : [];
  if (entries.length === 0) return known;

  const alike = groupBy(unsure, (row) => matchKey(row.target.tracker.id, secondOf(row), row.value));
  for (const entry of entries.filter(({ id }) => !matchedIds.has(id))) {
    // An entry imported from a different row is no match, unless this file is our own export, which lists those too.
    if (entry.importKey && !entry.importKey.startsWith(UNDONE_MARK) && format !== 'notchbook') continue;
    const tracker = reader.catalog.trackerById.get(entry.trackerId);
    if (!tracker) continue;
    const value = optionOf(tracker, entry.optionId)?.label ?? entry.value;
    const row = alike.get(matchKey(tracker.id, secondOf(entry), value))?.shift();
    if (row) match(row, entry, tracker.id);
  }
  return known;
}
