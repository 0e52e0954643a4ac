import { CaptureQueue } from '@/actions/capture-queue';
import { perApp } from '@/context/app';
import { useAutoCapture } from '@/context/auto-capture';
import { asProblem } from '@/context/notices';
import { readPreference, watchPreference, WEATHER_CONFIG } from '@/context/preferences';
import type { Readiness } from '@/lib/auto-capture/obstacles';
import type { Services } from '@/platform/types';
import { weatherFromAddress } from '@/platform/weather/from-address';
import type { WeatherProvider } from '@/platform/weather/types';

export const weatherOf = ({ weather, web }: Services): WeatherProvider =>
  weather ?? weatherFromAddress(web, () => readPreference(WEATHER_CONFIG));

/** Asks the system again, since permissions change outside the app. */
export async function checkReadiness(services: Services): Promise<Readiness> {
  const { location, calendar } = services;
  const readiness = {
    location: await location.permission.status(),
    calendar: (await calendar.permission?.status()) ?? null,
    weatherNeeds: weatherOf(services).needs(),
  };
  useAutoCapture.setState({ readiness });
  return readiness;
}

/** Starts capturing, which then runs for as long as the app does. It needs no screen. */
export const startCapture = perApp(({ store, services }): CaptureQueue => {
  const senses = { ...services, weather: weatherOf(services) };
  const queue = new CaptureQueue(store, senses, {
    onWaiting(waiting) {
      useAutoCapture.setState({ waiting });
      checkReadiness(services).catch(asProblem);
    },
    onFault: asProblem,
  });
  services.lifecycle.onReconnect(queue.retry);
  services.lifecycle.onResume(queue.retry);
  // A corrected address may answer where the old one didn't.
  watchPreference(WEATHER_CONFIG, queue.retry);
  queue.retry();
  return queue;
});
