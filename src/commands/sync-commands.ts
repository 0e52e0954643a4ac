import { router } from 'expo-router';

import { syncNow, useSync } from '@/context/sync';

import type { Command } from './types';

const hasFolder = (): boolean => useSync.getState().folderName !== null;

export const SYNC_COMMANDS: Command[] = [
  {
    id: 'sync.now',
    title: 'sync.commands.now',
    icon: 'sync-outline',
    menus: { file: 700 },
    when: hasFolder,
    run: syncNow,
  },
  {
    id: 'sync.settings',
    title: 'sync.commands.settings',
    icon: 'cloud-outline',
    menus: { file: 710 },
    run: () => router.navigate('/settings/sync'),
  },
];
