import type { ReactNode, Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';

export interface PressAreaProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  /** Called as the finger or the mouse's button goes down, to fetch what the press will show. */
  prefetch?(): void;
  pressedScale: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

export const PRESSED_OPACITY = 0.85;
/** The pressed look stays this long, because painting the release at once would delay the press's result. */
export const LINGER_MS = 50;
