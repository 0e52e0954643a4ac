import jsep from 'jsep';

import { MAX_MAGNITUDE, withoutCancellation, withoutNoise } from '@/lib/numbers/precision';
import { readNumber } from '@/lib/numbers/read';
import { inFigures } from '@/lib/phrases/number-words';
import type { Amount } from '@/lib/records/fields';
import { Problem, type Message, type Translate } from '@/lib/text/problem';

import { formatAmount } from './format';
import { scanQuantity, valueIn, type AmountContext, type Quantity } from './scan-quantity';
import { spellingKey } from './spellings';
import { twoValuesIn } from './two-values';

export type { AmountContext } from './scan-quantity';

const LONGEST_AMOUNT = 200;
const OPERATOR = /^(?:[-+*/()]|x(?!\p{L}))/u;
const RANGE = /^([\d.,]+)-([\d.,]+)[\p{L} ]*$/u;
const HYPHENED_FRACTION = /^(\d+)-(?=[1-7]\/[2348](?![\d.,]))/;
const CENTS_AFTER_SIGN = /^(\d+)(\p{Sc})(\d\d)$/u;

export type AmountReading =
  | { status: 'empty' }
  | { status: 'refused'; problem: Message }
  | {
      status: 'read';
      /** In the unit that was typed, which is how an entry keeps it. */
      amount: Amount;
      /** In the field's unit. */
      value: number;
      /** Anything but one plain number: the field shows how it was read. */
      interpreted: boolean;
    };

const tidy = (text: string): string =>
  spellingKey(text.replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`))
    .replace(/[−–]/g, '-')
    .replace(/×/g, '*')
    .replace(/[÷⁄]/g, '/')
    .replace(HYPHENED_FRACTION, '$1 ')
    .replace(CENTS_AFTER_SIGN, '$1.$3$2');

/** Resolves apostrophes, which can mean feet, minutes ("45'") or, in decimal-comma regions, decimals ("72'5"). */
function normalizeApostrophes(text: string, { unit, locale }: AmountContext): string {
  const id = unit?.id ?? '';
  const marksUnit = ['ft', 'in', 'min', 's'].includes(id) || (id === 'cm' && /^[3-7]'/.test(text));
  const settled = locale.decimalMark === ',' && !marksUnit ? text.replace(/(\d)'(?=\d\d?(?![\d"']))/g, '$1,') : text;
  return unit?.dimension === 'time'
    ? settled
        .replace(/"|''/g, 's ')
        .replace(/'(?!\d{3})/g, 'min ')
        .trim()
    : settled;
}

/** Detects ranges like "7-8", so that they aren't read as subtraction. */
function isRange(text: string, { locale }: AmountContext): boolean {
  const [from, to] =
    RANGE.exec(text)
      ?.slice(1)
      .map((end) => readNumber(end, locale)?.value) ?? [];
  return from !== undefined && to !== undefined && from < to;
}

/** Replaces each quantity with its index in a list, leaving plain arithmetic for the parser. */
function separate(text: string, context: AmountContext): { arithmetic: string; quantities: Quantity[] } {
  const quantities: Quantity[] = [];
  let arithmetic = '';
  for (let rest = text; rest;) {
    const operator = OPERATOR.exec(rest)?.[0];
    const scanned = operator ? null : scanQuantity(rest, context, !arithmetic.endsWith('/'));
    if (operator) {
      arithmetic += operator === 'x' ? '*' : operator;
      rest = rest.slice(1).trimStart();
    } else if (scanned) {
      arithmetic += ` ${quantities.push(scanned) - 1}`;
      rest = scanned.rest;
    } else {
      const word = quantities.length > 0 ? /^\p{L}+/u.exec(rest)?.[0] : undefined;
      throw word ? new Problem('amounts.unknownUnit', { text: word }) : new Problem('amounts.notANumber', { text });
    }
  }
  return { arithmetic, quantities };
}

function combine(operator: string, left: Quantity, right: Quantity, context: AmountContext): Quantity {
  if (operator === '+' || operator === '-') {
    const unit = left.unit === right.unit ? left.unit : undefined;
    const [a, b] = [left, right].map((term) => valueIn(term, unit ?? context.unit, context));
    return { value: withoutCancellation(operator === '+' ? a + b : a - b, Math.abs(a)), unit };
  }
  if (right.unit && (left.unit || operator === '/')) throw new Problem('amounts.unitsMultiplied');
  if (operator === '*') return { value: withoutNoise(left.value * right.value), unit: left.unit ?? right.unit };
  if (operator !== '/') throw new Problem('amounts.unfinished');
  if (right.value === 0) throw new Problem('amounts.dividedByZero');
  return { value: left.value / right.value, unit: left.unit };
}

function evaluate(expression: jsep.Expression, quantities: Quantity[], context: AmountContext): Quantity {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'Literal') return quantities[node.value as number];
  if (node.type === 'UnaryExpression') {
    const { value, unit } = evaluate(node.argument, quantities, context);
    return { value: node.operator === '-' ? 0 - value : value, unit };
  }
  if (node.type !== 'BinaryExpression') throw new Problem('amounts.unfinished');
  return combine(
    node.operator,
    evaluate(node.left, quantities, context),
    evaluate(node.right, quantities, context),
    context,
  );
}

/** Reads what was typed in a number field: arithmetic, fractions, clock times and any unit that converts. */
export function readAmount(typed: string, context: AmountContext): AmountReading {
  if (typed.length > LONGEST_AMOUNT) return { status: 'refused', problem: { key: 'amounts.tooLong' } };
  const twoValues = twoValuesIn(typed, context.unit);
  if (twoValues) return { status: 'refused', problem: twoValues };
  const text = tidy(typed.replace(/^\s*=(?=\s*[\d(])/, ''));
  if (!text) return { status: 'empty' };
  try {
    if (isRange(text, context)) throw new Problem('amounts.range');
    const { arithmetic, quantities } = separate(
      inFigures(normalizeApostrophes(text, context), context.locale),
      context,
    );
    const quantity = evaluate(jsep(arithmetic), quantities, context);
    const value = valueIn(quantity, context.unit, context);
    if (!(Math.max(Math.abs(value), Math.abs(quantity.value)) <= MAX_MAGNITUDE))
      throw new Problem('entries.problem.tooLarge');
    const amount = { value: quantity.value, unitId: (quantity.unit ?? context.unit)?.id ?? null };
    return {
      status: 'read',
      amount,
      value,
      interpreted: readNumber(text.replace(/^-/, ''), context.locale)?.ambiguous ?? true,
    };
  } catch (error) {
    // Whatever else is thrown is the parser refusing the arithmetic.
    const { key, params } = error instanceof Problem ? error : new Problem('amounts.unfinished');
    return { status: 'refused', problem: { key, params } };
  }
}

/** Shows how the input was parsed, such as "= 2.11 cups". Digit grouping is left out, as it could be ambiguous. */
export function describeReading(
  reading: AmountReading,
  { unit, locale }: AmountContext,
  t: Translate,
): string | undefined {
  if (reading.status !== 'read' || !reading.interpreted) return undefined;
  return t('amounts.readAs', { amount: formatAmount(reading.value, unit, { ...locale, groupMark: '' }) });
}
