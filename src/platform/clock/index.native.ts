import { requireNativeModule } from 'expo';

import type { Clock } from './types';

// After a journey, Hermes's dates stay in the zone that the app started in.
const zone = (): { secondsEastAt(at: number): number } => requireNativeModule('SystemZone');

export const clock: Clock = {
  now: () => Date.now(),
  offsetAt: (at) => Math.round(zone().secondsEastAt(at) / 60),
};
