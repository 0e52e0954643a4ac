import { isoDate, type Day } from '@/lib/time/days';

import { openPage } from './navigation';

/** Shows Today, on another day if one is given. */
export function openDay(day?: Day): void {
  openPage({ pathname: '/today', params: day === undefined ? {} : { day: isoDate(day) } });
}
