import './entrance.css';

import { type ViewStyle } from 'react-native';

export { Box as MotionView } from '@/components/ui/primitives';

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');
export const useReducedMotion = (): boolean => reducedMotion.matches;

const EASE_OUT = 'cubic-bezier(0.33, 1, 0.68, 1)';

export const transition = (property: string, duration: number): ViewStyle =>
  ({
    transitionProperty: property,
    transitionDuration: `${duration}ms`,
    transitionTimingFunction: EASE_OUT,
  }) as ViewStyle;

/** All share the keyframes in `entrance.css`, because adding keyframes to a page restyles every element on it. */
export const entrance = ({ opacity, transform = 'none' }: ViewStyle, duration: number, delay = 0): ViewStyle =>
  ({
    '--from-opacity': String(opacity),
    '--from-transform': transform,
    animation: `entrance ${duration}ms ${EASE_OUT} ${delay}ms backwards`,
  }) as ViewStyle;

/** A press isn't animated in the browser, because painting the extra layers would delay the click's result by a frame. */
export const PRESS_MOTION: ViewStyle = {};
