import type { TimerNotices } from './types';

/** A computer shows running timers in the window. */
export const timerNotices: TimerNotices | null = null;
