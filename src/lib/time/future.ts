import type { Locale } from '@/lib/text/locale';
import type { Clock } from '@/platform/clock/types';

import { dayOf, type Moment } from './days';
import { formatDay, formatTime } from './format';

/** Devices' clocks differ a little, and what another has just logged must not look like the future. */
const CLOCK_SLACK = 30_000;

/** The last instant that is not in the future. */
export const endOfPresent = (clock: Clock): number => clock.now() + CLOCK_SLACK;

export const isFuture = (at: number, clock: Clock): boolean => at > endOfPresent(clock);

/** "Oct 28, 2062, 9:00 AM". The year is always there, because it is the likeliest slip. */
export const formatDateAndTime = (moment: Moment, locale: Locale): string =>
  `${formatDay(dayOf(moment, 0), 'shortWithYear', locale)}, ${formatTime(moment, locale)}`;
