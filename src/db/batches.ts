import { batchSizer, type SizedBatch } from '@/lib/async/batch-sizer';

import type { Reader } from './reader';
import type { Batch, JobOptions, Store, WriteOptions } from './store';
import type { Transaction } from './transaction';

// Long work takes turns in the store's queue through these, in steps that are sized by the time they take.

/** Writes at most `size` records, and returns whether there may be more. */
export type Step = (tx: Transaction, size: number) => Promise<boolean>;

/** A batch that is called until `step` has nothing left. */
function repeating(sized: SizedBatch, step: Step): Batch {
  const counted: Step = async (tx, size) => {
    const hasMore = await step(tx, size);
    // Left to the commit, the counting of several steps would come at once.
    await tx.recount();
    return hasMore;
  };
  return async (tx) => ((await sized((size) => counted(tx, size), Boolean)) ? 'unfinished' : undefined);
}

/** A batch that writes `count` records in as many steps as this device needs. `end` is not included in a step. */
export function inSteps(
  sized: SizedBatch,
  count: number,
  write: (tx: Transaction, start: number, end: number) => Promise<void>,
): Batch {
  let done = 0;
  return repeating(sized, async (tx, size) => {
    const start = done;
    done = Math.min(count, start + size);
    await write(tx, start, done);
    return done < count;
  });
}

export const writeRepeatedly = (store: Store, step: Step, options?: JobOptions): Promise<void> =>
  store.writeBatches([repeating(batchSizer(store.clock), step)], options);

export async function writeInSteps<Item>(
  store: Store,
  items: readonly Item[],
  write: (tx: Transaction, some: Item[]) => Promise<void>,
  options?: WriteOptions,
): Promise<void> {
  if (items.length === 0) return;
  const batch = inSteps(batchSizer(store.clock), items.length, (tx, start, end) => write(tx, items.slice(start, end)));
  await store.writeBatches([batch], { ...options, records: items.length });
}

/** Stops early, and returns true, as soon as `read` does. */
export async function readInSteps<Item>(
  store: Store,
  items: readonly Item[],
  read: (reader: Reader, some: Item[]) => Promise<boolean | void>,
): Promise<boolean> {
  const sized = batchSizer(store.clock);
  let done = 0;
  const isUnfinished = (): boolean => done < items.length;
  const step = (reader: Reader): Promise<boolean | void> =>
    sized((size) => read(reader, items.slice(done, (done += size))), isUnfinished);
  while (isUnfinished()) if (await store.read(step)) return true;
  return false;
}

/** Returns a function that reads the next page of a long list, of at most `most` rows. Past the end it gives none. */
export function pageReader<Row>(
  store: Store,
  read: (reader: Reader, last: Row | undefined, size: number) => Promise<Row[]>,
  sized: SizedBatch = batchSizer(store.clock),
): (most?: number) => Promise<Row[]> {
  let last: Row | undefined;
  let hasEnded = false;
  const readPage = async (reader: Reader, size: number): Promise<Row[]> => {
    const page = await read(reader, last, size);
    [last, hasEnded] = [page.at(-1), page.length < size];
    return page;
  };
  const wasFull = (page: Row[], size: number): boolean => page.length === size;
  return async (most = Infinity) =>
    hasEnded ? [] : store.read((reader) => sized((size) => readPage(reader, Math.min(size, most)), wasFull));
}
