import { router } from 'expo-router';

import { useLayout } from '@/context/layout';
import { isoDate, type Day } from '@/lib/time/days';

import { goToPage } from './navigation';

/** Shows the week sheet, on an earlier day's week if one is given. */
export function openWeek(day?: Day): void {
  const params = day === undefined ? {} : { day: isoDate(day) };
  (useLayout.getState().wide ? goToPage : router.navigate)({ pathname: '/week', params });
}
