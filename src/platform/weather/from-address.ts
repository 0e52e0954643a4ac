import { addressAt, asksForPlace, weatherIn, type WeatherConfig } from '@/lib/auto-capture/weather';
import { Problem } from '@/lib/text/problem';
import type { Web } from '@/platform/web/types';

import type { WeatherProvider } from './types';

/** Reads the present weather from the address that the user gave. */
export function weatherFromAddress(web: Web, chosen: () => WeatherConfig | null): WeatherProvider {
  return {
    needs() {
      const config = chosen();
      return !config ? 'address' : asksForPlace(config.address) ? 'place' : 'nothing';
    },
    async getWeather(lat, lon) {
      const config = chosen();
      if (!config) throw new Problem('autoCapture.obstacles.address.title');
      const address = lat === null || lon === null ? config.address : addressAt(config.address, lat, lon);
      if (asksForPlace(address)) throw new Problem('autoCapture.source.noPlace');
      return weatherIn(await web.read(address), config);
    },
  };
}
