import type { ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';

import { MotionView, useReducedMotion } from './index';

/** A view with a `transition` or an `entrance`, left out where the user asks for less motion. */
export function Moving({ motion, style, ...props }: ViewProps & { motion: ViewStyle }): ReactNode {
  const still = useReducedMotion();
  return <MotionView {...props} style={[style, !still && motion]} />;
}
