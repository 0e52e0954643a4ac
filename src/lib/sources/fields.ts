import { NUMBER_PATTERN, readNumberWith, type DecimalMark } from '@/lib/numbers/read';
import { Problem } from '@/lib/text/problem';

/** The way to a value in a JSON or XML tree. A negative index counts from the end of its list. */
export type FieldPath = (string | number)[];

/** The key of an XML element's own text, where it has attributes too. */
export const OWN_TEXT = '#text';

export const isBranch = (value: unknown): value is object => typeof value === 'object' && value !== null;

function childOf(parent: unknown, step: string | number): unknown {
  if (typeof step === 'string') {
    if (isBranch(parent) && !Array.isArray(parent) && Object.hasOwn(parent, step)) return Reflect.get(parent, step);
    return undefined;
  }
  // In XML a list of one cannot be told from a single element.
  return (Array.isArray(parent) ? parent : [parent]).at(step);
}

export const valueAt = (tree: unknown, path: FieldPath): unknown => path.reduce(childOf, tree);

/** "current › temperature", with lists counted from 1. */
export const describePath = (path: FieldPath): string =>
  path
    .filter((step) => step !== OWN_TEXT)
    .map((step) => (typeof step === 'string' ? step : step < 0 ? '…' : step + 1))
    .join(' › ');

const LONGEST_NUMBER_TEXT = 40;
const LARGEST_NUMBER = 1e15;
const NUMBER_TEXT = new RegExp(`^([-−+]?)[$€£¥]?(${NUMBER_PATTERN})(?:[%°$€£¥][cf]?|\\s[^\\d\\s]{1,6})?$`, 'i');

function numberInText(text: string, decimalMark: DecimalMark): number | null {
  const [, sign, digits] = (text.length <= LONGEST_NUMBER_TEXT && NUMBER_TEXT.exec(text)) || [];
  if (!digits) return null;
  const [withPoint, withComma] = [readNumberWith(digits, '.'), readNumberWith(digits, ',')];
  const size = decimalMark === ',' && digits.includes(',') ? (withComma ?? withPoint) : (withPoint ?? withComma);
  return size && (sign === '-' || sign === '−') ? -size : size;
}

/**
 * A number, or text that is one, such as "21.5" or "21,5 °C". Programs everywhere write a decimal point, so "1.459" is
 * read as in JSON. The region's `decimalMark` decides "1,459".
 */
export function numberIn(value: unknown, decimalMark: DecimalMark = '.'): number | null {
  const number = typeof value === 'string' ? numberInText(value.trim(), decimalMark) : value;
  return typeof number === 'number' && Math.abs(number) < LARGEST_NUMBER ? number : null;
}

export function numberAt(tree: unknown, path: FieldPath, decimalMark?: DecimalMark): number {
  const value = valueAt(tree, path);
  const number = numberIn(value, decimalMark);
  if (number !== null) return number;
  throw new Problem(value === undefined ? 'sources.problem.fieldGone' : 'sources.problem.notNumber');
}
