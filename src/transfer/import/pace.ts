import { pause } from '@/lib/async/waiting';
import type { Progress } from '@/transfer/progress';

const YIELD_AFTER_MS = 80;

/** Returns a function for long loops to call. Now and then it reports progress and lets the screen draw. */
export function pacer(progress: Progress): (share: number) => Promise<void> {
  let yieldedAt = performance.now();
  return async (share) => {
    if (performance.now() - yieldedAt < YIELD_AFTER_MS) return;
    progress(share);
    await pause();
    yieldedAt = performance.now();
  };
}
