import { formatNumber } from '@/lib/numbers/format';
import { fold } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';

import { DEFAULTS } from './defaults';
import type { Kind } from './types';

const YES = 'y yes yep yeah s si true verdadero done hecho hecha x 1 ✓ ✔ ✅ ☑'.split(' ');
const NO = 'n no nope false falso 0 ✗ ✘ ❌ ☐'.split(' ');
/** A no when typed. In a file these may be answers of their own. */
const NOT_DONE = ['skipped', 'missed'];
const UNANSWERED: Message = { key: 'entries.problem.answerMissing' };

/** 1 for a word that means yes, and 0 for one that means no. */
export function readAnswer(text: string): number | null {
  const word = fold(text).replace(/\ufe0f|(?<=\d)[.,]0+$|\.$/g, '');
  return YES.includes(word) ? 1 : NO.includes(word) ? 0 : null;
}

export const yesno: Kind = {
  ...DEFAULTS,
  styles: ['toggle'],
  icon: 'checkmark-circle',

  check: ({ value }) => (value === 0 || value === 1 ? undefined : UNANSWERED),
  choices: () => [{ value: 1 }, { value: 0 }],
  oneTap: ({ defaultValue }) => defaultValue ?? { value: 1 },

  read(text) {
    const value = readAnswer(text);
    return value === null ? UNANSWERED : { value };
  },
  readWords(words, context, tracker) {
    const word = context.parsers.bareWord(words);
    return [NOT_DONE.includes(word) ? { value: 0 } : yesno.read(word, context, tracker)];
  },
  badCell: 'importing.row.notAnAnswer',

  entryParts: ({ t }, _, value) => ({ figure: t(value ? 'common.yes' : 'common.no'), unit: '' }),
  aggregateParts: ({ t, locale }, _, count) => ({
    figure: formatNumber(count, locale, 'rounded'),
    unit: t('common.yesUnit', { count }),
  }),
  // A count that became a yes/no can hold any number.
  input: ({ value }) => (value > 0 ? '1' : '0'),
  exported: Boolean,

  measure: 'yes',
  figures: () => ['yes', 'no', 'yesShare'],
  bestChart: 'streak',
};
