const SIGNIFICANT_DIGITS = 12;

/** Drops float noise: 0.1 + 0.2 gives 0.3. Values are compared and shown this way, and never stored this way. */
export const withoutNoise = (value: number): number => Number(value.toPrecision(SIGNIFICANT_DIGITS)) + 0;

/** Negative, zero or positive, as `a` is below, equal to or above `b` at 12 significant digits. */
export const compareValues = (a: number, b: number): number => withoutNoise(a) - withoutNoise(b);

/** Drops the noise left when terms as large as `magnitude` cancel: 0.1 + 0.2 − 0.3 gives 0. */
export function withoutCancellation(result: number, magnitude: number): number {
  const decimals = SIGNIFICANT_DIGITS - Math.ceil(Math.log10(Math.max(Math.abs(result), magnitude)));
  return decimals >= 0 && decimals <= 100 ? Number(result.toFixed(decimals)) + 0 : result;
}

/** Far above any real amount. Larger integers wouldn't fit in 12 significant digits. */
export const MAX_MAGNITUDE = 1e12;

/** Sync can bring any number. Those beyond this are left out of all arithmetic, which they could overflow. */
export const MAX_COUNTABLE = 1e100;

export const isCountable = (value: number): boolean => Math.abs(value) <= MAX_COUNTABLE;
