import { pause } from '@/lib/async/waiting';
import type { Progress } from '@/transfer/progress';

const LONGEST_STRETCH_MS = 80;

/** For work that never waits for anything. Called between its pieces, it reports and lets the screen draw. */
export function pacer(progress: Progress): (share: number) => Promise<void> {
  let rested = performance.now();
  return async (share) => {
    if (performance.now() - rested < LONGEST_STRETCH_MS) return;
    progress(share);
    await pause();
    rested = performance.now();
  };
}
