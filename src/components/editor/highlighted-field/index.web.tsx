import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/tokens';

import { HighlightedText } from './highlighted-text';
import type { HighlightedFieldProps } from './types';

/** A browser's input has one colour, so its text is made clear and a coloured copy is laid exactly over it. */
export function HighlightedField({ highlights, textStyle, leadingWidth, ...field }: HighlightedFieldProps): ReactNode {
  const [scrolled, setScrolled] = useState(0);
  const lit = highlights.length > 0;
  return (
    <TextField
      {...field}
      onScroll={({ target }) => setScrolled((target as unknown as HTMLInputElement).scrollLeft)}
      style={[textStyle, styles.leftToRight, lit && styles.clear, field.style]}
      trailing={
        lit && (
          <View aria-hidden style={[styles.copy, leadingWidth !== undefined && { left: leadingWidth + SPACE.sm }]}>
            <HighlightedText
              value={field.value}
              highlights={highlights}
              style={[textStyle, styles.leftToRight, styles.line, { marginLeft: -scrolled }]}
              emphasis={[textStyle, styles.leftToRight, styles.emphasis]}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr', unicodeBidi: 'isolate' } as TextStyle,
  clear: { WebkitTextFillColor: 'transparent' } as TextStyle,
  copy: {
    ...StyleSheet.absoluteFill,
    marginHorizontal: SPACE.md,
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  line: { whiteSpace: 'pre' } as TextStyle,
  // A heavier weight would be wider than the text that the cursor moves through.
  emphasis: { WebkitTextStrokeWidth: '0.4px' } as TextStyle,
});
