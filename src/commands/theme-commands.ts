import { translate } from '@/context/language';
import { currentLook, MODES } from '@/lib/theme/looks';
import { applyLook } from '@/operations/themes';

import type { Command } from './types';

export const THEME_COMMANDS: Command[] = [
  {
    id: 'appearance',
    title: 'themes.mode',
    icon: 'contrast-outline',
    menus: { view: 800 },
    choices: ({ app, catalog }) =>
      MODES.map((mode) => ({
        label: translate(`themes.modes.${mode}`),
        checked: currentLook(catalog).mode === mode,
        run: () => applyLook(app, { mode }),
      })),
  },
];
