import type { ComponentType, Ref } from 'react';
import { Pressable, type PressableProps, type View, type ViewProps, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { DURATION } from '@/constants/tokens';

// Motion is written as CSS transitions and keyframes. Reanimated runs them on phones; the browser has its own.

export { useReducedMotion } from 'react-native-reanimated';

export const MotionView = Animated.View as ComponentType<ViewProps>;
export const MotionPressable = Animated.createAnimatedComponent(Pressable) as unknown as ComponentType<
  PressableProps & { ref?: Ref<View> }
>;

export const transition = (property: 'transform' | 'left' | 'width', duration: number): ViewStyle =>
  ({
    transitionProperty: property,
    transitionDuration: `${duration}ms`,
    transitionTimingFunction: 'ease-out',
  }) as ViewStyle;

/** Moves from `from` to the view's own style, once. Call it outside components. */
export const entrance = (from: ViewStyle, duration: number, delay = 0): ViewStyle =>
  ({
    animationName: { from },
    animationDuration: `${duration}ms`,
    animationDelay: `${delay}ms`,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  }) as ViewStyle;

export const PRESS_MOTION = transition('transform', DURATION.press);
