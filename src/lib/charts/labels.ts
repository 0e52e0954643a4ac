import { clamp } from '@/lib/numbers/clamp';
import { graphemesOf } from '@/lib/text/letters';

import type { Label } from './model';

export const LABEL_SIZE = { axis: 11, strong: 13 } as const;

export const LABEL_ROW = 22;

/** The least width in which every chart's labels stay apart. */
export const NARROWEST_DRAWING = 190;

// SVG text can't be measured before it is drawn, so this is a generous average.
const LETTER_WIDTH = 0.6;
const LABEL_GAP = 8;

export const textWidth = (text: string, size: number = LABEL_SIZE.axis): number => text.length * size * LETTER_WIDTH;

export function shortened(text: string, width: number): string {
  const letters = graphemesOf(text);
  const room = Math.max(2, Math.floor(width / (LABEL_SIZE.strong * LETTER_WIDTH)));
  return letters.length <= room
    ? text
    : `${letters
        .slice(0, room - 1)
        .join('')
        .trimEnd()}…`;
}

/** A label under a plot. `at` runs from 0 at the plot's left edge to 1 at its right. */
export interface Tick {
  at: number;
  text: string;
}

/** Keeps every tick, or every second or third and so on, until none touch or leave the drawing. */
export function tickLabels(ticks: readonly Tick[], left: number, right: number, y: number): Label[] {
  const labels = ticks.map(({ at, text }): Label => {
    const half = textWidth(text) / 2;
    return { text, y, anchor: 'middle', x: clamp(left + at * (right - left), half, right - half) };
  });
  const touch = (a: Label, b: Label): boolean => b.x - a.x < (textWidth(a.text) + textWidth(b.text)) / 2 + LABEL_GAP;
  for (let stride = 1; ; stride++) {
    const kept = labels.filter((_, index) => index % stride === 0);
    if (!kept.some((label, index) => index > 0 && touch(kept[index - 1], label))) return kept;
  }
}
