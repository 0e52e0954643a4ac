import { loadChart } from '@/db/repos/charts';
import { loadBins } from '@/db/repos/distributions';
import { loadSeries } from '@/db/repos/series';
import { loadSpots } from '@/db/repos/spots';
import { loadKeptDays, loadStreak } from '@/db/repos/streaks';
import { loadSummary } from '@/db/repos/summary';
import { showsLink } from '@/lib/charts/types';

import { defineQuery, ofTracker } from './define';

export const seriesQuery = defineQuery('series', loadSeries, ofTracker);
export const summaryQuery = defineQuery('summary', loadSummary, ofTracker);
export const binsQuery = defineQuery('bins', loadBins, ofTracker);

// A link counts a blank day only if anything at all was logged on it.
export const chartQuery = defineQuery('chart', loadChart, ({ trackers, view }) => ({
  trackers: trackers.length > 0 && !showsLink(view) ? trackers : 'all',
}));

/** A tracker's usual streak, or with null the streak of logging anything at all. */
export const streakQuery = defineQuery('streak', loadStreak, (tracker) => ({ trackers: tracker ? [tracker] : 'all' }));

export const keptDaysQuery = defineQuery('keptDays', loadKeptDays, ofTracker);

export const spotsQuery = defineQuery('spots', loadSpots, (trackers) => ({ trackers, types: ['place'] }));
