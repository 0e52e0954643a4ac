import type { Locale } from '@/lib/text/locale';

import { MINUTE, wallTime, type Moment } from './days';
import { formatTime } from './format';

// A time of day is a number of minutes after midnight. Whole days can be added to it and it is still the same time.

export const DAY_MINUTES = 24 * 60;
export const NOON = 12 * 60;

/** The same time, from 0 up to 24 hours. */
export const onDial = (minutes: number): number => ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;

/** The same time, within 12 hours of `centre`: 00:30 beside 23:30 is 24:30. */
export const beside = (centre: number, minutes: number): number =>
  minutes + Math.round((centre - minutes) / DAY_MINUTES) * DAY_MINUTES;

export const timeOfDay = (moment: Moment): number => onDial(Math.floor(wallTime(moment) / MINUTE));

export const formatTimeOfDay = (minutes: number, locale: Locale): string =>
  formatTime({ at: Math.round(minutes) * MINUTE, utcOffset: 0 }, locale);

/** "11 PM" for a whole hour on a 12-hour clock. */
export const shortTimeOfDay = (minutes: number, locale: Locale): string =>
  formatTimeOfDay(minutes, locale).replace(locale.hour12 ? ':00' : '', '');

/** "23:30". */
export const isoTimeOfDay = (minutes: number): string => new Date(onDial(minutes) * MINUTE).toISOString().slice(11, 16);
