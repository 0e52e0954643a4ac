import type { WeatherProvider } from './types';

export const weather: WeatherProvider = {};
