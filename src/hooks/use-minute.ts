import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/context/app';
import { watchTime } from '@/context/passing-time';
import { MINUTE } from '@/lib/time/days';

/** The start of the present minute, which moves on while the app stays open. */
export function useMinute(): number {
  const services = useServices();
  const subscribe = useCallback((check: () => void) => watchTime(services, check), [services]);
  return useSyncExternalStore(subscribe, () => Math.floor(services.clock.now() / MINUTE) * MINUTE);
}
