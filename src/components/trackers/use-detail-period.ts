import { router } from 'expo-router';
import { useState } from 'react';

import type { PeriodBarProps } from '@/components/charts/period-bar';
import { PERIOD, setPreference, usePreference } from '@/context/preferences';
import { useCalendar } from '@/hooks';
import type { DayRange } from '@/lib/time/days';
import { rangeOf } from '@/lib/time/periods';
import { shiftTo } from '@/lib/time/shift';

interface DetailPeriod extends PeriodBarProps {
  range: DayRange;
  showAllDays(): void;
}

/** The period on show. While the entries are narrowed to some days it is the one that holds them. */
export function useDetailPeriod(days: DayRange | undefined): DetailPeriod {
  const calendar = useCalendar();
  const period = usePreference(PERIOD);
  const [stepped, setStepped] = useState({ period, shift: 0 });
  const steppedShift = stepped.period === period ? stepped.shift : 0;
  const shift = days ? shiftTo(period, days.from, calendar) : steppedShift;
  const onChange: DetailPeriod['onChange'] = (next, nextShift = 0) => {
    setPreference(PERIOD, next);
    setStepped({ period: next, shift: nextShift });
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
