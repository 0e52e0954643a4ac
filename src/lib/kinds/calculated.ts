import { formatSixtieths } from '@/lib/numbers/sixtieths';

import { number } from './number';
import type { Kind } from './types';

export const FORMULA_DECIMALS = 2;

/** Minutes for each unit of distance, which runners read as "9:30". */
const PACE = /^min\/(?:km|mi|\d+ ?(?:m|yd))$/;

export const calculated: Kind = {
  ...number,
  filledBy: 'formula',
  feature: 'calculated',
  settings: ['unit'],
  facts: (_t, _tracker, { kind, unit }) => [kind, unit],
  numberParts(format, tracker, value) {
    const isCountOfDays = Number.isInteger(value) && /^daysSince\w* \( \S+ \)$/.test(tracker.formula ?? '');
    const isWhole = isCountOfDays || (Number.isInteger(value) && tracker.unitId === 'day');
    const parts = number.numberParts(format, tracker, value, isWhole ? 0 : FORMULA_DECIMALS);
    const isPace = PACE.test(parts.unit) && tracker.decimals === null && value >= 0;
    return isPace ? { ...parts, figure: formatSixtieths(Math.round(value * 60)) } : parts;
  },
  figures: () => ['result'],
};
