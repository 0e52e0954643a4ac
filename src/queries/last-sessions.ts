import { loadLastSessions } from '@/db/repos/last-sessions';

import { defineQuery } from './define';

export const lastSessionsQuery = defineQuery('last sessions', loadLastSessions, {
  types: ['session', 'checkin', 'entry'],
});
