import { loadChart } from '@/db/repos/charts';
import { loadSeries } from '@/db/repos/series';
import { loadLastSessions } from '@/db/repos/sessions';
import { loadStreak } from '@/db/repos/streaks';
import { loadSummary } from '@/db/repos/summary';
import type { Catalog } from '@/lib/catalog';
import { completeRequest } from '@/lib/charts/request';
import { showsFigures } from '@/lib/charts/types';
import { chartOf } from '@/lib/dashboard/card-chart';
import type { ShownCard } from '@/lib/dashboard/cards';
import type { Calendar, Period } from '@/lib/time/periods';
import { query, type Query } from '@/queries/read-ahead';

/** What a card's face will ask of the database. */
export function queriesOf(card: ShownCard, catalog: Catalog, pagePeriod: Period, calendar: Calendar): Query[] {
  const { variant, trackers } = card;
  if (variant === 'hero' || variant === 'streak') return [query(loadStreak, trackers.at(0) ?? null, calendar)];
  if (variant === 'summary') return [query(loadSummary, trackers[0], card.period ?? pagePeriod, calendar)];
  if (variant === 'checkin') return [query(loadLastSessions)];

  const { type, period, range } = chartOf(card, pagePeriod, calendar);
  if (type === 'map') return [];
  const request = completeRequest(catalog, {
    type,
    view: undefined,
    trackers,
    period,
    shift: 0,
    calendar,
    compact: true,
  });
  if (!request) return [];
  return [query(loadChart, request), ...(showsFigures(type) ? [query(loadSeries, trackers[0], [range])] : [])];
}
