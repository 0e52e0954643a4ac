import type { ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** The focused field stays this far above the keyboard, to leave room for its error and the form's footer. */
const CLEARANCE = 120;

/** The providers for gestures and the keyboard. The browser needs neither, and leaves them out to start sooner. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the focused field above the keyboard. */
export function PageScroll({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={CLEARANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardStickyView>{children}</KeyboardStickyView>;
}
