import { daysIn, type Day, type DayRange } from '@/lib/time/days';

const DAYS_OF_DATA = 7;
const DAYS_BETWEEN_OFFERS = 14;

/** `logged` runs from the first day with an entry to the last. */
export const isWorthBackingUp = (logged: DayRange | null | undefined): boolean =>
  Boolean(logged && daysIn(logged) >= DAYS_OF_DATA);

/** An answer that a wrong clock dated far ahead must not silence the offer until then. */
export const mayOfferBackup = (answeredOn: Day | null, today: Day): boolean =>
  answeredOn === null || Math.abs(today - answeredOn) >= DAYS_BETWEEN_OFFERS;
