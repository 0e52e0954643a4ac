import { MINUTE } from '@/lib/time/days';
import type { Lifecycle } from '@/platform/lifecycle/types';

/** Calls `check` each minute, and on coming back to the app, whose timers sleep meanwhile. Gives what stops it. */
export function watchTime(lifecycle: Lifecycle, check: () => void): () => void {
  const timer = setInterval(check, MINUTE);
  const stopResume = lifecycle.onResume(check);
  return () => {
    clearInterval(timer);
    stopResume();
  };
}
