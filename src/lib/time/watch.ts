import type { Services } from '@/platform/types';

import { MINUTE } from './days';

/**
 * Calls `check` on the minute, or at each multiple of `every` after `since`, and on coming back to the app, whose timers
 * sleep meanwhile. Returns the function that stops it.
 */
export function watchTime(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  check: () => void,
  every: number = MINUTE,
  since = 0,
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const awaitTick = (): void => {
    timer = setTimeout(onTick, every - ((clock.now() - since) % every));
  };
  const onTick = (): void => {
    awaitTick();
    check();
  };
  awaitTick();
  const stopResume = lifecycle.onResume(check);
  return () => {
    clearTimeout(timer);
    stopResume();
  };
}
