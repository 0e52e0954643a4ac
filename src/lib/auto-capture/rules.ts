import type { Catalog, Tracker } from '@/lib/catalog';
import { groupBy } from '@/lib/collections';
import { accessTo } from '@/lib/purchases';
import type { Entry } from '@/lib/records';
import { HOUR, MINUTE } from '@/lib/time/days';
import type { Position } from '@/platform/location/types';

export const AUTO_CAPTURES = ['place', 'weather', 'calendarNote'] as const;
export type AutoCapture = (typeof AUTO_CAPTURES)[number];

/** The tracker setting that enables each kind of auto-capture. */
export const TOGGLES = {
  place: 'captureLocation',
  weather: 'captureWeather',
  calendarNote: 'captureCalendar',
} as const;
export type CaptureSettings = Pick<Tracker, (typeof TOGGLES)[AutoCapture]>;

const PLACE_WINDOW = 2 * MINUTE;

/** Whether the entry's time is close enough to now to use the device's current location. */
export const isPlaceTimely = (at: number, now: number): boolean => Math.abs(now - at) <= PLACE_WINDOW;
export const isWeatherTimely = (at: number, now: number): boolean => at - now <= PLACE_WINDOW && now - at <= HOUR;

/** To about a kilometer, which is all that a weather address is told. */
export const coarsenCoordinate = (degrees: number): number => Number(degrees.toFixed(2));

export const needsPurchase = (catalog: Catalog, what: AutoCapture): boolean =>
  what !== 'place' && accessTo(catalog, 'attachments') === 'locked';

export interface Owner {
  type: 'entry' | 'session';
  id: string;
}

/** What is still to be captured for one entry or check-in session. */
export interface CaptureJob {
  owner: Owner;
  wanted: AutoCapture[];
  /** Roughly where it was logged, kept for weather that is fetched later. */
  near?: Position;
}

/** One job for each lone entry and each check-in whose trackers ask for anything. */
export function jobsFor(catalog: Catalog, logged: readonly Entry[]): CaptureJob[] {
  return [...groupBy(logged, (entry) => entry.sessionId ?? entry.id)].flatMap(([id, entries]): CaptureJob[] => {
    const trackers = entries.map(({ trackerId }) => catalog.trackerById.get(trackerId));
    const wanted = AUTO_CAPTURES.filter(
      (what) =>
        trackers.some((tracker) => tracker?.[TOGGLES[what]]) && !(what === 'weather' && needsPurchase(catalog, what)),
    );
    return wanted.length > 0 ? [{ owner: { type: entries[0].sessionId ? 'session' : 'entry', id }, wanted }] : [];
  });
}
