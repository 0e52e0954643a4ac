import type { Command } from './types';

export const INSTALL_COMMANDS: Command[] = [
  {
    id: 'install',
    title: 'install.command',
    icon: 'download-outline',
    menus: { file: 700 },
    supported: ({ installation }) => installation !== null,
    when: ({ app }) => app.services.installation?.state().canInstall ?? false,
    run: ({ app }) => app.services.installation?.install(),
  },
];
