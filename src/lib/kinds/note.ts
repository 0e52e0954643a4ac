import { textProblem } from '@/lib/text/names';

import { DEFAULTS } from './defaults';
import type { Kind } from './types';

export const note: Kind = {
  ...DEFAULTS,
  styles: ['text'],
  icon: 'journal',

  field: 'text',
  check: ({ text }) => (text === null ? { key: 'entries.problem.textMissing' } : textProblem(text)),
  read: (text) => ({ text }),

  measure: 'count',
  figures: () => ['entries'],
  bestChart: 'heatmap',
};
