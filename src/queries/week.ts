import { loadWeek } from '@/db/repos/week';

import { defineQuery } from './define';

export const weekQuery = defineQuery('week', loadWeek, { trackers: 'all' });
