import { pacer as threadPacer } from '@/lib/async/pacer';
import type { Progress } from '@/transfer/progress';

/** Each report draws the preview again, so they come less often than the pauses. */
const REPORT_EVERY_MS = 80;
const ITEMS_A_STEP = 100;

/** Returns a function for long loops to call. It lets presses through, and now and then reports progress. */
export function pacer(progress: Progress): (share: number) => Promise<void> {
  const pace = threadPacer();
  let reportedAt = performance.now();
  return (share) => {
    if (performance.now() - reportedAt >= REPORT_EVERY_MS) {
      reportedAt = performance.now();
      progress(share);
    }
    return pace();
  };
}

/** `forEach` that lets presses through. */
export async function eachPaced<Item>(items: readonly Item[], visit: (item: Item) => void): Promise<void> {
  const pace = threadPacer();
  for (let index = 0; index < items.length; index++) {
    visit(items[index]);
    if (index % ITEMS_A_STEP === 0) await pace();
  }
}
