// The command registry loads after the first screen, and keys pressed before then are held for it.

import { Platform } from 'react-native';

import { holdKey } from '@/context/dialogs';

/** With Ctrl or ⌘, the browser would act on these itself. */
const BROWSER_KEYS = /^[knb,/1-4]$/i;
/** Tab and Enter are left out, since the browser answers them at once. */
const HELD_KEYS = /^(.|Arrow\w+|Backspace|Delete|Escape|F2|F10)$/;

export const isTextField = (target: EventTarget | null): target is HTMLElement =>
  target instanceof HTMLElement && target.matches('input, textarea, select');

/** Commands wait for a key to bubble, so that views get it first. Fields stop every key, and buttons stop Enter. */
const neverBubbles = ({ target, key, ctrlKey, metaKey }: KeyboardEvent): boolean =>
  isTextField(target) || (key === 'Enter' && (ctrlKey || metaKey));

/** Hears each key once, unless a view has used it. `intercept` sees it first, and returns true to keep it. */
export function hearKeys(
  signal: AbortSignal,
  hear: (event: KeyboardEvent) => void,
  intercept?: (event: KeyboardEvent) => boolean,
): void {
  const listener = (event: KeyboardEvent): void => {
    // Autofill sends key events that have no key.
    if (!event.key || event.isComposing || event.defaultPrevented) return;
    const capturing = event.eventPhase === Event.CAPTURING_PHASE;
    if (capturing && intercept?.(event)) {
      event.preventDefault();
      event.stopImmediatePropagation();
    } else if (capturing === neverBubbles(event)) hear(event);
  };
  for (const capture of [true, false]) window.addEventListener('keydown', listener, { capture, signal });
}

function keep(event: KeyboardEvent): void {
  const { key, target } = event;
  const withMod = event.ctrlKey || event.metaKey;
  // Alt with an arrow is the browser's own Back.
  if (!HELD_KEYS.test(key) || (event.altKey && key.length > 1) || (!withMod && isTextField(target))) return;
  if (withMod && (BROWSER_KEYS.test(key) || (key === 'a' && !isTextField(target)))) event.preventDefault();
  holdKey(event);
}

const keeping = new AbortController();

export function keepEarlyKeys(): void {
  if (Platform.OS === 'web') hearKeys(keeping.signal, keep);
}

export const stopKeepingEarlyKeys = (): void => keeping.abort();
