import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { notePress } from '@/components/ui/double-tap-guard';
import { MotionPressable, PRESS_MOTION } from '@/components/ui/motion';

import { LINGER_MS, PRESSED_OPACITY, type PressAreaProps } from './types';

/** Takes presses, and shows that it is hovered, pressed or disabled. */
export function PressArea({ prefetch, pressedScale, style, ...props }: PressAreaProps): ReactNode {
  const [hovered, setHovered] = useState(false);
  const [pressed, setPressed] = useState(false);
  return (
    <MotionPressable
      {...props}
      // Phones know neither `aria-current` nor `aria-pressed`.
      accessibilityState={props['aria-current'] || props['aria-pressed'] ? { selected: true } : undefined}
      onHoverIn={(event) => {
        setHovered(true);
        props.onHoverIn?.(event);
      }}
      onHoverOut={(event) => {
        setHovered(false);
        props.onHoverOut?.(event);
      }}
      onPressIn={(event) => {
        prefetch?.();
        setPressed(true);
        notePress(event);
        props.onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setTimeout(() => setPressed(false), LINGER_MS);
        props.onPressOut?.(event);
      }}
      style={[
        style,
        PRESS_MOTION,
        hovered && !props.disabled && styles.hovered,
        pressed && { opacity: PRESSED_OPACITY, transform: [{ scale: pressedScale }] },
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ hovered: { opacity: 0.9 }, disabled: { opacity: 0.5 } });
