import { sum } from 'd3-array';
import { useState } from 'react';
import type { ScaledSize } from 'react-native';

import { SPACE, WIDTHS } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import type { ShownCard } from '@/lib/dashboard/cards';
import { columnsFor, intoRows, widthOfSpan } from '@/lib/dashboard/grid';

import { CARD_BODIES } from './bodies';

const LEAST_HEADER = 80;

export interface Slot {
  card: ShownCard;
  width: number;
  height: number;
  onHeight(height: number): void;
}

const roomOf = (width: number): 'wide' | 'narrow' => (width >= WIDTHS.roomy ? 'wide' : 'narrow');

/** The cards whose rows may start within a window of this size. */
export function cardsInView(
  cards: readonly ShownCard[],
  { width, height }: Pick<ScaledSize, 'width' | 'height'>,
): ShownCard[] {
  const rows = intoRows(cards, columnsFor(width / useLayout.getState().textScale));
  const heights = rows.map((row) =>
    Math.max(...row.map(({ card }) => CARD_BODIES[card.variant].height[roomOf(width)])),
  );
  return rows.flatMap((row, index) =>
    sum(heights.slice(0, index)) + LEAST_HEADER < height ? row.map(({ card }) => card) : [],
  );
}

/** Sizes cards to fill rows of this width. Each row is as tall as its tallest card. */
export function useGrid(cards: readonly ShownCard[], width: number): { slots: Slot[]; gap: number } {
  const [measured, setMeasured] = useState<Record<string, number | undefined>>({});
  const { textScale } = useLayout();
  const room = roomOf(width);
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
