import { loadBackground } from '@/db/repos/form-background';
import { loadHeadlines } from '@/db/repos/formulas';
import { loadPeriodInputs } from '@/db/repos/period-inputs';

import { defineQuery, ofTracker } from './define';

export const headlinesQuery = defineQuery('headlines', loadHeadlines, { trackers: 'all' });
export const periodInputsQuery = defineQuery('period inputs', loadPeriodInputs, ofTracker);

export const formBackgroundQuery = defineQuery('form background', loadBackground, (operands) => ({
  trackers: operands.map(({ tracker }) => tracker),
}));
