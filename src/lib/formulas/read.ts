import type { Catalog } from '@/lib/catalog';
import { isLockedAway, ownNameOf } from '@/lib/catalog/concealment';
import { readNumber } from '@/lib/numbers/read';
import { clipped } from '@/lib/text/letters';
import { nameKey } from '@/lib/text/names';
import type { Message } from '@/lib/text/problem';

import { cycleThrough, referenceTo, type Calculated } from './references';
import { inputProblem } from './rules';
import { functionNamed, nameIn, piecesOf, signNamed, type Piece, type Stretch } from './scan';
import { MOST_TOKENS, referencesOf, storeTokens, type Reference, type Token } from './stored';
import { bracketed, type FormulaContext } from './text';
import { FormulaSyntaxError, inputsIn, parseTokens } from './tree';

export type FormulaReading =
  { formula: string; problem?: undefined; at?: undefined } | { formula: null; problem: Message; at?: Stretch };

interface Lexicon {
  number(text: string): number | undefined;
  reference(name: string): Reference | Message;
}

const LONGEST_QUOTE = 60;

const quoted = (text: string): string => clipped(text, LONGEST_QUOTE);

function tokenOf(piece: Piece, lexicon: Lexicon): Token | Message {
  const { kind, text } = piece;
  const params = { text: quoted(text) };
  if (kind === 'openName') return { key: 'formulas.problem.unclosedName' };
  if (kind === 'name') {
    const reference = lexicon.reference(nameIn(piece));
    return 'key' in reference ? reference : { type: 'reference', reference };
  }
  if (kind === 'numeral') {
    const value = lexicon.number(text) ?? NaN;
    return Number.isFinite(value) ? { type: 'number', value } : { key: 'formulas.problem.number', params };
  }
  const [sign, name] = [signNamed(text), functionNamed(text)];
  if (sign) return { type: 'sign', sign };
  if (name) return { type: 'function', name };
  if (kind === 'mark') return { key: 'formulas.problem.mark', params };
  return { key: 'formulas.problem.word', params: { example: bracketed(params.text) } };
}

/** A stored formula from a template such as "[cost] / [fuel] * 0.5", whose names `referenceFor` knows. */
export function buildFormula(template: string, referenceFor: (name: string) => Reference): string {
  const tokens = piecesOf(template).map((piece) => tokenOf(piece, { number: Number, reference: referenceFor }));
  return tokens.every((token) => 'type' in token) ? storeTokens(tokens) : '';
}

/** A tracker that the formula already named keeps its reference, and with it its unit. */
function referenceFinder(catalog: Catalog, owner: Calculated): Lexicon['reference'] {
  const kept = referencesOf(owner.formula);
  const used = new Set<Reference>();
  return (name): Reference | Message => {
    const isNamed = (tracker: Calculated): boolean =>
      !isLockedAway(tracker) && [tracker.name, ownNameOf(tracker)].map(nameKey).includes(nameKey(name));
    const tracker = catalog.trackers.find(isNamed) ?? catalog.deletedTrackers.find(isNamed);
    if (!tracker && owner.name && isNamed(owner))
      return { key: 'formulas.problem.cycle', params: { path: `${owner.name} → ${owner.name}` } };
    if (!tracker) {
      const slip = name.includes('[') ? 'unclosedName' : name.trim() ? 'unknown' : 'emptyName';
      return { key: `formulas.problem.${slip}`, params: { name: quoted(name) } };
    }
    const own = kept.filter(({ trackerId }) => tracker.memberIds.includes(trackerId));
    const reference = own.find((one) => !used.has(one)) ?? own.at(0) ?? referenceTo(catalog, tracker);
    used.add(reference);
    return reference;
  };
}

/** Parses typed text, and locates any error in it. `owner` still holds its previous formula. */
export function readFormula(typed: string, { catalog, locale }: FormulaContext, owner: Calculated): FormulaReading {
  const pieces = piecesOf(typed);
  const refused = (problem: Message, place: number): FormulaReading => {
    const piece = pieces.at(place);
    return { formula: null, problem, at: piece && { start: piece.start, end: piece.end } };
  };
  if (pieces.length === 0) return refused({ key: 'formulas.problem.missing' }, 0);
  if (pieces.length > MOST_TOKENS)
    return refused({ key: 'formulas.problem.tooLong', params: { most: MOST_TOKENS } }, MOST_TOKENS);

  const lexicon: Lexicon = {
    number: (text) => readNumber(text, locale)?.value,
    reference: referenceFinder(catalog, owner),
  };
  const tokens: Token[] = [];
  for (const piece of pieces) {
    const token = tokenOf(piece, lexicon);
    if ('key' in token) return refused(token, tokens.length);
    tokens.push(token);
  }

  const tree = parseTokens(tokens);
  if (tree instanceof FormulaSyntaxError)
    return refused({ key: `formulas.problem.${tree.kind}`, params: { text: pieces[tree.place].text } }, tree.place);
  for (const input of inputsIn(tree)) {
    const path = cycleThrough(catalog, { ...owner, formula: storeTokens([tokens[input.place]]) });
    if (path !== undefined) return refused({ key: 'formulas.problem.cycle', params: { path } }, input.place);
    const problem = inputProblem(catalog, input);
    if (problem) return refused(problem, input.place);
  }
  return { formula: storeTokens(tokens) };
}
