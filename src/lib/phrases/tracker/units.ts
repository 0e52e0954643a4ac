import { dequal } from 'dequal';

import type { Language } from '@/lib/text/locale';
import { fold } from '@/lib/text/names';
import type { UnitChoice } from '@/lib/units/custom';

import { CLOSING_PERIOD, type Line, type Span } from './line';
import type { Quantity } from './quantity';
import { couldBeUnit, knownUnit, likelyUnit, looksPlural, measureWordLanguage, ownUnit, sizedUnit } from './unit-words';
import { COMPOUNDS, FUNCTION_WORDS, LABELLED, SETTINGS, TIMED_SETTING, VERBS_WITH_IN, WEAK_NAMES } from './words';

const MOST_UNIT_WORDS = 6;
const WORD_STARTS = /(?<=^|[\s([:,])[^\s([:,]|(?<=\p{L}{3}|\d)[%°º$€£]/gu;
const COUNTED = /(?<=^[\s¿]*(?:how many|cuant[oa]s|(?:number|#) of|(?:numero|cantidad) de) )\p{L}+/u;
/** The opening of a question that is a name without it: "How many cups of tea?". */
const HOW_MANY = /(?<=^ *)¿?(?:how many|cuant[oa]s)(?= \p{L}+(?: (?:of|de) \p{L}+)?[ ?]*$)/u;
const RATE = /^[\p{L}$€£]+\/\p{L}+$/u;
const ANNOUNCEMENT = /(?:[([] ?)?(?:\b(?:measured |medid[oa] )?(in|en) +)$|[([] ?$/;

/** Where the words that are left end, ahead of any "per day". */
function unitEnd(line: Line): number {
  return line.rest.slice(0, line.find(CLOSING_PERIOD)?.start).replace(/[\s,;:.)\]]+$/, '').length;
}

/** Each run of words that ends at `end`, longest first. */
function endings(line: Line, end: number): (Span & { phrase: string })[] {
  return [...line.rest.slice(0, end).matchAll(WORD_STARTS)]
    .slice(-MOST_UNIT_WORDS)
    .filter(({ index }) => !line.spans.some((span) => span.start >= index && span.start < end))
    .map(({ index }) => ({ start: index, end: line.rest.trimEnd().length, phrase: line.text.slice(index, end) }));
}

/** The unit that a name starts with: "Cups of coffee", "Pages read", "How many cups of tea?". */
function leadingUnit(line: Line): UnitChoice | null {
  const first = line.find(COUNTED) ?? line.find(/\S+/);
  const word = first ? line.text.slice(first.start, first.end) : '';
  const unit = likelyUnit(line, word, false);
  // At the start, a single letter or a singular is just a word: "L theanine", "Step class", "Mi peso".
  const isSymbol = fold(word) === fold(unit?.symbol ?? '') && !/^\p{L}$|^(?:in|min?|bar|ha|st)$/iu.test(word);
  return unit && (isSymbol || looksPlural(word) || unit.id === 'percent') ? { unitId: unit.id } : null;
}

/** Whether the "in" is part of a verb, as in "Check in calls", or of what is timed, as in "Sit in silence minutes". */
function belongsToName(line: Line, phrase: string, start: number): boolean {
  const [verb, link] = line.wordsBefore(start).slice(-2);
  return (link === 'in' && VERBS_WITH_IN.has(verb)) || TIMED_SETTING.test(fold(phrase));
}

/** A custom unit that the words before it are usually measured in: "rows" after "Knitting". */
const usualOwnUnit = (line: Line, phrase: string, start: number): UnitChoice | undefined =>
  line
    .guess(start)
    .metrics.map(({ unit }) => unit)
    .find(({ newUnit }) => newUnit && fold(newUnit.plural) === fold(phrase));

function announcedUnit(line: Line, phrase: string, start: number, language: Language): UnitChoice | null {
  const sized = sizedUnit(line, phrase, language);
  if (sized) return sized;
  const isSetting = fold(phrase)
    .split(' ')
    .some((word) => SETTINGS.has(word));
  const known = likelyUnit(line, phrase, !isSetting);
  if (known) return { unitId: known.id };
  const isRate = RATE.test(phrase) && phrase.split('/').some((word) => knownUnit(line, word));
  if (isRate || measureWordLanguage(phrase)) return ownUnit(line, phrase, language);

  if (belongsToName(line, phrase, start)) return null;
  // "Time in meetings" and "Gasto en libros" say where it went, and "Lunch in Athens" names a place.
  const before = line.text.slice(0, start);
  const spent = line.guess(start).traits.has('spent') || leadingUnit(line) !== null;
  const isProperName = /^\p{Lu}/u.test(phrase) && / (?:in|en) +$/.test(before) && !usualOwnUnit(line, phrase, start);
  return couldBeUnit(phrase) && !isSetting && !spent && !isProperName ? ownUnit(line, phrase, language) : null;
}

/** "Weight in kg", "Weight (lb)", "Fruta en raciones", "Protein in scoops of 30 g". */
export function findAnnouncedUnit(line: Line): { unit: UnitChoice; span: Span } | null {
  for (const { phrase, start, end } of endings(line, unitEnd(line))) {
    const lead = line.find(ANNOUNCEMENT, start);
    if (!lead || line.wordsBefore(lead.start).length === 0) continue;
    const [link] = lead.groups;
    const unit = announcedUnit(
      line,
      phrase,
      start,
      link ? (link === 'en' ? 'es' : 'en') : line.context.locale.language,
    );
    if (unit) return { unit, span: { start: lead.start, end } };
  }
  return null;
}

function bareUnit(line: Line, phrase: string, start: number): UnitChoice | null {
  const { language } = line.context.locale;
  const known = likelyUnit(line, phrase, false);
  if (known) return { unitId: known.id };
  const isRate = RATE.test(phrase) && phrase.split('/').every((word) => knownUnit(line, word));
  if (isRate || measureWordLanguage(phrase)) return ownUnit(line, phrase, language);
  const sized = /^\p{L}+ (?:of|de) /u.test(phrase) ? sizedUnit(line, phrase, language) : null;
  return sized ?? usualOwnUnit(line, phrase, start) ?? null;
}

const isWeakName = (words: string[]): boolean => words.every((word) => WEAK_NAMES.has(word) || /^\d+k?$/.test(word));

/** Whether a counting word is only what a verb acts on: "Mop floors" and "Wash bottles", but not "Read pages". */
function isObject(line: Line, unit: UnitChoice, start: number): boolean {
  if (!line.guess().isAction || line.context.catalog.units.get(unit.unitId)?.symbol) return false;
  return !line.guess(start).metrics.some((usual) => dequal(usual.unit, unit));
}

/** "Water cups", "Coffee $". In "Daily steps", "Mum's tablets" and "Number of pages" the unit stays in the name. */
function readBareUnit(line: Line): void {
  for (const { phrase, ...span } of endings(line, unitEnd(line))) {
    const before = line.wordsBefore(span.start);
    const last = before.at(-1) ?? '';
    const counted = last === 'of' || last === 'de';
    const dangles = FUNCTION_WORDS.has(last) && !counted && !LABELLED.has(before.at(-2) ?? '');
    const isLabel = LABELLED.has(last) && phrase.length === 1;
    const unit = !last || dangles || isLabel ? null : bareUnit(line, phrase, span.start);
    if (!unit) continue;
    if (isObject(line, unit, span.start)) return;
    const isOwned =
      !line.context.catalog.units.get(unit.unitId)?.symbol &&
      (last === 's' || line.guess(span.start).traits.has('owner'));
    const stays = counted || isOwned || isWeakName(before) || COMPOUNDS.has(`${last} ${fold(phrase)}`);
    return line.take('unit', unit, ...(stays ? [] : [span]));
  }
}

export function readClosingUnit(line: Line): void {
  const announced = findAnnouncedUnit(line);
  if (announced) line.take('unit', announced.unit, announced.span);
  else if (!line.guess().isIdiom) readBareUnit(line);
}

export function readLeadingUnit(line: Line): void {
  const unit = leadingUnit(line);
  const [asking, mark] = [line.find(HOW_MANY), line.find(/\?+ *$/)];
  if (unit) line.take('unit', unit, ...(asking ? [asking, ...(mark ? [mark] : [])] : []));
}

/** "Eat 3 apples a day" is named "Eat apples", and "10000 steps a day" is named "Steps". */
export function takeUnitOf(line: Line, { unit, end }: Quantity): void {
  if (!unit) return;
  const before = line.wordsBefore(unit.span.start);
  const isThing = ['count', 'health', 'custom', 'energy', undefined].includes(
    line.context.catalog.units.get(unit.choice.unitId)?.category,
  );
  const stays = !/\p{L}/u.test(line.rest.slice(end)) && isWeakName(before) && (isThing || before.length === 0);
  line.take('unit', unit.choice, ...(stays ? [] : [unit.span]));
}
