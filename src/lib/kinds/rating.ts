import { range } from 'd3-array';

import { starsOf } from '@/lib/catalog/values';
import { formatNumber } from '@/lib/numbers/format';
import { compareValues } from '@/lib/numbers/precision';
import { withoutScale } from '@/lib/numbers/read';
import type { Message } from '@/lib/text/problem';

import { DEFAULTS } from './defaults';
import type { Kind } from './types';

export const STARS = { fewest: 2, most: 10 };

const DRAWN_STARS = new RegExp('^([*★⭐]+)☆*$');
const STARS_WORD = / ?(?:stars?|estrellas?)$/i;

const unrated = (max: number): Message => ({ key: 'entries.problem.ratingMissing', params: { max } });

/** A merge or another device can bring a rating from a longer scale, which reads "4 stars" and not "4 of 3". */
const outOfStars: Kind['numberParts'] = ({ t, locale }, tracker, value) => ({
  figure: formatNumber(value, locale, 'rounded'),
  unit: compareValues(value, starsOf(tracker)) > 0 ? t('units.stars') : t('common.ofMax', { max: starsOf(tracker) }),
});

export const rating: Kind = {
  ...DEFAULTS,
  settings: ['stars'],
  styles: ['stars'],
  icon: 'star',
  facts: (t, tracker, { kind }) => [kind, t('editor.facts.stars', { count: starsOf(tracker) })],

  check({ value }, tracker) {
    const fits = value !== null && Number.isInteger(value) && value >= 1 && value <= starsOf(tracker);
    return fits ? undefined : unrated(starsOf(tracker));
  },
  choices: (tracker) => range(1, starsOf(tracker) + 1).map((value) => ({ value })),
  oneTap: ({ defaultValue }) => defaultValue,

  read(text, _, tracker) {
    const drawn = DRAWN_STARS.exec(text.replaceAll('\ufe0f', ''));
    if (drawn) return { value: drawn[1].length };
    const score = withoutScale(text.replace(STARS_WORD, ''), starsOf(tracker));
    return /^\d+(?:[.,]\d+)?$/.test(score) ? { value: Number(score.replace(',', '.')) } : unrated(starsOf(tracker));
  },
  readWords(words, context, tracker) {
    const { bareWord, inFigures } = context.parsers;
    return [rating.read(inFigures(bareWord(words), context.locale), context, tracker)];
  },

  entryParts: outOfStars,
  aggregateParts: outOfStars,

  measure: 'average',
  figures: () => ['ratings', 'average', 'latest'],
  scaleTop: starsOf,
};
