// Keys pressed before the registry has loaded wait here for it.

import { Platform } from 'react-native';

/** With Ctrl or ⌘, the browser would act on these itself. */
const BROWSER_KEYS = /^[knb,1-4]$/i;

const early: KeyboardEvent[] = [];

export const isTextField = (target: EventTarget | null): target is HTMLElement =>
  target instanceof HTMLElement && target.matches('input, textarea, select');

function keep(event: KeyboardEvent): void {
  const held = event.ctrlKey || event.metaKey;
  if (event.key?.length !== 1 || (!held && isTextField(event.target))) return;
  if (held && BROWSER_KEYS.test(event.key)) event.preventDefault();
  early.push(event);
}

export function keepEarlyKeys(): void {
  if (Platform.OS === 'web') window.addEventListener('keydown', keep, true);
}

export function takeEarlyKeys(): KeyboardEvent[] {
  window.removeEventListener('keydown', keep, true);
  return early.splice(0);
}
