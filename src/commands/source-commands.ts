import { router } from 'expo-router';

import { notifyFailure } from '@/context/notices';
import { hasSource } from '@/lib/kinds';
import { refreshSource } from '@/runtime/sources';

import type { Command, CommandContext } from './types';

const isConnected = ({ tracker }: CommandContext): boolean => tracker !== undefined && hasSource(tracker);

export const SOURCE_COMMANDS: Command[] = [
  {
    id: 'source.refresh',
    title: 'sources.commands.refresh',
    icon: 'refresh',
    keys: ['r'],
    menus: { tracker: 140, onTracker: 105, onCard: 105 },
    when: isConnected,
    run: ({ app, tracker }) => tracker && refreshSource(app, tracker.id, { whole: true }).catch(notifyFailure),
  },
  {
    id: 'source.settings',
    title: 'sources.commands.settings',
    icon: 'options-outline',
    menus: { tracker: 150, onTracker: 150 },
    when: isConnected,
    run: ({ tracker }) => tracker && router.push({ pathname: '/edit-source/[id]', params: { id: tracker.id } }),
  },
];
