import type { Clock } from '@/platform/clock/types';

/** Devices' clocks differ a little, and what another has just logged must not look like the future. */
const CLOCK_SLACK = 30_000;

/** The last instant that is not in the future. */
export const endOfPresent = (clock: Clock): number => clock.now() + CLOCK_SLACK;

export const isFuture = (at: number, clock: Clock): boolean => at > endOfPresent(clock);
