import { focusedSubject } from './focus';
import type { Subject } from './types';

export interface ScreenPart {
  subject(): Subject;
  isFocused(): boolean;
}

/** The parts of the page on show. They stay while a dialog, such as the palette, covers it. */
export const screenParts = new Set<ScreenPart>();

export function forgetLeftScreens(): void {
  for (const part of screenParts) if (!part.isFocused()) screenParts.delete(part);
}

/** The chosen subject, else the focused one, else the screen's. The screen's handlers serve all three. */
export function currentSubject(chosen = focusedSubject()): Subject {
  const parts = [...screenParts].map((part) => part.subject());
  const handlers = Object.assign({}, ...parts.map((part) => part.handlers), chosen?.handlers);
  return { ...(chosen ?? Object.assign({}, ...parts)), handlers };
}
