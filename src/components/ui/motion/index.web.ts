import { StyleSheet, type ViewStyle } from 'react-native';

export { Pressable as MotionPressable, View as MotionView } from 'react-native';

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');
export const useReducedMotion = (): boolean => reducedMotion.matches;

const EASE_OUT = 'cubic-bezier(0.33, 1, 0.68, 1)';

export const transition = (property: string, duration: number): ViewStyle =>
  ({
    transitionProperty: property,
    transitionDuration: `${duration}ms`,
    transitionTimingFunction: EASE_OUT,
  }) as ViewStyle;

export const entrance = (from: ViewStyle, duration: number, delay = 0): ViewStyle =>
  // Keyframes become CSS only inside a style sheet.
  StyleSheet.create({
    entrance: {
      animationKeyframes: [{ from }],
      animationDuration: `${duration}ms`,
      animationDelay: `${delay}ms`,
      animationTimingFunction: EASE_OUT,
      animationFillMode: 'backwards',
    } as ViewStyle,
  }).entrance;

/** A press isn't animated in the browser, because painting the extra layers would delay the click's result by a frame. */
export const PRESS_MOTION: ViewStyle = {};
