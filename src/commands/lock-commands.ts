import { LOCK } from '@/context/lock';
import { readPreference } from '@/context/preferences';
import { lockAndSay } from '@/operations/lock';

import type { Command } from './types';

export const LOCK_COMMANDS: Command[] = [
  {
    id: 'lock.now',
    title: 'lock.command',
    icon: 'lock-closed-outline',
    keys: ['$mod+Shift+l'],
    menus: { file: 900 },
    when: () => readPreference(LOCK) !== null,
    run: lockAndSay,
  },
];
