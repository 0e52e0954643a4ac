import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { PeriodBarProps } from '@/components/charts/period-bar';
import { PERIOD, readPreference, setPreference, usePreference } from '@/context/preferences';
import { useCalendar } from '@/hooks';
import type { DayRange } from '@/lib/time/days';
import { datesOf, isPeriod, rangeOf } from '@/lib/time/periods';
import { asShifted, shiftTo } from '@/lib/time/shift';

export interface DetailPeriod extends PeriodBarProps {
  range: DayRange;
  showAllDays(): void;
}

/**
 * The period on show: the one in the address, as when a card opened the page, or else the usual one. While the entries
 * are narrowed to some days it is the one that holds them.
 */
export function useDetailPeriod(days: DayRange | undefined): DetailPeriod {
  const calendar = useCalendar();
  const usual = usePreference(PERIOD);
  const linked = useLocalSearchParams<{ period?: string }>().period;
  const [chosen, setChosen] = useState({ usual, period: usual, shift: 0 });
  const own = chosen.usual === usual ? chosen : { period: usual, shift: 0 };
  const { period, shift: stepped } = isPeriod(linked) ? asShifted(linked, calendar) : own;
  const shift = days ? shiftTo(period, days.from, calendar) : stepped;

  const onChange: DetailPeriod['onChange'] = (next, nextShift = 0) => {
    if (next !== period && !datesOf(next) && nextShift === 0) setPreference(PERIOD, next);
    setChosen({ usual: readPreference(PERIOD), period: next, shift: nextShift });
    if (days || linked) router.setParams({ from: undefined, to: undefined, period: undefined });
  };
  return {
    period,
    shift,
    range: rangeOf(period, calendar.today, calendar.weekStart, shift),
    onChange,
    showAllDays: () => onChange(period, shift),
  };
}
