import { isolated } from '@/lib/text/direction';
import type { FormatContext } from '@/lib/text/format-context';
import type { Language } from '@/lib/text/locale';

import { storedTokens, type FunctionName, type Sign, type Token } from './stored';

/** The first of each is the one that is shown. */
export const SIGN_SPELLINGS: Record<Sign, string> = {
  '+': '+',
  '-': '−-–',
  '*': '×*·x',
  '/': '÷/',
  '(': '(',
  ')': ')',
};

/** Either language's names are understood in both. */
export const FUNCTION_SPELLINGS: Record<FunctionName, Record<Language, string>> = {
  daysSince: { en: 'daysSince', es: 'díasDesde' },
  daysSinceYes: { en: 'daysSinceYes', es: 'díasDesdeSí' },
  latest: { en: 'latest', es: 'último' },
};

export type FormulaContext = Pick<FormatContext, 'catalog' | 'locale'>;

/** A closing bracket inside a name is written twice. */
export const bracketed = (name: string): string => `[${name.replace(/]/g, ']]')}]`;

function shown({ catalog, locale }: FormulaContext, token: Token, named: typeof bracketed): string {
  if (token.type === 'number') return String(token.value).replace('.', locale.decimalMark);
  if (token.type === 'sign') return SIGN_SPELLINGS[token.sign][0];
  if (token.type === 'function') return FUNCTION_SPELLINGS[token.name][locale.language];
  return named(catalog.trackerById.get(token.reference.trackerId)?.name ?? '?');
}

const isSign = (token: Token, signs: string): boolean => token.type === 'sign' && signs.includes(token.sign);

/** A stored formula as the user edits it: "[Cost] ÷ [Fuel]". */
export function formulaText(context: FormulaContext, formula: string | null, named = bracketed): string {
  const tokens = storedTokens(formula);
  const joinsTwo = (index: number): boolean =>
    index > 0 && isSign(tokens[index], '+-*/') && !isSign(tokens[index - 1], '+-*/(');
  return tokens
    .map((token, index) => (joinsTwo(index) ? ` ${shown(context, token, named)} ` : shown(context, token, named)))
    .join('');
}

/** `formulaText` for display. Names are bidi-isolated so that right-to-left ones don't reorder the formula. */
export const describeFormula = (context: FormulaContext, formula: string | null): string =>
  formulaText(context, formula, (name) => bracketed(isolated(name)));
