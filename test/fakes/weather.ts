import type { WeatherNeed, WeatherProvider } from '@/platform/weather/types';

export const FIXED_WEATHER = { tempC: 18, symbol: 'partlyCloudy' };

type WeatherBehaviour = 'answer' | 'time out' | 'refuse';

/** Gives one fixed snapshot, or times out or refuses, as `behaviour` says at each call. */
export function fakeWeather(
  behaviour: () => WeatherBehaviour,
  { needs = 'place' as WeatherNeed, timeout = 0 } = {},
): WeatherProvider {
  return {
    needs: () => needs,
    async getWeather() {
      const chosen = behaviour();
      if (chosen === 'answer') return FIXED_WEATHER;
      if (chosen === 'time out') await new Promise((resolve) => setTimeout(resolve, timeout));
      throw new Error(`The weather stand-in was set to ${chosen}.`);
    },
  };
}
