// Browser features that the table uses and React Native's types lack.

import { Platform, type Role, type View, type ViewStyle } from 'react-native';

/** Keeps a bar in view while its table scrolls. It works only in the browser. */
export const STICKY = Platform.select({ web: { position: 'sticky' } as unknown as ViewStyle });

/** Marks a sticky bar, so that CSS can square its first child's corners while rows scroll under it. */
export const STICKY_MARKER = { docks: '' };

/** Avoids a stacking context, so that a cell's editor can appear above the sticky bars. */
export const NO_STACKING_CONTEXT = Platform.select({ web: { zIndex: 'auto' } as unknown as ViewStyle });

export const GRID_CELL = Platform.select({ web: 'gridcell', default: 'cell' }) as Role;

/** The active cell shows focus instead. This is an inline style so that it overrides the page's focus ring. */
export const NO_FOCUS_RING: ViewStyle = { outlineWidth: 0 };

export const focusInPlace = (view: Pick<HTMLElement, 'focus'> | View | null): void =>
  view?.focus({ preventScroll: true });

/** A date or time field with a part still blank. */
export const isUnfinished = (field: unknown): boolean => (field as HTMLInputElement).validity?.valid === false;

/** True of a field that was blurred only because another window came to the front. */
export const keepsFocus = (field: unknown): boolean => (field as HTMLElement).ownerDocument?.activeElement === field;
