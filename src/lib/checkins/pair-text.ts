import type { Pair } from '@/lib/catalog';
import type { EntryValue } from '@/lib/entries/rules';
import { readValues } from '@/lib/phrases/log-values';
import type { FormatContext } from '@/lib/text/format-context';

export interface PairReading {
  /** The words of each number, as they were typed. */
  texts: [string, string];
  values: [EntryValue, EntryValue];
  /** How many times to log it: three for "3x8 @ 60kg". */
  count: number;
}

type Division = [first: string, second: string, count?: string];

const MOST_SETS = 20;

const OVER = /^([^/]+?) ?(?:\/| over | sobre ) ?([^/]+)$/i;

const WEIGHT = String.raw`([\d.,]+(?: ?\p{L}+?)??)`;
const REPS = String.raw`(\d+)(?: ?rep\p{L}*)?`;
const SETS = String.raw`(\d+) ?(?:[x×*]|(?:sets?|series?) (?:of|de|x)) ?`;
const TIMES = ' ?(?:[x×]|for|por|by|times) ?';
const AT = ' ?(?:@|at|with|con|a) ?';
const whole = (pattern: string): RegExp => new RegExp(`^${pattern}$`, 'iu');

/** The ways that lifters write their sets, with the places of the weight, the reps and the number of sets. */
const LIFTS: [pattern: RegExp, weight: number, reps: number, sets: number][] = [
  [whole(`${SETS}${REPS}(?:${AT}| )${WEIGHT}`), 3, 2, 1],
  [whole(`${WEIGHT}${TIMES}${REPS}(?:${TIMES}(\\d+)(?: sets?| series?)?)?`), 1, 2, 3],
  [whole(`${SETS}${REPS}${TIMES}${WEIGHT}`), 3, 2, 1],
  [whole(`${WEIGHT},? (?:for )?${SETS}${REPS}`), 1, 3, 2],
  [whole(`${REPS}(?:${AT}|${TIMES})${WEIGHT}`), 2, 1, 3],
];

function divisionsOf(notation: Pair['notation'], text: string): Division[] {
  const forms: typeof LIFTS = notation === 'over' ? [[OVER, 1, 2, 3]] : LIFTS;
  return forms.flatMap(([pattern, first, second, count]): Division[] => {
    const found = pattern.exec(text);
    return found ? [[found[first], found[second], found[count]]] : [];
  });
}

/** Reads "128/82", "60kg x 8" or "3x8 @ 60kg". Null where the text isn't both of the pair's numbers. */
export function readPair(pair: Pair, text: string, format: FormatContext): PairReading | null {
  for (const [first, second, times = '1'] of divisionsOf(pair.notation, text.trim())) {
    const [[a], [b]] = [readValues(pair.first, [first], format), readValues(pair.second, [second], format)];
    const count = Number(times);
    if (a && b && count >= 1 && count <= MOST_SETS) return { texts: [first, second], values: [a, b], count };
  }
  return null;
}
