import { isoDate, type Day } from '@/lib/time/days';

import { openPage } from './navigation';

/** Shows the week sheet, on an earlier day's week if one is given. */
export function openWeek(day?: Day): void {
  const params = day === undefined ? {} : { day: isoDate(day) };
  openPage({ pathname: '/week', params });
}
