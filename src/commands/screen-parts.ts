import { perApp, type App } from '@/context/app';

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
