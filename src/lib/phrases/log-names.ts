import type { Tracker } from '@/lib/catalog';
import { ownNameOf } from '@/lib/catalog/concealment';
import { fold } from '@/lib/text/names';

/** Folds a word and trims its punctuation for matching. A word that is all punctuation, like ":)", is kept. */
export const bareWord = (word: string): string => fold(word).replace(/^[¿¡("'“«]+|[?!)"'”».,:;]+$/g, '') || word;

const wordsOfName = (name: string): string[] => name.split(/\s+/).map(bareWord).filter(Boolean);

export const FIT = { none: 0, loose: 1, start: 2, whole: 3 } as const;

/** How well typed words name something: in full, by its start, or by its later words or initials. */
function fitOf(typed: readonly string[], name: readonly string[]): number {
  if (typed.length === 0 || typed.includes('')) return FIT.none;
  const joined = (words: readonly string[]): string => words.join('').replace(/-/g, '');
  // A number is never short for a longer one: "room 1" doesn't name "Room 12".
  const startsAt = (offset: number): boolean =>
    typed.every((word, index) =>
      /^\d+$/.test(word) ? name[offset + index] === word : name[offset + index]?.startsWith(word),
    );
  if (joined(typed) === joined(name)) return FIT.whole;
  if (startsAt(0) || joined(typed) === `${joined(name)}s`) return FIT.start;
  if (joined(typed).length < 2 || /^\d/.test(typed[0])) return FIT.none;
  const initials = typed.length === 1 && typed[0] === name.map((word) => word[0]).join('');
  return initials || name.some((_, offset) => startsAt(offset)) ? FIT.loose : FIT.none;
}

/** The items that some words name best. */
export function bestNamed<Item extends { label: string }>(words: string, items: readonly Item[]): Item[] {
  const fits = items.map(({ label }) => fitOf(wordsOfName(words), wordsOfName(label)));
  const best = Math.max(FIT.loose, ...fits);
  return items.filter((_, index) => fits[index] === best);
}

/** How many of a line's first words name something, and how well. The longest run that fits is taken. */
export function leadingName(words: readonly string[], name: string): { length: number; fit: number } {
  const own = wordsOfName(name);
  const bare = words.slice(0, own.length + 1).map(bareWord);
  const runs = bare.map((_, last) => ({ length: last + 1, fit: fitOf(bare.slice(0, last + 1), own) }));
  return runs.filter(({ fit }) => fit !== FIT.none).at(-1) ?? { length: 0, fit: FIT.none };
}

const SHORTEST_PART_OF_NAME = 4;

/** How many words name something in the middle of a line, or zero. There "on" is too short to mean "On my mind". */
export function wordsNaming(words: readonly string[], name: string): number {
  const { length, fit } = leadingName(words, name);
  return fit === FIT.whole || words.slice(0, length).some((word) => word.length >= SHORTEST_PART_OF_NAME) ? length : 0;
}

export interface NameMatch {
  tracker: Tracker;
  /** The words from `start` up to `end` name it. */
  start: number;
  end: number;
  fit: number;
}

const LATEST_START = 6;
const SHORTEST_LATE_NAME = 3;

/** Every run of words that could name a tracker. Past the first word, a letter or two is not enough. */
export function findNameMatches(words: readonly string[], trackers: readonly Tracker[]): NameMatch[] {
  const bare = words.map(bareWord);
  return trackers.flatMap((tracker) => {
    const name = wordsOfName(ownNameOf(tracker));
    return bare.slice(0, LATEST_START + 1).flatMap((first, start) => {
      if (start > 0 && first.length < SHORTEST_LATE_NAME && first !== name[0]) return [];
      return bare
        .slice(start, start + name.length + 1)
        .map((_, last) => ({
          tracker,
          start,
          end: start + last + 1,
          fit: fitOf(bare.slice(start, start + last + 1), name),
        }))
        .filter(({ fit }) => fit !== FIT.none);
    });
  });
}

export const LEADING_VERB = /^(?:log|add|anotar?|apuntar?)$/i;
