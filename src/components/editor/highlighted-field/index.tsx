import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/text-field';

import { HighlightedText } from './highlighted-text';
import type { HighlightedFieldProps } from './types';

/** A phone's text input takes styled text as its children, in place of a value. */
export function HighlightedField({
  value,
  highlights,
  textStyle,
  leadingWidth,
  ...field
}: HighlightedFieldProps): ReactNode {
  return (
    <TextField {...field} style={[textStyle, field.style]}>
      <HighlightedText
        value={value}
        highlights={highlights}
        style={[textStyle, styles.line]}
        emphasis={[textStyle, styles.line, styles.emphasis]}
      />
    </TextField>
  );
}

const styles = StyleSheet.create({
  // A line height pushes the text of a one-line input off centre on iOS.
  line: { lineHeight: undefined },
  emphasis: { fontWeight: '600' },
});
