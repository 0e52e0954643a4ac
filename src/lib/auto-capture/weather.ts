import type { Weather } from '@/lib/attachments/extras';
import { EMPTY_CATALOG } from '@/lib/catalog';
import { amountIn } from '@/lib/catalog/values';
import { numberAt, valueAt, type FieldPath } from '@/lib/sources/fields';
import { Problem } from '@/lib/text/problem';

import { coarsenCoordinate } from './rules';
import { readSky } from './skies';

export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit', 'kelvin'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** The user's weather URL, and where to find the values in its response. */
export interface WeatherConfig {
  address: string;
  temperature: FieldPath;
  unit: TemperatureUnit;
  conditions: FieldPath | null;
}

/** In °C, a little past the records on Earth. */
export const AIR_RANGE = { min: -90, max: 60 };
export const isAirTemperature = (tempC: number): boolean => tempC >= AIR_RANGE.min && tempC <= AIR_RANGE.max;

export const convertTemperature = (value: number, from: TemperatureUnit, to: TemperatureUnit): number =>
  amountIn(EMPTY_CATALOG, { value, unitId: from }, to)!;

export const asksForPlace = (address: string): boolean => /\{(lat|lon)\}/i.test(address);

export const addressAt = (address: string, lat: number, lon: number): string =>
  address
    .replace(/\{lat\}/gi, coarsenCoordinate(lat).toFixed(2))
    .replace(/\{lon\}/gi, coarsenCoordinate(lon).toFixed(2));

/** Throws where the answer holds no believable temperature: stations send numbers like -9999 for "no reading". */
export function weatherIn(answer: unknown, config: Omit<WeatherConfig, 'address'>): Weather {
  const tempC = convertTemperature(numberAt(answer, config.temperature), config.unit, 'celsius');
  if (!isAirTemperature(tempC)) throw new Problem('autoCapture.source.unbelievable');
  return { tempC, symbol: config.conditions && readSky(valueAt(answer, config.conditions)) };
}
