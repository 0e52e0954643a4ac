import { fold, MAX_TEXT_LENGTH } from './names';

const LONGEST_QUERY = 200;
const CHARACTERS_BEFORE_MATCH = 24;

/** The words that a search looks for, without case or accents. */
export const searchWords = (query: string): string[] => [
  ...new Set(fold(query.slice(0, LONGEST_QUERY)).match(/[^\s\0]+/g)),
];

/** A record that a search found, with the text of its attachment if the words are in that. */
export type Found<Owner> = Owner & { attached?: string };

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

/** The part of a very long text that holds a word of the query. Parts overlap, so that no word is cut in all of them. */
function partHolding(text: string, words: readonly string[]): string {
  const partAt = (start: number): string => text.slice(start, start + MAX_TEXT_LENGTH + LONGEST_QUERY);
  for (let start = 0; start < text.length; start += MAX_TEXT_LENGTH) {
    const folded = fold(partAt(start));
    if (words.some((word) => folded.includes(word))) return partAt(start);
  }
  return partAt(0);
}

/** A text on one line, starting shortly before the first word of the query that it holds. */
export function excerptOf(text: string, query: string): Excerpt {
  const words = searchWords(query);
  const characters = [...partHolding(text, words).replace(/\s+/g, ' ')];
  const folded = characters.map(fold);
  // Folding can change a character's length, so each folded position remembers its character.
  const sources = folded.flatMap((letters, position) => Array<number>(letters.length).fill(position));
  const haystack = folded.join('');
  const word = [words.join(' '), ...words].find((candidate) => candidate && haystack.includes(candidate));
  if (!word) return { before: characters.join(''), match: '', after: '' };

  const at = haystack.indexOf(word);
  const [start, end] = [sources[at], sources[at + word.length] ?? characters.length];
  const lead = characters.slice(Math.max(0, start - CHARACTERS_BEFORE_MATCH), start).join('');
  return {
    before: start > CHARACTERS_BEFORE_MATCH ? `…${lead.replace(/^\S* /, '')}` : lead,
    match: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}

/** Whether the text contains every word of the filter. A blank filter matches everything. */
export function passesFilter(text: string, filter: string): boolean {
  return searchWords(filter).every((word) => fold(text).includes(word));
}

export const holdsWords = (text: string, query: string): boolean =>
  searchWords(query).length > 0 && passesFilter(text, query);
