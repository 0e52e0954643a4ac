import { Problem } from '@/lib/problem';
import { addressAt, asksForPlace, weatherIn, type WeatherSource } from '@/lib/surroundings/weather';
import type { Web } from '@/platform/web/types';

import type { WeatherProvider } from './types';

/** Reads the present weather from the address that the user gave. */
export function weatherFromAddress(web: Web, chosen: () => WeatherSource | null): WeatherProvider {
  return {
    needs() {
      const source = chosen();
      return !source ? 'address' : asksForPlace(source.address) ? 'place' : 'nothing';
    },
    async getWeather(lat, lon) {
      const source = chosen();
      if (!source) throw new Problem('surroundings.obstacles.address.title');
      const address = lat === null || lon === null ? source.address : addressAt(source.address, lat, lon);
      if (asksForPlace(address)) throw new Problem('surroundings.source.noPlace');
      return weatherIn(await web.read(address), source);
    },
  };
}
