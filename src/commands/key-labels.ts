import type { MessageKey, Translate } from '@/lib/text/problem';

/** The same test by which tinykeys reads "$mod". */
const ON_APPLE = /Mac|iPod|iPhone|iPad/.test(globalThis.navigator?.platform ?? '');

const SYMBOLS: Record<string, string> = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  Escape: 'Esc',
  $mod: 'Ctrl',
};
const APPLE_SYMBOLS: Record<string, string> = {
  $mod: '⌘',
  Shift: '⇧',
  Alt: '⌥',
  Enter: '↩',
  Delete: '⌫',
  Backspace: '⌫',
};
const WORDS: Record<string, MessageKey> = {
  Shift: 'desktop.keys.shift',
  Enter: 'desktop.keys.enter',
  Delete: 'desktop.keys.delete',
  Backspace: 'desktop.keys.backspace',
  Space: 'desktop.keys.space',
  PageUp: 'desktop.keys.pageUp',
  PageDown: 'desktop.keys.pageDown',
};

/** "Shift+$mod+z" as it is printed: "Ctrl Shift Z", or "⇧⌘Z" on a Mac. */
export function keyLabel(binding: string, t: Translate, apple = ON_APPLE): string {
  const held = binding.split(/\b\+/);
  const key = held.pop()!;
  const modifiers = (apple ? ['Alt', 'Shift', '$mod'] : ['$mod', 'Alt', 'Shift']).filter((name) => held.includes(name));
  const print = (name: string): string =>
    (apple && APPLE_SYMBOLS[name]) ||
    SYMBOLS[name] ||
    (WORDS[name] ? t(WORDS[name]) : name[0].toUpperCase() + name.slice(1));
  return [...modifiers, key].map(print).join(apple ? '' : ' ');
}

/** The sidebar prints it before the registry has loaded. */
export const PALETTE_KEY = '$mod+k';
