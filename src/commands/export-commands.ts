import { findCheckin } from '@/lib/checkins/checkins';
import { backUp } from '@/operations/backups';
import { EXPORT_FORMATS, FORMAT_ICONS, openExport } from '@/operations/exporting';
import { chooseBackup } from '@/operations/restoring';

import type { Command } from './types';

export const EXPORT_COMMANDS: Command[] = [
  ...EXPORT_FORMATS.map((format, index): Command => ({
    id: `export.${format}`,
    title: `exporting.commands.${format}`,
    icon: `${FORMAT_ICONS[format]}-outline`,
    menus: { file: 250 + 10 * index },
    run: () => openExport(format),
  })),
  {
    id: 'export.tracker',
    title: 'exporting.commands.tracker',
    icon: 'document-text-outline',
    menus: { tracker: 830, onTracker: 830 },
    when: ({ tracker }) => tracker !== undefined,
    run: ({ tracker }) => openExport('pdf', { tracker: tracker?.id }),
  },
  {
    id: 'export.checkin',
    title: 'exporting.commands.checkin',
    icon: 'document-text-outline',
    menus: { onCheckin: 205 },
    when: ({ catalog, checkinId }) => findCheckin(catalog, checkinId) !== undefined,
    run: ({ checkinId }) => openExport('pdf', { checkin: checkinId }),
  },
  {
    id: 'backup.make',
    title: 'backup.commands.make',
    icon: 'archive-outline',
    menus: { file: 500 },
    run: ({ app }) => backUp(app),
  },
  {
    id: 'backup.restore',
    title: 'backup.commands.restore',
    icon: 'time-outline',
    menus: { file: 510 },
    run: chooseBackup,
  },
];
