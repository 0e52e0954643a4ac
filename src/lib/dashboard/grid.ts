import { sum } from 'd3-array';

import type { CardSize } from '@/lib/records/cards';

const SPANS: Record<CardSize, number> = { small: 1, medium: 2, large: 4 };

// Even numbers, so that medium cards pair up.
const COLUMNS_FROM_WIDTH = [
  { columns: 8, width: 2080 },
  { columns: 6, width: 1500 },
  { columns: 4, width: 700 },
  { columns: 2, width: 280 },
];

/** `width` is in points of ordinary text, so large text gets fewer columns. */
export const columnsFor = (width: number): number =>
  COLUMNS_FROM_WIDTH.find((step) => width >= step.width)?.columns ?? 1;

export interface Cell<Card> {
  card: Card;
  /** In columns. */
  span: number;
}

const taken = (row: readonly Cell<unknown>[]): number => sum(row, ({ span }) => span);

function widen(row: readonly Cell<unknown>[], columns: number): void {
  const widestFirst = [...row].sort((a, b) => b.span - a.span);
  for (let turn = 0; taken(row) < columns; turn++) widestFirst[turn % row.length].span++;
}

/** Rows in the user's order. Where the next card doesn't fit, those before it widen, so that no hole is left. */
export function intoRows<Card extends { size: CardSize }>(cards: readonly Card[], columns: number): Cell<Card>[][] {
  const rows: Cell<Card>[][] = [];
  for (const card of cards) {
    const cell = { card, span: Math.min(SPANS[card.size], columns) };
    const row = rows.at(-1);
    if (row && taken(row) + cell.span <= columns) row.push(cell);
    else rows.push([cell]);
  }
  // Don't stretch a mostly empty last row, or one small card could span the whole monitor.
  for (const row of rows) if (row !== rows.at(-1) || taken(row) * 2 >= columns) widen(row, columns);
  return rows;
}

/** Rounded down, since a row that is a hair too wide would wrap. */
export const widthOfSpan = (span: number, columns: number, width: number, gap: number): number =>
  Math.floor(((width - 1 + gap) * span) / columns - gap);
