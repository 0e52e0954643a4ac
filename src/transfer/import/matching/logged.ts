import { readInSteps } from '@/db/batches';
import { readEntriesInSeconds, UNDONE_MARK } from '@/db/repos/imports';
import type { Store } from '@/db/store';
import { optionOf } from '@/lib/catalog/values';
import { groupBy } from '@/lib/collections';
import { withoutNoise } from '@/lib/numbers/precision';

import type { FileEntry } from '../cells/entries';
import type { Format } from '../types';
import type { Match } from './differences';

const secondOf = ({ at }: { at: number }): number => Math.floor(at / 1000);

const matchKey = (trackerId: string, second: number, value: number | string | null): string =>
  `${trackerId} ${second} ${typeof value === 'number' ? withoutNoise(value) : value}`;

/** The different times of these rows, by the id of each tracker that can hold their entries. */
export function timesByTracker(
  rows: readonly FileEntry[],
  timeOf: (row: FileEntry) => number,
): Record<string, number[]> {
  const times = [...groupBy(rows, ({ target }) => target.tracker)].flatMap(([{ memberIds }, ofTracker]) =>
    memberIds.map((id) => [id, [...new Set(ofTracker.map(timeOf))]]),
  );
  return Object.fromEntries(times);
}

/** Takes out the row that has this note, or else the first. */
export function takeRow(rows: FileEntry[], note: string): FileEntry | undefined {
  const place = rows.findIndex((row) => row.note === note);
  return rows.splice(Math.max(0, place), 1).at(0);
}

/** Adds to `matches` the rows whose tracker has an entry of the same second and value. Each entry matches one row. */
export async function matchLogged(
  store: Store,
  entries: readonly FileEntry[],
  format: Format,
  matches: Map<FileEntry, Match>,
): Promise<void> {
  const unsure = entries.filter((row) => !row.target.isNew && !matches.has(row));
  const matchedIds = new Set(unsure.length > 0 ? [...matches.values()].map(({ id }) => id) : []);
  await readInSteps(store, unsure, async (reader, rows) => {
    const logged = await readEntriesInSeconds(reader, timesByTracker(rows, secondOf));
    const alike = groupBy(logged.length > 0 ? rows : [], (row) =>
      matchKey(row.target.tracker.id, secondOf(row), row.value),
    );
    for (const entry of logged) {
      // An entry imported from a different row is no match, unless this file is our own export, which lists those too.
      const isAnotherRows = entry.importKey && !entry.importKey.startsWith(UNDONE_MARK) && format !== 'notchbook';
      const tracker = store.catalog.trackerById.get(entry.trackerId);
      if (!tracker || isAnotherRows || matchedIds.has(entry.id)) continue;
      const value = optionOf(tracker, entry.optionId)?.label ?? entry.value;
      const row = takeRow(alike.get(matchKey(tracker.id, secondOf(entry), value)) ?? [], entry.note);
      if (!row) continue;
      matches.set(row, entry);
      matchedIds.add(entry.id);
    }
  });
}
