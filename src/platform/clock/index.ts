import type { Clock } from './types';

export const clock: Clock = {
  now: () => Date.now(),
  offsetAt: (at) => 0 - Math.round(new Date(at).getTimezoneOffset()),
};
