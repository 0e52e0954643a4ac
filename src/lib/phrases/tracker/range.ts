import { readNumber } from '@/lib/numbers/read';

import { closing, type Line } from './line';

const NUMBER = String.raw`[-−+]?\d+(?:[.,]\d+)?`;
const SCALE = String.raw`(?:(?:on a |en (?:una )?)?(?:scale|escala)(?: of)? )?`;
const BOUNDS = closing(
  `${SCALE}(?:(?:(?:from|del?|desde) )?(${NUMBER})(?: ?(?:[-–—…]|\\.{2,3}) ?| (?:to|al?|hasta) )(${NUMBER})` +
    `|(\\d+) ?=[^,]+, (\\d+) ?=[^,)]+` +
    `|(?:between|entre) (${NUMBER}) (?:and|y) (${NUMBER})|(?:out of |sobre |/ ?)(\\d+))(?: scale)?`,
);

const isYear = (value: number): boolean => value >= 1900 && value <= 2100;

/** "0-10", "del 1 al 5", "between -5 and 5", "out of 10", "0 = none, 10 = worst". */
export function readRange(line: Line): void {
  const found = line.find(BOUNDS);
  if (!found || line.isLabelAt(found.start)) return;
  const bounds = found.groups.flatMap((written) => {
    const size = written && readNumber(written.replace(/^\D/, ''), line.context.locale);
    return size ? [/^[-−]/.test(written) ? 0 - size.value : size.value] : [];
  });
  const [min, max] = bounds.length === 1 ? [0, bounds[0]] : bounds;
  if (min < max && Number.isFinite(max - min) && !(isYear(min) && isYear(max))) line.take('range', { min, max }, found);
}
