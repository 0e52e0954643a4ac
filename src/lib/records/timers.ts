import * as v from 'valibot';

import { id, instant, maybe, utcOffset } from './fields';

/** One run of a timer. Stopping or discarding it deletes it, and its entry takes its id. */
export const timerFields = {
  trackerId: id,
  /** With `utcOffset`, when it started. */
  at: instant,
  utcOffset,
  pausedAt: maybe(instant),
  /** The milliseconds of its earlier pauses. */
  pausedFor: v.optional(instant, 0),
};
