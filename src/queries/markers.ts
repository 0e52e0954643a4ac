import { loadSides } from '@/db/repos/markers';

import { defineQuery, ofTracker } from './define';

export const sidesQuery = defineQuery('marker sides', loadSides, ofTracker);
