import { countDeletedEntries, loadDeletedPage } from '@/db/repos/deleted';
import { countDeletedCheckins } from '@/db/repos/sessions';

import { defineQuery, type Reads } from './define';

// An entry that was deleted with its check-in is listed under the check-in.
const ENTRIES: Reads = { trackers: 'all', types: ['session'] };

export const deletedPageQuery = defineQuery('deleted page', loadDeletedPage, ENTRIES);
export const deletedEntryCountQuery = defineQuery('deleted entries', countDeletedEntries, ENTRIES);

export const deletedCheckinCountQuery = defineQuery('deleted check-ins', countDeletedCheckins, {
  types: ['checkin', 'session'],
});
