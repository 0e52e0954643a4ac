import { useState } from 'react';
import { useWindowDimensions, type ScrollViewProps } from 'react-native';

import { ROW_HEIGHT } from './row-content';

/** How many rows to render in full: one screenful at first, then a little past the furthest scroll position. */
export function useRowsReached(): [number, ScrollViewProps['onScroll']] {
  const { height } = useWindowDimensions();
  const [screens, setScreens] = useState(1);
  return [
    Math.ceil((screens * height) / ROW_HEIGHT),
    ({ nativeEvent }) => setScreens(Math.max(screens, Math.round(nativeEvent.contentOffset.y / height) + 2)),
  ];
}
