import { useSyncExternalStore } from 'react';

import { useApp } from '@/context/app';
import { SHOW_HIDDEN, usePreference } from '@/context/preferences';
import { runningTimers, timerOf, type RunningTimer } from '@/lib/timers';

import { useCatalog } from './use-catalog';

// Timers are left out of the catalog that screens are drawn from, so that starting or pausing one redraws only these.

export function useIsTiming(trackerId: string): boolean {
  const { store } = useApp();
  return useSyncExternalStore(store.subscribe, () => timerOf(store.catalog, trackerId) !== undefined);
}

export function useRunningTimers(): RunningTimer[] {
  const { store } = useApp();
  const catalog = useCatalog();
  const timer = useSyncExternalStore(store.subscribe, () => store.catalog.records.timer);
  return runningTimers({ ...catalog, records: { ...catalog.records, timer } });
}

/** Those of hidden trackers go on running out of sight. */
export function useShownTimers(): RunningTimer[] {
  const showHidden = usePreference(SHOW_HIDDEN);
  return useRunningTimers().filter(({ tracker }) => showHidden || !tracker.hidden);
}
