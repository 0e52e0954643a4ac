import { AccessibilityInfo, type TextInputProps, type ViewProps } from 'react-native';

/** Tells a screen reader the value that a button has just set. */
export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text);

/** Typing replaces the value that a field starts with. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };

/** For buttons that leave the focus in the field, so that Enter still saves. A phone's never take it. */
export const LEAVE_FOCUS: Pick<ViewProps, 'onMouseDown'> = {};
