import { decimalsFor } from '@/lib/numbers/format';
import { isClockUnit } from '@/lib/units/format';

import { number } from './number';
import type { Kind } from './types';

const RATE_DIGITS = 5;

export const connected: Kind = {
  ...number,
  filledBy: 'source',
  localOnly: true,
  feature: 'connected',
  settings: ['unit'],
  numberParts(format, tracker, value, precision) {
    // A rate such as 1.0875 moves only in its last digits.
    const decimals = decimalsFor(Number(value.toPrecision(RATE_DIGITS)), 'exact');
    const isRate =
      tracker.aggregation === 'avg' &&
      Math.abs(value) < 10 &&
      decimals > 2 &&
      !isClockUnit(format.catalog.units.get(tracker.unitId));
    return number.numberParts(format, tracker, value, isRate ? decimals : precision);
  },
  facts: (_t, _tracker, { kind, unit }) => [unit, kind.toLowerCase()],
};
