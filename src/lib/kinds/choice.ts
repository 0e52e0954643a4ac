import { NAMED_COLORS } from '@/constants/colors';
import { offeredOptions, optionOf } from '@/lib/catalog/values';

import { DEFAULTS } from './defaults';
import type { Kind } from './types';

const { blue, orange, teal, pink, yellow, violet, green, red, sky, brown, indigo, gray } = NAMED_COLORS;
const OPTION_COLORS = [blue, orange, teal, pink, yellow, violet, green, red, sky, brown, indigo, gray];

export const choice: Kind = {
  ...DEFAULTS,
  settings: ['options'],
  styles: ['options'],
  icon: 'list',
  facts: (t, tracker, { kind }) => [kind, t('editor.facts.options', { count: offeredOptions(tracker).length })],

  field: 'optionId',
  check: ({ optionId }, tracker) =>
    optionOf(tracker, optionId) ? undefined : { key: 'entries.problem.optionMissing' },
  choices: (tracker) => offeredOptions(tracker).map(({ id }) => ({ optionId: id })),

  read: (optionId) => ({ optionId }),
  readWords: (words, { parsers }, tracker) =>
    parsers.bestNamed(words, offeredOptions(tracker)).map(({ id }) => ({ optionId: id })),

  measure: 'count',
  figures: () => ['entries', 'mostOften', 'latest'],
  bestChart: 'distribution',
  picks: {
    name: (_, id, tracker) => optionOf(tracker, id)?.label,
    // An option's colour goes by its place, so that every chart agrees.
    color(theme, id, { options }) {
      const place = options.findIndex((option) => option.id === id);
      return theme.accent(OPTION_COLORS.at(place % OPTION_COLORS.length)!).graphic;
    },
  },
};
