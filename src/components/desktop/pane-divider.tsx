import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { useLayout } from '@/context/layout';
import { themedStyles } from '@/hooks';

import type { PaneWidth } from './use-pane-width';

const STEP = SPACE.lg;

/** The line at a pane's right edge. Dragging it, or the arrows, resize the pane; Enter gives back its usual width. */
export function PaneDivider({ label, pane }: { label: string; pane: PaneWidth }): ReactNode {
  const styles = useStyles();
  const { dense } = useLayout();
  const [hovered, setHovered] = useState(false);
  const paneLeft = useRef(0);
  const { width, min, max, usual, dragging, drag, keep } = pane;

  const widthAt = (event: GestureResponderEvent): number => event.nativeEvent.pageX - paneLeft.current;

  const resizeByKey = (event: KeyboardEvent<HTMLElement>): void => {
    const next = { ArrowLeft: width - STEP, ArrowRight: width + STEP, Home: min, End: max, Enter: usual }[event.key];
    if (next === undefined) return;
    event.preventDefault();
    keep(next);
  };

  return (
    <View style={styles.line}>
      {!dense && <View style={styles.handle} />}
      {(hovered || dragging) && <View style={styles.lit} />}
      <View
        accessible
        role={Platform.OS === 'web' ? 'separator' : 'slider'}
        aria-orientation="vertical"
        aria-label={label}
        aria-valuenow={width}
        aria-valuemin={min}
        // A tablet's window width can be fractional, but the native prop accepts only integers.
        aria-valuemax={Math.round(max)}
        tabIndex={0}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          keep(width + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
        }
        onKeyDown={resizeByKey}
        onPointerEnter={() => setHovered(true)}
        onPointerLeave={() => setHovered(false)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          paneLeft.current = event.nativeEvent.pageX - width;
        }}
        onResponderMove={(event) => drag(widthAt(event))}
        onResponderRelease={(event) => keep(widthAt(event))}
        onResponderTerminate={() => keep(width)}
        style={[styles.grip, !dense && styles.thumbGrip]}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { width: 1, zIndex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: theme.line },
  grip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACE.xs,
    right: -SPACE.xs,
    ...Platform.select<object>({ web: { cursor: 'col-resize', userSelect: 'none', touchAction: 'none' } }),
  },
  thumbGrip: { left: -SPACE.sm, right: -SPACE.xl },
  lit: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: theme.tint.graphic },
  handle: { width: 5, height: 40, borderRadius: RADIUS.round, backgroundColor: theme.strongLine },
}));
