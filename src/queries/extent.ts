import { loadExtent } from '@/db/repos/day-totals';

import { defineQuery } from './define';

/** From the first to the last day with any entry. */
export const loggedDaysQuery = defineQuery('logged days', (reader) => loadExtent(reader, reader.catalog.trackers), {
  trackers: 'all',
});
