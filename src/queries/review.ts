import { loadReview } from '@/db/repos/review';
import { REVIEWED_TYPES } from '@/lib/review/types';

import { defineQuery } from './define';

export const reviewQuery = defineQuery('review', loadReview, { types: [...REVIEWED_TYPES, 'merge'] });
