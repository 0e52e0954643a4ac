import { loadStreak } from '@/db/repos/streaks';
import { useCalendar } from '@/hooks/use-calendar';
import { useLive, type Live } from '@/hooks/use-live';
import type { Tracker } from '@/lib/catalog';
import type { Streak } from '@/lib/stats/streaks';

/** A tracker's usual streak, or with null the streak of logging anything at all. */
export function useStreak(tracker: Tracker | null): Live<Streak> {
  const calendar = useCalendar();
  return useLive(loadStreak, [tracker, calendar], { trackers: tracker ? [tracker] : 'all' });
}
