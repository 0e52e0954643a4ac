import type { Command, CommandContext } from './types';

const hasShareSheet = ({ app }: CommandContext): boolean => app.services.viewImage.copy === null;

function imageCommand(command: Command, suitsDevice: (context: CommandContext) => boolean): Command {
  return {
    ...command,
    when: (context) => suitsDevice(context) && context.handlers?.[command.id] !== undefined,
    run: ({ handlers }) => handlers?.[command.id]?.(),
  };
}

/** They act on any subject that has `pictureHandlers`. */
export const IMAGE_COMMANDS: Command[] = [
  imageCommand(
    {
      id: 'image.offer',
      title: 'dashboard.image.share',
      icon: 'share-outline',
      menus: { onTracker: 800, onCard: 240 },
    },
    hasShareSheet,
  ),
  imageCommand(
    {
      id: 'image.copy',
      title: 'dashboard.image.copyCommand',
      icon: 'copy-outline',
      keys: ['Shift+C'],
      menus: { file: 310, onTracker: 810, onCard: 240 },
    },
    (context) => !hasShareSheet(context),
  ),
  imageCommand(
    {
      id: 'image.save',
      title: 'dashboard.image.saveCommand',
      icon: 'download-outline',
      menus: { file: 320, onTracker: 820, onCard: 250 },
    },
    (context) => !hasShareSheet(context),
  ),
];
