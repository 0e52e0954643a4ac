import { readPreference, type Preference } from '@/context/preferences';

import type { Command } from './types';

export const SINGLE_KEYS: Preference<boolean> = { name: 'singleKeys', initial: true };

/** A key that types a character, which speech input or a stray finger can press by accident. */
const isSingleKey = (binding: string): boolean => /^(Shift\+)?.$/.test(binding);

export function activeKeys({ keys = [] }: Pick<Command, 'keys'>, singleKeys = readPreference(SINGLE_KEYS)): string[] {
  return singleKeys ? keys : keys.filter((key) => !isSingleKey(key));
}
