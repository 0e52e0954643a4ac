import type { ChartType } from '@/lib/charts/types';
import type { DayRange } from '@/lib/time/days';
import { lastYearOfWeeks, rangeOf, type Calendar, type Period } from '@/lib/time/periods';

import type { ShownCard } from './cards';

interface CardChart {
  type: ChartType;
  period: Period;
  /** The range was cut to a year, which is the most that a card's heatmap can show. */
  isCut: boolean;
  range: DayRange;
}

export function chartOf(card: ShownCard, pagePeriod: Period, calendar: Calendar): CardChart {
  const type = card.chartType ?? 'map';
  const period = card.period === null || card.period === 'day' ? pagePeriod : card.period;
  const isCut = type === 'heatmap' && period === 'all';
  const range = isCut ? lastYearOfWeeks(calendar) : rangeOf(period, calendar.today, calendar.weekStart);
  return { type, period, isCut, range };
}
