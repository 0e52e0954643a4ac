import { loadLoggedValues } from '@/db/repos/logged-values';

import { defineQuery, ofTracker } from './define';

export const loggedValuesQuery = defineQuery('logged values', loadLoggedValues, ofTracker);
