import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Interval, SourceConfig } from '@/lib/records/sources';
import type { Message } from '@/lib/text/problem';
import { DAY, dayOf, HOUR, MINUTE, momentNow, type Day, type DayRange, type Moment } from '@/lib/time/days';
import type { Clock } from '@/platform/clock/types';

/** How reading one source has gone on this device. */
export interface SourceState {
  /** A fingerprint of the settings used in the last attempt. */
  fingerprint: string;
  triedAt: number;
  /** The last read that worked. */
  read?: Moment;
  /** The last read that covered the whole history, with these settings. */
  readWhole?: Moment;
  /** Set while the source is stale. */
  failure?: Message & { inARow: number };
}

export const fingerprintOf = (config: SourceConfig): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify({ ...config, names: undefined }))));

const LENGTHS: Record<Interval, number> = { quarterHour: 15 * MINUTE, hour: HOUR, sixHours: 6 * HOUR, day: DAY };

/** A web source keeps one reading for each interval. */
export function inSameInterval(a: Moment, b: Moment, every: Interval, dayStart: number): boolean {
  const place = ({ at }: Moment): number => (every === 'day' ? 0 : Math.floor(at / LENGTHS[every]));
  return dayOf(a, dayStart) === dayOf(b, dayStart) && place(a) === place(b);
}

const FIRST_RETRY = 2 * MINUTE;

/** `waking` means that the app opened or the network came back, which skips the retry delay after a failure. */
export type RefreshTrigger = 'timer' | 'waking';

export function isDue(
  config: SourceConfig,
  state: SourceState | undefined,
  { clock, dayStart, trigger }: { clock: Clock; dayStart: number; trigger: RefreshTrigger },
): boolean {
  if (state?.fingerprint !== fingerprintOf(config)) return true;
  const length = LENGTHS[config.measure === 'web' ? config.every : 'quarterHour'];
  const waited = Math.abs(clock.now() - state.triedAt);
  if (state.failure) {
    return trigger === 'waking' || waited >= Math.min(length, FIRST_RETRY * 2 ** (state.failure.inARow - 1));
  }
  if (config.measure !== 'web') return waited >= (trigger === 'waking' ? MINUTE : length);
  return !state.read || !inSameInterval(state.read, momentNow(clock), config.every, dayStart);
}

/** Old days can change too, and in another zone every day starts at another instant. */
export function needsWholeRead(readWhole: Moment | undefined, clock: Clock): boolean {
  if (!readWhole) return true;
  return Math.abs(clock.now() - readWhole.at) >= 7 * DAY || clock.offsetAt(readWhole.at) !== readWhole.utcOffset;
}

const RECENT_DAYS = 30;
const YEARS_OF_HISTORY = 10;

/** The recent days, then each year before them. */
export function historyBatches(today: Day): DayRange[] {
  const recent = { from: today - RECENT_DAYS + 1, to: today };
  const year = (back: number): DayRange => ({ from: recent.from - 365 * (back + 1), to: recent.from - 365 * back - 1 });
  return [recent, ...Array.from({ length: YEARS_OF_HISTORY }, (_, back) => year(back))];
}
