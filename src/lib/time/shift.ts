import { clamp } from '@/lib/numbers/clamp';

import type { Day } from './days';
import {
  datesOf,
  isCalendarPeriod,
  periodBetween,
  rangeOf,
  type Calendar,
  type CalendarPeriod,
  type Period,
  type ShiftedPeriod,
} from './periods';

type Weeks = Omit<Calendar, 'dayStart'>;

const MEAN_DAYS: Record<CalendarPeriod, number> = { week: 7, month: 365.2425 / 12, year: 365.2425, all: Infinity };

/** How many periods from the present one a day lies: −1 is the one before. */
export function shiftTo(period: Period, day: Day, { today, weekStart }: Weeks): number {
  const { from, to } = rangeOf(period, today, weekStart);
  if (!isCalendarPeriod(period)) return Math.floor((day - from) / (to - from + 1));
  return Math.round((rangeOf(period, day, weekStart).from - from) / MEAN_DAYS[period]);
}

/** Two dates that are exactly a week, month or year become that one, and so get its name, bars and steps. */
export function asShifted(period: Period, calendar: Weeks): ShiftedPeriod {
  const dates = datesOf(period);
  if (!dates || dates.from > calendar.today) return { period, shift: 0 };
  const whole = (['week', 'month', 'year'] as const).find(
    (span) => periodBetween(rangeOf(span, dates.from, calendar.weekStart)) === period,
  );
  return whole ? { period: whole, shift: shiftTo(whole, dates.from, calendar) } : { period, shift: 0 };
}

/** The same days as one period with no shift. */
export const withoutShift = ({ period, shift }: ShiftedPeriod, { today, weekStart }: Weeks): Period =>
  shift === 0 || period === 'all' ? period : periodBetween(rangeOf(period, today, weekStart, shift));

const FURTHEST_SHIFT = 1000;

/** A shift from an address, which may hold anything. It never leads into the future. */
export const readShift = (given: unknown): number => clamp(Math.trunc(Number(given)) || 0, -FURTHEST_SHIFT, 0);
