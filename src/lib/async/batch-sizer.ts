import { clamp } from '@/lib/numbers/clamp';
import type { Clock } from '@/platform/clock/types';

/** A job starts with the least, which even a slow phone gets through in time. Batches above the most gain no speed. */
export const BATCH_SIZES = { least: 25, most: 2000 };

/** A save may wait 50 ms for a job. This leaves room for the commit, and for a batch that is slower than the last. */
const BATCH_MS = 35;
/** A small batch tells little, since the clock counts whole milliseconds. */
const MOST_GROWTH = 4;

/** Runs one batch of a long job, telling it how many records to take. `wasFull` says whether it found that many. */
export type SizedBatch = <Result>(
  work: (size: number) => Promise<Result>,
  wasFull: (result: Result, size: number) => boolean,
) => Promise<Result>;

export const allAtOnce: SizedBatch = (work) => work(Number.MAX_SAFE_INTEGER);

/** Sizes each batch by how long the last one took, so that a fast device gets large batches and a slow one small ones. */
export function batchSizer(clock: Pick<Clock, 'now'>, batchMs = BATCH_MS): SizedBatch {
  let size = BATCH_SIZES.least;
  return async (work, wasFull) => {
    const start = clock.now();
    const result = await work(size);
    // The short end of a list is quick on any device, so it can only make batches smaller.
    const growth = Math.min(wasFull(result, size) ? MOST_GROWTH : 1, batchMs / Math.max(1, clock.now() - start));
    size = clamp(Math.round(size * growth), BATCH_SIZES.least, BATCH_SIZES.most);
    return result;
  };
}
