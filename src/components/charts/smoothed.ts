import { readPreference, setPreference, type Preference } from '@/context/preferences';
import type { Tracker } from '@/lib/catalog';

/** The trackers whose trends have a moving average. */
export const SMOOTHED: Preference<string[]> = { name: 'smoothed', initial: [] };

export function toggleSmoothed({ id }: Tracker): void {
  const ids = readPreference(SMOOTHED);
  setPreference(SMOOTHED, ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
}
