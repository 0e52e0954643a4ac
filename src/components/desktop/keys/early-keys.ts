// The command registry loads after the first screen, and keys pressed before then are held for it.

import { Platform } from 'react-native';

import { holdKey } from '@/context/dialogs';

/** With Ctrl or ⌘, the browser would act on these itself. */
const BROWSER_KEYS = /^[knb,1-4]$/i;

export const isTextField = (target: EventTarget | null): target is HTMLElement =>
  target instanceof HTMLElement && target.matches('input, textarea, select');

function keep(event: KeyboardEvent): void {
  const withMod = event.ctrlKey || event.metaKey;
  if (event.key?.length !== 1 || (!withMod && isTextField(event.target))) return;
  if (withMod && BROWSER_KEYS.test(event.key)) event.preventDefault();
  holdKey(event);
}

export function keepEarlyKeys(): void {
  if (Platform.OS === 'web') window.addEventListener('keydown', keep, true);
}

export const stopKeepingEarlyKeys = (): void => window.removeEventListener('keydown', keep, true);
