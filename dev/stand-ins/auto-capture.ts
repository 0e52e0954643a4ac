import type { Services } from '@/platform/types';
import type { WeatherProvider } from '@/platform/weather/types';
import { weatherOf } from '@/runtime/auto-capture';
import { deviceServices } from '@/runtime/device-services';

import { fakeWeather } from '../../test/fakes/weather';
import { behaviourSwitch } from '../behaviours';
import { permissionWhile } from './permission';

const weatherBehaviour = behaviourSwitch('Weather', ['answer', 'time out', 'refuse', 'no stand-in']);
const locationBehaviour = behaviourSwitch('Location', ['answer', 'refuse', 'no stand-in']);
const calendarBehaviour = behaviourSwitch('Calendar capture', ['no stand-in', 'answer', 'refuse']);

/** An address that was set in Settings is always read for real. */
function weather(): WeatherProvider {
  const chosen = weatherBehaviour();
  const real = weatherOf(deviceServices);
  if (chosen === 'no stand-in' || real.needs() !== 'address') return real;
  return fakeWeather(() => (navigator.onLine === false ? 'refuse' : chosen), { timeout: 10_000 });
}

function location(): Services['location'] {
  const chosen = locationBehaviour();
  if (chosen === 'no stand-in') return deviceServices.location;
  return {
    permission: permissionWhile(() => chosen === 'answer'),
    current: async () => ({ lat: 37.7694, lon: -122.4762 }),
  };
}

function calendar(): Services['calendar'] {
  const chosen = calendarBehaviour();
  if (chosen === 'no stand-in') return deviceServices.calendar;
  return { permission: permissionWhile(() => chosen === 'answer'), titlesAt: async () => ['Team lunch'] };
}

export const autoCaptureStandIns: Partial<Services> = {
  weather: { needs: () => weather().needs(), getWeather: (...asked) => weather().getWeather(...asked) },
  location: {
    get permission() {
      return location().permission;
    },
    current: () => location().current(),
  },
  calendar: {
    get permission() {
      return calendar().permission;
    },
    titlesAt: (at) => calendar().titlesAt(at),
  },
};
