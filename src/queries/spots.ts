import { loadSpots } from '@/db/repos/spots';

import { defineQuery } from './define';

export const spotsQuery = defineQuery('spots', loadSpots, (trackers) => ({ trackers, types: ['place'] }));
