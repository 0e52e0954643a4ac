import { factsInOrder } from '@/lib/text/direction';
import { graphemesOf } from '@/lib/text/letters';

// Text can't be measured before the page exists, so these are Inter's widths in ems, rounded up.
const WIDTHS: [RegExp, number][] = [
  [/\p{Cf}/u, 0],
  [/[ iljíI.,:;'’!|·]/, 0.32],
  [/[tfr()/]/, 0.42],
  [/[mwMW@%—…æœÆŒ]/, 1.05],
  [/[a-zß-ÿ-]/, 0.61],
  [/\d/, 0.68],
  [/[\u0000-\u024f–−“”€]/, 0.78],
  [/[\u0250-\u07ff]/, 0.9],
];
/** Other scripts and emoji, in whichever font the system has for them. */
const WIDEST = 1.35;

export function widthOf(text: string): number {
  let width = 0;
  for (const letter of text) width += WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST;
  return width;
}

function wrapParagraph(paragraph: string, room: number): string[] {
  const lines = [''];
  let used = 0;
  for (const word of paragraph.match(/\S+ ?/g) ?? []) {
    for (const piece of widthOf(word) > room ? graphemesOf(word) : [word]) {
      if (used > 0 && used + widthOf(piece.trimEnd()) > room) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += widthOf(piece);
    }
  }
  return lines.map((line) => line.trim());
}

/** Breaks text into lines that fit `width` at `fontSize`. There is always at least one. */
export const wrap = (text: string, width: number, fontSize: number): string[] =>
  factsInOrder(text)
    .trim()
    .split(/[\r\n]+/)
    .flatMap((paragraph) => wrapParagraph(paragraph.replace(/\s+/g, ' '), width / fontSize));
