import type { ChartType } from '@/lib/charts/types';
import type { DayRange } from '@/lib/time/days';
import { rangeOf, type Calendar, type Period, type ShiftedPeriod } from '@/lib/time/periods';
import { asShifted } from '@/lib/time/shift';

import type { ShownCard } from './cards';

interface CardChart extends ShiftedPeriod {
  type: ChartType;
  range: DayRange;
}

/** The period that a card shows, and that a press on it opens. A single day opens its week. */
export const periodOfCard = ({ period }: ShownCard, pagePeriod: Period): Period =>
  period === 'day' ? 'week' : (period ?? pagePeriod);

export function chartOf(card: ShownCard, pagePeriod: Period, calendar: Calendar): CardChart {
  const period = periodOfCard(card, pagePeriod);
  return {
    type: card.chartType ?? 'map',
    ...asShifted(period, calendar),
    range: rangeOf(period, calendar.today, calendar.weekStart),
  };
}
