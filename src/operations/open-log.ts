import { router } from 'expo-router';

import { keepPrefill, type LogPrefill } from '@/context/log-prefills';

export const openQuickLog = (id: string): void => router.push({ pathname: '/log/[id]', params: { id } });
export const openEntry = (id: string): void => router.push({ pathname: '/entries/[id]', params: { id } });

/** Stands in Quick Log's address for the tracker that the user has yet to pick. */
export const ANY_TRACKER = 'any';

export function openPrefilledLog(prefill: LogPrefill): void {
  const key = keepPrefill(prefill);
  router.push({ pathname: '/log/[id]', params: { id: prefill.trackerId ?? ANY_TRACKER, prefill: key } });
}
