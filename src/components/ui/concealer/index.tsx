import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps the screens out of sight and reach, but mounted, so that a half-filled form is still there after unlocking. */
export function Concealer({ concealed, children }: { concealed: boolean; children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={concealed} style={[styles.fill, concealed && styles.concealed]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, concealed: { opacity: 0, pointerEvents: 'none' } });
