import { FakeClock } from '../../../fakes/clock';
import { systemState } from '../device';

export const timeZone = systemState(() => ({ name: 'America/New_York' }));

/** In milliseconds. */
export const offsetAt = (at: number) => new FakeClock(undefined, timeZone.name).offsetAt(at) * 60_000;

globalThis.expo.modules.SystemZone = { secondsEastAt: (at) => offsetAt(at) / 1000 };
