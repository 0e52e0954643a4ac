import type { ViewProps } from 'react-native';

/** A press never takes the cursor from a phone's field. */
export const KEEPS_CURSOR: ViewProps = {};

export const LISTBOX: ViewProps = { role: 'list' };

/** Phones close a list by leaving its field. */
export function useEscape(_close: (() => void) | null): void {}
