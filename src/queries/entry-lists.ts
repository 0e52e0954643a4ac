// What a tracker's list of entries reads. It is apart from `entries.ts`, which a start doesn't load.

import { loadFirstRows, type EntryView } from '@/db/repos/entries';
import { loadEntryTotals } from '@/db/repos/entries-totals';
import { loadEntryCounts } from '@/db/repos/entry-counts';
import { EXTRA_TYPES } from '@/lib/attachments/extras';

import { defineQuery, ofTracker, type Reads } from './define';

export const readsOfRows = ({ tracker }: EntryView): Reads => ({
  trackers: [tracker],
  types: ['session', ...EXTRA_TYPES],
});
export const firstRowsQuery = defineQuery('first rows', loadFirstRows, readsOfRows);
export const entryTotalsQuery = defineQuery('entry totals', loadEntryTotals, ofTracker);
export const entryCountsQuery = defineQuery('entry counts', loadEntryCounts, (trackers) => ({ trackers }));
