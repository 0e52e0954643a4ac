import { useLocalSearchParams } from 'expo-router';

import { ALL_DAYS, inRange, type DayRange } from '@/lib/time/days';

const isDay = (day: number): boolean => Number.isInteger(day) && inRange(day, ALL_DAYS);

/** The tracker that the address names, and the days that it narrows the entries to. */
export function useDetailParams(): { id: string | undefined; days: DayRange | undefined } {
  const params = useLocalSearchParams<{ id?: string; from?: string; to?: string }>();
  const from = Number(params.from);
  const to = Number(params.to);
  return { id: params.id, days: isDay(from) && isDay(to) && from <= to ? { from, to } : undefined };
}
