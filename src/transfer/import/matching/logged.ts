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
    const seconds = [...groupBy(rows, ({ target }) => target.tracker)].flatMap(([tracker, ofTracker]) =>
      tracker.memberIds.map((id): [string, number[]] => [id, [...new Set(ofTracker.map(secondOf))]]),
    );
    const logged = await readEntriesInSeconds(reader, Object.fromEntries(seconds));
    const alike = groupBy(logged.length > 0 ? rows : [], (row) =>
      matchKey(row.target.tracker.id, secondOf(row), row.value),
    );
    for (const entry of logged) {
      // An entry imported from a different row is no match, unless this file is our own export, which lists those too.
      const isAnotherRows = entry.importKey && !entry.importKey.startsWith(UNDONE_MARK) && format !== 'notchbook';
      const tracker = store.catalog.trackerById.get(entry.trackerId);
      if (!tracker || isAnotherRows || matchedIds.has(entry.id)) continue;
      const value = optionOf(tracker, entry.optionId)?.label ?? entry.value;
      const twins = alike.get(matchKey(tracker.id, secondOf(entry), value)) ?? [];
      const [row] = twins.splice(
        Math.max(
          0,
          twins.findIndex(({ note }) => note === entry.note),
        ),
        1,
      );
      if (!row) continue;
      matches.set(row, entry);
      matchedIds.add(entry.id);
    }
  });
}
