import { NUMBER_PATTERN } from '@/lib/numbers/read';
import { clipped } from '@/lib/text/letters';
import { nameKey } from '@/lib/text/names';
import type { Message, MessageKey } from '@/lib/text/problem';
import { escapeSpreadsheetText } from '@/lib/text/spreadsheet';

const LONGEST_QUOTE = 40;
export const LONGEST_NUMBER = 60;

export const shortened = (cell: string): string => clipped(cell, LONGEST_QUOTE);

export const faultIn = (key: MessageKey, cell: string): Message => ({ key, params: { text: shortened(cell) } });

/** Equal for the ways in which one name gets typed down a column: "Water", "water.", "Ｗａｔｅｒ". */
export const looseKey = (name: string): string =>
  nameKey(name.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/(.)\.$/, '$1');

/** Takes off the apostrophe that kept a text from running as a formula. */
export function asTyped(cell: string): string {
  const bare = cell[0] === "'" ? cell.replace(/^'+/, '') : '';
  return escapeSpreadsheetText(bare) === bare ? cell : cell.slice(1);
}

/** The "kg" of "Weight (kg)". */
export const bracketedIn = (header: string): string | undefined => /[([]([^([]+)[)\]]$/.exec(header)?.[1];

/** What people put in a spreadsheet's cell to say that it is empty. */
export const isBlank = (cell: string): boolean => cell.length <= 4 && /^(?:[-–—]*|n\/[ad]|null)$/i.test(cell);

/** Whether at least half of some cells pass a test. */
export const mostly = <Cell>(cells: readonly Cell[], test: (cell: Cell, index: number) => unknown): boolean =>
  cells.length > 0 && cells.filter((cell, index) => test(cell, index)).length * 2 >= cells.length;

/** Of two spellings of one name, "Tea" beats "tea" and "TEA". Otherwise the first stands. */
export function isBetterSpelling(later: string, first: string): boolean {
  const isMixed = (text: string): boolean => text !== text.toLowerCase() && text !== text.toUpperCase();
  return !isMixed(first) && isMixed(later);
}

export interface WrittenNumber {
  negative: boolean;
  /** With its marks, and without a sign. */
  digits: string;
  /** What stands before or after it: "$", "kg". */
  unit: string;
}

const BARE_NUMBER = /^\d+(?:[.,]\d+)?$/;
const DRESSED_NUMBER = new RegExp(
  String.raw`^([-−–+]?) ?([a-z]{0,3}[^\w\s.,+(<>~#−–-]|[a-z]{3}(?=\s))?\s?([-−]?)(${NUMBER_PATTERN})\.?\s?([^\d\s.,:/+-][^\d]{0,19})?$`,
  'i',
);

export function splitNumber(cell: string): WrittenNumber | null {
  if (cell.length > LONGEST_NUMBER) return null;
  if (BARE_NUMBER.test(cell)) return { negative: false, digits: cell, unit: '' };
  const text = cell.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
  // Accounts write a negative amount in brackets.
  const owed = /^\((.+)\)$/.exec(text)?.[1];
  const [, sign, before, innerSign, digits, after] = DRESSED_NUMBER.exec(owed ?? text) ?? [];
  if (!digits || (before && after)) return null;
  return { negative: Boolean(owed || innerSign || (sign && sign !== '+')), digits, unit: before ?? after ?? '' };
}

/** "7:15" or "26:05:00". */
export const DURATION = /^-?(\d+):[0-5]\d(:[0-5]\d)?(?:[.,]\d+)?$/;
/** "7h15" or "5 ft 11 in", with the first unit. */
export const IN_PARTS = /^\d+ ?([a-z'’]{1,8}) ?\d+ ?[a-z"”]{0,8}(?: \d+ ?[a-z]{1,8})?$/i;
/** "1 1/2". Other pairs, such as a blood pressure of 120/80, are not one number. */
export const FRACTION = /^(?:\d+ )?(?:1\/[2348]|2\/3|3\/[48])(?![\d/])/;
export const HEX_COLOR = /^#[0-9a-f]{6}$/i;

/** "4/5" or "★★★★☆". */
export function readScore(cell: string): { score: number; outOf?: number } | null {
  const [, score, outOf] = /^(\d\d?) ?\/ ?(5|10)$/.exec(cell) ?? [];
  if (score) return { score: +score, outOf: +outOf };
  const stars = /^([★⭐]{1,10})☆*$/.exec(cell.replaceAll('\ufe0f', ''))?.[1];
  return stars ? { score: stars.length } : null;
}
