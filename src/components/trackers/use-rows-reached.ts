import { useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';

import { ROW_HEIGHT } from './row-content';

/** How many rows to draw in full: a screen of them at first, and then as far as the list was scrolled, and a little more. */
export function useRowsReached(): [number, ScrollViewProps['onScroll']] {
  const { height } = useWindowDimensions();
  const [screens, setScreens] = useState(1);
  return [
    Math.ceil((screens * height) / ROW_HEIGHT),
    ({ nativeEvent }) => setScreens(Math.max(screens, Math.round(nativeEvent.contentOffset.y / height) + 2)),
  ];
}
