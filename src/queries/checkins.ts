import { loadSessionResults } from '@/db/repos/session-results';
import { loadLastCheckin, loadPastCheckin, loadSessionPage, searchSessions } from '@/db/repos/sessions';
import { loadSplit } from '@/db/repos/splits';

import { defineQuery } from './define';

export const pastCheckinQuery = defineQuery('past check-in', loadPastCheckin, { types: ['session', 'entry'] });
export const lastCheckinQuery = defineQuery('last check-in', loadLastCheckin, {
  types: ['session', 'checkin', 'entry'],
});
export const sessionSearchQuery = defineQuery('session search', searchSessions, { types: ['session'] });

export const sessionPageQuery = defineQuery('session page', loadSessionPage, {
  types: ['checkin', 'session', 'entry', 'attachment'],
});

export const splitQuery = defineQuery('split', loadSplit, ({ amount, by }) => ({ trackers: [amount, by] }));
export const sessionResultsQuery = defineQuery('session results', loadSessionResults, (trackers) => ({ trackers }));
