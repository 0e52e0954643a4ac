import { useState } from 'react';

import { SPACE, WIDTHS } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import type { ShownCard } from '@/lib/dashboard/cards';
import { columnsFor, intoRows, widthOfSpan } from '@/lib/dashboard/grid';

import { CARD_BODIES } from './bodies';

export interface Slot {
  card: ShownCard;
  width: number;
  height: number;
  onHeight(height: number): void;
}

/** Sizes cards to fill rows of this width. Each row is as tall as its tallest card. */
export function useGrid(cards: readonly ShownCard[], width: number): { slots: Slot[]; gap: number } {
  const [measured, setMeasured] = useState<Record<string, number | undefined>>({});
  const { textScale } = useLayout();
  const room = width >= WIDTHS.roomy ? 'wide' : 'narrow';
  const gap = room === 'wide' ? SPACE.lg : SPACE.md;
  const columns = columnsFor(width / textScale);

  const slots = intoRows(width > 0 ? cards : [], columns).flatMap((row) => {
    const cells = row.map(({ card, span }) => {
      const cardWidth = widthOfSpan(span, columns, width, gap);
      return { card, width: cardWidth, key: `${card.id} ${cardWidth}` };
    });
    const height = Math.max(
      ...cells.flatMap(({ card, key }) => [CARD_BODIES[card.variant].height[room], measured[key] ?? 0]),
    );
    return cells.map(({ key, ...cell }) => {
      // Ignore a height equal to the row's, since the card may only have been stretched to fit.
      const onHeight = (taken: number): void => {
        if (taken > SPACE.huge && Math.abs(taken - height) > 1)
          setMeasured((all) => ({ ...all, [key]: Math.ceil(taken) }));
      };
      return { ...cell, height, onHeight };
    });
  });
  return { slots, gap };
}
