import { readShift } from '@/lib/time/shift';

export const RECAP_PERIODS = ['week', 'month', 'year'] as const;

export interface RecapPeriod {
  period: (typeof RECAP_PERIODS)[number];
  shift: number;
}

const NEAREST: Partial<Record<string, RecapPeriod['period']>> = { last7: 'week', last365: 'year', all: 'year' };

/** The week, month or year that is nearest to any period, or to whatever an address holds. */
export function recapPeriodOf(asked: { period?: string; shift?: number | string }): RecapPeriod {
  const period = RECAP_PERIODS.find((known) => known === asked.period);
  if (!period)
    return { period: RECAP_PERIODS.find((known) => known === NEAREST[asked.period ?? '']) ?? 'month', shift: 0 };
  return { period, shift: readShift(asked.shift) };
}
