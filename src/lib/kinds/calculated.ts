import { number } from './number';
import type { Kind } from './types';

export const FORMULA_DECIMALS = 2;

export const calculated: Kind = {
  ...number,
  filledBy: 'formula',
  feature: 'calculated',
  settings: ['unit'],
  facts: (_t, _tracker, { kind, unit }) => [kind, unit],
  numberParts: (format, tracker, value) => number.numberParts(format, tracker, value, FORMULA_DECIMALS),
  figures: () => ['result'],
};
