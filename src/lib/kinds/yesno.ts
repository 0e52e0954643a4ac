import type { Tracker } from '@/lib/catalog/types';
import { isQuitting } from '@/lib/goals/kinds';
import { isChore } from '@/lib/goals/schedule';
import { formatNumber } from '@/lib/numbers/format';
import { fold } from '@/lib/text/names';
import type { Message, MessageKey } from '@/lib/text/problem';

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

/** Under a name like "No smoking", a yes could mean either thing, so its answers say which. */
export function answerName(tracker: Pick<Tracker, 'goal'>, isYes: boolean): MessageKey {
  if (isQuitting(tracker)) return isYes ? 'goals.quit.slipped' : 'goals.quit.noSlip';
  return isYes ? 'common.yes' : 'common.no';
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

  entryParts: ({ t }, tracker, value) => ({ figure: t(answerName(tracker, value > 0)), unit: '' }),
  aggregateParts: ({ t, locale }, tracker, count) => ({
    figure: formatNumber(count, locale, 'rounded'),
    unit: t(isQuitting(tracker) ? 'goals.quit.slipUnit' : 'common.yesUnit', { count }),
  }),
  // A count that became a yes/no can hold any number.
  input: ({ value }) => (value > 0 ? '1' : '0'),
  exported: Boolean,

  measure: 'yes',
  figures: (tracker) =>
    isQuitting(tracker) ? ['slips', 'freeDays'] : ['yes', 'no', isChore(tracker.schedule) ? 'timesDone' : 'yesDays'],
  bestChart: 'streak',
};
