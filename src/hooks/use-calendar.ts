import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/context/app';
import { useLocale } from '@/context/language';
import { watchTime } from '@/context/passing-time';
import { weekStartOf } from '@/lib/settings';
import { dayOf, momentNow } from '@/lib/time/days';
import type { Calendar } from '@/lib/time/periods';

import { useCatalog } from './use-catalog';

/** Today, which moves on while the app stays open, and the user's day and week starts. */
export function useCalendar(): Calendar {
  const { clock, lifecycle } = useServices();
  const { dayStart, records } = useCatalog();
  const subscribe = useCallback((check: () => void) => watchTime(lifecycle, check), [lifecycle]);
  const today = useSyncExternalStore(subscribe, () => dayOf(momentNow(clock), dayStart));
  const weekStart = weekStartOf(records, useLocale());
  return { today, dayStart, weekStart };
}
