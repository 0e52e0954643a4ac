import { wordSet } from '@/lib/text/word-set';

import { MORPHOLOGY, type ParsedName, type Term } from './parse';
import type { Trait } from './types';

/** The parts that a name's terms play. */
export interface Roles {
  /** The term that says how it is tracked: "temperature" in "Emma's temperature". */
  head?: Term;
  /** What the head is of: "battery" in "Battery level". */
  subject?: Term;
  /** A verb that opens the name and has something after it: "Walk the dog". */
  verb?: Term;
  /** What was done to the head: "Eggs collected". */
  participle?: Term;
}

export const has = (term: Term | undefined, trait: Trait): boolean => term?.topic?.traits?.includes(trait) ?? false;

// An unknown word may be of either language, so the endings of both are tried.
const ENDINGS = Object.values(MORPHOLOGY).flatMap(({ endings }) => endings);

/** How a term is tracked by itself: as its topic is, or as its form suggests. */
export function metricsOf({ topic, form, key }: Term): string | undefined {
  if (topic) return topic.metrics;
  const byEnding = ENDINGS.find(([ending]) => ending.test(key))?.[1];
  return byEnding ?? (form === 'plural' ? 'count' : undefined);
}

export const isTrackedAs = (term: Term, metric: string): boolean => metricsOf(term)?.split(' ')[0] === metric;

/** A plural of things to count, unlike "groceries" or "plants". */
export const isCounted = (term: Term | undefined): boolean =>
  term?.form === 'plural' && !has(term, 'owner') && (!term.listed || isTrackedAs(term, 'count'));

const OUTCOMES = wordSet(
  'missed, skipped, completed, finished, closed, failed, dropped, canceled, cancelled, solved, soiled',
);
const PRONOUNS = wordSet('me, se, le, nos');

function openingVerb({ terms, language }: ParsedName, head: Term | undefined): Term | undefined {
  const { isVerb, fillers, headFirst } = MORPHOLOGY[language];
  const [first, ...rest] = terms;
  if (rest.every(({ key }) => fillers.has(key)) || fillers.has(first.key)) return undefined;
  const hasObject = rest[0].afterArticle && rest[0].clause === 0;
  if (PRONOUNS.has(first.key) || (hasObject && !headFirst && !has(first, 'quantity'))) return first;
  // "Walk distance" and "Call duration" start with nouns.
  if (first.topic && has(head, 'quantity') && !hasObject && !has(first, 'quantity')) return undefined;
  const [word] = first.key.split(' ');
  if (first.form !== 'past') return isVerb(word) && (headFirst || word === first.key) ? first : undefined;
  // "Café" only looks like a past, "Spent on lunch" is money, and "Missed calls" are calls.
  if (headFirst || has(first, 'quantity')) return first.listed ? undefined : first;
  const isAdjective =
    /ed$/.test(word) &&
    (has(head, 'quantity') || (isCounted(head) && OUTCOMES.has(word)) || isTrackedAs(first, 'scale'));
  return isAdjective ? undefined : first;
}

export function rolesIn(name: ParsedName): Roles {
  const { headFirst, fillers } = MORPHOLOGY[name.language];
  const inOrder = (headFirst ? [...name.terms] : [...name.terms].reverse()).sort((a, b) => a.clause - b.clause);
  const participle = inOrder.find(
    (term) =>
      term.form === 'past' &&
      term.clause === 0 &&
      term !== name.terms[0] &&
      (!term.listed || has(term, 'quantity') || (!headFirst && !isTrackedAs(term, 'scale'))) &&
      (headFirst || inOrder.slice(0, inOrder.indexOf(term)).every(({ key }) => fillers.has(key))),
  );

  // Lower ranks come first. Within a rank, the language's word order decides.
  const rank = (term: Term): number => {
    if (has(term, 'owner')) return 6;
    if (term === participle) return has(term, 'quantity') && term.listed ? 1 : 5;
    if (term.clause > 0) return fillers.has(term.key) ? 7 : 4;
    if (fillers.has(term.key)) return 3;
    return has(term, 'quantity') && (headFirst || participle) ? 0 : 2;
  };
  const [head] = inOrder
    .filter((term) => term.topic ?? (!fillers.has(term.key) && metricsOf(term)))
    .sort((a, b) => rank(a) - rank(b));
  const subject = inOrder.find((term) => term !== head && term.topic && !fillers.has(term.key));
  return { head, subject, participle, verb: openingVerb(name, head) };
}
