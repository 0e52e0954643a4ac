import type { Catalog } from '@/lib/catalog';
import type { Coordinates } from '@/lib/map/camera';
import { editableNumber } from '@/lib/numbers/format';
import type { Region } from '@/lib/text/locale';
import type { Fence } from '@/platform/geofences/types';

import { activeRules, type Place } from './rules';

/** In meters. The first and last are the limits. */
export const RADII = [100, 150, 250, 500, 1000];

/** Rules on the same circle share one fence, since a phone watches only so many. */
export const fenceIdOf = ({ lat, lon, radiusM }: Place): string => `${lat} ${lon} ${radiusM}`;

/** Past the limit, the oldest rules keep their fences. */
export function fencesToWatch(catalog: Catalog, limit: number): Fence[] {
  const fences = new Map<string, Fence>();
  for (const { rule } of activeRules(catalog)) {
    if (!rule.place) continue;
    const { lat, lon, radiusM } = rule.place;
    const id = fenceIdOf(rule.place);
    fences.set(id, { id, lat, lon, radiusM });
  }
  return [...fences.values()].slice(0, limit);
}

const DEGREES = String.raw`([-+−]?)(\d+(?:[.,]\d+)?)°? ?`;
const COORDINATES = new RegExp(`^${DEGREES}([NS]?)[,; ] ?${DEGREES}([EWO]?)$`, 'i');

function degreesOf([sign, digits, side]: string[]): number {
  return Number(digits.replace(',', '.')) * (/[-−SWO]/i.test(sign + side) ? -1 : 1);
}

/** "40.4168, -3.7038", "40,4168; -3,7038" or "40.4168° N, 3.7038° W". */
export function readCoordinates(text: string): Coordinates | null {
  const parts = COORDINATES.exec(text.trim().replace(/\s+/g, ' '));
  if (!parts) return null;
  const [lat, lon] = [degreesOf(parts.slice(1, 4)), degreesOf(parts.slice(4))];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

// About a meter.
const DECIMALS = 5;

export const toNearestMeter = ({ lat, lon }: Coordinates): Coordinates => ({
  lat: Number(lat.toFixed(DECIMALS)),
  lon: Number(lon.toFixed(DECIMALS)),
});

export const coordinatesText = ({ lat, lon }: Coordinates, region: Region): string =>
  [lat, lon].map((degrees) => editableNumber(degrees, region)).join(region.decimalMark === ',' ? '; ' : ', ');
