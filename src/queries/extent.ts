import { min } from 'd3-array';

import type { Reader } from '@/db/reader';
import { loadStarts } from '@/db/repos/day-history';
import { loadExtent } from '@/db/repos/day-totals';
import type { Tracker } from '@/lib/catalog';

import { defineQuery } from './define';

/** From the first to the last day with any entry. */
export const loggedDaysQuery = defineQuery('logged days', (reader) => loadExtent(reader, reader.catalog.trackers), {
  trackers: 'all',
});

/** The day on which the oldest of some trackers was made, or that of an earlier entry. */
export const firstDayQuery = defineQuery(
  'first day',
  async (reader: Reader, trackers: readonly Tracker[]) => min(await loadStarts(reader, trackers)) ?? null,
  (trackers) => ({ trackers }),
);
