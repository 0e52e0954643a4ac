import type { Weather } from '@/lib/attachments/extras';

/** An address has yet to be set, or it asks where the device is, or it always reports on one place. */
export type WeatherNeed = 'address' | 'place' | 'nothing';

export interface WeatherProvider {
  needs(): WeatherNeed;
  /** The place is null where none is needed. It rejects where it has no true answer. */
  getWeather(lat: number | null, lon: number | null, at: number): Promise<Weather>;
}
