import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';

import type { LayerProps } from './types';

/** Covers the window, keeps clear of the keyboard, and holds the screen reader inside. */
export function Layer({ onClose, isRoute, children }: LayerProps): ReactNode {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
  if (isRoute) return content;
  // On iOS a Modal cannot open from behind a screen that is itself presented.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
