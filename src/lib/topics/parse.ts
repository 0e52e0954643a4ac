import { LANGUAGES, type Language } from '@/lib/text/locale';
import { fold } from '@/lib/text/names';

import { ENGLISH } from './languages/english';
import { SPANISH } from './languages/spanish';
import type { Morphology, Word, WordForm } from './languages/types';
import { OPTIONAL_LINKS, topicMisspelt, topicNamed, topicOfDrug } from './lookup';
import type { Topic } from './types';

export const MORPHOLOGY: Record<Language, Morphology> = { en: ENGLISH, es: SPANISH };

/** A word of a name, or a few that name one thing. */
export interface Term extends Word {
  form: WordForm;
  language: Language;
  topic?: Topic;
  /** Its topic lists this very form of it. */
  listed: boolean;
  /** Counts from 0, and goes up at each preposition, comma or bracket. */
  clause: number;
}

const LONGEST_PHRASE = 4;
const MOST_WORDS = 16;
const TOKENS = /[\p{L}\p{N}]+(?:['’]s?)?|\p{So}|[,;:()[\]/&+]| [-–—] /gu;

function wordsOf(name: string): Word[] {
  const words: Word[] = [];
  let [opensClause, afterArticle] = [true, false];
  for (const { 0: token, index, input } of name.normalize('NFC').toLowerCase().matchAll(TOKENS)) {
    const text = token.replace(/['’]s?$/, '');
    const isArticle = LANGUAGES.some((language) => MORPHOLOGY[language].articles.has(text));
    const isBreak = OPTIONAL_LINKS.has(text) || !/[\p{L}\p{N}\p{So}]/u.test(text);
    if (!isArticle && !isBreak)
      words.push({ text, key: fold(text), isJoined: input[index - 1] === '-', opensClause, afterArticle });
    [opensClause, afterArticle] = [isBreak || (isArticle && opensClause), isArticle && !opensClause];
  }
  return words.slice(0, MOST_WORDS);
}

const ENGLISH_SIGNS = /\w{4}ed\b|\b(?:the|of|my)\b|ght/i;
const SPANISH_SIGNS = /[áéíóúñ¿¡]|\b(?:del?|al|el|la|los|las)\b|cion(?:es)?\b/i;

/** A name may be in either language, whatever the device's is. */
function languageOf(name: string, words: Word[], usual: Language): Language {
  const known = (language: Language): number => {
    const { links, fillers, formOf, basesOf } = MORPHOLOGY[language];
    const isTopic = (word: Word): boolean =>
      [word.key, ...basesOf(word, formOf(word))].some((key) => topicNamed(key, language));
    return words.filter((word) => links.has(word.key) || fillers.has(word.key) || isTopic(word)).length;
  };
  const [english, spanish] = [known('en'), known('es') + (SPANISH_SIGNS.test(name) ? 2 : 0)];
  if (english === spanish) return ENGLISH_SIGNS.test(name) ? 'en' : usual;
  return english > spanish ? 'en' : 'es';
}

type Found = Pick<Term, 'topic' | 'listed' | 'form' | 'language'>;

/** The topic that these words name together. The first or the last of them may be inflected. */
function findTopic(words: Word[], language: Language): Found | undefined {
  const { formOf, basesOf, headFirst, isVerb } = MORPHOLOGY[language];
  const keys = words.map(({ key }) => key);
  const listed = topicNamed(keys.join(' '), language);
  if (listed) return { topic: listed, listed: true, form: formOf(words.at(headFirst ? 0 : -1)!), language };
  for (const place of new Set([0, words.length - 1])) {
    const form = formOf(words[place]);
    for (const base of basesOf(words[place], form)) {
      const topic = topicNamed(keys.map((key, index) => (index === place ? base : key)).join(' '), language);
      // "Walk the dogs" is as much one chore as "Walk the dog".
      if (topic) return { topic, listed: place > 0 && isVerb(keys[0]), form, language };
    }
  }
  return undefined;
}

/** The longest term that the words start with. Words of the `other` language are found too, as loans. */
function firstTerm(words: Word[], language: Language, other: Language): [found: Found, length: number] {
  const { links, fillers, formOf } = MORPHOLOGY[language];
  for (let length = Math.min(LONGEST_PHRASE, words.length); length > 0; length--) {
    const phrase = words.slice(0, length);
    const isOwnWord = length === 1 && (links.has(phrase[0].key) || fillers.has(phrase[0].key));
    const found = findTopic(phrase, language) ?? (isOwnWord ? undefined : findTopic(phrase, other));
    if (found) return [found, length];
  }
  const topic = topicOfDrug(words[0].key);
  return [{ topic, listed: topic !== undefined, form: formOf(words[0]), language }, 1];
}

function respelt(term: Term): Term {
  const topic =
    term.form === 'plural' ? undefined : (topicMisspelt(term.key, term.language) ?? topicMisspelt(term.key, 'en'));
  return topic ? { ...term, topic, listed: true } : term;
}

export interface ParsedName {
  language: Language;
  /** Without articles, prepositions and numbers. */
  terms: Term[];
}

export function parseName(name: string, usual: Language): ParsedName {
  const words = wordsOf(name);
  const language = languageOf(name, words, usual);
  const terms: Term[] = [];
  let clause = 0;
  while (words.length > 0) {
    const [found, length] = firstTerm(words, language, language === 'es' ? 'en' : usual);
    const phrase = words.splice(0, length);
    const [first] = phrase;
    const isLink = length === 1 && MORPHOLOGY[language].links.has(first.key);
    if (terms.length > 0 && (isLink || first.opensClause)) clause++;
    if (isLink || (!found.topic && /^\d/.test(first.key))) continue;
    // A term's text may become a unit, so "dolores de cabeza" is cut to "dolores".
    const end = phrase.findIndex((word, index) => index > 0 && word.opensClause);
    const text = (end < 0 ? phrase : phrase.slice(0, end))
      .map((word) => (word.isJoined ? '-' : ' ') + word.text)
      .join('')
      .slice(1);
    terms.push({ ...first, ...found, text, key: phrase.map(({ key }) => key).join(' '), clause });
  }
  const isKnown = terms.some(({ topic }) => topic);
  return { language, terms: isKnown ? terms : terms.map(respelt) };
}
