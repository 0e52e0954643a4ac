import { loopPace } from '@/lib/async/pacer';
import type { Progress } from '@/transfer/progress';

/** Each report draws the preview again, so they come less often than the pauses. */
const REPORT_EVERY_MS = 80;

/** Returns a function for long loops to call. It lets presses through, and now and then reports progress. */
export function progressPacer(progress: Progress): (share: number) => Promise<void> {
  let reportedAt = performance.now();
  return (share) => {
    if (performance.now() - reportedAt >= REPORT_EVERY_MS) {
      reportedAt = performance.now();
      progress(share);
    }
    return loopPace();
  };
}
