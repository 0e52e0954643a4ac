import { useMemo, useState } from 'react';
import { Animated, PanResponder, Platform, type GestureResponderHandlers } from 'react-native';

const CLOSING_DISTANCE = 120;
/** A drag faster than this, in points a millisecond, closes the sheet. */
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
      // The touch is claimed as it starts, because otherwise Android's Modal takes it and no move is reported.
      onStartShouldSetPanResponder: () => Platform.OS !== 'web',
      onMoveShouldSetPanResponder: (_, { dy }) => dy > SLOP,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dy, vy }) {
        // The sheet always springs back, because the user may still decide not to close it.
        settle();
        if (dy > CLOSING_DISTANCE || vy > CLOSING_SPEED) onClose();
      },
    }).panHandlers;
  }, [offset, onClose]);
  return { offset, handlers };
}
