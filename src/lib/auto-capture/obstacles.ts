import type { Catalog } from '@/lib/catalog';
import type { PermissionStatus } from '@/platform/permissions/types';
import type { WeatherNeed } from '@/platform/weather/types';

import { AUTO_CAPTURES, needsPurchase, TOGGLES, type AutoCapture, type CaptureSettings } from './rules';

/** What this device can capture right now. */
export interface Readiness {
  location: PermissionStatus;
  /** Null where the device has no calendar. */
  calendar: PermissionStatus | null;
  weatherNeeds: WeatherNeed;
}

export type Obstacle = 'locked' | 'address' | 'location' | 'calendar';

/** The first thing that the user must fix before this device can capture `what`. */
export function obstacleTo(what: AutoCapture, catalog: Catalog, ready: Readiness): Obstacle | undefined {
  if (needsPurchase(catalog, what)) return 'locked';
  if (what === 'calendarNote') return ready.calendar && ready.calendar !== 'granted' ? 'calendar' : undefined;
  if (what === 'weather' && ready.weatherNeeds === 'address') return 'address';
  const needsPlace = what === 'place' || ready.weatherNeeds === 'place';
  return needsPlace && ready.location !== 'granted' ? 'location' : undefined;
}

export function obstaclesOf(tracker: CaptureSettings, catalog: Catalog, ready: Readiness): Obstacle[] {
  const asked = AUTO_CAPTURES.filter((what) => tracker[TOGGLES[what]]);
  return [...new Set(asked.flatMap((what) => obstacleTo(what, catalog, ready) ?? []))];
}
