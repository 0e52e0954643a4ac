import { router } from 'expo-router';

import { useLayout } from '@/context/layout';
import { isoDate, type Day } from '@/lib/time/days';

import { goToPage } from './navigation';

/** Shows Today, on another day if one is given. */
export function openDay(day?: Day): void {
  const href = { pathname: '/today', params: day === undefined ? {} : { day: isoDate(day) } } as const;
  (useLayout.getState().wide ? goToPage : router.navigate)(href);
}
