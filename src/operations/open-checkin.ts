import { router } from 'expo-router';

import { useLayout } from '@/context/layout';
import { keepPrefill, type LogPrefill } from '@/context/log-prefills';
import type { Day } from '@/lib/time/days';

import { goToPage, openPage } from './navigation';

/** Shows a check-in's detail: beside the list where there is room, and otherwise as a pushed page. */
export function openCheckin(id: string): void {
  openPage({ pathname: useLayout.getState().split ? '/checkins' : '/checkins/[id]', params: { id } });
}

/** With a `day`, the form starts at noon on it. */
export const startCheckin = (id: string, day?: Day): void =>
  router.push({ pathname: '/run/[id]', params: { id, ...(day !== undefined && { day }) } });
export const startPrefilledCheckin = (id: string, prefill: LogPrefill): void =>
  router.push({ pathname: '/run/[id]', params: { id, prefill: keepPrefill(prefill) } });
export const openSession = (id: string): void => router.push({ pathname: '/sessions/[id]', params: { id } });
export const openCheckinEditor = (id: string): void => router.push({ pathname: '/edit-checkin/[id]', params: { id } });

/** Goes to the check-in list and shows the new check-in there. */
export const showNewCheckin = (id: string): void => goToPage({ pathname: '/checkins', params: { id } });
