// What the table takes from the browser, and React Native's types have no word for.

import { Platform, type Role, type View, type ViewStyle } from 'react-native';

/** Keeps a bar in view while its table is. Tablets have no such thing. */
export const STICKY = Platform.select({ web: { position: 'sticky' } as unknown as ViewStyle });

/** Marks a sticky bar, whose first child loses its round corners while rows pass under it. */
export const DOCKS = { docks: '' };

/** Lets a cell's editor rise above the bars, which the other rows pass under. */
export const UNLAYERED = Platform.select({ web: { zIndex: 'auto' } as unknown as ViewStyle });

export const GRID_CELL = Platform.select({ web: 'gridcell', default: 'cell' }) as Role;

/** The cursor's cell shows the focus. It is not in a style sheet, so that it outranks the page's own ring. */
export const NO_FOCUS_RING: ViewStyle = { outlineWidth: 0 };

export const focusInPlace = (view: Pick<HTMLElement, 'focus'> | View | null): void =>
  view?.focus({ preventScroll: true });

/** A date or time field with a part still blank. */
export const isUnfinished = (field: unknown): boolean => (field as HTMLInputElement).validity?.valid === false;

/** True of a field that was blurred only because another window came to the front. */
export const keepsFocus = (field: unknown): boolean => (field as HTMLElement).ownerDocument?.activeElement === field;
