import { currencyOf } from './presets/currencies';

/** Units by region, the most usual first. */
const REGIONAL: Record<string, { elsewhere: string; [regions: string]: string } | undefined> = {
  drink: { 'US PR': 'cups floz glasses ml', elsewhere: 'glasses ml cups l' },
  weight: { 'US PR CA': 'lb kg', 'GB IE': 'kg st lb', elsewhere: 'kg lb' },
  length: { 'US PR': 'in cm', elsewhere: 'cm in' },
  distance: { 'US PR GB': 'mi km', elsewhere: 'km mi' },
  elevation: { 'US PR': 'ft m', elsewhere: 'm ft' },
  speed: { 'US PR GB': 'mph kmh', elsewhere: 'kmh mph' },
  temperature: { 'US PR': '°f °c', elsewhere: '°c °f' },
  fuel: { 'US CO EC PE GT DO': 'gal l', elsewhere: 'l' },
  bottle: { 'US PR': 'floz ml', elsewhere: 'ml' },
  piped: { 'US PR': 'ft3 m3', elsewhere: 'm3' },
  pool: { 'US PR': 'yd m', elsewhere: 'm' },
  pace: { 'US PR GB': 'min/mi min/km', elsewhere: 'min/km min/mi' },
  economy: { 'US PR GB': 'mpg l100km', 'MX CL BR IN JP': 'km/L l100km', elsewhere: 'l100km km/L' },
  tire: { 'US PR CA GB IE AU NZ MX': 'psi bar', elsewhere: 'bar psi' },
  air: { 'US PR': 'inhg hpa', elsewhere: 'hpa' },
  rain: { 'US PR': 'in mm', elsewhere: 'mm' },
  glucose: { 'GB IE CA AU NZ ZA NL SE NO DK FI CH CN': 'mmol mgdl', elsewhere: 'mgdl mmol' },
};

/** How a region spells the units of a measure such as "weight". Any other word stands for itself. */
export function regionalSpellings(measure: string, region: string): string[] {
  if (measure === 'money') return [currencyOf(region).id];
  const byRegion = REGIONAL[measure];
  if (!byRegion) return [measure];
  return byRegion[Object.keys(byRegion).find((regions) => regions.includes(region)) ?? 'elsewhere'].split(' ');
}
