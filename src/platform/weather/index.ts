import { readPreference } from '@/context/preferences';
import { WEATHER_CONFIG } from '@/context/weather-preferences';
import { web } from '@/platform/web';

import { weatherFromAddress } from './from-address';

export const weather = weatherFromAddress(web, () => readPreference(WEATHER_CONFIG));
