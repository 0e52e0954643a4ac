import type { Region } from '@/lib/text/locale';

import { withoutNoise } from './precision';

/**
 * How many decimals to show. `typed` keeps all that a person would have typed and rounds the long tail of a
 * conversion; `rounded` suits averages; `exact` keeps all 12 significant digits, for fields and files.
 */
export type Precision = number | 'typed' | 'rounded' | 'exact';

const MOST_TYPED_DECIMALS = 3;
const MOST_DECIMALS = 100;
const LEAST_WITH_EXPONENT = 1e21;

function exactDecimals(value: number): number {
  const [digits, exponent] = withoutNoise(value).toExponential().split('e');
  return Math.max(0, (digits.split('.')[1]?.length ?? 0) - Number(exponent));
}

function roundTo(value: number, decimals: number): number {
  // Shifting the exponent in text rounds 1.005 up correctly. Multiplying would round it down.
  const [digits, exponent] = Math.abs(withoutNoise(value)).toExponential().split('e');
  return (Math.sign(value) * Math.round(Number(`${digits}e${Number(exponent) + decimals}`))) / 10 ** decimals;
}

export function decimalsFor(value: number, precision: Precision): number {
  if (typeof precision === 'number') return precision;
  const exact = Math.min(exactDecimals(value), MOST_DECIMALS);
  if (exact === 0 || precision === 'exact' || (precision === 'typed' && exact <= MOST_TYPED_DECIMALS)) return exact;
  const size = Math.abs(value);
  const enough = size >= 100 ? 1 : Math.max(2, 1 - Math.floor(Math.log10(size)));
  return exactDecimals(roundTo(value, Math.min(enough, exact)));
}

/** The digits with a point and no grouping, as files hold them. */
export function plainNumber(value: number, precision: Precision = 'exact'): string {
  if (Math.abs(value) >= LEAST_WITH_EXPONENT) return String(withoutNoise(value));
  const decimals = decimalsFor(value, precision);
  return (roundTo(value, decimals) + 0).toFixed(decimals);
}

/** The number that a reader sees. */
export const shownNumber = (value: number, precision: Precision = 'typed'): number =>
  Number(plainNumber(value, precision));

/** As it is put in a field to be edited. */
export function editableNumber(value: number, region: Region, precision: Precision = 'exact'): string {
  return plainNumber(value, precision).replace('.', region.decimalMark);
}

export function formatNumber(value: number, region: Region, precision: Precision = 'typed'): string {
  if (!Number.isFinite(value)) return '—';
  const [whole, fraction] = plainNumber(value, precision).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, region.groupMark).replace('-', '−');
  return fraction === undefined ? grouped : grouped + region.decimalMark + fraction;
}
