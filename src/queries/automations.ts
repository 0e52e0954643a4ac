import { loadUpcoming } from '@/db/repos/reminders';

import { defineQuery } from './define';

const query = defineQuery('upcoming', loadUpcoming, { trackers: 'all', types: ['firing'] });

export const upcomingQuery: typeof query = (...args) => ({
  ...query(...args),
  expiresAt: (upcoming) => upcoming.at(0)?.moment.at ?? Infinity,
});
