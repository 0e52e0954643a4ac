/** A text on one line, cut to `most` characters. It never cuts an emoji's two halves apart. */
export function clipped(text: string, most: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, most).join('') + (characters.length > most ? '…' : '');
}

/** "Walk, Bus, Train…" */
export const firstFew = (names: readonly string[], most: number): string =>
  names.slice(0, most).join(', ') + (names.length > most ? '…' : '');

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
