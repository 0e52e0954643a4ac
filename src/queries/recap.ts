import { loadRecap } from '@/db/repos/recap';

import { defineQuery } from './define';

export const recapQuery = defineQuery('recap', loadRecap, { trackers: 'all', types: ['attachment'] });
