import { trackerPictureOrders, type PictureUse } from '@/context/pictures';
import type { Services } from '@/platform/types';

import type { Command } from './types';

const hasShareSheet = ({ viewImage }: Services): boolean => viewImage.copy === null;

const lacksShareSheet = (services: Services): boolean => !hasShareSheet(services);

/** Makes the image of a target that has `pictureHandlers`, or else of its tracker. */
function imageCommand(use: PictureUse, command: Omit<Command, 'id' | 'when' | 'run'>): Command {
  const id = `image.${use}`;
  return {
    ...command,
    id,
    when: ({ handlers, tracker }) => (handlers?.[id] ?? tracker) !== undefined,
    run({ app, handlers, tracker }) {
      if (handlers?.[id]) handlers[id]();
      else if (tracker) trackerPictureOrders(app).emit({ tracker, use });
    },
  };
}

export const IMAGE_COMMANDS: Command[] = [
  imageCommand('offer', {
    title: 'dashboard.image.share',
    icon: 'share-outline',
    menus: { file: 310, onTracker: 800, onCard: 240 },
    supported: hasShareSheet,
  }),
  imageCommand('copy', {
    title: 'dashboard.image.copyCommand',
    icon: 'copy-outline',
    keys: ['Shift+C'],
    menus: { file: 310, onTracker: 810, onCard: 240 },
    supported: lacksShareSheet,
  }),
  imageCommand('save', {
    title: 'dashboard.image.saveCommand',
    icon: 'download-outline',
    menus: { file: 320, onTracker: 820, onCard: 250 },
    supported: lacksShareSheet,
  }),
];
