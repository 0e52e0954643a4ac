import { loadLastSessions, loadLastVisit, loadSessionPage, loadVisit, searchSessions } from '@/db/repos/sessions';

import { defineQuery } from './define';

export const visitQuery = defineQuery('visit', loadVisit, { types: ['session', 'entry'] });
export const lastSessionsQuery = defineQuery('last sessions', loadLastSessions, {
  types: ['session', 'checkin', 'entry'],
});
export const lastVisitQuery = defineQuery('last visit', loadLastVisit, { types: ['session', 'checkin', 'entry'] });
export const sessionSearchQuery = defineQuery('session search', searchSessions, { types: ['session'] });

export const sessionPageQuery = defineQuery('session page', loadSessionPage, {
  types: ['checkin', 'session', 'entry', 'attachment'],
});
