import { chooseImportFile, pasteCells } from '@/operations/importing';

import type { Command } from './types';

export const IMPORT_COMMANDS: Command[] = [
  {
    id: 'import.file',
    title: 'importing.commands.file',
    icon: 'download-outline',
    menus: { file: 210 },
    run: ({ app }) => chooseImportFile(app),
  },
  {
    id: 'import.cells',
    title: 'importing.commands.cells',
    icon: 'clipboard-outline',
    menus: { file: 220 },
    run: ({ app }) => pasteCells(app),
  },
];
