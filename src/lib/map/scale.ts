import { metersAcrossWorld, worldSize, type Camera } from './camera';

export interface Scale {
  value: number;
  unitId: 'm' | 'km' | 'ft' | 'mi';
  /** How long that distance is on the screen, in points. */
  length: number;
}

const LONGEST_BAR = 110;
const METERS = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };
const REGIONS_WITH_MILES = ['US', 'GB', 'LR', 'MM'];

/** The longest round distance whose bar fits, at the middle of the view. */
export function scaleAt(camera: Camera, region: string): Scale {
  const longest = (LONGEST_BAR * metersAcrossWorld(camera)) / worldSize(camera.zoom);
  const [small, large] = REGIONS_WITH_MILES.includes(region) ? (['ft', 'mi'] as const) : (['m', 'km'] as const);
  const unitId = longest >= METERS[large] ? large : small;
  const most = longest / METERS[unitId];
  const power = 10 ** Math.floor(Math.log10(most));
  const value = power * ([5, 2].find((digit) => digit * power <= most) ?? 1);
  return { value, unitId, length: (LONGEST_BAR * value) / most };
}
