import type { TemperatureUnit, WeatherConfig } from '@/lib/auto-capture/weather';

import type { Preference } from './preferences';

/** An address can hold a key, so it never leaves this device. */
export const WEATHER_CONFIG: Preference<WeatherConfig | null> = { name: 'weatherSource', initial: null };

/** What temperatures are shown in. Null follows the region. */
export const WEATHER_UNIT: Preference<TemperatureUnit | null> = { name: 'weatherUnit', initial: null };
