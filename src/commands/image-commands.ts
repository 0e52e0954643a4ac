import type { Services } from '@/platform/types';

import type { Command } from './types';
import { viewCommand } from './view-command';

const hasShareSheet = ({ viewImage }: Services): boolean => viewImage.copy === null;

const lacksShareSheet = (services: Services): boolean => !hasShareSheet(services);

/** These commands apply to any target that has `pictureHandlers`. */
export const IMAGE_COMMANDS: Command[] = [
  viewCommand({
    id: 'image.offer',
    title: 'dashboard.image.share',
    icon: 'share-outline',
    menus: { file: 310, onTracker: 800, onCard: 240 },
    supported: hasShareSheet,
  }),
  viewCommand({
    id: 'image.copy',
    title: 'dashboard.image.copyCommand',
    icon: 'copy-outline',
    keys: ['Shift+C'],
    menus: { file: 310, onTracker: 810, onCard: 240 },
    supported: lacksShareSheet,
  }),
  viewCommand({
    id: 'image.save',
    title: 'dashboard.image.saveCommand',
    icon: 'download-outline',
    menus: { file: 320, onTracker: 820, onCard: 250 },
    supported: lacksShareSheet,
  }),
];
