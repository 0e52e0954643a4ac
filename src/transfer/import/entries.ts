import { textProblem } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';
import { wallTime, type Moment } from '@/lib/time/days';
import type { Progress } from '@/transfer/progress';

import type { RowMoment } from './moments';
import type { BadRows } from './outcome';
import { pacer } from './pace';
import type { Chunk, Item } from './types';
import type { Reading } from './values';

/** An entry as the file gives it. */
export interface FileEntry extends Moment, Reading {
  line: number;
  note: string;
  /** A time without an offset is taken as written, so that the import key is the same in every time zone. */
  keyTime: number;
  /** How many identical rows come before this one. */
  rank: number;
}

/** Identifies a row when its file is imported again. The time comes first, so that the index grows at its end. */
export const importKey = ({ keyTime, fingerprint, rank }: FileEntry): string => `${keyTime}:${fingerprint}:${rank}`;

export function parseImportKey(key: string): Pick<FileEntry, 'keyTime' | 'fingerprint'> {
  const [first, last] = [key.indexOf(':'), key.lastIndexOf(':')];
  return { keyTime: Number(key.slice(0, first)), fingerprint: key.slice(first + 1, last) };
}

export interface CellReaders {
  moment(item: Item): RowMoment | Message;
  /** By the id of each of the file's trackers that is included. */
  values: Map<string, (item: Item) => Reading | Message>;
}

function rankIdentical(sorted: readonly FileEntry[]): void {
  const counts = new Map<string, number>();
  sorted.forEach((entry, index) => {
    if (entry.at !== sorted[index - 1]?.at) counts.clear();
    entry.rank = counts.get(entry.fingerprint) ?? 0;
    counts.set(entry.fingerprint, entry.rank + 1);
  });
}

/** Returns a file's entries, oldest first, and adds the rows that cannot be read to `badRows`. */
export async function readEntries(
  chunks: Iterable<Chunk>,
  read: CellReaders,
  badRows: BadRows,
  progress: Progress,
): Promise<FileEntry[]> {
  const pace = pacer(progress);
  const entries: FileEntry[] = [];
  for (const { items, share } of chunks) {
    let row: { line: number; moment: RowMoment | Message } | undefined;
    for (const item of items) {
      if ('reason' in item) {
        badRows.add(item);
        continue;
      }
      const { line, series, note } = item;
      const readValue = read.values.get(series.id);
      if (!readValue) continue;
      // The items of a row share its date, which is read and reported once.
      if (row?.line !== line) {
        row = { line, moment: textProblem(note) ?? read.moment(item) };
        if ('key' in row.moment) badRows.add({ line, reason: row.moment });
      }
      if ('key' in row.moment) continue;
      const { at, utcOffset, zoned } = row.moment;
      const reading = readValue(item);
      if ('key' in reading) badRows.add({ line, reason: reading, tracker: series.name });
      else entries.push({ at, utcOffset, line, note, keyTime: zoned ? at : wallTime(row.moment), rank: 0, ...reading });
    }
    await pace(share);
  }
  rankIdentical(entries.sort((a, b) => a.at - b.at));
  return entries;
}
