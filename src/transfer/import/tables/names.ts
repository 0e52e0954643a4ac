import { capitalised } from '@/lib/text/letters';
import { cleanName, fold } from '@/lib/text/names';
import { guessFrom } from '@/lib/topics/guess';
import { categoryOf, type NameContext } from '@/lib/topics/metrics';

import { isMonth } from '../cells/dates';
import type { ClockUnitId, Series } from '../types';

const CLOCK_FORMAT =
  /[\s,]*[([]?\s*(?:\b(?:in|en) )?\b(?:(h+|hrs?|hours?|horas?)\]?:m[a-z]*(:s[a-z]*)?|(?:m+|min[a-z]*):s[a-z]*)\s*[)\]]?/i;
const CAMEL_CASE = /^[A-Za-z][a-z]{2,}(?:[A-Z][a-z]+)+$/;

/** What the first part of a duration counts under "mm:ss" or "h:mm". With "h:mm:ss", two parts could be either. */
export function clockUnitIn(text: string): ClockUnitId | undefined {
  const [format, hours, seconds] = CLOCK_FORMAT.exec(text) ?? [];
  return !format || seconds ? undefined : hours ? 'h' : 'min';
}

/** Undoes what programs and East Asian keyboards do to a header: "body_weight", "Weight （kg）". */
export const plainHeader = (header: string): string =>
  cleanName(
    header
      .replace(/[\uff01-\uff5e\u2103\u2109\u3380-\u33df]/g, (wide) => wide.normalize('NFKC'))
      .replace(/[\u3010\u3014](.*)[\u3011\u3015]/, '($1)')
      .replace(/[_\s]+/g, ' '),
  );

/** "TotalSteps" becomes "Total steps" where several headers are written so. One by itself may be a brand. */
export function wordSplitter(headers: readonly string[]): (header: string) => string {
  const isTheStyle = headers.filter((header) => CAMEL_CASE.test(header)).length > 1;
  return (header) =>
    isTheStyle && CAMEL_CASE.test(header) ? header.replace(/\B(?=[A-Z])/g, ' ').toLowerCase() : header;
}

/** "weight" and "WEIGHT" become "Weight", while "BMI" and "pH" stay. */
function inSentenceCase(name: string): string {
  if (name === name.toUpperCase() && /^\p{Lu}{4}/u.test(name)) return capitalised(name.toLowerCase());
  return /^.\p{Lu}/u.test(name) ? name : capitalised(name);
}

/** A tracker's name as someone typed it, without the format of its durations. */
export function typedName(text: string): Pick<Series, 'name' | 'clock'> {
  const plain = plainHeader(text);
  return { name: inSentenceCase(plain.replace(CLOCK_FORMAT, ' ').trim() || plain || text), clock: clockUnitIn(plain) };
}

const FILE_WORDS = new RegExp(
  `^(?:${`aggregates? export(?:ed|s|acion|ar)? data datos log registro history historial raw daily diario my mis? copy
    copia final new nuevo tracker tracking report informe backup sheet hoja book libro table tabla untitled file archivo
    download import sample test checkmarks csv of from to de del .`
    .split(/\s+/)
    .join('|')})$`,
);
const MOST_WORDS = 4;

/** What a title or a file's name is about: "aggregates_steps (2).csv" is about steps. */
function subjectIn(caption: string): string {
  if (caption.includes('=')) return '';
  const words: string[] = caption.replace(/\.\w{3,4}$/, '').match(/[\p{L}\p{M}\d'\u2019]+/gu) ?? [];
  const telling = words.filter((word) => !/\d/.test(word) && !FILE_WORDS.test(fold(word)) && !isMonth(word));
  const kept = words.slice(words.indexOf(telling[0]), words.lastIndexOf(telling.at(-1)!) + 1);
  return telling.length === 0 || kept.length > MOST_WORDS ? '' : inSentenceCase(cleanName(kept.join(' ')));
}

export interface Subject {
  name: string;
  isKnown: boolean;
  isMoney?: boolean;
}

/** What a table is about, from the first of its captions that names something people track, or else anything. */
export function subjectOf(captions: readonly string[], context: NameContext): Subject {
  const names = captions.map(subjectIn).filter(Boolean);
  const known = names.find((name) => guessFrom(name, context).look);
  const isMoney =
    known !== undefined && categoryOf(guessFrom(known, context).metrics[0].unit, context.catalog) === 'money';
  return { name: known ?? names.at(0) ?? '', isKnown: known !== undefined, isMoney };
}
