import { router } from 'expo-router';

import { usePeriod } from '@/components/charts/period-bar';
import { useCalendar } from '@/hooks/use-calendar';
import type { DayRange } from '@/lib/time/days';
import { rangeOf } from '@/lib/time/periods';
import { shiftTo } from '@/lib/time/shift';

/** The period on show. While the entries are narrowed to some days it is the one that holds them. */
export function useDetailPeriod(days: DayRange | undefined): ReturnType<typeof usePeriod> & { showAllDays(): void } {
  const calendar = useCalendar();
  const chosen = usePeriod();
  const { period } = chosen;
  const shift = days ? shiftTo(period, days.from, calendar) : chosen.shift;
  const onChange: typeof chosen.onChange = (...choice) => {
    chosen.onChange(...choice);
    if (days) router.setParams({ from: undefined, to: undefined });
  };
  return {
    period,
    shift,
    range: rangeOf(period, calendar.today, calendar.weekStart, shift),
    onChange,
    showAllDays: () => onChange(period, shift),
  };
}
