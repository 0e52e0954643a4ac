import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/context/app';
import { MINUTE } from '@/lib/time/days';
import { watchTime } from '@/lib/time/watch';

/** The start of the present minute, which moves on while the app stays open. */
export function useMinute(): number {
  const services = useServices();
  const subscribe = useCallback((check: () => void) => watchTime(services, check), [services]);
  return useSyncExternalStore(subscribe, () => Math.floor(services.clock.now() / MINUTE) * MINUTE);
}
