import { requestFor } from '@/components/charts/chart';
import type { App } from '@/context/app';
import { useLocale } from '@/context/language';
import { PERIOD, readPreference } from '@/context/preferences';
import { NEWEST_FIRST } from '@/db/repos/entries-order';
import type { Tracker } from '@/lib/catalog';
import { chartTypesFor } from '@/lib/charts/types';
import { calendarNow } from '@/lib/time/calendar';
import { rangeOf, type Period } from '@/lib/time/periods';
import { queryCache } from '@/queries/cache';
import { chartQuery, keptDaysQuery, seriesQuery } from '@/queries/charts';
import { firstRowsQuery } from '@/queries/entry-lists';

/** Fetches the figures, chart and first rows of a tracker's page, so that it can be drawn whole at once. */
export function prefetchDetail(app: App, tracker: Tracker, period: Period = readPreference(PERIOD), shift = 0): void {
  const { catalog, clock } = app.store;
  const calendar = calendarNow(catalog, clock, useLocale.getState());
  const range = rangeOf(period, calendar.today, calendar.weekStart, shift);
  const chart = requestFor(catalog, calendar, { type: chartTypesFor(tracker)[0], trackers: [tracker], period, shift });
  void queryCache(app).prefetch([
    seriesQuery(tracker, [range]),
    keptDaysQuery(tracker, range, calendar),
    firstRowsQuery({ tracker, range, sort: NEWEST_FIRST }),
    ...(chart ? [chartQuery(chart)] : []),
  ]);
}
