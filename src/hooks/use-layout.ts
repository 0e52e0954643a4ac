import { Dimensions, Platform } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { WIDTHS } from '@/constants/tokens';

export interface Layout {
  /** Sidebar, menu bar and centred dialogs, in place of tabs and sheets. */
  wide: boolean;
  /** A list beside its detail. */
  split: boolean;
  /** A wide window with a mouse, where controls may be smaller than a thumb. */
  dense: boolean;
  gutter: number;
}

function measure(): Layout {
  const { width } = Dimensions.get('window');
  const wide = width >= WIDTHS.sidebar;
  const touch = Platform.OS !== 'web' || window.matchMedia('(pointer: coarse)').matches;
  return { wide, split: width >= WIDTHS.split, dense: wide && !touch, gutter: width >= WIDTHS.roomy ? 24 : 16 };
}

/** Changes only when the window crosses a breakpoint. */
export const useLayout = create<Layout>(measure);

Dimensions.addEventListener('change', () => {
  const layout = measure();
  if (!shallow(layout, useLayout.getState())) useLayout.setState(layout);
});
