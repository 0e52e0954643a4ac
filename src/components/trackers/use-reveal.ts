import { useEffect, type RefObject } from 'react';
import { Dimensions, type ScrollView, type View } from 'react-native';

import { DURATION, TOUCH_TARGET } from '@/constants/tokens';

// React Native's types leave this method out.
type WithContent = ScrollView & { getInnerViewRef(): View };

function reveal(row: View, scroll: WithContent): void {
  const screen = Dimensions.get('window').height;
  row.measureInWindow((_x, y, _width, height) => {
    if (!height || (y + height > 2 * TOUCH_TARGET && y < screen - TOUCH_TARGET / 2)) return;
    row.measureLayout(scroll.getInnerViewRef(), (_left, top) => scroll.scrollTo({ y: Math.max(0, top - screen / 2) }));
  });
}

/** Scrolls to a row that is selected while out of sight: from the sidebar, a link or a restart. */
export function useReveal(row: RefObject<View | null>, scroll: RefObject<ScrollView | null>, selected: boolean): void {
  useEffect(() => {
    if (!selected) return;
    // A new row takes a moment to be laid out.
    const timer = setTimeout(() => {
      if (row.current && scroll.current) reveal(row.current, scroll.current as WithContent);
    }, DURATION.quick);
    return () => clearTimeout(timer);
  }, [row, scroll, selected]);
}
