import { useMemo, useState } from 'react';
import { Animated, PanResponder, Platform, type GestureResponderHandlers } from 'react-native';

const CLOSING_DISTANCE = 120;
/** In points a millisecond. */
const CLOSING_SPEED = 0.8;
const SLOP = 6;

export function useDragToClose(onClose: () => void): { offset: Animated.Value; handlers: GestureResponderHandlers } {
  const [offset] = useState(() => new Animated.Value(0));
  const handlers = useMemo(() => {
    const settle = (): void =>
      Animated.spring(offset, {
        toValue: 0,
        damping: 20,
        stiffness: 180,
        overshootClamping: true,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    return PanResponder.create({
      // Android's Modal takes any touch that nothing claims as it starts, and its children then hear of no move.
      onStartShouldSetPanResponder: () => Platform.OS !== 'web',
      onMoveShouldSetPanResponder: (_, { dy }) => dy > SLOP,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dy, vy }) {
        // It settles either way, since closing may be declined.
        settle();
        if (dy > CLOSING_DISTANCE || vy > CLOSING_SPEED) onClose();
      },
    }).panHandlers;
  }, [offset, onClose]);
  return { offset, handlers };
}
