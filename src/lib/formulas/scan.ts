import { NUMBER_PATTERN } from '@/lib/numbers/read';
import { fold } from '@/lib/text/names';

import { FUNCTIONS, MOST_TOKENS, type FunctionName, type Sign } from './stored';
import { FUNCTION_SPELLINGS, SIGN_SPELLINGS } from './text';

export interface Stretch {
  start: number;
  end: number;
}

/** A run of typed text that is one name in brackets, number, word or sign. */
export interface Piece extends Stretch {
  kind: 'name' | 'openName' | 'numeral' | 'word' | 'mark';
  text: string;
}

const PIECE = new RegExp(String.raw`(\[(?:[^\]]|\]\])*)(\])?|(${NUMBER_PATTERN})|([\p{L}_][\p{L}\p{M}_]*)|\S`, 'giu');

/** Stops one piece past the most that a formula may have. */
export function piecesOf(typed: string): Piece[] {
  const pieces: Piece[] = [];
  for (const match of typed.matchAll(PIECE)) {
    const [text, opened, closed, number, word] = match;
    const kind = opened ? (closed ? 'name' : 'openName') : number ? 'numeral' : word ? 'word' : 'mark';
    if (pieces.push({ kind, text, start: match.index, end: match.index + text.length }) > MOST_TOKENS) break;
  }
  return pieces;
}

export const nameIn = ({ kind, text }: Piece): string =>
  text.slice(1, kind === 'name' ? -1 : undefined).replace(/]]/g, ']');

export const functionNamed = (word: string): FunctionName | undefined =>
  FUNCTIONS.find((name) => Object.values(FUNCTION_SPELLINGS[name]).some((spelling) => fold(spelling) === fold(word)));

export const signNamed = (mark: string): Sign | undefined =>
  (Object.keys(SIGN_SPELLINGS) as Sign[]).find((sign) => [...SIGN_SPELLINGS[sign]].includes(mark.toLowerCase()));
