import { perApp, type App } from '@/context/app';

import { focusedTarget } from './focus';
import type { CommandTarget } from './types';

export interface ScreenPart {
  target(): CommandTarget;
  isFocused(): boolean;
}

/** The parts of the current page that supply a command target. They stay registered while a dialog covers it. */
export const screenParts = perApp(() => new Set<ScreenPart>());

export function forgetLeftScreens(app: App): void {
  for (const part of screenParts(app)) if (!part.isFocused()) screenParts(app).delete(part);
}

/** The chosen target, else the focused one, else the screen's. The screen's handlers serve all three. */
export function currentTarget(app: App, chosen = focusedTarget()): CommandTarget {
  const parts = [...screenParts(app)].map((part) => part.target());
  const handlers = Object.assign({}, ...parts.map((part) => part.handlers), chosen?.handlers);
  return { ...(chosen ?? Object.assign({}, ...parts)), handlers };
}
