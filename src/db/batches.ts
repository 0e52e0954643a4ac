import { batchSizer, type SizedBatch } from '@/lib/async/batch-sizer';

import type { Reader } from './reader';
import type { Batch, Store } from './store';
import type { Transaction } from './transaction';

/** A batch that writes `count` records in as many steps as this device needs. `end` is not included in a step. */
export function inSteps(
  sized: SizedBatch,
  count: number,
  write: (tx: Transaction, start: number, end: number) => Promise<void>,
): Batch {
  let done = 0;
  return (tx) =>
    sized(async (size) => {
      const start = done;
      done = Math.min(count, start + size);
      await write(tx, start, done);
      return done < count ? 'unfinished' : undefined;
    });
}

/** Returns a function that reads the next page of a long list, of at most `most` rows. Past the end it gives none. */
export function pageReader<Row>(
  store: Store,
  read: (reader: Reader, last: Row | undefined, size: number) => Promise<Row[]>,
): (most?: number) => Promise<Row[]> {
  const sized = batchSizer(store.clock);
  let last: Row | undefined;
  let hasEnded = false;
  const readPage = async (reader: Reader, size: number): Promise<Row[]> => {
    const page = await read(reader, last, size);
    [last, hasEnded] = [page.at(-1), page.length < size];
    return page;
  };
  return async (most = Infinity) =>
    hasEnded ? [] : store.read((reader) => sized((size) => readPage(reader, Math.min(size, most))));
}
