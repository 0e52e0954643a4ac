import type { Command, CommandContext } from './types';
import { viewCommand } from './view-command';

const hasShareSheet = ({ app }: CommandContext): boolean => app.services.viewImage.copy === null;

const lacksShareSheet = (context: CommandContext): boolean => !hasShareSheet(context);

/** These commands apply to any target that has `pictureHandlers`. */
export const IMAGE_COMMANDS: Command[] = [
  viewCommand({
    id: 'image.offer',
    title: 'dashboard.image.share',
    icon: 'share-outline',
    menus: { onTracker: 800, onCard: 240 },
    when: hasShareSheet,
  }),
  viewCommand({
    id: 'image.copy',
    title: 'dashboard.image.copyCommand',
    icon: 'copy-outline',
    keys: ['Shift+C'],
    menus: { file: 310, onTracker: 810, onCard: 240 },
    when: lacksShareSheet,
  }),
  viewCommand({
    id: 'image.save',
    title: 'dashboard.image.saveCommand',
    icon: 'download-outline',
    menus: { file: 320, onTracker: 820, onCard: 250 },
    when: lacksShareSheet,
  }),
];
