import type { Weather } from '@/lib/attachments/extras';

/** What the provider still needs: a URL to be set, the device's location, or nothing. */
export type WeatherNeed = 'address' | 'place' | 'nothing';

export interface WeatherProvider {
  needs(): WeatherNeed;
  /** The coordinates are null if they aren't needed. Rejects if it can't get a valid reading. */
  getWeather(lat: number | null, lon: number | null, at: number): Promise<Weather>;
}
