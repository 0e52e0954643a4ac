import type { Reader } from '@/db/reader';
import { readEntriesInSeconds, readKeyHolders, UNDONE_MARK, type Numbered } from '@/db/repos/imports';
import { optionOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { withoutNoise } from '@/lib/numbers/precision';

import type { ListedEntry } from './entry-list';
import type { Marks } from './marks';
import type { Format } from './types';

const secondOf = ({ at }: { at: number }): number => Math.floor(at / 1000);

const likeness = (trackerId: string, second: number, value: number | string | null): string =>
  `${trackerId} ${second} ${typeof value === 'number' ? withoutNoise(value) : value}`;

/** No row has claimed it, and it was here as it is when the first row was looked up. */
export const isUnclaimed = (claimed: Marks, { number }: Numbered): boolean =>
  number <= claimed.last && !claimed.has(number);

/**
 * The rows that the user already has, each with its tracker's id: those imported before, however they were corrected
 * since, and those whose tracker has an entry of that second and value. One entry answers for one row, which claims it.
 */
export async function findKnown(
  reader: Reader,
  rows: readonly ListedEntry[],
  format: Format,
  claimed: Marks,
): Promise<Map<ListedEntry, string>> {
  const known = new Map<ListedEntry, string>();
  const claim = (row: ListedEntry, { number }: Numbered, trackerId: string): void => {
    known.set(row, trackerId);
    claimed.add(number);
  };
  const keys = rows.map(({ key }) => key);
  for (const entry of await readKeyHolders(reader, keys)) claim(rows[entry.keyIndex], entry, entry.trackerId);

  const unsure = rows.filter((row) => !row.target.isNew && !known.has(row));
  const seconds = [...groupBy(unsure, ({ target }) => target.tracker)].flatMap(([tracker, ofTracker]) =>
    tracker.memberIds.map((id): [string, number[]] => [id, [...new Set(ofTracker.map(secondOf))]]),
  );
  const entries = seconds.length > 0 ? await readEntriesInSeconds(reader, Object.fromEntries(seconds)) : [];
  if (entries.length === 0) return known;

  const alike = groupBy(unsure, (row) => likeness(row.target.tracker.id, secondOf(row), row.value));
  for (const entry of entries.filter((one) => isUnclaimed(claimed, one))) {
    const { importKey } = entry;
    // What another row brought is another entry, except in our own export, which holds imported entries too.
    if (importKey && !importKey.startsWith(UNDONE_MARK) && format !== 'notchbook') continue;
    const tracker = reader.catalog.trackerById.get(entry.trackerId);
    if (!tracker) continue;
    const value = optionOf(tracker, entry.optionId)?.label ?? entry.value;
    const row = alike.get(likeness(tracker.id, secondOf(entry), value))?.shift();
    if (row) claim(row, entry, tracker.id);
  }
  return known;
}
