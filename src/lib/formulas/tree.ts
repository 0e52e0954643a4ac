import jsep from 'jsep';

import { storedTokens, type FunctionName, type Reference, type Sign, type Token } from './stored';

export type Operator = Exclude<Sign, '(' | ')'>;

/** What a formula takes from a tracker. */
export type Use = 'value' | FunctionName;

export const countsDays = (use: Use): use is 'daysSince' | 'daysSinceYes' =>
  use === 'daysSince' || use === 'daysSinceYes';

export interface Input {
  type: 'input';
  reference: Reference;
  use: Use;
  /** The index of its token. */
  place: number;
}

export type Tree =
  Input | { type: 'number'; value: number } | { type: 'operation'; operator: Operator; left: Tree; right: Tree };

/** A syntax error, with the index of the token that caused it. */
export class FormulaSyntaxError extends Error {
  constructor(
    readonly kind: 'valueMissing' | 'operatorMissing' | 'unclosed' | 'unopened' | 'needsTracker',
    readonly place: number,
  ) {
    super(kind);
  }
}

// jsep is given every token at one width, with values as numbered names, so that its positions lead back to tokens.
const WIDTH = 5;
const masked = (token: Token, place: number): string =>
  (token.type === 'sign' ? token.sign : `_${place}`).padEnd(WIDTH);

function firstPlace(expression: jsep.Expression): number {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'BinaryExpression') return firstPlace(node.left);
  if (node.type === 'UnaryExpression') return firstPlace(node.argument);
  if (node.type === 'CallExpression') return firstPlace(node.callee);
  if (node.type === 'SequenceExpression') return firstPlace(node.expressions[0]);
  return node.type === 'Identifier' ? Number(node.name.slice(1)) : 0;
}

function callTree({ callee, arguments: given }: jsep.CallExpression, tokens: readonly Token[]): Tree {
  const place = firstPlace(callee);
  const token = tokens[place];
  if (token.type !== 'function' || callee.type !== 'Identifier')
    throw new FormulaSyntaxError('operatorMissing', firstPlace(given[0] ?? callee));
  const input = given.length === 1 ? grown(given[0], tokens) : null;
  if (input?.type !== 'input' || input.use !== 'value') throw new FormulaSyntaxError('needsTracker', place);
  return { ...input, use: token.name };
}

function grown(expression: jsep.Expression, tokens: readonly Token[]): Tree {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'Identifier': {
      const place = firstPlace(node);
      const token = tokens[place];
      if (token.type === 'number') return { type: 'number', value: token.value };
      if (token.type === 'reference') return { type: 'input', reference: token.reference, use: 'value', place };
      throw new FormulaSyntaxError('needsTracker', place);
    }
    case 'UnaryExpression': {
      const right = grown(node.argument, tokens);
      if (node.operator === '+') return right;
      return { type: 'operation', operator: '*', left: { type: 'number', value: -1 }, right };
    }
    case 'BinaryExpression': {
      const [left, right] = [grown(node.left, tokens), grown(node.right, tokens)];
      return { type: 'operation', operator: node.operator as Operator, left, right };
    }
    case 'CallExpression':
      return callTree(node, tokens);
    default: {
      const [, second] =
        node.type === 'Compound' ? node.body : node.type === 'SequenceExpression' ? node.expressions : [];
      throw second
        ? new FormulaSyntaxError('operatorMissing', firstPlace(second))
        : new FormulaSyntaxError('valueMissing', 0);
    }
  }
}

/** jsep reports where the text ends, but the user needs the parenthesis that lacks its partner. */
function unpaired(tokens: readonly Token[]): FormulaSyntaxError | undefined {
  const open: number[] = [];
  for (const [place, token] of tokens.entries()) {
    if (token.type !== 'sign') continue;
    if (token.sign === '(') open.push(place);
    if (token.sign === ')' && open.pop() === undefined) return new FormulaSyntaxError('unopened', place);
  }
  return open.length > 0 ? new FormulaSyntaxError('unclosed', open[open.length - 1]) : undefined;
}

export function parseTokens(tokens: readonly Token[]): Tree | FormulaSyntaxError {
  try {
    return unpaired(tokens) ?? grown(jsep(tokens.map(masked).join('')), tokens);
  } catch (error) {
    if (error instanceof FormulaSyntaxError) return error;
    // jsep stops where a value should be, which is just past the sign that wants one.
    const { index = 0 } = error as { index?: number };
    return new FormulaSyntaxError('valueMissing', Math.max(0, Math.floor(index / WIDTH) - 1));
  }
}

/** Null where a stored formula cannot be read. */
export function treeOf(formula: string | null): Tree | null {
  const tree = parseTokens(storedTokens(formula));
  return tree instanceof FormulaSyntaxError ? null : tree;
}

/** From left to right. */
export function inputsIn(tree: Tree | null): Input[] {
  if (tree?.type === 'operation') return [...inputsIn(tree.left), ...inputsIn(tree.right)];
  return tree?.type === 'input' ? [tree] : [];
}
