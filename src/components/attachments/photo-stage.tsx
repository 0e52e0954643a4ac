import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { clamp } from '@/lib/numbers/clamp';

import { Photo } from './photo';

const ZOOM = 2.5;
const TAP = 8;
const SWIPE = 48;
const CENTRE = { x: 0, y: 0 };

interface PhotoStageProps {
  hash: string | null;
  zoomed: boolean;
  onTap(): void;
  onSwipe(by: number): void;
}

/** Dragging pans a zoomed photo, and otherwise swipes to the next or previous one. */
export function PhotoStage({ hash, zoomed, onTap, onSwipe }: PhotoStageProps): ReactNode {
  const [offset, setOffset] = useState(CENTRE);
  const reach = useRef(CENTRE);
  const grip = useRef({ ...CENTRE, offset });

  const dragOf = ({ nativeEvent }: GestureResponderEvent): typeof CENTRE => ({
    x: nativeEvent.pageX - grip.current.x,
    y: nativeEvent.pageY - grip.current.y,
  });

  const pan = (event: GestureResponderEvent): void => {
    const along = (axis: 'x' | 'y'): number =>
      clamp(grip.current.offset[axis] + dragOf(event)[axis], -reach.current[axis], reach.current[axis]);
    if (zoomed) setOffset({ x: along('x'), y: along('y') });
  };

  const release = (event: GestureResponderEvent): void => {
    const { x, y } = dragOf(event);
    if (Math.hypot(x, y) < TAP) onTap();
    else if (!zoomed && Math.abs(x) > SWIPE) onSwipe(-Math.sign(x));
  };

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        reach.current = { x: (layout.width * (ZOOM - 1)) / 2, y: (layout.height * (ZOOM - 1)) / 2 };
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        grip.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, offset };
      }}
      onResponderMove={pan}
      onResponderRelease={release}
      style={styles.stage}
    >
      <View
        style={[
          styles.picture,
          zoomed && { transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale: ZOOM }] },
        ]}
      >
        <Photo hash={hash} whole />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  picture: { flex: 1, pointerEvents: 'none' },
});
