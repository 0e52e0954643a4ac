import { loadUpcoming } from '@/db/repos/reminders';

import { defineQuery } from './define';

export const upcomingQuery = defineQuery('upcoming', loadUpcoming, { trackers: 'all', types: ['firing'] });
