import { LANGUAGES, type Language } from '@/lib/text/locale';
import { readTimes } from '@/lib/time/read-time';
import { TIMES, typeOfMetric, type Metric } from '@/lib/topics/metrics';
import type { UnitChoice } from '@/lib/units/custom';
import { readAmount } from '@/lib/units/read-amount';
import type { Unit } from '@/lib/units/types';

import { AND_A_PART, inFigures, quartersIn } from '../number-words';
import type { Line, Span } from './line';
import { couldBeUnit, knownUnit, looksPlural, ownUnit, sizedUnit } from './unit-words';
import { FUNCTION_WORDS, SPELT_NUMBER, TIMES_WORDS } from './words';

/** A number in a line with the unit beside it: "8 cups", "$50", "twice", "1h30". */
export interface Quantity {
  value: number;
  number: Span;
  unit?: { choice: UnitChoice; span: Span };
  /** Where its words end. Any that follow belong to the name, like "water" in "8 glasses of water". */
  end: number;
}

const SPELT = [SPELT_NUMBER, ...TIMES_WORDS.keys()].join('|');
// "An hour" and "litro y medio" mean one without saying so.
const UNSAID_ONE = String.raw`an\b|a(?= (?:gallon|lit(?:er|re)|mile)\b)|(?:a )?(?=\p{L}+${AND_A_PART})`;
const PART_AFTER = new RegExp(`^${AND_A_PART}`, 'i');
const FIGURES = String.raw`(?:\d+[ -])?\d/\d|\d*[½¼¾]|\d+(?::\d\d)|\.\d+|\d+(?: 000|[.,]\d+)*`;
// "7-9 hours a night" is a goal of 7, and no reason to refuse a night of 6.
const UPPER_END = String.raw`(?:(?: ?[-–] ?| to | a )\d+)?`;
const NUMBERS = new RegExp(
  String.raw`(?<=^|[\s(:,<>=≤≥])(?:(\p{Sc} ?)?(${FIGURES})${UPPER_END}(k\b| thousand\b| mil\b)?\+?|(${SPELT})\b|${UNSAID_ONE})(${AND_A_PART})?`,
  'gu',
);
const MOST_NUMBERS = 4;

export const startOf = ({ number, unit }: Quantity): number => Math.min(number.start, unit?.span.start ?? Infinity);

/** Whether its unit is one of measure, as "mg" is and "pills" is not. */
export const isMeasured = ({ context }: Line, { unit }: Quantity): boolean =>
  Boolean(context.catalog.units.get(unit?.choice.unitId ?? null)?.symbol);

/** "3", "three" or "tres". */
export const countIn = ({ context }: Line, words: string): number =>
  LANGUAGES.map((language) => Number(inFigures(words.trim(), { ...context.locale, language }))).find(Boolean) ?? NaN;

const sizeOf = (part: string | undefined): number => (part ? quartersIn(part) / 4 : 0);

/** A line may be in either language, whatever the device's is. */
function valueOf({ context }: Line, written: string, unit: Unit | null): number | undefined {
  for (const language of LANGUAGES) {
    const reading = readAmount(written, {
      units: context.catalog.units,
      locale: { ...context.locale, language },
      unit,
    });
    if (reading.status === 'read') return reading.value;
  }
  return undefined;
}

/** The unit that the words after a number start with, and how many characters it takes. */
function unitAfter(line: Line, tail: string, value: number, language: Language): [UnitChoice, number] | null {
  const sized = sizedUnit(line, tail, language);
  if (sized) return [sized, tail.length];
  if (/^[x×]$/i.test(tail)) return [TIMES, 1];
  const words = tail.split(' ');
  const runs = [4, 3, 2, 1].map((count) => words.slice(0, count).join(' '));
  for (const run of runs) {
    const known = knownUnit(line, run.replace(/\+$/, ''));
    if (known && (run === tail || !FUNCTION_WORDS.has(run))) return [{ unitId: known.id }, run.length];
  }
  const firstIsNoun = language === 'en' && looksPlural(words[0]);
  const name = runs.slice(firstIsNoun ? 3 : 2).find(couldBeUnit) ?? (value === 1 && /^\p{L}+$/u.test(tail) && tail);
  return name ? [ownUnit(line, name, language), name.length] : null;
}

/** How the words before a line's first figure are tracked: "Run 5k" is a distance, and "Wake up 6:30" a time. */
export const metricBeforeFigures = (line: Line): Metric => line.guess(line.rest.search(/\d|$/)).metrics[0];

function quantityAt(line: Line, match: RegExpExecArray, limit: number, language: Language): Quantity | null {
  const [written, symbol, figures, thousands, spelt, part] = match;
  const number = { start: match.index + (symbol?.length ?? 0), end: match.index + written.length };
  const tail = line.text.slice(number.end, limit).trimStart();
  const tailStart = limit - tail.length;
  const withUnit = (value: number, choice: UnitChoice, span: Span, end: number): Quantity => ({
    value,
    number,
    unit: { choice, span },
    end,
  });
  const nowhere = { start: number.end, end: number.end };

  if (TIMES_WORDS.has(spelt)) return tail ? null : withUnit(TIMES_WORDS.get(spelt)!, TIMES, nowhere, limit);
  const isClock = figures?.includes(':');
  const plain = valueOf(line, figures ?? spelt ?? '1', isClock ? line.context.catalog.units.get('h') : null);
  // In English a "mil" is a millilitre.
  if (plain === undefined || (thousands === ' mil' && language === 'en')) return null;
  if (thousands === 'k' && !tail && typeOfMetric(metricBeforeFigures(line), line.context.catalog) === 'distance')
    return withUnit(plain, { unitId: 'km' }, nowhere, limit);
  const value = (thousands ? plain * 1000 : plain) + sizeOf(part);

  const currency = symbol && knownUnit(line, symbol);
  if (currency) return withUnit(value, { unitId: currency.id }, { start: match.index, end: number.start }, number.end);

  // Several parts make one amount in "1h30", "7:30" and "5 ft 11 in".
  const largest = knownUnit(line, /^\p{L}+/u.exec(tail)?.[0] ?? (isClock ? 'h' : ''));
  const sum = largest && (isClock || /\d/.test(tail)) && valueOf(line, line.text.slice(number.start, limit), largest);
  if (sum) return { ...withUnit(sum, { unitId: largest.id }, nowhere, limit), number: { ...number, end: limit } };

  if (!tail) return { value, number, end: limit };
  const [choice, unitLength = 0] = unitAfter(line, tail, value, language) ?? [];
  if (!choice || /\d/.test(tail.slice(unitLength))) return null;
  const [partAfter = ''] = PART_AFTER.exec(tail.slice(unitLength)) ?? [];
  const length = unitLength + partAfter.length;
  const end = tailStart + length + (/^ (?:of|de) /i.exec(tail.slice(length))?.[0].length ?? 0);
  return withUnit(value + sizeOf(partAfter), choice, { start: tailStart, end }, end);
}

/** The 11 of "In bed by 11 every night" is no amount. */
const isTimeOfDay = (head: string, start: number): boolean =>
  /\b(?:by|before|after|until|at|las?) $/.test(head.slice(0, start)) && readTimes(head.slice(start)).length > 0;

/** The first quantity from `start` on that accounts for the line as far as `end`. */
export function findQuantity(line: Line, end: number, language: Language, start = 0): Quantity | null {
  const head = line.rest.slice(0, end).replace(/[\s,;.)]+$/, '');
  for (const match of [...head.matchAll(NUMBERS)].slice(-MOST_NUMBERS)) {
    if (match.index < start || line.isLabelAt(match.index)) continue;
    if (isTimeOfDay(head, match.index)) return null;
    const quantity = quantityAt(line, match, head.length, language);
    if (quantity) return quantity;
  }
  return null;
}
