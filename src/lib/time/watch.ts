import type { Services } from '@/platform/types';

import { MINUTE } from './days';

/** Calls `check` each minute and on resume, since timers pause in the background. Returns a stop function. */
export function watchTime({ clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>, check: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const awaitMinute = (): void => {
    timer = setTimeout(onTheMinute, MINUTE - (clock.now() % MINUTE));
  };
  const onTheMinute = (): void => {
    awaitMinute();
    check();
  };
  awaitMinute();
  const stopResume = lifecycle.onResume(check);
  return () => {
    clearTimeout(timer);
    stopResume();
  };
}
