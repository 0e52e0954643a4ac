import { clamp } from '@/lib/numbers/clamp';
import type { Clock } from '@/platform/clock/types';

/** Larger batches gain no speed, and smaller ones would be mostly overhead. */
export const BATCH_SIZES = { least: 200, most: 2000 };

/** How long a save may have to wait for one batch. */
const BATCH_MS = 50;
/** Batches grow slowly, because a quick one may only have been the short end of a list. */
const MOST_GROWTH = 1.25;

/** Runs one batch of a long job, telling it how many records to take. */
export type SizedBatch = <Result>(work: (size: number) => Promise<Result>) => Promise<Result>;

export const allAtOnce: SizedBatch = (work) => work(Number.MAX_SAFE_INTEGER);

/** Sizes each batch by how long the last one took, so that a fast device keeps large batches and a slow one gets small ones. */
export function batchSizer(clock: Pick<Clock, 'now'>): SizedBatch {
  let size = BATCH_SIZES.most;
  return async (work) => {
    const start = clock.now();
    const result = await work(size);
    const growth = Math.min(MOST_GROWTH, BATCH_MS / Math.max(1, clock.now() - start));
    size = clamp(Math.round(size * growth), BATCH_SIZES.least, BATCH_SIZES.most);
    return result;
  };
}
