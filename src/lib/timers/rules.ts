import type { Catalog, Tracker } from '@/lib/catalog';
import type { FormatContext } from '@/lib/text/format-context';
import { HOUR, momentAt, type Moment } from '@/lib/time/days';
import { isOvernight } from '@/lib/trackers/overnight';
import { formatAmount } from '@/lib/units/format';
import type { Clock } from '@/platform/clock/types';

import type { Timer } from './index';

export const SECOND = 1000;
/** A run may be this many times as long as the longest entry before it is doubted. */
const BEYOND_LONGEST = 1.5;

/** The milliseconds in one of the tracker's unit, or null if that is no longer a unit of time. */
function unitLength({ units }: Catalog, tracker: Tracker): number | null {
  const conversion = units.conversion(tracker.unitId, 's');
  return conversion && conversion.scale * SECOND;
}

/** What a run logs, in the tracker's unit: to the minute for hours and longer, and otherwise to the second. */
export function timedAmount(catalog: Catalog, tracker: Tracker, elapsed: number): number | null {
  const length = unitLength(catalog, tracker);
  if (length === null) return null;
  const seconds = Math.max(1, Math.floor(elapsed / SECOND));
  return ((length >= HOUR && seconds >= 60 ? Math.round(seconds / 60) * 60 : seconds) * SECOND) / length;
}

/** Whether it was most likely forgotten. `longest` is the tracker's greatest entry. */
export function ranTooLong(catalog: Catalog, tracker: Tracker, elapsed: number, longest: number | null): boolean {
  const length = unitLength(catalog, tracker) ?? 0;
  const usual = length >= HOUR || isOvernight(tracker) ? 16 * Math.max(length, HOUR) : 3 * HOUR;
  return elapsed > Math.max(usual, (longest ?? 0) * length * BEYOND_LONGEST);
}

/** A run belongs to the day it started on, and sleep to the day of waking. */
export function entryMomentOf(timer: Timer, tracker: Tracker, lasted: number, clock: Clock): Moment {
  const { at, utcOffset, pausedFor } = timer;
  if (isOvernight(tracker)) return momentAt(Math.min(Math.round(at + pausedFor + lasted), clock.now()), clock);
  // The device that started it may have a clock that runs ahead.
  return { at: Math.min(at, clock.now()), utcOffset };
}

/** The timer with another start, or null if that is after it ended. Pauses that no longer fit are dropped. */
export function withStart(timer: Timer, { at, utcOffset }: Moment, now: number): Timer | null {
  const span = (timer.pausedAt ?? now) - at;
  return span < 0 ? null : { ...timer, at, utcOffset, pausedFor: timer.pausedFor > span ? 0 : timer.pausedFor };
}

/** "12:41" or "1:02:03". */
export function formatElapsed(elapsed: number): string {
  const hours = Math.floor(elapsed / HOUR);
  const rest = new Date(elapsed % HOUR).toISOString().slice(14, 19);
  return hours > 0 ? `${hours}:${rest}` : rest.replace(/^0/, '');
}

/** "12 min 41 s". */
export const describeElapsed = ({ catalog, locale }: FormatContext, elapsed: number): string =>
  formatAmount(Math.floor(elapsed / SECOND), catalog.units.get('s'), locale, 'rounded');
