import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MOST_GROWTH, textSize } from '@/constants/text-size';
import { themedStyles, useTheme } from '@/hooks';

import { FONT_FAMILY } from './font';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input in the app's type and colours, with no box. Whatever holds it shows its focus. */
export function Input({ label, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={theme.faint}
      cursorColor={theme.tint.graphic}
      keyboardAppearance={theme.dark ? 'dark' : 'light'}
      autoComplete="off"
      maxFontSizeMultiplier={MOST_GROWTH}
      // Focus stays after Enter, so that a refused value can be corrected. The browser build lacks `submitBehavior`.
      blurOnSubmit={false}
      // Where Return has nothing else to do, it puts a phone's keyboard away.
      submitBehavior={props.multiline || props.onSubmitEditing ? undefined : 'blurAndSubmit'}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILY,
    ...textSize(15),
    color: theme.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
