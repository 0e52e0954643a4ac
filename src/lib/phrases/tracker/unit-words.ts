import type { Amount } from '@/lib/records/fields';
import { LANGUAGES, type Language } from '@/lib/text/locale';
import { fold } from '@/lib/text/names';
import { isPlural } from '@/lib/topics/languages/plurals';
import { MAX_UNIT_NAME_LENGTH, ownUnitNamed, type UnitChoice } from '@/lib/units/custom';
import { readAmount } from '@/lib/units/read-amount';
import { findUnit, spellingKey } from '@/lib/units/spellings';
import type { Unit } from '@/lib/units/types';

import { Line, type LineContext } from './line';
import { EVERYDAY_WORDS, FUNCTION_WORDS, INITIALS, MEASURE_WORDS, NEVER_UNITS } from './words';

/** The unit that a spelling means for this topic, such as fluid ounces for "Water oz". */
function topicUnit(line: Line, spelling: string): Unit | undefined {
  const { context } = line;
  const { units } = context.catalog;
  const usual = line.guess().metrics.flatMap(({ unit }) => units.get(unit.unitId) ?? []);
  // An "m" is metres where they are usual, even if minutes are too.
  for (const toward of [...usual.filter(({ symbol }) => symbol === spelling), ...usual]) {
    const unit = findUnit(spelling, { units, region: context.locale.region, toward });
    if (unit?.dimension === toward.dimension) return unit;
  }
  return undefined;
}

export function knownUnit(line: Line, spelling: string): Unit | null {
  const { catalog, locale } = line.context;
  const unit = findUnit(spelling, { units: catalog.units, region: locale.region });
  return unit && (topicUnit(line, spelling) ?? unit);
}

/**
 * A known unit, unless the spelling is more likely a plain word here: "Protein bar", "Vitamin C", "Check in".
 * `announced` says that "in" or a bracket led up to it.
 */
export function likelyUnit(line: Line, spelling: string, announced: boolean): Unit | null {
  const unit = knownUnit(line, spelling);
  const key = spellingKey(spelling);
  if (!unit || NEVER_UNITS.has(key)) return null;
  if (!announced && INITIALS.has(key) && /^[A-Z]+$/.test(spelling)) return null;
  if (spelling === unit.id && unit.category === 'money') return unit;
  const isSymbol = key.length <= 2 || spelling === unit.symbol;
  const isSingular = LANGUAGES.some((language) => {
    const { singular, plural } = unit.names[language];
    return key === fold(singular) && (singular !== plural || unit.category !== 'percent');
  });
  const doubtful = announced ? !isSymbol && isSingular : isSingular || /^\p{L}$/u.test(key) || EVERYDAY_WORDS.has(key);
  // "Allergy pill" and "Yoga session" are names, though pills and sessions are what they count.
  if (isSingular && !unit.symbol && !announced) return null;
  return !doubtful || /^[ghlLms]$/.test(spelling) || topicUnit(line, spelling) ? unit : null;
}

export const measureWordLanguage = (word: string): Language | undefined =>
  LANGUAGES.find((language) => MEASURE_WORDS[language].has(fold(word)));

export const looksPlural = (word: string): boolean => isPlural(fold(word)) && !FUNCTION_WORDS.has(word.toLowerCase());

/** Whether words could name a unit: "rows", "sun salutations", "balls of yarn". */
export function couldBeUnit(phrase: string): boolean {
  const head = phrase.split(/ (?:of|de|per|por) /i)[0].split(' ');
  return (
    phrase.length <= MAX_UNIT_NAME_LENGTH &&
    /^[\p{L} -]+$/u.test(phrase) &&
    head.length <= 2 &&
    !head.some((word) => FUNCTION_WORDS.has(fold(word))) &&
    (looksPlural(head.at(-1)!) || measureWordLanguage(phrase) !== undefined)
  );
}

/** Capitals are kept only in abbreviations and rates: "XP", "km/L". */
export function ownUnit(line: Line, name: string, language: Language, size: Amount | null = null): UnitChoice {
  const written = name.length > 3 && !name.includes('/') ? name.toLowerCase() : name;
  return ownUnitNamed(line.context.catalog, written, measureWordLanguage(name) ?? language, size);
}

const SIZE = String.raw`([\d.,/½¼¾]+(?: \d/\d)? ?([^\d()]+?))`;
const SIZE_AFTER = new RegExp(String.raw`^([\p{L} -]+?) ?(?: of | de |= ?|\()${SIZE}(?: each| cada un[oa])?\)?$`, 'iu');
const SIZE_BEFORE = new RegExp(String.raw`^${SIZE} (\p{L}+)$`, 'u');

/** "scoops of 30 g", "vasos de 200 ml", "500 ml bottles". */
export function sizedUnit(line: Line, phrase: string, language: Language, isName = couldBeUnit): UnitChoice | null {
  const [after, before] = [SIZE_AFTER.exec(phrase), SIZE_BEFORE.exec(phrase)];
  const [name, size, measure] = after?.slice(1) ?? (before ? [before[3], before[1], before[2]] : []);
  const unit = name && isName(name) ? knownUnit(line, measure) : null;
  // "Boxes of 12 eggs" has a size in no unit that there is, so it is part of the unit's name.
  if (!unit && after && couldBeUnit(name) && couldBeUnit(measure) && phrase.length <= MAX_UNIT_NAME_LENGTH)
    return ownUnit(line, phrase, language);
  if (!unit || unit.category === 'temperature') return null;
  const { catalog, locale } = line.context;
  const reading = readAmount(size, { units: catalog.units, locale, unit });
  return reading.status === 'read' && reading.value > 0 ? ownUnit(line, name, language, reading.amount) : null;
}

/** A unit with its size as typed in a Unit field, where any word may be its name. */
export const sizedUnitNamed = (text: string, context: LineContext): UnitChoice | null =>
  sizedUnit(new Line(text, context), text.trim(), context.locale.language, () => true);
