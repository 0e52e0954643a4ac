import { AWKWARD, EMPTY, USUAL, WIDE } from './stops';
import { bringIn } from './steps';
import type { Leg } from './types';

/** The longest come first, so that the browsers finish together. */
export const LEGS: Record<string, Leg> = {
  usual: { start: bringIn('usual'), stops: USUAL, wideStops: WIDE },
  awkward: { start: bringIn('usual', 'awkward'), stops: AWKWARD },
  empty: { start: [], stops: EMPTY },
};
