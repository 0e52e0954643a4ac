import { focusedTarget } from './focus';
import type { CommandTarget } from './types';

export interface ScreenPart {
  target(): CommandTarget;
  isFocused(): boolean;
}

/** The parts of the page on show. They stay while a dialog, such as the palette, covers it. */
export const screenParts = new Set<ScreenPart>();

export function forgetLeftScreens(): void {
  for (const part of screenParts) if (!part.isFocused()) screenParts.delete(part);
}

/** The chosen subject, else the focused one, else the screen's. The screen's handlers serve all three. */
export function currentTarget(chosen = focusedTarget()): CommandTarget {
  const parts = [...screenParts].map((part) => part.target());
  const handlers = Object.assign({}, ...parts.map((part) => part.handlers), chosen?.handlers);
  return { ...(chosen ?? Object.assign({}, ...parts)), handlers };
}
