import { AccessibilityInfo, type TextInputProps, type ViewProps } from 'react-native';

export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text);

/** Typing replaces the value that a field starts with. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

/** Keeps a button from taking focus from the field, so that Enter still saves. Phones don't need it. */
export const KEEP_FIELD_FOCUS: Pick<ViewProps, 'onMouseDown'> = {};
