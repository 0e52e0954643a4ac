import { useLayout } from '@/context/layout';

interface RowHeights {
  row: number;
  /** A day's heading in the list, or the table's column titles. */
  heading: number;
  footer: number;
}

const LIST: RowHeights = { row: 58, heading: 42, footer: 0 };
const TOUCH_TABLE: RowHeights = { row: 48, heading: 48, footer: 56 };
const DENSE_TABLE: RowHeights = { row: 38, heading: 42, footer: 46 };
const LAPTOP_TABLE: RowHeights = { row: 28, heading: 32, footer: 38 };

/** Rows have fixed heights, so that any of them can be placed without measuring. They grow with the system's text. */
export function useRowHeights(): RowHeights {
  const { wide, dense, short, textScale: scale } = useLayout();
  const { row, heading, footer } = dense ? (short ? LAPTOP_TABLE : DENSE_TABLE) : wide ? TOUCH_TABLE : LIST;
  return { row: Math.round(row * scale), heading: Math.round(heading * scale), footer: Math.round(footer * scale) };
}
