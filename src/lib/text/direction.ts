// Without bidi isolation, a right-to-left name reorders the numbers and punctuation next to it.

/** The right-to-left scripts, and the controls that turn other text around. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u2067\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
/** What the app puts between the facts of one line. */
const SEPARATOR = /( [·→›] )/;
const [LEFT_TO_RIGHT_MARK, ISOLATE, END_ISOLATE] = ['\u200e', '\u2068', '\u2069'];

export const holdsRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text);

/** Text that can stand in a left-to-right sentence without reordering it. Most text is returned as it is. */
export function isolated(text: string): string {
  if (!holdsRightToLeft(text)) return text;
  return text
    .split(SEPARATOR)
    .map((fact) => (holdsRightToLeft(fact) ? LEFT_TO_RIGHT_MARK + ISOLATE + fact + END_ISOLATE : fact))
    .join('');
}

/** Keeps a line of several facts in their order. A text that stands alone keeps its own direction. */
export const factsInOrder = (line: string): string => (SEPARATOR.test(line) ? isolated(line) : line);
