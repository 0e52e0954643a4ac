import type { Day } from './days';
import { rangeOf, type Calendar, type Period } from './periods';

const MEAN_DAYS: Record<Period, number> = { week: 7, month: 365.2425 / 12, year: 365.2425, all: Infinity };

/** How many periods from the present one a day lies: −1 is the one before. */
export function shiftTo(period: Period, day: Day, { today, weekStart }: Omit<Calendar, 'dayStart'>): number {
  const daysApart = rangeOf(period, day, weekStart).from - rangeOf(period, today, weekStart).from;
  return Math.round(daysApart / MEAN_DAYS[period]);
}
