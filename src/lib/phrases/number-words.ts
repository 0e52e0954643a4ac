import type { Language, Locale } from '@/lib/text/locale';
import { fold } from '@/lib/text/names';

/** Pairs each word with a number, counting up from `first`. A "|" separates forms of the same number. */
export const numbered = (words: string, first = 1, step = 1): [string, number][] =>
  words
    .split(/\s+/)
    .flatMap((forms, index) => forms.split('|').map((form): [string, number] => [form, first + index * step]));

export const CARDINALS: Record<Language, ReadonlyMap<string, number>> = {
  en: new Map([
    ...numbered('zero one two three four five six seven eight nine ten', 0),
    ...numbered('eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 11),
    ...numbered('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
    ['thousand', 1000],
  ]),
  es: new Map([
    ...numbered('cero uno|una|un dos tres cuatro cinco seis siete ocho nueve diez', 0),
    ...numbered('once doce trece catorce quince dieciseis diecisiete dieciocho diecinueve', 11),
    ...numbered('veintiuno|veintiuna|veintiun veintidos veintitres veinticuatro veinticinco', 21),
    ...numbered('veintiseis veintisiete veintiocho veintinueve', 26),
    ...numbered('veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa cien|ciento', 20, 10),
    ...numbered('dosc tresc cuatroc quin seisc setec ochoc novec'.replace(/\w+/g, '$&ientos|$&ientas'), 200, 100),
    ['mil', 1000],
  ]),
};

const GRAMMAR: Record<Language, { and: string; point: RegExp; article: RegExp; part: RegExp }> = {
  en: {
    and: 'and',
    point: /^point$/,
    article: /^an?$/,
    part: /^(?:(?:a |one )?(?:half|quarter)|three[ -]quarters)(?: of)?(?: an?)?(?= |$)/i,
  },
  es: {
    and: 'y',
    point: /^(?:coma|punto|con)$/,
    article: /^una?$/,
    part: /^(?:medi[ao](?= |$)|(?:(?:un )?cuarto|tres cuartos)(?: de\b|$))/i,
  },
};

/** What can follow a number or its unit. */
export const AND_A_PART = String.raw` (?:and a half|and a quarter|and three quarters|y medi[ao]|(?:y|menos) cuarto|y tres cuartos)\b`;

const WITH_A_PART = new RegExp(String.raw`^(?:(\d+) ?)?(\p{L}*)(${AND_A_PART})`, 'iu');
const MULTIPLIED = /^([\d.,]+) ?(hundred|thousand|mil)(?!\p{L})/iu;

/** The number of quarters in a phrase, such as 2 for "and a half". */
export function quartersIn(part: string): number {
  if (/half|medi/i.test(part)) return 2;
  if (/three|tres/i.test(part)) return 3;
  return /menos/i.test(part) ? -1 : 1;
}

interface Spelt {
  figures: string;
  /** How many words it took. */
  length: number;
}

/** The whole number that the words start with. Each part is smaller than the last, so "seven two" is just seven. */
function wholeNumber(words: readonly string[], language: Language): Spelt | null {
  let [thousands, rest, room, length] = [0, 0, 1000, 0];
  for (const [index, word] of words.entries()) {
    if (word === GRAMMAR[language].and && length > 0 && length === index) continue;
    const parts = word.split('-').map((part) => CARDINALS[language].get(part) ?? NaN);
    const value = parts.length === 2 && parts[0] >= 20 ? parts[0] + parts[1] : parts.length === 1 ? parts[0] : NaN;
    if (value === 1000 && thousands === 0) [thousands, rest, room] = [rest || 1, 0, 1000];
    else if (value === 100 && rest < 100) [rest, room] = [(rest || 1) * 100, 100];
    else if (value < room) [rest, room] = [rest + value, value >= 100 ? 100 : value >= 20 && value % 10 === 0 ? 10 : 0];
    else break;
    length = index + 1;
  }
  return length > 0 ? { figures: String(thousands * 1000 + rest), length } : null;
}

/** Decimals are said one by one or as a number: "point two five", "coma veinticinco". */
function decimals(words: readonly string[], language: Language): Spelt {
  const first = wholeNumber(words, language);
  if (!first) return { figures: '', length: 0 };
  const more = decimals(words.slice(first.length), language);
  return { figures: first.figures + more.figures, length: first.length + more.length };
}

function replaceNumbers(words: readonly string[], language: Language, decimalMark: string): string[] {
  if (words.length === 0) return [];
  const folded = words.map(fold);
  const whole = wholeNumber(folded, language);
  let { figures, length } = whole ?? { figures: words[0], length: 1 };
  const fraction = decimals(folded.slice(length + 1), language);
  if (whole && fraction.length > 0 && GRAMMAR[language].point.test(folded[length])) {
    figures += decimalMark + fraction.figures;
    length += 1 + fraction.length;
  }
  return [figures, ...replaceNumbers(words.slice(length), language, decimalMark)];
}

function leadingInFigures(text: string, { language, decimalMark }: Locale): string {
  const { article, part } = GRAMMAR[language];
  if (part.test(text)) return text.replace(part, (words) => `${quartersIn(words)}/4`);
  const [first, ...others] = text.split(' ');
  // "A cup" is one cup, but "a bit worse" has no amount.
  if (article.test(fold(first))) {
    if (others.length === 0) return text;
    const counts = (CARDINALS[language].get(fold(others[0])) ?? 0) >= 100;
    return replaceNumbers(counts ? others : ['1', ...others], language, decimalMark).join(' ');
  }
  const replaced = replaceNumbers([first, ...others], language, decimalMark);
  return replaced[0] === first ? text : replaced.join(' ');
}

/** An amount as it is said or dictated, in figures: "two cups" gives "2 cups", and "hora y cuarto" "5/4 hora". */
export const inFigures = (text: string, locale: Locale): string =>
  leadingInFigures(text, locale)
    .replace(WITH_A_PART, (_, whole = '1', unit, part) => `${Number(whole) * 4 + quartersIn(part)}/4 ${unit}`.trim())
    .replace(MULTIPLIED, (written, figures, word) => {
      const factor = CARDINALS[locale.language].get(fold(word));
      return factor ? `${figures}e${Math.log10(factor)}` : written;
    });
