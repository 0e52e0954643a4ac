import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { textSize } from '@/constants/text-size';
import { useLayout } from '@/context/layout';

const THREE_LINES = 100;

export function KeyField(props: TextFieldProps): ReactNode {
  const { wide, textScale } = useLayout();
  return (
    <TextField
      multiline
      autoCapitalize="characters"
      autoCorrect={false}
      spellCheck={false}
      {...props}
      // Larger text makes each line taller, and on a phone shorter too.
      style={[styles.key, { minHeight: THREE_LINES * textScale ** (wide ? 1 : 2) }]}
    />
  );
}

const styles = StyleSheet.create({
  key: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), ...textSize(17, 25) },
});
