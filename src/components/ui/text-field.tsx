import { useId, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { Field, useFieldBox, type FieldProps } from './field';
import { Input, type InputProps } from './input';
import { Box } from './primitives';

export interface TextFieldProps extends FieldProps, InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  hideLabel,
  hint,
  error,
  fill,
  leading,
  trailing,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({ focused, invalid: error !== undefined });
  return (
    <Field {...{ hideLabel, hint, error, fill, noteId }} label={input.label}>
      <Box style={box}>
        {leading}
        <Input
          {...input}
          aria-invalid={error !== undefined}
          aria-describedby={error || hint ? noteId : undefined}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
