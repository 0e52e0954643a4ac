import { router } from 'expo-router';

import { useSync } from '@/context/sync';
import type { Tracker } from '@/lib/catalog';
import { twinOf } from '@/lib/trackers/merging';
import { syncNow } from '@/operations/sync';

import type { Command, CommandContext } from './types';

const hasFolder = (): boolean => useSync.getState().folderName !== null;

const firstTwin = ({ catalog }: CommandContext): Tracker | undefined =>
  catalog.trackers.find((tracker) => tracker.twinOfId === null && twinOf(catalog, tracker));

export const SYNC_COMMANDS: Command[] = [
  {
    id: 'sync.now',
    title: 'sync.commands.now',
    icon: 'sync-outline',
    menus: { file: 700 },
    when: hasFolder,
    run: ({ app }) => syncNow(app),
  },
  {
    id: 'sync.mergeTwins',
    title: 'sync.commands.mergeTwins',
    icon: 'git-merge-outline',
    menus: { tracker: 315 },
    when: (context) => firstTwin(context) !== undefined,
    run: (context) => router.push({ pathname: '/merge', params: { a: firstTwin(context)?.id } }),
  },
  {
    id: 'sync.settings',
    title: 'sync.commands.settings',
    icon: 'cloud-outline',
    menus: { file: 710 },
    run: () => router.navigate('/settings/sync'),
  },
];
