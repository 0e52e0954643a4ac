import type { Message } from '@/lib/text/problem';

import type { Unit } from './types';

const PRESSURES = /^(\d{2,3}) ?(?:\/|over|sobre) ?(\d{2,3})(?![\d.,]\d|\d)/i;
const TIMES = /^[\d.,]+ ?\p{L}*? ?[x×] ?\d/iu;
const LIFTED = /\d ?(?:kgs?|kilos?|lbs?|pounds|libras)(?:\b|x)|@/i;

const isBloodPressure = (high: number, low: number): boolean => high > low && high >= 70 && high <= 300 && low >= 30;

/** Why "120/80" or "60kg x 8" isn't worked out as a sum: it is two values, and an entry holds one. */
export function twoValuesIn(typed: string, unit: Unit | null): Message | undefined {
  const text = typed.trim();
  const [, high, low] = PRESSURES.exec(text) ?? [];
  if (high && (unit?.id === 'mmhg' || isBloodPressure(+high, +low))) return { key: 'amounts.twoReadings' };
  const isLift = TIMES.test(text) && (LIFTED.test(text) || ['kg', 'lb'].includes(unit?.id ?? ''));
  return isLift ? { key: 'amounts.weightAndReps' } : undefined;
}

export const isTwoValues = ({ key }: Message): boolean =>
  key === 'amounts.twoReadings' || key === 'amounts.weightAndReps';
