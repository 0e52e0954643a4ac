import { useMemo } from 'react';
import { PanResponder, type GestureResponderHandlers } from 'react-native';

import { useLatest } from '@/hooks/use-latest';

const SLOP = 16;
const LEAST_DISTANCE = 48;

/** A sideways swipe steps back or on by one. A finger that goes up or down is left to scroll the page. */
export function useSwipe(onStep: (step: -1 | 1) => void): GestureResponderHandlers {
  const step = useLatest(onStep);
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > SLOP && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_, { dx }) => Math.abs(dx) >= LEAST_DISTANCE && step(dx > 0 ? -1 : 1),
      }).panHandlers,
    [step],
  );
}
