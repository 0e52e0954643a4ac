import { Dimensions, Platform } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { BROWSER_GROWTH, MOST_GROWTH } from '@/constants/text-size';
import { WIDTHS } from '@/constants/tokens';
import { clamp } from '@/lib/numbers/clamp';

export interface Layout {
  /** Sidebar, menu bar and centred dialogs, in place of tabs and sheets. */
  wide: boolean;
  /** A list beside its detail. */
  split: boolean;
  /** Fingers, not a mouse. */
  touch: boolean;
  /** A wide window with a mouse, where controls may be smaller than a thumb. */
  dense: boolean;
  /** A wide window no taller than a laptop's or a tablet's on its side, where a page closes up to show more rows. */
  short: boolean;
  /** A small phone, or larger text on any: fields and buttons that usually share a row are stacked. */
  narrow: boolean;
  /** The largest text on a phone, where icons too give way to words. */
  cramped: boolean;
  /** How much the system's setting grows text. */
  textScale: number;
  gutter: number;
}

const TALL_WINDOW = 1000;

function measure(): Layout {
  const frame = Dimensions.get('window');
  const textScale = clamp(frame.fontScale * BROWSER_GROWTH, 1, MOST_GROWTH);
  // Text twice the size leaves as much room as a window half as wide.
  const width = frame.width / textScale;
  const wide = width >= WIDTHS.sidebar;
  const touch = Platform.OS !== 'web' || window.matchMedia('(pointer: coarse)').matches;
  return {
    wide,
    split: width >= WIDTHS.split,
    touch,
    dense: wide && !touch,
    short: wide && frame.height / textScale < TALL_WINDOW,
    narrow: width < WIDTHS.narrow,
    cramped: width < WIDTHS.cramped,
    textScale,
    gutter: width >= WIDTHS.roomy ? 24 : 16,
  };
}

/** Changes only when the window crosses a breakpoint. */
export const useLayout = create<Layout>(measure);

Dimensions.addEventListener('change', () => {
  const layout = measure();
  if (!shallow(layout, useLayout.getState())) useLayout.setState(layout);
});

/** A length that holds text, at the present text size. */
export const grown = (length: number): number => length * useLayout.getState().textScale;
