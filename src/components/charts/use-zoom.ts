import { useState } from 'react';

import type { Timeframe } from '@/lib/charts/model';
import type { DayRange } from '@/lib/time/days';
import { periodBetween, type ShiftedPeriod } from '@/lib/time/periods';
import { asShifted } from '@/lib/time/shift';

import type { PeriodBarProps } from './period-bar';

/** Zooms a chart to some days, and offers the way back for as long as it stays on them. */
export function useZoom(
  { period, shift, calendar }: Timeframe,
  onChange: PeriodBarProps['onChange'] | undefined,
): { zoomIn?(days: DayRange): void; zoomOut?(): void } {
  const [zoom, setZoom] = useState<Record<'from' | 'to', ShiftedPeriod>>();
  if (!onChange) return {};
  const start = zoom?.to.period === period && zoom.to.shift === shift ? zoom.from : undefined;
  return {
    zoomIn(days) {
      const to = asShifted(periodBetween(days), calendar);
      setZoom({ from: start ?? { period, shift }, to });
      onChange(to.period, to.shift);
    },
    zoomOut: start && (() => onChange(start.period, start.shift)),
  };
}
