import { loadEntry } from '@/db/repos/entry';
import { loadExtras } from '@/db/repos/extras';
import { loadLatest } from '@/db/repos/latest';
import { loadReadingBefore } from '@/db/repos/meters';
import { searchEntries } from '@/db/repos/search';
import { loadLoggedUnits, loadUnitHistory } from '@/db/repos/unit-history';
import { EXTRA_TYPES } from '@/lib/attachments/extras';

import { defineQuery, ofTracker } from './define';

export const entryQuery = defineQuery('entry', loadEntry, { types: ['entry'] });
export const latestQuery = defineQuery('latest', loadLatest, (trackers) => ({ trackers }));
export const readingBeforeQuery = defineQuery('reading before', loadReadingBefore, ofTracker);
export const loggedUnitsQuery = defineQuery('logged units', loadLoggedUnits, { trackers: 'all' });
export const extrasQuery = defineQuery('extras', loadExtras, (ownerId) => ({ types: ownerId ? EXTRA_TYPES : [] }));
export const entrySearchQuery = defineQuery('entry search', searchEntries, { trackers: 'all' });
export const unitHistoryQuery = defineQuery('unit history', loadUnitHistory, (tracker) => ({
  trackers: tracker && [tracker],
}));
