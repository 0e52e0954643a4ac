import type { ViewProps } from 'react-native';

export const LISTBOX: ViewProps = { role: 'list' };

/** Phones close a list by leaving its field. */
export function useEscape(_close: (() => void) | null): void {}
