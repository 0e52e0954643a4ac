/** A flag, or a character with its skin tone, its marks and whatever is joined to it. */
const LETTER = /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\ufe0f|\u20e3|\u200d[^])*/gu;

/** Splits text into graphemes, so that truncating it never breaks an emoji. Phones lack `Intl.Segmenter`. */
export const graphemesOf = (text: string): string[] => text.match(LETTER) ?? [];

/** The start of a text, at a cost that doesn't depend on its length. Synced texts can be megabytes long. */
export const capped = (text: string, length: number): string =>
  text.length <= length ? text : `${text.slice(0, length).replace(/[\ud800-\udbff]$/, '')}…`;

/** More than fits in the few lines of any row or label. */
export const MAX_LABEL_LENGTH = 1000;

/** A text on one line, cut to `most` letters. */
export function clipped(text: string, most: number): string {
  const characters = graphemesOf(capped(text, MAX_LABEL_LENGTH + most).replace(/\s+/g, ' '));
  return characters.slice(0, most).join('') + (characters.length > most ? '…' : '');
}

/** "Walk, Bus, Train…" */
export const firstFew = (names: readonly string[], most: number): string =>
  names.slice(0, most).join(', ') + (names.length > most ? '…' : '');

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
