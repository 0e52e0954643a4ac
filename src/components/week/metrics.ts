import { useWindowDimensions, type ViewStyle } from 'react-native';

import { SIDEBAR_WIDTH } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { clamp } from '@/lib/numbers/clamp';
import type { SheetRow } from '@/lib/week/rows';

const LEAST_ROOM = { week: 600, longNames: 860, roomy: 980 };
const COMPACT = { name: 124, day: 46, leastDays: 2 };
const HEIGHTS = { header: 44, denseHeader: 36, heading: 28, row: 52, laptopRow: 49 };

export interface SheetMetrics {
  /** A phone's grid: the last few days, with no figure for the week. */
  compact: boolean;
  /** There is room for full-size text and icons. */
  roomy: boolean;
  /** Cells are buttons. */
  touch: boolean;
  dayCount: number;
  header: number;
  heading: number;
  row: number;
  /** Rows this far below the top of the view are drawn. */
  reach: number;
  widths: Record<'name' | 'day' | 'figure', ViewStyle>;
}

const share = (flexGrow: number): ViewStyle => ({ flexGrow, flexBasis: 0, minWidth: 0 });
const WEEK_WIDTHS = { name: share(2.3), day: share(1), figure: share(1.8) };
/** With room to spare, a row's goal gets enough of it to stay on one line. */
const LONG_NAME_WIDTHS = { ...WEEK_WIDTHS, name: share(3.2), figure: share(1.7) };

/** In a picture the sheet is always the whole week, drawn in full. */
export function useSheetMetrics(inPicture = false): SheetMetrics {
  const { width, height } = useWindowDimensions();
  const { wide, dense, short, gutter, textScale } = useLayout();
  const room = inPicture ? Infinity : (width - 2 * gutter - (wide ? SIDEBAR_WIDTH : 0)) / textScale;
  const compact = room < LEAST_ROOM.week;
  const roomy = room >= LEAST_ROOM.roomy;
  const grown = (length: number): number => Math.round(length * textScale);
  const widths = room >= LEAST_ROOM.longNames && !inPicture ? LONG_NAME_WIDTHS : WEEK_WIDTHS;
  return {
    compact,
    roomy,
    touch: !dense && !inPicture,
    dayCount: clamp(Math.floor((room - COMPACT.name) / COMPACT.day), COMPACT.leastDays, 7),
    header: grown(dense && roomy ? HEIGHTS.denseHeader : HEIGHTS.header),
    heading: grown(HEIGHTS.heading),
    row: grown(dense && short && roomy ? HEIGHTS.laptopRow : HEIGHTS.row),
    reach: inPicture ? Infinity : height,
    widths: compact ? { ...widths, day: { width: grown(COMPACT.day) } } : widths,
  };
}

/** Where each row starts, with its group's heading if it has one, and then where the last one ends. */
export function rowTops(rows: readonly SheetRow[], metrics: SheetMetrics): number[] {
  const tops = [0];
  for (const { heading } of rows)
    tops.push(tops[tops.length - 1] + metrics.row + (heading === undefined ? 0 : metrics.heading));
  return tops;
}

export const columnCount = ({ compact, dayCount }: SheetMetrics): number => dayCount + (compact ? 1 : 2);
