import { loadChart } from '@/db/repos/charts';
import { loadBins } from '@/db/repos/distributions';
import { loadSeries } from '@/db/repos/series';
import { loadKeptDays, loadStreak } from '@/db/repos/streaks';
import { loadSummary } from '@/db/repos/summary';
import type { ChartRequest } from '@/lib/charts/model';
import { showsLink } from '@/lib/charts/types';

import { defineQuery, ofTracker, type Reads } from './define';

export const seriesQuery = defineQuery('series', loadSeries, ofTracker);
export const summaryQuery = defineQuery('summary', loadSummary, ofTracker);
export const binsQuery = defineQuery('bins', loadBins, ofTracker);

// A link counts a blank day only if anything at all was logged on it.
export const readsOfChart = ({ trackers, view }: ChartRequest): Reads => ({
  trackers: trackers.length > 0 && !showsLink(view) ? trackers : 'all',
});
export const chartQuery = defineQuery('chart', loadChart, readsOfChart);

/** A tracker's usual streak, or with null the streak of logging anything at all. */
export const streakQuery = defineQuery('streak', loadStreak, (tracker) => ({ trackers: tracker ? [tracker] : 'all' }));

export const keptDaysQuery = defineQuery('keptDays', loadKeptDays, ofTracker);
