import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';

import { Concealer } from '@/components/ui/concealer';

import type { WindowLayerProps } from './types';

/** Covers the window, keeps clear of the keyboard, and holds the screen reader inside. */
export function WindowLayer({ onClose, isRoute, concealed = false, children }: WindowLayerProps): ReactNode {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} aria-modal={!concealed} onAccessibilityEscape={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Concealer concealed={concealed}>{children}</Concealer>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
  if (isRoute) return content;
  // On iOS a Modal cannot open from behind a screen that is itself presented.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!concealed}>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
