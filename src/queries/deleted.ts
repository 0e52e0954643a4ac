import { countDeletedEntries, loadDeletedPage } from '@/db/repos/deleted';
import { countDeletedCheckins, loadDeletedCheckins } from '@/db/repos/sessions';

import { defineQuery, type Reads } from './define';

// An entry that was deleted with its check-in is listed under the check-in.
const ENTRIES: Reads = { trackers: 'all', types: ['session'] };

export const deletedPageQuery = defineQuery('deleted page', loadDeletedPage, ENTRIES);
export const deletedEntryCountQuery = defineQuery('deleted entries', countDeletedEntries, ENTRIES);

const CHECKINS: Reads = { types: ['checkin', 'session'] };

export const deletedCheckinsQuery = defineQuery('deleted check-ins', loadDeletedCheckins, CHECKINS);
export const deletedCheckinCountQuery = defineQuery('deleted check-in count', countDeletedCheckins, CHECKINS);
